import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MAX_MESSAGE_LENGTH } from '../../../domain/chat/limits';
import { createThemedStyles, useAppTheme } from '../../theme';
import { useInputStyles } from '../common/FieldFrame';

interface MessageInputProps extends TextInputProps {
  /** Shown inside the box, after the text. */
  trailing?: ReactNode;
}

export function MessageInput({ trailing, style, ...inputProps }: MessageInputProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[inputStyles.box, styles.box, isFocused && inputStyles.focused]}>
      <TextInput
        multiline
        aria-label={t('chat.inputLabel')}
        placeholder={t('chat.inputLabel')}
        placeholderTextColor={colors.muted}
        maxLength={MAX_MESSAGE_LENGTH}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[inputStyles.input, styles.input, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  box: {
    flex: 1,
    minHeight: sizes.patientTouchTarget,
    borderRadius: sizes.patientTouchTarget / 2,
  },
  input: {
    alignSelf: 'center',
    maxHeight: sizes.touchTarget * 3,
    paddingHorizontal: spacing.xl,
  },
}));
