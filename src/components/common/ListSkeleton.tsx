import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Card } from './Card';

const TITLE_WIDTHS = ['55%', '40%', '65%'] as const;

/** Placeholder rows shaped like `ListRow`. Static, to keep `Animated` out of the patient's bundle. */
export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <Card style={styles.card}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.icon} />
            <View style={styles.lines}>
              <View style={[styles.title, { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }]} />
              <View style={styles.subtitle} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => {
  const shape = { borderRadius: radii.full, backgroundColor: colors.neutral.tint };
  return {
    card: { gap: spacing.xxl },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    icon: { ...shape, width: sizes.circle.sm, height: sizes.circle.sm },
    lines: { flex: 1, gap: spacing.sm },
    title: { ...shape, height: spacing.lg },
    subtitle: { ...shape, width: '80%', height: spacing.md },
  };
});
