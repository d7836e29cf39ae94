import { useWindowDimensions } from 'react-native';
import { breakpoints, MIN_UNCRAMPED_WIDTH, MIN_UNSTACKED_WIDTH } from './tokens';
import { useFontScale } from './useFontScale';

export type LayoutSize = 'phone' | 'tablet' | 'desktop';

export function useLayoutSize(): LayoutSize {
  const { width } = useWindowDimensions();
  if (width >= breakpoints.desktop) return 'desktop';
  return width >= breakpoints.tablet ? 'tablet' : 'phone';
}

/** True on a small phone or with large text, where long words need the room that decoration takes. */
export function useIsTextCramped(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_UNCRAMPED_WIDTH;
}

/** True when one long word fills the window's width, so that nothing fits beside a text. */
export function useIsStackedLayout(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_UNSTACKED_WIDTH;
}
