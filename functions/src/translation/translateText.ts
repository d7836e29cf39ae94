import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { RequestError } from '../../../domain/errors';
import type { Language, TextLanguage } from '../../../domain/languages';
import type { Call } from '../../../domain/model/call';
import type { Message, Translations } from '../../../domain/model/message';
import type { TranslateTextInput } from '../../../domain/requests/chat';
import { requireChatAccess, type ChatAccess } from '../chat/chatAccess';
import { getChatCollections } from '../chat/chatCollections';
import { requireMember } from '../core/authorization';
import { readRequiredDocument } from '../core/collections';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { detectLanguage } from './detectLanguage';

interface StoredText {
  text: string | null;
  lang: TextLanguage | null;
  translations: Translations;
}

/** Maps a document type's fields to and from a text with its translations. */
interface TextFields<Model> {
  readText(model: Model): StoredText;
  buildChanges(lang: TextLanguage, translations: Translations): Partial<Model>;
}

const MESSAGE_FIELDS: TextFields<Message> = {
  readText: (message) => message,
  buildChanges: (lang, translations) => ({ lang, translations }),
};

const REASON_FIELDS: TextFields<Call> = {
  readText: (call) => ({
    text: call.text,
    lang: call.textLang,
    translations: call.textTranslations,
  }),
  buildChanges: (textLang, textTranslations) => ({ textLang, textTranslations }),
};

async function requireTranslation(
  { translator }: RequestContext,
  text: string,
  from: TextLanguage,
  to: Language,
): Promise<Translations> {
  if (from === to) return {};
  if (from === 'unknown') throw new RequestError('translation_failed', 'The language is unknown');
  try {
    return { [to]: await translator.translate(text, from, to) };
  } catch (error) {
    logger.warn(`Translation from ${from} to ${to} failed`, error);
    throw new RequestError('translation_failed', `No translation from ${from} to ${to}`);
  }
}

async function addTranslation<Model>(
  context: RequestContext,
  reference: DocumentReference<Model>,
  { readText, buildChanges }: TextFields<Model>,
  { lang: readerLang, sourceLang: namedLang }: TranslateTextInput,
): Promise<void> {
  const { text, lang: storedLang, translations } = readText(await readRequiredDocument(reference));
  const sourceLang = namedLang ?? storedLang;
  if (text === null || sourceLang === null) return;
  const isServed = sourceLang === readerLang || translations[readerLang] !== undefined;
  if (sourceLang === storedLang && isServed) return;

  const newTranslations = await requireTranslation(context, text, sourceLang, readerLang);
  await runOptimisticTransaction(context.database, async (transaction) => {
    const current = readText(await transaction.getRequired(reference));
    const isSameSource = current.lang === sourceLang;
    if (!isSameSource && namedLang === null) {
      throw new RequestError('translation_failed', `The language is no longer ${sourceLang}`);
    }
    // Translations from another language were made from a wrong guess.
    const keptTranslations = isSameSource ? current.translations : {};
    transaction.update(
      reference,
      buildChanges(sourceLang, { ...keptTranslations, ...newTranslations }),
    );
  });
}

/** A reason is detected here, and not when it is sent, so that creating a call never waits for it. */
async function detectReasonLanguage(
  { database }: RequestContext,
  access: ChatAccess,
): Promise<void> {
  const { call, callReference } = access;
  if (call.text === null || call.textLang !== null) return;
  const textLang = await detectLanguage(call.text, call.patientLang);
  await runOptimisticTransaction(database, async (transaction) => {
    const currentCall = await transaction.getRequired(callReference);
    if (currentCall.textLang === null) transaction.update(callReference, { textLang });
  });
}

/**
 * Each reader asks for their own language when a text reaches their screen. Delivery therefore
 * never waits for the engine, and a colleague who opens the chat later is served the same way.
 */
export async function translateText(context: RequestContext, input: TranslateTextInput) {
  const access = await requireChatAccess(context, input, requireMember);
  await enforceRateLimit(context, RATE_LIMITS.translation, access.participantId);
  if (input.messageId === null) {
    await detectReasonLanguage(context, access);
    await addTranslation(context, access.callReference, REASON_FIELDS, input);
  } else {
    const reference = getChatCollections(access.callReference).messages.doc(input.messageId);
    await addTranslation(context, reference, MESSAGE_FIELDS, input);
  }
}
