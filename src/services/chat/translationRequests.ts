import { createStore } from 'zustand/vanilla';

import type { Language } from '../../../domain/languages';
import { sendRequest } from '../firebase/requests';
import type { ReadonlyStore } from '../storage/readonlyStore';
import type { ChatRef } from './chatRef';

/** Allows for the translation function's cold start. The original is on screen meanwhile. */
const TRANSLATION_TIMEOUT_MS = 30_000;

interface TranslationRequest {
  chatRef: ChatRef;
  /** Null for the written call reason. */
  messageId: string | null;
  lang: Language;
}

type RequestStatuses = Partial<Record<string, 'requested' | 'failed'>>;

const store = createStore<RequestStatuses>(() => ({}));

/** `requested` outlasts the response, because the translation itself arrives through a listener. */
export const translationRequestStore: ReadonlyStore<RequestStatuses> = store;

export function getTranslationKey({ chatRef, messageId, lang }: TranslationRequest): string {
  return [chatRef.identity, chatRef.callId, messageId ?? 'reason', lang].join('/');
}

/** Does nothing while the same request is outstanding or has succeeded. */
export function requestTranslation(request: TranslationRequest): void {
  const key = getTranslationKey(request);
  if (store.getState()[key] === 'requested') return;
  store.setState({ [key]: 'requested' });

  const { chatRef, messageId, lang } = request;
  sendRequest(
    'handleTranslationRequest',
    'translateText',
    { hospitalId: chatRef.hospitalId, callId: chatRef.callId, messageId, lang },
    { identity: chatRef.identity, timeoutMs: TRANSLATION_TIMEOUT_MS },
  ).catch(() => store.setState({ [key]: 'failed' }));
}
