import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import type { StaffContext } from './authorization';
import { deriveId } from './derivedIds';

/** The document that a request creates. A retry gets the same one, and finds that it exists. */
export function getIdempotentReference<Model>(
  collection: CollectionReference<Model>,
  { staff }: Pick<StaffContext, 'staff'>,
  idempotencyKey: string | undefined,
): DocumentReference<Model> {
  return idempotencyKey === undefined
    ? collection.doc()
    : collection.doc(deriveId(collection.path, staff.id, idempotencyKey));
}
