import { View } from 'react-native';
import type { Day } from '../../../domain/calendarDays';
import type { Staff } from '../../../domain/model/staff';
import { getTimeRangeKey } from '../../../domain/shifts/schedule';
import type { WeekCell, WeekView } from '../../../domain/shifts/weekView';
import { formatDay } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { ShiftCell } from './ShiftCell';
import { ShiftIcon } from './ShiftIcon';

export interface WeekLayoutProps {
  view: WeekView;
  members: Staff[];
  today: Day;
  onSelectCell: (cell: WeekCell) => void;
}

/** Screen readers skip the headings, because each cell's label has its date and times. */
export function WeekGrid({ view, members, today, onSelectCell }: WeekLayoutProps) {
  const language = useLanguage();
  const styles = useStyles();

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.row}>
        <View style={styles.times} />
        {view.days.map((day) => (
          <View key={day} style={styles.column}>
            <AppText
              variant="label"
              tone={day === today ? 'primary' : 'default'}
              style={styles.day}
            >
              {`${formatDay(day, 'shortWeekday', language)} ${Number(day.slice(8))}`}
            </AppText>
          </View>
        ))}
      </View>
      {view.rows.map((row) => (
        <View key={getTimeRangeKey(row)} style={styles.row}>
          <View aria-hidden style={styles.times}>
            <ShiftIcon times={row} />
            <AppText variant="secondary" tone="muted" tabular>
              {`${row.start}\n${row.end}`}
            </AppText>
          </View>
          {row.cells.map((cell) => (
            <View key={cell.day} style={styles.column}>
              <ShiftCell
                cell={cell}
                members={members}
                layout="grid"
                onPress={() => onSelectCell(cell)}
                style={styles.cell}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  times: { width: sizes.touchTarget, alignItems: 'flex-start', gap: spacing.xs },
  column: { flex: 1 },
  day: { paddingHorizontal: spacing.sm },
  cell: { flexGrow: 1 },
}));
