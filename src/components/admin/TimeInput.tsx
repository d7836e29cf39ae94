import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { formatTimeOfDay, parseTimeOfDay } from '../../../domain/shifts/schedule';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { useInputStyles } from '../common/FieldFrame';
import { PressableSurface } from '../common/PressableSurface';
import type { TimeInputProps } from './TimeInput.types';

/** The picker takes a Date. This one has no clock change that could skip a time. */
function createPickerDate(time: string): Date {
  return new Date(2001, 0, 15, 0, parseTimeOfDay(time));
}

export function TimeInput({ label, value, onChange }: TimeInputProps) {
  const { isDark } = useAppTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleValueChange(_event: unknown, date: Date) {
    setIsDialogOpen(false);
    onChange(formatTimeOfDay(date.getHours() * 60 + date.getMinutes()));
  }

  // iOS draws its own field. On Android the picker is a dialog that opens when it mounts.
  if (Platform.OS === 'ios') {
    return (
      <View style={[inputStyles.box, styles.box]}>
        <DateTimePicker
          mode="time"
          display="compact"
          accessibilityLabel={label}
          themeVariant={isDark ? 'dark' : 'light'}
          value={createPickerDate(value)}
          onValueChange={handleValueChange}
        />
      </View>
    );
  }
  return (
    <>
      <PressableSurface
        aria-label={label}
        aria-valuetext={value}
        onPress={() => setIsDialogOpen(true)}
        style={[inputStyles.box, styles.box]}
      >
        <AppText tabular>{value}</AppText>
      </PressableSurface>
      {isDialogOpen && (
        <DateTimePicker
          mode="time"
          is24Hour
          value={createPickerDate(value)}
          onValueChange={handleValueChange}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ box: { paddingHorizontal: spacing.lg } }));
