import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Call } from '../../../domain/model/call';
import type { SenderKind } from '../../../domain/model/message';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { getChatCollections } from './chatCollections';

const COUNT_FIELDS = { patient: 'patientMessageCount', staff: 'staffMessageCount' } as const;

/**
 * Brings the call's counter for unread badges up to date. Every screen of the department listens
 * to the call, so this write follows the message instead of delaying it. It recounts rather than
 * increments, so that the sender's retry repairs a failure between the two writes.
 */
export function updateMessageCount(
  database: Firestore,
  callReference: DocumentReference<Call>,
  senderKind: SenderKind,
): Promise<void> {
  const field = COUNT_FIELDS[senderKind];
  const query = getChatCollections(callReference).messages.where('senderKind', '==', senderKind);
  return runOptimisticTransaction(database, async (transaction) => {
    const call = await transaction.getRequired(callReference);
    const { count } = (await query.count().get()).data();
    if (count > call[field]) transaction.update(callReference, { [field]: count });
  });
}
