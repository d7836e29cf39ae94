import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import {
  needsTranslationRequest,
  type TranslatableText,
} from '../../../domain/chat/translatedText';
import type { Language } from '../../../domain/languages';
import { useLanguage } from '../../i18n/useLanguage';
import type { ChatRef } from '../../services/chat/chatRef';
import {
  getTranslationKey,
  requestTranslation,
  translationRequestStore,
} from '../../services/chat/translationRequests';

type TranslationState =
  | { status: 'same_language' | 'unknown_language' | 'translating' }
  | { status: 'translated'; translation: string; sourceLang: Language }
  | { status: 'failed'; retry: () => void };

/** Requests the reader's language for `source` if the server has not stored it yet. */
export function useTranslatedText(
  source: TranslatableText,
  chatRef: ChatRef,
  messageId: string | null,
): TranslationState & { correctLanguage: (sourceLang: Language) => void } {
  const readerLang = useLanguage();
  const target = { chatRef, messageId, storedLang: source.lang, readerLang };
  const key = getTranslationKey(target);
  const request = useStore(translationRequestStore, (requests) => requests[key]);

  const needsRequest = source.lang !== 'unknown' && needsTranslationRequest(source, readerLang);
  const sendFirstRequest = useEffectEvent(() => request ?? requestTranslation(target, null));
  useEffect(() => {
    if (needsRequest) sendFirstRequest();
  }, [key, needsRequest]);

  function getState(): TranslationState {
    const namedLang = request?.sourceLang ?? null;
    // While a correction is pending or has failed, the stored language is known to be wrong.
    if (namedLang === null) {
      if (source.lang === readerLang) return { status: 'same_language' };
      if (source.lang === 'unknown') return { status: 'unknown_language' };
      const translation = source.translations[readerLang];
      if (translation !== undefined)
        return { status: 'translated', translation, sourceLang: source.lang };
    }
    if (request?.status !== 'failed') return { status: 'translating' };
    return { status: 'failed', retry: () => requestTranslation(target, namedLang) };
  }

  return { ...getState(), correctLanguage: (lang) => requestTranslation(target, lang) };
}
