import { useTranslation } from 'react-i18next';
import { View, type TextInputKeyPressEvent } from 'react-native';

import { createThemedStyles } from '../../theme';
import type { ComposerProps } from './Composer.types';
import { MessageInput } from './MessageInput';
import { SendButton } from './SendButton';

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
          value={text}
          onChangeText={onChangeText}
          onKeyPress={sendOnEnter}
          enterKeyHint="send"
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
