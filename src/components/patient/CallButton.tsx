import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsShortWindow } from '../../hooks/patient/useIsShortWindow';
import { createThemedStyles, useIsCompactLayout } from '../../theme';
import { AppText } from '../common/AppText';
import { GradientSurface } from '../common/GradientSurface';
import { IconCircle } from '../common/IconCircle';
import { PressableSurface } from '../common/PressableSurface';

interface CallButtonProps {
  gradient: 'emergency' | 'primary';
  icon: LucideIcon;
  title: string;
  description: string;
  onPress: () => void;
  /** For a tablet, which is read from further away. */
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CallButton({
  gradient,
  icon,
  title,
  description,
  onPress,
  isLarge,
  style,
}: CallButtonProps) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const titleVariant = useIsCompactLayout() ? 'headline' : 'hero';
  return (
    <PressableSurface
      onPress={onPress}
      style={[styles.button, style]}
      testID={`call-button-${gradient}`}
    >
      <GradientSurface gradient={gradient} style={styles.surface}>
        <IconCircle icon={icon} tone="onGradient" size={isShortWindow ? 'md' : 'xl'} />
        <View style={styles.text}>
          <AppText variant={isLarge ? 'display' : titleVariant} tone="onGradient" align="center">
            {title}
          </AppText>
          <AppText variant={isLarge ? 'headline' : 'body'} tone="onGradient" align="center">
            {description}
          </AppText>
        </View>
      </GradientSurface>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  button: { flexGrow: 1, borderRadius: radii.xl },
  surface: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
    borderRadius: radii.xl,
  },
  text: { alignSelf: 'stretch', gap: spacing.xs },
}));
