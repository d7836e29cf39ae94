import { QUICK_REPLY_KEYS, type QuickReplyKey } from '../../../domain/chat/quickReplies';
import { RequestError } from '../../../domain/errors';
import type { Message, SenderKind } from '../../../domain/model/message';
import type { MessageContent, SendMessageInput } from '../../../domain/requests/chat';
import { detectLanguage } from '../translation/detectLanguage';

type ContentFields = Pick<
  Message,
  'lang' | 'text' | 'quickReplyKey' | 'voiceFileId' | 'voiceSummary'
>;

/** An MP4 file starts with a 4-byte size and the box type `ftyp`. */
function isMp4(audioBase64: string): boolean {
  return Buffer.from(audioBase64.slice(0, 12), 'base64').toString('latin1', 4, 8) === 'ftyp';
}

/** The checks that depend on the sender or on decoded bytes, which the schema cannot make. */
export function requireValidContent(content: MessageContent, senderKind: SenderKind): void {
  const allowedKeys: readonly QuickReplyKey[] = QUICK_REPLY_KEYS[senderKind];
  if (content.kind === 'quick_reply' && !allowedKeys.includes(content.key)) {
    throw new RequestError(
      'invalid_request',
      `Quick reply ${content.key} is not for ${senderKind}`,
    );
  }
  if (content.kind === 'voice' && content.isCallReason && senderKind !== 'patient') {
    throw new RequestError('invalid_request', 'Only the patient can set isCallReason');
  }
  if (content.kind === 'voice' && !isMp4(content.audioBase64)) {
    throw new RequestError('invalid_request', 'audioBase64 is not an MP4 file');
  }
}

export async function buildContentFields({
  content,
  lang,
  messageId,
}: SendMessageInput): Promise<ContentFields> {
  const emptyFields = {
    lang,
    text: null,
    quickReplyKey: null,
    voiceFileId: null,
    voiceSummary: null,
  };
  switch (content.kind) {
    case 'text':
      return { ...emptyFields, text: content.text, lang: await detectLanguage(content.text, lang) };
    case 'quick_reply':
      return { ...emptyFields, quickReplyKey: content.key };
    case 'voice': {
      const { durationMs, levels } = content;
      return { ...emptyFields, voiceFileId: messageId, voiceSummary: { durationMs, levels } };
    }
  }
}
