import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import {
  needsTranslationRequest,
  type TranslatableText,
} from '../../../domain/chat/translatedText';
import { useLanguage } from '../../i18n/useLanguage';
import type { ChatRef } from '../../services/chat/chatRef';
import {
  getTranslationKey,
  requestTranslation,
  translationRequestStore,
} from '../../services/chat/translationRequests';

type TranslationState =
  | { status: 'same_language' | 'translating' }
  | { status: 'translated'; translation: string }
  | { status: 'failed'; retry: () => void };

/** Requests the reader's language for `source` if the server has not stored it yet. */
export function useTranslatedText(
  source: TranslatableText,
  chatRef: ChatRef,
  messageId: string | null,
): TranslationState {
  const lang = useLanguage();
  const request = { chatRef, messageId, lang };
  const key = getTranslationKey(request);
  const hasFailed = useStore(translationRequestStore, (statuses) => statuses[key] === 'failed');

  const needsFirstRequest = needsTranslationRequest(source, lang) && !hasFailed;
  const sendFirstRequest = useEffectEvent(() => requestTranslation(request));
  useEffect(() => {
    if (needsFirstRequest) sendFirstRequest();
  }, [key, needsFirstRequest]);

  if (source.lang === lang) return { status: 'same_language' };
  const translation = source.translations[lang];
  if (translation !== undefined) return { status: 'translated', translation };
  if (hasFailed) return { status: 'failed', retry: () => requestTranslation(request) };
  return { status: 'translating' };
}
