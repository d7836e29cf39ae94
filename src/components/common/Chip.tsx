import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
  icon: Icon,
  trailingIcon: TrailingIcon,
  accessibilityLabel,
}: ChipProps) {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const color = selected ? colors.primary.onFill : colors.text;
  return (
    <PressableSurface
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {Icon && <Icon color={color} size={sizes.icon.xs} style={styles.icon} />}
        <AppText variant="secondaryStrong" color={color} style={styles.label}>
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon color={color} size={sizes.icon.xs} style={styles.icon} />}
      </View>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  touchTarget: { maxWidth: '100%', paddingVertical: spacing.xs, borderRadius: radii.xl },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.chipHeight,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary.fill, borderColor: colors.primary.fill },
  label: { flexShrink: 1 },
  icon: { flexShrink: 0 },
}));
