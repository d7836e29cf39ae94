import Siren from 'lucide-react-native/icons/siren';
import { View } from 'react-native';
import type { Summary } from '../../../domain/reports/summary';
import type { ReportTable } from '../../services/reports/reportTables';
import { createThemedStyles, useAppTheme } from '../../theme';
import { REASON_ICONS } from '../calls/reasonIcons';
import { AppText } from '../common/AppText';
import { ReportCard } from './ReportCard';

interface ReasonCardProps {
  /** One for each row of `table`, the most frequent first. */
  reasons: Summary['reasons'];
  table: ReportTable;
}

/** A bar's length is its number of calls. */
export function ReasonCard({ reasons, table }: ReasonCardProps) {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const [, countHeading, medianHeading] = table.headings;
  const maxCount = reasons[0]?.callCount ?? 1;
  return (
    <ReportCard title={table.title}>
      <AppText aria-hidden variant="caption" tone="muted" style={styles.heading}>
        {medianHeading}
      </AppText>
      {reasons.map(({ reason, callCount }, index) => {
        const [label, countText, medianText] = table.rows[index] ?? [];
        const Icon = reason === 'emergency' ? Siren : REASON_ICONS[reason];
        const color = colors[reason === 'emergency' ? 'emergency' : 'primary'].text;
        const width = `${(100 * callCount) / maxCount}%` as const;
        return (
          <View
            key={reason}
            accessible
            role="group"
            aria-label={`${label}, ${countHeading}: ${countText}, ${medianHeading}: ${medianText}`}
            style={styles.reason}
          >
            <View style={styles.texts}>
              <Icon color={colors.muted} size={sizes.icon.xs} />
              <AppText variant="secondary" style={styles.label}>
                {`${label} · ${countText}`}
              </AppText>
              <AppText variant="secondaryStrong" tabular>
                {medianText}
              </AppText>
            </View>
            <View style={[styles.bar, { width, backgroundColor: color }]} />
          </View>
        );
      })}
    </ReportCard>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  heading: { alignSelf: 'flex-end' },
  reason: { gap: spacing.xs, paddingBottom: spacing.sm },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  bar: { height: spacing.sm, minWidth: spacing.sm, borderRadius: radii.full },
}));
