import { View } from 'react-native';
import { useAppTheme } from '../../theme';
import { useInputStyles } from '../common/FieldFrame';
import type { TimeInputProps } from './TimeInput.types';

export function TimeInput({ label, value, onChange }: TimeInputProps) {
  const { colors, spacing, radii, typography, isDark } = useAppTheme();
  const inputStyles = useInputStyles();
  return (
    <View style={inputStyles.box}>
      <input
        type="time"
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          flex: 1,
          alignSelf: 'stretch',
          minWidth: 0,
          paddingInline: spacing.md,
          border: 0,
          borderRadius: radii.sm,
          background: colors.transparent,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: typography.body.fontFamily,
          fontSize: typography.body.fontSize,
        }}
      />
    </View>
  );
}
