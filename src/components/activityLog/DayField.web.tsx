import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { useAppTheme } from '../../theme';
import { FieldFrame, useInputStyles } from '../common/FieldFrame';
import type { DayFieldProps } from './DayField.types';

/** Limits the year to four digits, which Chromium otherwise does not. */
const LATEST_DAY = '9999-12-31';

export function DayField({ value, onChange, ...frameProps }: DayFieldProps) {
  const { colors, spacing, radii, typography, isDark } = useAppTheme();
  const inputStyles = useInputStyles();
  return (
    <FieldFrame {...frameProps}>
      <View style={[inputStyles.box, frameProps.error !== undefined && inputStyles.invalid]}>
        <input
          type="date"
          aria-label={frameProps.label}
          aria-invalid={frameProps.error !== undefined}
          max={LATEST_DAY}
          value={value ? lightFormat(value, 'yyyy-MM-dd') : ''}
          onChange={({ target }) => onChange(target.value ? parseISO(target.value) : null)}
          style={{
            flex: 1,
            minWidth: 0,
            alignSelf: 'stretch',
            paddingInline: spacing.lg,
            border: 'none',
            borderRadius: radii.sm,
            background: 'none',
            color: value ? colors.text : colors.muted,
            colorScheme: isDark ? 'dark' : 'light',
            fontFamily: typography.body.fontFamily,
            fontSize: typography.body.fontSize,
          }}
        />
      </View>
    </FieldFrame>
  );
}
