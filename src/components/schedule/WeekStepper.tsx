import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { addCalendarDays, type DayRange } from '../../../domain/calendarDays';
import { getWeek } from '../../../domain/shifts/schedule';
import { formatDayRange } from '../../i18n/reportFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface WeekStepperProps {
  week: DayRange;
  onChange: (week: DayRange) => void;
  style?: StyleProp<ViewStyle>;
}

export function WeekStepper({ week, onChange, style }: WeekStepperProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const moveWeek = (dayCount: number) =>
    onChange(getWeek(addCalendarDays(week.firstDay, dayCount)));

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        directional
        variant="text"
        icon={ChevronLeft}
        accessibilityLabel={t('schedule.previousWeek')}
        onPress={() => moveWeek(-7)}
      />
      <AppText aria-live="polite" variant="label" align="center" style={styles.label}>
        {formatDayRange(week, language)}
      </AppText>
      <IconButton
        directional
        variant="text"
        icon={ChevronRight}
        accessibilityLabel={t('schedule.nextWeek')}
        onPress={() => moveWeek(7)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
  label: { flex: 1 },
}));
