import { opacities, radii, sizes, spacing, typography } from './tokens';

export type Tone = 'primary' | 'emergency' | 'warning' | 'success' | 'neutral';

interface ToneColors {
  /** Text and icons on a card, the background or `tint`. */
  text: string;
  tint: string;
  fill: string;
  /** Text and icons on `fill`. */
  onFill: string;
}

const WHITE = '#FFFFFF';
const INK = '#1A1A1A';

const lightTones: Record<Tone, ToneColors> = {
  primary: { text: '#0058A4', tint: '#E8F1FA', fill: '#0058A4', onFill: WHITE },
  emergency: { text: '#C62828', tint: '#FDECEC', fill: '#C62828', onFill: WHITE },
  warning: { text: '#8A5200', tint: '#FFF3DC', fill: '#FFB020', onFill: INK },
  success: { text: '#00796B', tint: '#E3F4F1', fill: '#00796B', onFill: WHITE },
  neutral: { text: '#5F6673', tint: '#EDEFF3', fill: INK, onFill: WHITE },
};

const darkTones: Record<Tone, ToneColors> = {
  primary: { ...lightTones.primary, text: '#90CAF9', tint: '#12304A' },
  emergency: { ...lightTones.emergency, text: '#EF9A9A', tint: '#3B1414' },
  warning: { ...lightTones.warning, text: '#FFCC80', tint: '#3B2A0A' },
  success: { ...lightTones.success, text: '#80CBC4', tint: '#11332E' },
  neutral: { ...lightTones.neutral, text: '#B0B0B0', tint: '#2C2C2C' },
};

const gradients = {
  emergency: ['#D81E5B', '#B71C1C'],
  primary: ['#0A6FCB', '#004680'],
  neutral: ['#5F6673', '#33373F'],
  brand: ['#D81E5B', '#0058A4'],
} as const;

export type GradientName = keyof typeof gradients;

const sharedColors = {
  onGradient: WHITE,
  gradientHighlight: 'rgba(255, 255, 255, 0.2)',
  gradientShade: 'rgba(0, 0, 0, 0.25)',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  transparent: 'transparent',
  /** QR codes stay dark on white in both themes, since scanners expect that. */
  paper: WHITE,
  ink: INK,
};

const sharedTokens = { spacing, radii, sizes, opacities, typography, gradients };

export const lightTheme = {
  ...sharedTokens,
  isDark: false,
  colors: {
    ...sharedColors,
    ...lightTones,
    background: '#F7F8FA',
    card: WHITE,
    text: INK,
    muted: '#5F6673',
    border: '#D9DDE3',
    /** Outlines of inputs, at 3:1 against a card. */
    borderStrong: '#8A919E',
    /** A chart's second series, at 3:1 against a card. */
    chartSecondary: '#5B98D2',
  },
  shadows: {
    card: '0 2px 8px rgba(16, 24, 40, 0.07)',
    raised: '0 8px 28px rgba(16, 24, 40, 0.2)',
  },
};

export type AppTheme = typeof lightTheme;

export const darkTheme: AppTheme = {
  ...sharedTokens,
  isDark: true,
  colors: {
    ...sharedColors,
    ...darkTones,
    background: '#121212',
    card: '#1E1E1E',
    text: WHITE,
    muted: '#B0B0B0',
    border: '#3A3A3A',
    borderStrong: '#757575',
    chartSecondary: '#3F78AB',
  },
  shadows: {
    card: '0 2px 8px rgba(0, 0, 0, 0.3)',
    raised: '0 8px 28px rgba(0, 0, 0, 0.6)',
  },
};
