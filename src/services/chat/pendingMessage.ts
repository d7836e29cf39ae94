import * as v from 'valibot';

import { QUICK_REPLY_KEYS, URGENT_QUICK_REPLY_KEY } from '../../../domain/chat/quickReplies';
import type { ErrorCode } from '../../../domain/errors';
import { LANGUAGES } from '../../../domain/languages';
import { voiceRecordingSchema } from '../../../domain/model/message';
import type { MessageContent, SendMessageInput } from '../../../domain/requests/chat';
import { readRecordingAsBase64 } from './recordingFiles';

const messageDraftSchema = v.variant('kind', [
  v.object({ kind: v.literal('text'), text: v.string() }),
  v.object({
    kind: v.literal('quick_reply'),
    key: v.picklist(Object.values(QUICK_REPLY_KEYS).flat()),
  }),
  v.object({
    kind: v.literal('voice'),
    recording: voiceRecordingSchema,
    isCallReason: v.boolean(),
  }),
]);
export type MessageDraft = v.InferOutput<typeof messageDraftSchema>;

export const pendingMessageSchema = v.object({
  id: v.string(),
  hospitalId: v.string(),
  callId: v.string(),
  /** Names the call where a failed message shows outside its chat. */
  roomLabel: v.nullish(v.string(), null),
  senderId: v.string(),
  lang: v.picklist(LANGUAGES),
  draft: messageDraftSchema,
  queuedAtMs: v.number(),
  /**
   * `waiting` is retried automatically and `failed` only on request. `sent` lasts from the server's
   * acknowledgement until the chat's listener delivers the message.
   */
  status: v.picklist(['sending', 'waiting', 'failed', 'sent']),
  errorCode: v.nullable(v.custom<ErrorCode>((code) => typeof code === 'string')),
});
export type PendingMessage = v.InferOutput<typeof pendingMessageSchema>;

export function isUrgentReply(draft: MessageDraft): boolean {
  return draft.kind === 'quick_reply' && draft.key === URGENT_QUICK_REPLY_KEY;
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
