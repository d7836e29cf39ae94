import { use } from 'react';
import {
  initialWindowMetrics,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';

/** The safe area's insets. They are also known outside the provider, where the crash screen is. */
export function useScreenInsets(): Partial<EdgeInsets> {
  return use(SafeAreaInsetsContext) ?? initialWindowMetrics?.insets ?? {};
}
