import type { Firestore } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { RequestError } from '../../../domain/errors';
import { hospitalSchema } from '../../../domain/model/hospital';
import { getCollection, readDocument } from './collections';

/** An invalid setting of the hospital must not keep staff from accepting calls. */
const suspensionSchema = v.pick(hospitalSchema, ['id', 'isSuspended']);

export function rejectIfSuspended({
  id,
  isSuspended,
}: v.InferOutput<typeof suspensionSchema>): void {
  if (isSuspended) throw new RequestError('hospital_suspended', `Hospital ${id} is suspended`);
}

/** A hospital that does not exist passes, and the operation's own checks refuse it. */
export async function checkSuspension(database: Firestore, hospitalId: string): Promise<void> {
  const hospital = await readDocument(
    getCollection(database, 'hospitals', suspensionSchema).doc(hospitalId),
  );
  if (hospital !== undefined) rejectIfSuspended(hospital);
}
