import { useWatch, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TimeRange } from '../../../domain/model/shift';
import { endsOnNextDay } from '../../../domain/shifts/schedule';
import { createThemedStyles } from '../../theme';
import { FormTimeField } from '../admin/FormTimeField';

/** The fields `start` and `end` of a form. */
export function TimeRangeFields<Values extends TimeRange, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { start = '', end = '' } = useWatch({ control }) as Partial<TimeRange>;

  return (
    <View style={styles.times}>
      <FormTimeField
        control={control}
        name={'start' as Path<Values>}
        label={t('schedule.start')}
        containerStyle={styles.time}
      />
      <FormTimeField
        control={control}
        name={'end' as Path<Values>}
        label={t('schedule.end')}
        hint={end !== '' && endsOnNextDay({ start, end }) ? t('schedule.overnight') : undefined}
        containerStyle={styles.time}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  time: { flexGrow: 1, flexBasis: sizes.touchTarget * 3 },
}));
