import { createStore } from 'zustand/vanilla';

import type { Language, TextLanguage } from '../../../domain/languages';
import { sendRequest } from '../firebase/requests';
import type { ReadonlyStore } from '../storage/readonlyStore';
import type { ChatRef } from './chatRef';

/** Allows for the translation function's cold start. The original is on screen meanwhile. */
const TRANSLATION_TIMEOUT_MS = 30_000;

interface TranslationTarget {
  chatRef: ChatRef;
  /** Null for the written call reason. */
  messageId: string | null;
  /** The text's stored language. A correction discards its translations, and starts over. */
  storedLang: TextLanguage;
  readerLang: Language;
}

/** A request that succeeds has no entry, and its translation arrives through a listener. */
type Requests = Partial<
  Record<string, { status: 'pending' | 'failed'; sourceLang: Language | null }>
>;

const store = createStore<Requests>(() => ({}));

export const translationRequestStore: ReadonlyStore<Requests> = store;

export function getTranslationKey(target: TranslationTarget): string {
  const { chatRef, messageId, storedLang, readerLang } = target;
  return [chatRef.identity, chatRef.callId, messageId ?? 'reason', storedLang, readerLang].join(
    '/',
  );
}

/** `sourceLang` replaces the stored language. Does nothing while the same request is pending. */
export function requestTranslation(target: TranslationTarget, sourceLang: Language | null): void {
  const key = getTranslationKey(target);
  const previousRequest = store.getState()[key];
  if (previousRequest?.status === 'pending' && previousRequest.sourceLang === sourceLang) return;
  store.setState({ [key]: { status: 'pending', sourceLang } });

  const { chatRef, messageId, readerLang: lang } = target;
  sendRequest(
    'handleTranslationRequest',
    'translateText',
    { hospitalId: chatRef.hospitalId, callId: chatRef.callId, messageId, lang, sourceLang },
    { identity: chatRef.identity, timeoutMs: TRANSLATION_TIMEOUT_MS },
  ).then(
    () => store.setState({ [key]: undefined }),
    () => store.setState({ [key]: { status: 'failed', sourceLang } }),
  );
}
