import { isCallOpen } from '../../../domain/calls/status';
import type { BedsideResults } from '../../../domain/requests/bedside';
import { readRoomSummary } from '../calls/rooms';
import { readDocument } from '../core/collections';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { createPatientSessionId, requireBedsideDevice } from './grants';

export async function checkInBedsideDevice(
  context: RequestContext,
  { isIdle }: { isIdle: boolean },
): Promise<BedsideResults['checkInBedsideDevice']> {
  const location = await runOptimisticTransaction(context.database, async (transaction) => {
    const { hospitalId, collections, reference, grant } = await requireBedsideDevice(
      context,
      transaction,
    );
    if (isIdle && grant.callId !== null) {
      const call = await readDocument(collections.calls.doc(grant.callId));
      if (call === undefined || !isCallOpen(call)) {
        transaction.update(reference, { patientSessionId: createPatientSessionId(), callId: null });
      }
    }
    return { hospitalId, roomId: grant.roomId };
  });
  return readRoomSummary(context, location);
}
