import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme';
import { getButtonColors, type IconButtonVariant } from './buttonColors';
import { CountBadge } from './CountBadge';
import { PressableSurface } from './PressableSurface';
import { useMirroredStyle } from './useMirroredStyle';
import { usePressProgress } from './usePressProgress';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => unknown;
  variant?: IconButtonVariant;
  size?: 'medium' | 'large';
  badgeCount?: number;
  /** Mirrors the icon in a right-to-left layout. Set it for arrows. */
  directional?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  variant = 'outline',
  size = 'medium',
  badgeCount = 0,
  directional = false,
  disabled,
  style,
}: IconButtonProps) {
  const theme = useAppTheme();
  const styles = useStyles();
  const mirroredStyle = useMirroredStyle();
  const { isPending, handlePress } = usePressProgress(onPress);
  const { background, content, border } = getButtonColors(theme, variant);

  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={disabled}
      onPress={handlePress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: background, borderColor: border },
        style,
      ]}
    >
      <View style={directional && mirroredStyle}>
        {isPending ? (
          <ActivityIndicator aria-hidden color={content} />
        ) : (
          <Icon color={content} size={theme.sizes.icon.md} />
        )}
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ sizes, radii, spacing }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.border,
  },
  medium: { width: sizes.touchTarget, height: sizes.touchTarget },
  large: { width: sizes.patientTouchTarget, height: sizes.patientTouchTarget },
  badge: { position: 'absolute', top: -spacing.xs, end: -spacing.xs },
}));
