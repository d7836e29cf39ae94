import type { DocumentReference } from 'firebase-admin/firestore';
import { getCollection, type HospitalCollections } from '../core/collections';
import type { OptimisticTransaction } from '../core/optimisticTransaction';

/** Records that a patient's request was processed, so that its retry changes nothing. */
interface CallRequest {
  id: string;
  /** Null if the patient withdrew the request before it arrived. */
  callId: string | null;
  /** False if the request joined or changed a call that was already open. */
  createdCall: boolean;
  createdAt: Date;
}

export function getCallRequests({ hospital }: HospitalCollections) {
  return getCollection<CallRequest>(hospital, 'callRequests');
}

export function getCallRequestReference(
  collections: HospitalCollections,
  patientSessionId: string,
  idempotencyKey: string,
) {
  return getCallRequests(collections).doc(`${patientSessionId}_${idempotencyKey}`);
}

export function addCallRequest(
  transaction: OptimisticTransaction,
  reference: DocumentReference<CallRequest>,
  fields: Omit<CallRequest, 'id'>,
): void {
  transaction.create(reference, { ...fields, id: reference.id });
}
