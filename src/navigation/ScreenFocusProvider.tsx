import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScreenFocusContext } from '../context/ScreenFocusContext';

export function ScreenFocusProvider({ children }: { children: ReactNode }) {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}
