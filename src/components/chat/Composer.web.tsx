import { useTranslation } from 'react-i18next';
import { View, type TextInputKeyPressEvent, type TextStyle } from 'react-native';

import { createThemedStyles } from '../../theme';
import type { ComposerProps } from './Composer.types';
import { MessageInput } from './MessageInput';
import { SendButton } from './SendButton';

/** Makes the text area grow with its text, as a multiline input does on phones. */
const GROWING_STYLE = { fieldSizing: 'content' } as TextStyle;
/** A text area has two rows unless it is told otherwise. */
const SINGLE_ROW_PROPS = { rows: 1 };

export function Composer({ text, onChangeText, onSendText, quickReplies }: ComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    // During composition, as with Chinese input, Enter picks a candidate.
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSendText();
  }

  return (
    <>
      {quickReplies}
      <View style={styles.row}>
        <MessageInput
          {...SINGLE_ROW_PROPS}
          value={text}
          onChangeText={onChangeText}
          onKeyPress={sendOnEnter}
          enterKeyHint="send"
          style={GROWING_STYLE}
        />
        <SendButton
          accessibilityLabel={t('chat.send')}
          disabled={text.trim() === ''}
          onPress={onSendText}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
}));
