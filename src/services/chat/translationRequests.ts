import { createStore } from 'zustand/vanilla';

import type { Language } from '../../../domain/languages';
import { sendRequest } from '../firebase/requests';
import type { ReadonlyStore } from '../storage/readonlyStore';
import type { ChatTarget } from './chatTarget';

/** Allows for the translation function's cold start. The original is on screen meanwhile. */
const TRANSLATION_TIMEOUT_MS = 30_000;

interface TranslationRequest {
  target: ChatTarget;
  /** Null for the written call reason. */
  messageId: string | null;
  lang: Language;
}

type RequestStatuses = Partial<Record<string, 'requested' | 'failed'>>;

const store = createStore<RequestStatuses>(() => ({}));

/** `requested` outlasts the response, because the translation itself arrives through a listener. */
export const translationRequestStore: ReadonlyStore<RequestStatuses> = store;

export function getTranslationKey({ target, messageId, lang }: TranslationRequest): string {
  return [target.identity, target.callId, messageId ?? 'reason', lang].join('/');
}

/** Does nothing while the same request is outstanding or has succeeded. */
export function requestTranslation(request: TranslationRequest): void {
  const key = getTranslationKey(request);
  if (store.getState()[key] === 'requested') return;
  store.setState({ [key]: 'requested' });

  const { target, messageId, lang } = request;
  sendRequest(
    'handleTranslationRequest',
    'translateText',
    { hospitalId: target.hospitalId, callId: target.callId, messageId, lang },
    { identity: target.identity, timeoutMs: TRANSLATION_TIMEOUT_MS },
  ).catch(() => store.setState({ [key]: 'failed' }));
}
