import type { DocumentReference } from 'firebase-admin/firestore';
import * as v from 'valibot';
import type { Call } from '../../../domain/model/call';
import { createVoiceFileSchema, messageSchema } from '../../../domain/model/message';
import { getCollection } from '../core/collections';

const voiceFileSchema = createVoiceFileSchema<Buffer>(v.instance(Buffer));

export function getChatCollections(callReference: DocumentReference<Call>) {
  return {
    messages: getCollection(callReference, 'messages', messageSchema),
    voiceFiles: getCollection(callReference, 'voiceFiles', voiceFileSchema),
  };
}
