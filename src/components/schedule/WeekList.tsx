import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTimeRangeKey } from '../../../domain/shifts/schedule';
import { formatDay } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ShiftCell } from './ShiftCell';
import type { WeekLayoutProps } from './WeekGrid';

/** The current week starts at today, so that today needs no scrolling. */
export function WeekList({ view, members, today, onSelectCell }: WeekLayoutProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const [areEarlierDaysShown, setAreEarlierDaysShown] = useState(false);
  const firstIndex = areEarlierDaysShown ? 0 : Math.max(view.days.indexOf(today), 0);
  const cells = view.rows
    .flatMap((row) => row.cells)
    .filter((cell) => cell.hasGap || cell.staffIds.length + cell.removedStaffIds.length > 0);

  return (
    <View style={styles.list}>
      {firstIndex > 0 && (
        <Button
          variant="outline"
          label={t('schedule.showEarlierDays')}
          onPress={() => setAreEarlierDaysShown(true)}
        />
      )}
      {view.days.slice(firstIndex).map((day) => (
        <View key={day} style={styles.day}>
          <AppText role="heading" variant="bodyStrong" tone={day === today ? 'primary' : 'default'}>
            {formatDay(day, 'longWeekdayAndDate', language)}
          </AppText>
          {cells
            .filter((cell) => cell.day === day)
            .map((cell) => (
              <ShiftCell
                key={getTimeRangeKey(cell)}
                cell={cell}
                members={members}
                layout="list"
                onPress={() => onSelectCell(cell)}
              />
            ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { gap: spacing.xl },
  day: { gap: spacing.sm },
}));
