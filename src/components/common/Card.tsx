import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme';
import { PressableSurface } from './PressableSurface';

interface CardProps extends ViewProps {
  padded?: boolean;
  /** Makes the whole card one button, so it must then contain no other button. */
  onPress?: () => void;
}

export function Card({ padded = true, onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, padded && styles.padded, style];
  if (onPress) return <PressableSurface onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: { backgroundColor: colors.card, borderRadius: radii.lg, boxShadow: shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
