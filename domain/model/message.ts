import type { QuickReplyKey } from '../chat/quickReplies';
import type { Language } from '../languages';

export type SenderKind = 'patient' | 'staff';

/** Machine translations of one text, added when a reader of that language first sees it. */
export type Translations = Partial<Record<Language, string>>;

/** What a player shows before it loads the audio. */
export interface VoiceSummary {
  durationMs: number;
  /** Waveform bars from 0 to 100. */
  levels: number[];
}

/** A recording on the sender's phone that has yet to be uploaded. */
export interface VoiceRecording extends VoiceSummary {
  uri: string;
}

/** Exactly one of `text`, `quickReplyKey` and `voiceFileId` is set. */
export interface Message {
  /** The sender's idempotency key. */
  id: string;
  callId: string;
  senderKind: SenderKind;
  staffId: string | null;
  /** A copy, because a patient cannot read staff documents. */
  staffName: string | null;
  lang: Language;
  text: string | null;
  translations: Translations;
  quickReplyKey: QuickReplyKey | null;
  voiceFileId: string | null;
  voiceSummary: VoiceSummary | null;
  createdAt: Date;
}

/** Apart from its message, so that listing a chat downloads no audio. */
export interface VoiceFile<Bytes> {
  id: string;
  /** Mono AAC in an MP4 container, in the Firestore SDK's type for bytes. */
  audio: Bytes;
}

/** The part of a call that chat maintains. */
export interface CallChatFields {
  /** The language of the written reason. Null until its first translation request detects it. */
  textLang: Language | null;
  textTranslations: Translations;
  /** The spoken reason, which is also a message. */
  voiceFileId: string | null;
  voiceSummary: VoiceSummary | null;
  /** Counters, so that an unread badge needs no listener on the messages. */
  patientMessageCount: number;
  staffMessageCount: number;
}

export const INITIAL_CHAT_FIELDS: CallChatFields = {
  textLang: null,
  textTranslations: {},
  voiceFileId: null,
  voiceSummary: null,
  patientMessageCount: 0,
  staffMessageCount: 0,
};
