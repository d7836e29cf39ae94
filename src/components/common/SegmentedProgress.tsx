import { View } from 'react-native';
import { createThemedStyles } from '../../theme';

interface SegmentedProgressProps {
  completedCount: number;
  totalCount: number;
  accessibilityLabel: string;
}

export function SegmentedProgress({
  completedCount,
  totalCount,
  accessibilityLabel,
}: SegmentedProgressProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={styles.track}
    >
      {Array.from({ length: totalCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < completedCount && styles.completed]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  track: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  completed: { backgroundColor: colors.primary.text },
}));
