import type { DocumentReference } from 'firebase-admin/firestore';
import type { Call } from '../../../domain/model/call';
import type { Message, VoiceFile } from '../../../domain/model/message';
import { getCollection } from '../core/collections';

export function getChatCollections(callReference: DocumentReference<Call>) {
  return {
    messages: getCollection<Message>(callReference, 'messages'),
    voiceFiles: getCollection<VoiceFile<Buffer>>(callReference, 'voiceFiles'),
  };
}
