import { returnToPool } from '../../../domain/calls/handOver';
import type { CallStatus } from '../../../domain/model/call';
import { getHospitalCollections, readValidDocuments } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import { updateCall } from './updateCall';

/** `received` covers a hand-over that the person has yet to accept. */
const RELEASED_STATUSES: CallStatus[] = ['received', 'accepted', 'coming'];

/**
 * Returns a person's calls to the pool: all of them, or those of `departmentIds`. Run it after the
 * change that makes the person unavailable. If it never runs, the arrival timeout returns the calls.
 */
export async function releaseHeldCalls(
  dependencies: ServerDependencies,
  {
    hospitalId,
    staffId,
    departmentIds,
  }: { hospitalId: string; staffId: string; departmentIds?: string[] },
): Promise<void> {
  const { calls } = getHospitalCollections(dependencies.database, hospitalId);
  const heldCalls = await readValidDocuments(
    calls.where('holderStaffId', '==', staffId).where('status', 'in', RELEASED_STATUSES),
  );
  const releases = heldCalls
    .filter((call) => departmentIds?.includes(call.departmentId) ?? true)
    .map(({ id: callId }) =>
      updateCall(dependencies, { hospitalId, callId }, ({ call, directory, now }) => {
        const isHeld = call.holderStaffId === staffId && RELEASED_STATUSES.includes(call.status);
        return isHeld ? returnToPool(call, 'released', directory, now) : { call };
      }),
    );
  await Promise.all(releases);
}
