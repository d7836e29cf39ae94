import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { WEEKDAYS, type Weekday, type WeeklyTimeRange } from '../../../domain/model/shift';
import {
  findUncoveredRanges,
  formatTimeOfDay,
  MINUTES_PER_DAY,
} from '../../../domain/shifts/schedule';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles, useLayoutSize } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { PressableSurface } from '../common/PressableSurface';
import { formatWeekday } from './scheduleLabels';

/** Seven labels share a phone's width, which leaves little room to enlarge them. */
const MAX_LABEL_SCALE = 1.2;
const AXIS_MINUTES = [0, 360, 720, 1080, MINUTES_PER_DAY];

function getPercentageOfDay(minuteCount: number): DimensionValue {
  return `${(minuteCount / MINUTES_PER_DAY) * 100}%`;
}

interface WeekStripProps {
  shifts: WeeklyTimeRange[];
  selectedWeekday: Weekday;
  onSelect: (weekday: Weekday) => void;
}

/** Each day is a bar from midnight to midnight, with its uncovered hours marked. */
export function WeekStrip({ shifts, selectedWeekday, onSelect }: WeekStripProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const isPhone = useLayoutSize() === 'phone';
  // A phone's column holds one letter at large text sizes, and Arabic does not abbreviate weekdays.
  const labelFormat = isPhone || language === 'ar' ? 'narrowWeekday' : 'shortWeekday';
  const barHeight = isPhone ? styles.shortBar : styles.tallBar;

  return (
    <Card padded={false} style={styles.card}>
      {!isPhone && (
        <View aria-hidden style={[styles.axis, barHeight]}>
          {AXIS_MINUTES.map((minute) => (
            <AppText key={minute} variant="caption" tone="muted" tabular>
              {formatTimeOfDay(minute)}
            </AppText>
          ))}
        </View>
      )}
      <View role="radiogroup" aria-label={t('schedule.week')} style={styles.days}>
        {WEEKDAYS.map((weekday) => {
          const uncoveredRanges = findUncoveredRanges(shifts, weekday);
          const day = formatWeekday(weekday, language);
          const isSelected = weekday === selectedWeekday;
          return (
            <PressableSurface
              key={weekday}
              role="radio"
              aria-checked={isSelected}
              aria-label={uncoveredRanges.length > 0 ? t('schedule.dayUncovered', { day }) : day}
              onPress={() => onSelect(weekday)}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <AppText
                variant="caption"
                tone={isSelected ? 'primary' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {formatWeekday(weekday, language, labelFormat)}
              </AppText>
              <View style={[styles.bar, barHeight]}>
                {uncoveredRanges.map(({ startMinute, endMinute }) => (
                  <View
                    key={startMinute}
                    style={[
                      styles.gap,
                      {
                        top: getPercentageOfDay(startMinute),
                        height: getPercentageOfDay(endMinute - startMinute),
                      },
                    ]}
                  />
                ))}
              </View>
            </PressableSurface>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-end', padding: spacing.sm },
  axis: { justifyContent: 'space-between', margin: spacing.sm, marginBottom: spacing.md },
  days: { flex: 1, flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: sizes.borderStrong,
    borderColor: colors.transparent,
  },
  selectedDay: { borderColor: colors.primary.text, backgroundColor: colors.primary.tint },
  bar: {
    width: '55%',
    overflow: 'hidden',
    borderRadius: spacing.sm,
    backgroundColor: colors.success.text,
  },
  shortBar: { height: sizes.circle.xl },
  tallBar: { height: sizes.circle.xl * 3 },
  gap: {
    position: 'absolute',
    start: 0,
    end: 0,
    borderWidth: sizes.border,
    borderColor: colors.warning.fill,
    backgroundColor: colors.warning.tint,
  },
}));
