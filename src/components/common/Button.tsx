import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useAppTheme, useIsStackedLayout } from '../../theme';
import { AppText } from './AppText';
import { getButtonColors, type ButtonVariant } from './buttonColors';
import { CountBadge } from './CountBadge';
import { PressableSurface } from './PressableSurface';
import { usePressProgress } from './usePressProgress';

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores presses. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  size?: 'medium' | 'large' | 'hero';
  icon?: LucideIcon;
  badgeCount?: number;
  loading?: boolean;
  disabled?: boolean;
  /** Ignores a tap, which a lit screen in a pocket receives by accident, and takes a long press. */
  requiresHold?: boolean;
  /** Replaces `label` for screen readers, for example to name the room in a list. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const TEXT_VARIANTS = { medium: 'label', large: 'bodyStrong', hero: 'heading' } as const;

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon: Icon,
  badgeCount = 0,
  loading = false,
  disabled = false,
  requiresHold = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const theme = useAppTheme();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const { isPending, handlePress } = usePressProgress(onPress, loading);
  const isBusy = loading || isPending;
  const { background, content, border } = getButtonColors(theme, variant);
  const iconSize = size === 'hero' ? theme.sizes.icon.md : theme.sizes.icon.sm;

  return (
    <PressableSurface
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={requiresHold ? () => undefined : handlePress}
      onLongPress={requiresHold ? handlePress : undefined}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: background, borderColor: border },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={content} />}
      {!isBusy && !isStacked && Icon && (
        <Icon color={content} size={iconSize} style={styles.icon} />
      )}
      <AppText variant={TEXT_VARIANTS[size]} color={content} align="center" style={styles.label}>
        {label}
      </AppText>
      <CountBadge count={badgeCount} />
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes, radii }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: sizes.border,
  },
  medium: { minHeight: sizes.touchTarget, borderRadius: radii.sm },
  large: { minHeight: sizes.patientTouchTarget, borderRadius: radii.md },
  hero: { minHeight: sizes.heroTouchTarget, borderRadius: radii.lg },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
}));
