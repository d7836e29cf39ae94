import type { TextStyle } from 'react-native';
import { fontFamily } from './fontFamily';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { sm: 12, md: 16, lg: 20, xl: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  patientTouchTarget: 56,
  heroTouchTarget: 72,
  chipHeight: 40,
  border: 1,
  borderStrong: 2,
  sidebarWidth: 260,
  icon: { xs: 16, sm: 20, md: 24, lg: 32, xl: 56 },
  circle: { xs: 32, sm: 40, md: 48, lg: 76, xl: 96 },
  contentWidth: { narrow: 480, medium: 760, wide: 1120, full: undefined },
} as const;

/** Minimum window widths in dp. */
export const breakpoints = { tablet: 768, desktop: 1100 } as const;

/** Each layout applies below this window width, in dp divided by the font scale. */
export const COMPACT_LAYOUT_WIDTH = 340;
export const STACKED_LAYOUT_WIDTH = 230;

/** In dp divided by the font scale. In a lower window, what is pinned would hide the content. */
export const MIN_HEIGHT_FOR_PINNING = 480;

/** In dp. Below it, the call buttons and reason pictures are drawn smaller. */
export const SHORT_WINDOW_HEIGHT = 720;

export const opacities = { pressed: 0.75, disabled: 0.45 } as const;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  fontWeight: '400' | '500' | '600' | '700',
) {
  return { fontFamily, fontSize, lineHeight, fontWeight } satisfies TextStyle;
}

export const typography = {
  display: createTextStyle(52, 60, '700'),
  hero: createTextStyle(32, 40, '700'),
  title: createTextStyle(28, 34, '700'),
  headline: createTextStyle(24, 30, '700'),
  heading: createTextStyle(20, 26, '700'),
  subheading: createTextStyle(19, 24, '600'),
  body: createTextStyle(17, 24, '400'),
  bodyStrong: createTextStyle(17, 24, '600'),
  label: createTextStyle(15, 20, '600'),
  secondary: createTextStyle(14, 20, '400'),
  secondaryStrong: createTextStyle(14, 20, '600'),
  caption: createTextStyle(13, 18, '600'),
};

export type TextVariant = keyof typeof typography;
