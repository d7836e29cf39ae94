import { randomUUID } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { RequestError } from '../../../domain/errors';
import { requirePatient } from '../core/authorization';
import {
  getCollection,
  getHospitalCollections,
  readDocument,
  type HospitalCollections,
} from '../core/collections';
import type { RequestContext } from '../core/operations';
import type { OptimisticTransaction } from '../core/optimisticTransaction';

/**
 * What a bedside device may do: call for `roomId`, and act as `patientSessionId`. The rules read it,
 * so it is apart from the device's document, which changes with each heartbeat.
 */
const bedsideGrantSchema = v.object({
  id: v.string(),
  roomId: v.string(),
  /** Replaced for each call, which ends the device's access to the previous one. */
  patientSessionId: v.string(),
  /** The call of that session. Null between calls. */
  callId: v.nullable(v.string()),
});
type BedsideGrant = v.InferOutput<typeof bedsideGrantSchema>;

export function getBedsideGrants({ hospital }: HospitalCollections) {
  return getCollection(hospital, 'bedsideGrants', bedsideGrantSchema);
}

export function createPatientSessionId(): string {
  return `bedside-${randomUUID()}`;
}

interface BedsideAccess {
  hospitalId: string;
  collections: HospitalCollections;
  reference: DocumentReference<BedsideGrant>;
  grant: BedsideGrant;
}

/** Rejects with `forbidden` unless the caller is a bedside device that has not been revoked. */
export async function requireBedsideDevice(
  context: RequestContext,
  transaction?: OptimisticTransaction,
): Promise<BedsideAccess> {
  const uid = requirePatient(context);
  const hospitalId = context.caller.bedsideHospitalId;
  if (hospitalId === null) {
    throw new RequestError('forbidden', `Caller ${uid} is not a bedside device`);
  }
  const collections = getHospitalCollections(context.database, hospitalId);
  const reference = getBedsideGrants(collections).doc(uid);
  const grant = await (transaction?.get(reference) ?? readDocument(reference));
  if (grant === undefined) throw new RequestError('forbidden', `Bedside device ${uid} was revoked`);
  return { hospitalId, collections, reference, grant };
}

/** A phone's session id is its uid. A bedside device's is in its grant. */
export async function readPatientSessionId(
  context: RequestContext,
  transaction?: OptimisticTransaction,
): Promise<string> {
  if (context.caller.bedsideHospitalId === null) return requirePatient(context);
  return (await requireBedsideDevice(context, transaction)).grant.patientSessionId;
}

/**
 * Returns the session id that owns the new call `callId`. A bedside device gets a fresh one in the
 * call's own commit, so the change of identity needs no sign-in and cannot delay the call.
 */
export function startPatientSession(
  transaction: OptimisticTransaction,
  context: RequestContext,
  callId: string,
): string {
  const uid = requirePatient(context);
  const { bedsideHospitalId } = context.caller;
  if (bedsideHospitalId === null) return uid;
  const patientSessionId = createPatientSessionId();
  const grants = getBedsideGrants(getHospitalCollections(context.database, bedsideHospitalId));
  transaction.update(grants.doc(uid), { patientSessionId, callId });
  return patientSessionId;
}
