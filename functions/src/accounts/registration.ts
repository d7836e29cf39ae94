import { timingSafeEqual } from 'node:crypto';
import * as v from 'valibot';
import { RequestError } from '../../../domain/errors';
import { getCollection, getRootCollections } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import { hashParts } from '../core/derivedIds';
import type { RequestContext } from '../core/operations';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';

/** Concurrent requests for the first hospital conflict on this document, which also outlives it. */
function getFirstHospitalMarker({ database }: ServerDependencies) {
  return getCollection(database, 'system', v.object({ id: v.string() })).doc('firstHospital');
}

/** An upgraded deployment has hospitals and no marker. */
async function isFirstHospital(dependencies: ServerDependencies): Promise<boolean> {
  const [marker, hospitals] = await Promise.all([
    getFirstHospitalMarker(dependencies).get(),
    getRootCollections(dependencies.database).hospitals.select().limit(1).get(),
  ]);
  return !marker.exists && hospitals.empty;
}

/** Compares hashes, because `timingSafeEqual` needs equal lengths. */
function matchesOperatorKey({ registration }: ServerDependencies, enteredKey: string): boolean {
  const { operatorKey } = registration;
  return operatorKey !== null && timingSafeEqual(hashParts(operatorKey), hashParts(enteredKey));
}

export async function getRegistrationPolicy(context: RequestContext) {
  await enforceRateLimit(context, RATE_LIMITS.accountLookup, context.caller.ipAddress);
  const isFree = context.registration.isOpen || (await isFirstHospital(context));
  return { isOperatorKeyRequired: !isFree };
}

/** Call it in the transaction that creates a hospital. */
export async function requireRegistrationAccess(
  transaction: OptimisticTransaction,
  dependencies: ServerDependencies,
  enteredKey: string,
): Promise<void> {
  if (dependencies.registration.isOpen || matchesOperatorKey(dependencies, enteredKey)) return;
  if (!(await isFirstHospital(dependencies))) {
    throw new RequestError('operator_key_required', 'operatorKey is missing or does not match');
  }
  const marker = getFirstHospitalMarker(dependencies);
  transaction.create(marker, { id: marker.id });
}
