import { createThemedStyles } from '../../theme';
import { OptionalPressable, type OptionalPressableProps } from './OptionalPressable';

interface CardProps extends OptionalPressableProps {
  padded?: boolean;
}

export function Card({ padded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  return <OptionalPressable style={[styles.card, padded && styles.padded, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: { backgroundColor: colors.card, borderRadius: radii.lg, boxShadow: shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
