import type { DocumentReference } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { dateSchema } from '../../../domain/model/document';
import { getCollection, type HospitalCollections } from '../core/collections';
import type { OptimisticTransaction } from '../core/optimisticTransaction';

/** Records that a patient's request was processed, so that its retry changes nothing. */
const callRequestSchema = v.object({
  id: v.string(),
  /** Null if the patient withdrew the request before it arrived. */
  callId: v.nullable(v.string()),
  /** False if the request joined or changed a call that was already open. */
  createdCall: v.boolean(),
  /** The call's count with this request, which the phone thereby knows. */
  requestCount: v.optional(v.number(), 1),
  createdAt: dateSchema,
});
type CallRequest = v.InferOutput<typeof callRequestSchema>;

export function getCallRequests({ hospital }: HospitalCollections) {
  return getCollection(hospital, 'callRequests', callRequestSchema);
}

export function getCallRequestReference(
  collections: HospitalCollections,
  uid: string,
  idempotencyKey: string,
) {
  return getCallRequests(collections).doc(`${uid}_${idempotencyKey}`);
}

export function addCallRequest(
  transaction: OptimisticTransaction,
  reference: DocumentReference<CallRequest>,
  fields: Omit<CallRequest, 'id'>,
): void {
  transaction.create(reference, { ...fields, id: reference.id });
}
