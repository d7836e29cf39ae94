import { z } from 'zod';
import {
  MAX_MESSAGE_LENGTH,
  MAX_VOICE_BYTES,
  MAX_VOICE_DURATION_MS,
  WAVEFORM_BAR_COUNT,
} from '../chat/limits';
import { QUICK_REPLY_KEYS } from '../chat/quickReplies';
import { MAX_LEVEL } from '../chat/waveform';
import { idSchema, languageSchema } from '../fields';

const MAX_AUDIO_BASE64_LENGTH = Math.ceil(MAX_VOICE_BYTES / 3) * 4;

const textContentSchema = z.strictObject({
  kind: z.literal('text'),
  text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
});

const quickReplyContentSchema = z.strictObject({
  kind: z.literal('quick_reply'),
  key: z.enum([...QUICK_REPLY_KEYS.patient, ...QUICK_REPLY_KEYS.staff]),
});

const voiceContentSchema = z.strictObject({
  kind: z.literal('voice'),
  audioBase64: z.string().max(MAX_AUDIO_BASE64_LENGTH).pipe(z.base64()),
  durationMs: z.int().positive().max(MAX_VOICE_DURATION_MS),
  levels: z.array(z.int().min(0).max(MAX_LEVEL)).length(WAVEFORM_BAR_COUNT),
  /** The patient's spoken reason for the call. */
  isCallReason: z.boolean(),
});

const callReferenceSchema = z.strictObject({ hospitalId: idSchema, callId: idSchema });

export const chatSchemas = {
  /** For the call's patient, and for staff who can read the call. */
  sendMessage: callReferenceSchema.extend({
    /** Chosen by the sender, so that a retry creates no second message. */
    messageId: idSchema.max(64),
    /** The sender's interface language. */
    lang: languageSchema,
    content: z.discriminatedUnion('kind', [
      textContentSchema,
      quickReplyContentSchema,
      voiceContentSchema,
    ]),
  }),
  /** For the call's patient, who has changed the interface language. */
  setPatientLanguage: callReferenceSchema.extend({ lang: languageSchema }),
};
export type ChatResults = object;

export type SendMessageInput = z.output<typeof chatSchemas.sendMessage>;
export type SetPatientLanguageInput = z.output<typeof chatSchemas.setPatientLanguage>;
export type MessageContent = SendMessageInput['content'];

export const translationSchemas = {
  /** Stores the translation beside the text. A null `messageId` means the written call reason. */
  translateText: callReferenceSchema.extend({
    messageId: idSchema.nullable(),
    lang: languageSchema,
    /** The text's language as the reader names it, which replaces the detected one. */
    sourceLang: languageSchema.nullable().default(null),
  }),
};
export type TranslationResults = object;

export type TranslateTextInput = z.output<typeof translationSchemas.translateText>;

export type ChatErrorCode = 'translation_failed';
