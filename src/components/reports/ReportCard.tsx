import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useAppTheme, useFontScale } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface ReportCardProps {
  title: string;
  action?: ReactNode;
  footnote?: string;
  children: ReactNode;
}

export function ReportCard({ title, action, footnote, children }: ReportCardProps) {
  const styles = useStyles();
  const flexBasis = useAppTheme().sizes.contentWidth.narrow * 0.75 * useFontScale();
  return (
    <Card style={[styles.card, { flexBasis }]}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
      {footnote && (
        <AppText variant="secondary" tone="muted">
          {footnote}
        </AppText>
      )}
    </Card>
  );
}

/** Two cards side by side where they fit. */
export function ReportCardRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexShrink: 1, minWidth: 0, gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
}));
