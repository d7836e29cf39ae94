import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { containsDigit, type TranslatableText } from '../../../domain/chat/translatedText';
import type { SenderKind } from '../../../domain/model/message';
import { useTranslatedText } from '../../hooks/chat/useTranslatedText';
import type { ChatRef } from '../../services/chat/chatRef';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { IconButton } from '../common/IconButton';
import { PressableSurface } from '../common/PressableSurface';
import { LanguageOptions } from '../patient/LanguageOptions';
import { MAX_NOTE_SCALE, READER_SIZES } from './chatAppearance';
import { MessageText } from './MessageText';

interface TranslationMarkProps {
  label: string;
  tone: 'primary' | 'warning' | 'neutral';
  readerKind: SenderKind;
  onPress?: () => void;
}

function TranslationMark({ label, tone, readerKind, onPress }: TranslationMarkProps) {
  const styles = useStyles();
  const content = (
    <AppText
      variant={READER_SIZES[readerKind].noteStrong}
      tone={tone}
      maxFontSizeMultiplier={MAX_NOTE_SCALE}
    >
      {label}
    </AppText>
  );
  if (!onPress) return content;
  return (
    <PressableSurface aria-label={label} onPress={onPress} style={styles.markButton}>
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
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const chooseLanguage = () => setIsChoosingLanguage(true);
  const isTranslated = state.status === 'translated';
  const showsBothTexts = isTranslated && containsDigit(source.text);

  function getMark(): Omit<TranslationMarkProps, 'readerKind'> | null {
    switch (state.status) {
      case 'same_language':
        return null;
      case 'unknown_language':
        return { tone: 'warning', label: t('chat.translation.unknown'), onPress: chooseLanguage };
      case 'translating':
        return { tone: 'neutral', label: t('chat.translation.translating') };
      case 'failed':
        return { tone: 'warning', label: t('chat.translation.failed'), onPress: state.retry };
      case 'translated': {
        const language = t(`languages.${state.sourceLang}`);
        if (showsBothTexts) {
          return { tone: 'primary', label: t('chat.translation.withOriginal', { language }) };
        }
        const label = isOriginalShown
          ? t('chat.translation.showTranslation')
          : t('chat.translation.showOriginal', { language });
        return { tone: 'primary', label, onPress: () => setIsOriginalShown(!isOriginalShown) };
      }
    }
  }
  const mark = getMark();

  return (
    <View style={styles.container}>
      <View style={styles.textRow}>
        <View style={styles.text}>
          <MessageText readerKind={readerKind}>
            {isTranslated && (showsBothTexts || !isOriginalShown) ? state.translation : source.text}
          </MessageText>
        </View>
        <IconButton
          icon={Languages}
          variant="text"
          accessibilityLabel={t('chat.translation.chooseLanguage')}
          onPress={chooseLanguage}
          style={styles.languageButton}
        />
      </View>
      {mark && <TranslationMark {...mark} readerKind={readerKind} />}
      {showsBothTexts && <MessageText readerKind={readerKind}>{source.text}</MessageText>}
      {isChoosingLanguage && (
        <BottomSheet
          title={t('chat.translation.languageQuestion')}
          onClose={() => setIsChoosingLanguage(false)}
        >
          <AppText numberOfLines={3}>{source.text}</AppText>
          <LanguageOptions
            selected={source.lang}
            getLabel={(language) => t(`languages.${language}`)}
            onSelect={(language) => {
              state.correctLanguage(language);
              setIsOriginalShown(false);
              setIsChoosingLanguage(false);
            }}
          />
        </BottomSheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes, radii }) => ({
  container: { gap: spacing.xs },
  textRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1 },
  // These two are full-size touch targets that take up only one line in the bubble.
  languageButton: { marginVertical: -spacing.md, marginEnd: -spacing.md },
  markButton: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
    borderRadius: radii.sm,
  },
}));
