import type { EdgeInsets } from 'react-native-safe-area-context';

/** Browsers keep a page inside the safe area unless it sets viewport-fit=cover. */
export function useScreenInsets(): Partial<EdgeInsets> {
  return {};
}
