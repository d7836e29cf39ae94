import type { Firestore } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { RequestError } from '../../../domain/errors';
import { DEFAULT_ALERT_SETTINGS, hospitalSchema } from '../../../domain/model/hospital';
import { getCollection, readDocument } from './collections';

/** An invalid setting of the hospital must not keep staff from accepting calls. */
const hospitalStateSchema = v.object({
  ...v.pick(hospitalSchema, ['id', 'isSuspended']).entries,
  alertSettings: v.fallback(hospitalSchema.entries.alertSettings, DEFAULT_ALERT_SETTINGS),
});
type HospitalState = v.InferOutput<typeof hospitalStateSchema>;

export function rejectIfSuspended({ id, isSuspended }: HospitalState): void {
  if (isSuspended) throw new RequestError('hospital_suspended', `Hospital ${id} is suspended`);
}

/** A hospital that does not exist gets the defaults, and the operation's own checks refuse it. */
export async function readHospitalState(database: Firestore, id: string): Promise<HospitalState> {
  const state = await readDocument(
    getCollection(database, 'hospitals', hospitalStateSchema).doc(id),
  );
  return state ?? { id, isSuspended: false, alertSettings: DEFAULT_ALERT_SETTINGS };
}
