import { useWindowDimensions } from 'react-native';
import {
  breakpoints,
  COMPACT_LAYOUT_WIDTH,
  MIN_HEIGHT_FOR_PINNING,
  STACKED_LAYOUT_WIDTH,
} from './tokens';
import { useFontScale } from './useFontScale';

export type LayoutSize = 'phone' | 'tablet' | 'desktop';

export function useLayoutSize(): LayoutSize {
  const { width } = useWindowDimensions();
  if (width >= breakpoints.desktop) return 'desktop';
  return width >= breakpoints.tablet ? 'tablet' : 'phone';
}

/** True on a small phone or with large text, where decoration leaves too little width for text. */
export function useIsCompactLayout(): boolean {
  return useWindowDimensions().width / useFontScale() < COMPACT_LAYOUT_WIDTH;
}

/** True when one long word fills the window's width, so that nothing fits beside a text. */
export function useIsStackedLayout(): boolean {
  return useWindowDimensions().width / useFontScale() < STACKED_LAYOUT_WIDTH;
}

/** False on a phone in landscape or with large text, where pinned parts leave too little height. */
export function useHasRoomForPinning(): boolean {
  return useWindowDimensions().height / useFontScale() >= MIN_HEIGHT_FOR_PINNING;
}
