import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme';
import { FieldFrame, useInputStyles, type FieldFrameProps } from './FieldFrame';
import { IconButton } from './IconButton';

export interface TextFieldProps
  extends Omit<FieldFrameProps, 'containerStyle'>, Omit<TextInputProps, 'onFocus'> {
  ref?: Ref<TextInput>;
}

/** With `secureTextEntry`, the field has a button that reveals the text. */
export function TextField({
  label,
  hint,
  error,
  audience,
  secureTextEntry = false,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error} audience={audience}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
          error !== undefined && isFocused && inputStyles.focusedInvalid,
          inputProps.editable === false && inputStyles.disabled,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          secureTextEntry={secureTextEntry && !isRevealed}
          autoCapitalize={secureTextEntry ? 'none' : undefined}
          autoCorrect={secureTextEntry ? false : undefined}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="text"
            icon={isRevealed ? EyeOff : Eye}
            accessibilityLabel={t(isRevealed ? 'components.hideText' : 'components.showText')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  multiline: { minHeight: sizes.touchTarget * 3, textAlignVertical: 'top' },
}));
