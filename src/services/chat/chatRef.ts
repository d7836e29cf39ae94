import { messageSchema, type Message } from '../../../domain/model/message';
import { getHospitalPath } from '../firebase/paths';
import type { Identity, QuerySpec } from '../firebase/types';

/** A call's chat, and the sign-in through which this screen reads it. */
export interface ChatRef {
  hospitalId: string;
  callId: string;
  identity: Identity;
}

export function getChatPath({ hospitalId, callId }: ChatRef, ...segments: string[]): string {
  return getHospitalPath(hospitalId, 'calls', callId, ...segments);
}

/** The latest `limit` messages, newest first. */
export function buildMessageQuery(chatRef: ChatRef, limit: number): QuerySpec<Message> {
  return {
    path: getChatPath(chatRef, 'messages'),
    schema: messageSchema,
    orderBy: [['createdAt', 'desc']],
    limit,
  };
}

export function buildSingleMessageQuery(chatRef: ChatRef, messageId: string): QuerySpec<Message> {
  return {
    path: getChatPath(chatRef, 'messages'),
    schema: messageSchema,
    where: [['id', '==', messageId]],
  };
}
