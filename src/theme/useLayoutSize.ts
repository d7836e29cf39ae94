import { useWindowDimensions } from 'react-native';
import { breakpoints } from './tokens';

export type LayoutSize = 'phone' | 'tablet' | 'desktop';

export function useLayoutSize(): LayoutSize {
  const { width } = useWindowDimensions();
  if (width >= breakpoints.desktop) return 'desktop';
  return width >= breakpoints.tablet ? 'tablet' : 'phone';
}

const MIN_UNCRAMPED_WIDTH = 340;

/** True on a small phone or with large text, where long words need the room that decoration takes. */
export function useIsTextCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_UNCRAMPED_WIDTH;
}
