import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useAppTheme, type Tone } from '../../theme';
import { AppText } from './AppText';

const TEXT_VARIANTS = { small: 'caption', large: 'label', patient: 'bodyStrong' } as const;

interface PillProps {
  label: string;
  tone?: Tone | 'onGradient';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** `patient` keeps the text at the 17-point minimum of patient screens. */
  size?: keyof typeof TEXT_VARIANTS;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

/** A read-only status label. It hugs its text; set `alignSelf` in `style` to position it. */
export function Pill({
  label,
  tone = 'neutral',
  icon: Icon,
  trailingIcon: TrailingIcon,
  size = 'small',
  maxFontSizeMultiplier,
  style,
}: PillProps) {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const { tint, text } =
    tone === 'onGradient' ? { tint: colors.gradientShade, text: colors.onGradient } : colors[tone];
  return (
    <View
      style={[
        styles.pill,
        size === 'small' ? styles.small : styles.large,
        { backgroundColor: tint },
        style,
      ]}
    >
      {Icon && <Icon color={text} size={sizes.icon.xs} style={styles.icon} />}
      <AppText
        variant={TEXT_VARIANTS[size]}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        color={text}
        style={styles.label}
      >
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon color={text} size={sizes.icon.xs} style={styles.icon} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radii, sizes }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  small: { gap: spacing.xs, paddingHorizontal: spacing.md },
  large: { gap: spacing.sm, paddingHorizontal: spacing.lg, minHeight: sizes.chipHeight },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
}));
