import { isTestCall } from '../../../domain/callPoints/testStatus';
import { closeVisit } from '../../../domain/calls/arrival';
import { groupCalls } from '../../../domain/calls/callCards';
import { stopRinging } from '../../../domain/calls/callUpdate';
import { alertSubstitutes } from '../../../domain/calls/chainAlerts';
import { returnToPool } from '../../../domain/calls/handOver';
import { excludeStaff } from '../../../domain/calls/staffDirectory';
import { isCallOpen, isCallWaiting, OPEN_STATUSES } from '../../../domain/calls/status';
import type { Staff } from '../../../domain/model/staff';
import type { PendingSend } from '../alerts/outbox';
import {
  getHospitalCollections,
  readValidDocuments,
  type HospitalCollections,
} from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { writeDecision, type DecisionInput } from './updateCall';

async function decideRelease(staffId: string, { call, directory, now }: DecisionInput) {
  if (!isCallOpen(call)) return { call };
  if (call.holderStaffId === staffId) {
    if (call.status === 'with_patient') return closeVisit(call, now);
    return returnToPool(call, 'released', directory, now);
  }
  if (!isCallWaiting(call)) return { call };
  // The change to the call makes two concurrent leavers conflict, so neither relies on the other.
  return alertSubstitutes(stopRinging(call, staffId), excludeStaff(directory, staffId), now);
}

/** The calls for which this person's phone rings, except tests, which have no substitute. */
export async function readRingingCalls({ calls }: HospitalCollections, staffId: string) {
  const ringingCalls = await readValidDocuments(
    calls.where('ringingStaffIds', 'array-contains', staffId),
  );
  return ringingCalls.filter((call) => !isTestCall(call));
}

/**
 * Returns a person's calls to the pool, closes those where they are with the patient, and passes on
 * those that ring only them: all of them, or those of `departmentIds`. `transaction` is the one that
 * makes the person unavailable, so that no crash can separate the two. Pass the result to
 * `deliverAlerts` after the commit.
 */
export async function releaseHeldCalls(
  transaction: OptimisticTransaction,
  dependencies: ServerDependencies,
  { id: staffId, hospitalId }: Staff,
  departmentIds?: string[],
): Promise<PendingSend[]> {
  const collections = getHospitalCollections(dependencies.database, hospitalId);
  const [heldCalls, ringingCalls] = await Promise.all([
    readValidDocuments(
      collections.calls.where('holderStaffId', '==', staffId).where('status', 'in', OPEN_STATUSES),
    ),
    readRingingCalls(collections, staffId),
  ]);
  const releases = groupCalls([...heldCalls, ...ringingCalls])
    .filter((card) => departmentIds?.includes(card.departmentId) ?? true)
    .map(({ id: callId }) =>
      writeDecision(transaction, dependencies, { hospitalId, callId }, (input) =>
        decideRelease(staffId, input),
      ),
    );
  return (await Promise.all(releases)).flat();
}
