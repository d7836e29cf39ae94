import type { ReactNode } from 'react';

export interface AlertOverlayProps {
  accessibilityLabel: string;
  children: ReactNode;
}
