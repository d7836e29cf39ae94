import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { containsDigit, type TranslatableText } from '../../../domain/chat/translatedText';
import type { SenderKind } from '../../../domain/model/message';
import { useTranslatedText } from '../../hooks/chat/useTranslatedText';
import type { ChatRef } from '../../services/chat/chatRef';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { PressableSurface } from '../common/PressableSurface';
import { READER_SIZES } from './chatAppearance';
import { MessageText } from './MessageText';

interface TranslationMarkProps {
  label: string;
  tone: 'primary' | 'warning' | 'neutral';
  readerKind: SenderKind;
  onPress?: () => void;
}

function TranslationMark({ label, tone, readerKind, onPress }: TranslationMarkProps) {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const content = (
    <>
      <Languages color={colors[tone].text} size={sizes.icon.xs} style={styles.icon} />
      <AppText variant={READER_SIZES[readerKind].noteStrong} tone={tone} style={styles.label}>
        {label}
      </AppText>
    </>
  );
  if (!onPress) return <View style={styles.mark}>{content}</View>;
  return (
    <PressableSurface aria-label={label} onPress={onPress} style={[styles.mark, styles.button]}>
      {content}
    </PressableSurface>
  );
}

interface TranslatedTextProps {
  source: TranslatableText;
  chatRef: ChatRef;
  /** Null for the written call reason. */
  messageId: string | null;
  readerKind: SenderKind;
}

/** Someone else's text in the reader's language. The original shows until that is available. */
export function TranslatedText({ source, chatRef, messageId, readerKind }: TranslatedTextProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = useTranslatedText(source, chatRef, messageId);
  const [isOriginalShown, setIsOriginalShown] = useState(false);

  if (state.status === 'translated' && containsDigit(source.text)) {
    return (
      <View style={styles.container}>
        <MessageText readerKind={readerKind}>{state.translation}</MessageText>
        <TranslationMark
          label={t('chat.translation.withOriginal')}
          tone="primary"
          readerKind={readerKind}
        />
        <MessageText readerKind={readerKind}>{source.text}</MessageText>
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <MessageText readerKind={readerKind}>
        {state.status === 'translated' && !isOriginalShown ? state.translation : source.text}
      </MessageText>
      {state.status === 'translated' && (
        <TranslationMark
          label={t(`chat.translation.${isOriginalShown ? 'showTranslation' : 'showOriginal'}`)}
          tone="primary"
          readerKind={readerKind}
          onPress={() => setIsOriginalShown(!isOriginalShown)}
        />
      )}
      {state.status === 'translating' && (
        <TranslationMark
          label={t('chat.translation.translating')}
          tone="neutral"
          readerKind={readerKind}
        />
      )}
      {state.status === 'failed' && (
        <TranslationMark
          label={t('chat.translation.failed')}
          tone="warning"
          readerKind={readerKind}
          onPress={state.retry}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes, radii }) => ({
  container: { gap: spacing.xs },
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // A full-size touch target that takes up only one line in the bubble.
  button: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
    borderRadius: radii.sm,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
}));
