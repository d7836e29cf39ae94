import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';

import { MAX_MESSAGE_LENGTH } from '../../../domain/chat/limits';
import { createThemedStyles, useAppTheme, useIsStackedLayout } from '../../theme';
import { useInputStyles } from '../common/FieldFrame';

/** A multiline input starts with one row and grows with its text. A browser has to be told so. */
const GROWING_PROPS = Platform.select({
  web: { rows: 1, style: { fieldSizing: 'content' } as TextStyle },
});

interface MessageInputProps extends Omit<TextInputProps, 'style'> {
  /** Shown inside the box, after the text. */
  trailing?: ReactNode;
}

export function MessageInput({ trailing, ...inputProps }: MessageInputProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[inputStyles.box, styles.box, isFocused && inputStyles.focused]}>
      <TextInput
        multiline
        {...GROWING_PROPS}
        aria-label={t('chat.inputLabel')}
        placeholder={t('chat.inputLabel')}
        placeholderTextColor={colors.muted}
        maxLength={MAX_MESSAGE_LENGTH}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          inputStyles.input,
          styles.input,
          isStacked && styles.stacked,
          Boolean(trailing) && styles.besideTrailing,
          GROWING_PROPS?.style,
        ]}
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
  },
  stacked: { paddingStart: spacing.sm },
  besideTrailing: { paddingEnd: 0 },
}));
