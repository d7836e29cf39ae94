import { useWindowDimensions } from 'react-native';
import { breakpoints } from './tokens';
import { useFontScale } from './useFontScale';

export type LayoutSize = 'phone' | 'tablet' | 'desktop';

export function useLayoutSize(): LayoutSize {
  const { width } = useWindowDimensions();
  if (width >= breakpoints.desktop) return 'desktop';
  return width >= breakpoints.tablet ? 'tablet' : 'phone';
}

/** Window widths in dp, divided by the font scale. */
const MIN_UNCRAMPED_WIDTH = 340;
const MIN_UNSTACKED_WIDTH = 230;

/** True on a small phone or with large text, where long words need the room that decoration takes. */
export function useIsTextCramped(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_UNCRAMPED_WIDTH;
}

/** True when one long word fills the window's width, so that nothing fits beside a text. */
export function useIsStackedLayout(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_UNSTACKED_WIDTH;
}
