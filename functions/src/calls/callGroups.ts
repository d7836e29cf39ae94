import { sortByJoinOrder } from '../../../domain/calls/callCards';
import { isCallOpen, OPEN_STATUSES } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import type { HospitalCollections } from '../core/collections';
import type { OptimisticTransaction } from '../core/optimisticTransaction';

export interface CallGroup {
  /** What a decision works on: the group's first open call, or `ownCall` if none is open. */
  call: Call;
  /** The call whose id was requested. */
  ownCall: Call;
  /** In the order in which they joined. */
  openCalls: Call[];
}

/** Only for a group of several calls, because a single call may not store `groupCallIds`. */
export function buildGroupQuery({ calls }: HospitalCollections, callId: string) {
  return calls.where('groupCallIds', 'array-contains', callId).where('status', 'in', OPEN_STATUSES);
}

/** Read `ownCall` in `transaction`. */
export async function readCallGroup(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  ownCall: Call,
): Promise<CallGroup> {
  const openCalls =
    ownCall.groupCallIds.length === 1
      ? [ownCall].filter(isCallOpen)
      : sortByJoinOrder(await transaction.query(buildGroupQuery(collections, ownCall.id)));
  return { call: openCalls[0] ?? ownCall, ownCall, openCalls };
}
