import { WAVEFORM_BAR_COUNT } from '../../../domain/chat/limits';
import type { Language } from '../../../domain/languages';
import type { Call } from '../../../domain/model/call';
import type { Message } from '../../../domain/model/message';
import type { MessageContent, SendMessageInput } from '../../../domain/requests/chat';

export const SAMPLE_LEVELS = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) =>
  Math.round(20 + 75 * Math.abs(Math.sin(index * 0.9) * Math.cos(index * 0.3))),
);

let messageCount = 0;

function createMessageId(): string {
  messageCount += 1;
  return `message-${messageCount}`;
}

/** By default a patient's English text. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: createMessageId(),
    callId: 'call-1',
    senderKind: 'patient',
    staffId: null,
    staffName: null,
    lang: 'en',
    text: 'I need a blanket.',
    translations: {},
    quickReplyKey: null,
    voiceFileId: null,
    voiceSummary: null,
    createdAt: new Date('2026-03-02T09:01:00Z'),
    ...overrides,
  };
}

/** A string stands for a text message. */
export function buildMessageInput(
  call: Pick<Call, 'id' | 'hospitalId'>,
  content: MessageContent | string,
  lang: Language = 'en',
): SendMessageInput {
  return {
    hospitalId: call.hospitalId,
    callId: call.id,
    messageId: createMessageId(),
    lang,
    content: typeof content === 'string' ? { kind: 'text', text: content } : content,
  };
}

export function buildVoiceContent(
  audio: Buffer,
  overrides: Partial<Extract<MessageContent, { kind: 'voice' }>> = {},
): MessageContent {
  return {
    kind: 'voice',
    audioBase64: audio.toString('base64'),
    durationMs: 6000,
    levels: SAMPLE_LEVELS,
    isCallReason: false,
    ...overrides,
  };
}
