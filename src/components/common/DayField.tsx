import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { formatDay } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { FieldFrame, useInputStyles } from './FieldFrame';
import { IconButton } from './IconButton';
import { PressableSurface } from './PressableSurface';
import type { DayFieldProps } from './DayField.types';

export function DayField({ value, onChange, ...frameProps }: DayFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors, isDark } = useAppTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [pickerDay, setPickerDay] = useState<Date | null>(null);
  const valueText = value ? formatDay(value, 'date', language) : t('activityLog.anyDate');

  const selectDate = (date: Date) => onChange(lightFormat(date, 'yyyy-MM-dd'));

  function togglePicker() {
    if (pickerDay !== null) return setPickerDay(null);
    const day = value ? parseISO(value) : new Date();
    setPickerDay(day);
    // The iOS calendar reports no tap on the day that it already highlights.
    if (Platform.OS === 'ios' && value === null) selectDate(day);
  }

  return (
    <FieldFrame {...frameProps}>
      <View style={[inputStyles.box, frameProps.error !== undefined && inputStyles.invalid]}>
        <PressableSurface
          aria-label={frameProps.label}
          aria-valuetext={valueText}
          aria-expanded={pickerDay !== null}
          onPress={togglePicker}
          style={styles.value}
        >
          <AppText tone={value ? 'default' : 'muted'}>{valueText}</AppText>
        </PressableSurface>
        {value && (
          <IconButton
            variant="text"
            icon={X}
            accessibilityLabel={t('activityLog.clearDate')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {pickerDay && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={language}
          themeVariant={isDark ? 'dark' : 'light'}
          accentColor={colors.primary.text}
          value={pickerDay}
          onDismiss={() => setPickerDay(null)}
          onValueChange={(_event, day) => {
            setPickerDay(null);
            selectDate(day);
          }}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  value: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sm,
  },
}));
