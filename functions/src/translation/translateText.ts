import * as logger from 'firebase-functions/logger';
import { RequestError } from '../../../domain/errors';
import type { Language } from '../../../domain/languages';
import type { TranslateTextInput } from '../../../domain/requests/chat';
import { requireChatAccess, type ChatAccess } from '../chat/chatAccess';
import { getChatCollections } from '../chat/chatCollections';
import { requireMember } from '../core/authorization';
import { readRequiredDocument } from '../core/collections';
import type { RequestContext } from '../core/operations';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { detectLanguage } from './detectLanguage';

async function requireTranslation(
  { translator }: RequestContext,
  text: string,
  from: Language,
  to: Language,
): Promise<string> {
  try {
    return await translator.translate(text, from, to);
  } catch (error) {
    logger.warn(`Translation from ${from} to ${to} failed`, error);
    throw new RequestError('translation_failed', `No translation from ${from} to ${to}`);
  }
}

async function translateMessage(
  context: RequestContext,
  { callReference }: ChatAccess,
  messageId: string,
  readerLang: Language,
) {
  const messageReference = getChatCollections(callReference).messages.doc(messageId);
  const { text, lang, translations } = await readRequiredDocument(messageReference);
  if (text === null || lang === readerLang || translations[readerLang] !== undefined) return;

  const translation = await requireTranslation(context, text, lang, readerLang);
  await messageReference.update(`translations.${readerLang}`, translation);
}

async function translateReason(
  context: RequestContext,
  { call, callReference }: ChatAccess,
  readerLang: Language,
) {
  if (call.text === null) return;
  // Detection happens here so that creating a call never waits for it.
  const textLang = call.textLang ?? (await detectLanguage(call.text, call.patientLang));
  if (call.textLang === null) await callReference.update('textLang', textLang);
  if (textLang === readerLang || call.textTranslations[readerLang] !== undefined) return;

  const translation = await requireTranslation(context, call.text, textLang, readerLang);
  await callReference.update(`textTranslations.${readerLang}`, translation);
}

/**
 * Each reader asks for their own language when a text reaches their screen. Delivery therefore
 * never waits for the engine, and a colleague who opens the chat later is served the same way.
 */
export async function translateText(context: RequestContext, input: TranslateTextInput) {
  const access = await requireChatAccess(context, input, requireMember);
  await enforceRateLimit(context, RATE_LIMITS.translation, access.participantId);
  if (input.messageId === null) await translateReason(context, access, input.lang);
  else await translateMessage(context, access, input.messageId, input.lang);
}
