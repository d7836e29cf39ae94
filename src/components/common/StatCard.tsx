import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  useFontScale,
  useAppTheme,
  useLayoutSize,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Pill } from './Pill';

export interface StatCardProps {
  label: string;
  value: string;
  note?: { label: string; tone: Tone } | null;
  onPress?: () => void;
}

/** A counter. Put it in a `StatGrid`. */
export function StatCard({ label, value, note, onPress }: StatCardProps) {
  const styles = useStyles();
  // On a phone some labels wrap, and the values of a row would not line up.
  const hasTwoLineLabel = useLayoutSize() === 'phone';
  const flexBasis = (useAppTheme().sizes.contentWidth.narrow / 3.25) * useFontScale();
  return (
    <Card accessible onPress={onPress} style={[styles.card, { flexBasis }]}>
      <AppText variant="secondary" tone="muted" style={hasTwoLineLabel && styles.twoLines}>
        {label}
      </AppText>
      <AppText variant="title" tabular>
        {value}
      </AppText>
      {note && <Pill {...note} />}
    </Card>
  );
}

/** As many equal columns as fit: two on a phone. */
export function StatGrid({ children }: { children: ReactNode }) {
  return <View style={useStyles().grid}>{children}</View>;
}

const useStyles = createThemedStyles(({ spacing, typography }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  twoLines: { minHeight: 2 * typography.secondary.lineHeight },
}));
