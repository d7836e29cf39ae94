import * as v from 'valibot';
import { QUICK_REPLY_KEYS } from '../chat/quickReplies';
import { LANGUAGES, TEXT_LANGUAGES } from '../languages';
import { dateSchema } from './document';

/** Machine translations of one text, added when a reader of that language first sees it. */
const translationsSchema = v.record(v.picklist(LANGUAGES), v.string());
export type Translations = v.InferOutput<typeof translationsSchema>;

/** What a player shows before it loads the audio. */
const voiceSummarySchema = v.object({
  durationMs: v.number(),
  /** Waveform bars from 0 to 100. */
  levels: v.array(v.number()),
});
export type VoiceSummary = v.InferOutput<typeof voiceSummarySchema>;

/** A recording on the sender's phone that has yet to be uploaded. */
export const voiceRecordingSchema = v.object({ ...voiceSummarySchema.entries, uri: v.string() });
export type VoiceRecording = v.InferOutput<typeof voiceRecordingSchema>;

/** Exactly one of `text`, `quickReplyKey` and `voiceFileId` is set. */
export const messageSchema = v.object({
  /** The sender's idempotency key. */
  id: v.string(),
  callId: v.string(),
  senderKind: v.picklist(['patient', 'staff']),
  staffId: v.nullable(v.string()),
  /** A copy, because a patient cannot read staff documents. */
  staffName: v.nullable(v.string()),
  lang: v.picklist(TEXT_LANGUAGES),
  text: v.nullable(v.string()),
  translations: translationsSchema,
  quickReplyKey: v.nullable(v.picklist(Object.values(QUICK_REPLY_KEYS).flat())),
  voiceFileId: v.nullable(v.string()),
  voiceSummary: v.nullable(voiceSummarySchema),
  createdAt: dateSchema,
});
export type Message = v.InferOutput<typeof messageSchema>;
export type SenderKind = Message['senderKind'];

/** Apart from its message, so that listing a chat downloads no audio. */
export function createVoiceFileSchema<Bytes>(bytesSchema: v.GenericSchema<unknown, Bytes>) {
  return v.object({
    id: v.string(),
    /** Mono AAC in an MP4 container, in the Firestore SDK's type for bytes. */
    audio: bytesSchema,
  });
}

/** The part of a call that chat maintains. */
export const callChatFieldsSchema = v.object({
  /** The language of the written reason. Null until its first translation request detects it. */
  textLang: v.nullable(v.picklist(TEXT_LANGUAGES)),
  textTranslations: translationsSchema,
  /** The spoken reason, which is also a message. */
  voiceFileId: v.nullable(v.string()),
  voiceSummary: v.nullable(voiceSummarySchema),
  /** Counters, so that an unread badge needs no listener on the messages. */
  patientMessageCount: v.number(),
  staffMessageCount: v.number(),
});
export type CallChatFields = v.InferOutput<typeof callChatFieldsSchema>;

export const INITIAL_CHAT_FIELDS: CallChatFields = {
  textLang: null,
  textTranslations: {},
  voiceFileId: null,
  voiceSummary: null,
  patientMessageCount: 0,
  staffMessageCount: 0,
};
