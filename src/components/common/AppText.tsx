import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { typography, useAppTheme, type AppTheme, type TextVariant, type Tone } from '../../theme';

export type TextTone = Tone | 'default' | 'muted' | 'onGradient';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** A theme color that overrides `tone`, for text on a filled surface. */
  color?: string;
  align?: 'start' | 'center';
  /** Gives all digits one width, so that a running timer does not move. */
  tabular?: boolean;
}

// Large type reaches a readable size sooner; doubling it would split words on a narrow screen.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  hero: 1.4,
  title: 1.5,
  headline: 1.6,
  heading: 1.7,
  subheading: 1.8,
};

function getTextColor({ colors }: AppTheme, tone: TextTone): string {
  if (tone === 'default') return colors.text;
  if (tone === 'muted' || tone === 'onGradient') return colors[tone];
  return colors[tone].text;
}

export function AppText({
  variant = 'body',
  tone = 'default',
  color,
  align = 'start',
  tabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const theme = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles.text,
        variantStyles[variant],
        { color: color ?? getTextColor(theme, tone) },
        styles[align],
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

// react-native-web compiles a style sheet once, and an inline style on every render.
const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  // In CSS, unlike Yoga, a flex item does not shrink below its longest word by default.
  text: Platform.select({ web: { minWidth: 0, maxWidth: '100%' }, default: {} }),
  // React Native mirrors 'left' in a right-to-left layout; react-native-web mirrors only 'start'.
  start: { textAlign: Platform.select({ web: 'start', default: 'left' }) } as TextStyle,
  center: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
