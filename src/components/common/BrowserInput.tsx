import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../../theme';
import { useInputStyles } from './FieldFrame';

/** The browser's own date or time input in the app's field box. Only `.web` files can render it. */
export function BrowserInput(props: ComponentProps<'input'>) {
  const { colors, spacing, radii, typography, isDark } = useAppTheme();
  const inputStyles = useInputStyles();
  return (
    <View style={[inputStyles.box, props['aria-invalid'] === true && inputStyles.invalid]}>
      <input
        {...props}
        style={{
          flex: 1,
          minWidth: 0,
          alignSelf: 'stretch',
          paddingInline: props.type === 'time' ? spacing.md : spacing.lg,
          border: 'none',
          borderRadius: radii.sm,
          background: 'none',
          color: props.value ? colors.text : colors.muted,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: typography.body.fontFamily,
          fontSize: typography.body.fontSize,
        }}
      />
    </View>
  );
}
