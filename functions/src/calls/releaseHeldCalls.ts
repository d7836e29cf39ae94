import { closeVisit } from '../../../domain/calls/arrival';
import { groupCalls } from '../../../domain/calls/callCards';
import { returnToPool } from '../../../domain/calls/handOver';
import { isCallOpen, OPEN_STATUSES } from '../../../domain/calls/status';
import type { Staff } from '../../../domain/model/staff';
import type { PendingSend } from '../alerts/outbox';
import { getHospitalCollections, readValidDocuments } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { writeDecision } from './updateCall';

/**
 * Returns a person's calls to the pool, and closes those where they are with the patient: all of
 * them, or those of `departmentIds`. `transaction` is the one that makes the person unavailable,
 * so that no crash can separate the two. Pass the result to `deliverAlerts` after the commit.
 */
export async function releaseHeldCalls(
  transaction: OptimisticTransaction,
  dependencies: ServerDependencies,
  { id: staffId, hospitalId }: Staff,
  departmentIds?: string[],
): Promise<PendingSend[]> {
  const { calls } = getHospitalCollections(dependencies.database, hospitalId);
  const heldCalls = await readValidDocuments(
    calls.where('holderStaffId', '==', staffId).where('status', 'in', OPEN_STATUSES),
  );
  const releases = groupCalls(heldCalls)
    .filter((card) => departmentIds?.includes(card.departmentId) ?? true)
    .map(({ id: callId }) =>
      writeDecision(
        transaction,
        dependencies,
        { hospitalId, callId },
        ({ call, directory, now }) => {
          if (call.holderStaffId !== staffId || !isCallOpen(call)) return { call };
          if (call.status === 'with_patient') return closeVisit(call, now);
          return returnToPool(call, 'released', directory, now);
        },
      ),
    );
  return (await Promise.all(releases)).flat();
}
