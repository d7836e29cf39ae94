import type { Message } from '../../../domain/model/message';
import { getHospitalPath } from '../firebase/paths';
import type { Identity, QuerySpec } from '../firebase/types';

/** A call's chat, and the sign-in through which this screen reads it. */
export interface ChatTarget {
  hospitalId: string;
  callId: string;
  identity: Identity;
}

export function getChatPath({ hospitalId, callId }: ChatTarget, ...segments: string[]): string {
  return getHospitalPath(hospitalId, 'calls', callId, ...segments);
}

/** The latest `limit` messages, newest first. */
export function buildMessageQuery(target: ChatTarget, limit: number): QuerySpec<Message> {
  return { path: getChatPath(target, 'messages'), orderBy: [['createdAt', 'desc']], limit };
}
