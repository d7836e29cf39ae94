import type { QuickReplyKey } from '../../../domain/chat/quickReplies';
import type { ErrorCode } from '../../../domain/errors';
import type { Language } from '../../../domain/languages';
import type { VoiceRecording } from '../../../domain/model/message';
import type { MessageContent, SendMessageInput } from '../../../domain/requests/chat';
import { readRecordingAsBase64 } from './recordingFiles';

export type MessageDraft =
  | { kind: 'text'; text: string }
  | { kind: 'quick_reply'; key: QuickReplyKey }
  | { kind: 'voice'; recording: VoiceRecording; isCallReason: boolean };

/**
 * `waiting` is retried automatically and `failed` only on request. `sent` lasts from the server's
 * acknowledgement until the chat's listener delivers the message.
 */
export type DeliveryStatus = 'sending' | 'waiting' | 'failed' | 'sent';

export interface PendingMessage {
  id: string;
  hospitalId: string;
  callId: string;
  senderId: string;
  lang: Language;
  draft: MessageDraft;
  queuedAtMs: number;
  status: DeliveryStatus;
  errorCode: ErrorCode | null;
}

/** Checks what the outbox and the list rely on. The server validates the content. */
export function isPendingMessage(value: unknown): value is PendingMessage {
  const message = value as Partial<PendingMessage> | null;
  return (
    typeof message?.id === 'string' &&
    typeof message.queuedAtMs === 'number' &&
    ['text', 'quick_reply', 'voice'].includes(message.draft?.kind ?? '')
  );
}

async function buildContent(draft: MessageDraft): Promise<MessageContent> {
  if (draft.kind !== 'voice') return draft;
  const { uri, ...summary } = draft.recording;
  const audioBase64 = await readRecordingAsBase64(uri);
  return { kind: 'voice', audioBase64, ...summary, isCallReason: draft.isCallReason };
}

export async function buildSendInput(message: PendingMessage): Promise<SendMessageInput> {
  const { id, hospitalId, callId, lang, draft } = message;
  return { hospitalId, callId, messageId: id, lang, content: await buildContent(draft) };
}
