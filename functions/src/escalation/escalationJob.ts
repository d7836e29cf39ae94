import { addSeconds } from 'date-fns/addSeconds';
import { delay } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { processTimers } from '../../../domain/calls/dueCall';
import { jobHeartbeatSchema } from '../../../domain/model/alert';
import { callSchema, type Call } from '../../../domain/model/call';
import { helpRequestSchema } from '../../../domain/model/helpRequest';
import { deliverAlert, getOutbox, SEND_LEASE_SECONDS, type PendingSend } from '../alerts/outbox';
import { processDueHelpRequest } from '../calls/helpRequests';
import { updateCall } from '../calls/updateCall';
import { getCollection, getCollectionGroup, readValidDocuments } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import { runOptimisticTransaction } from '../core/optimisticTransaction';

const POLL_INTERVAL_MS = 500;
const HEARTBEAT_INTERVAL_MS = 10_000;
/** For each kind of work. The rest waits for the next poll, longest overdue first. */
const MAX_ITEMS_PER_POLL = 500;

function processDueCall(dependencies: ServerDependencies, { hospitalId, id }: Call): Promise<void> {
  return updateCall(dependencies, { hospitalId, callId: id }, ({ call, directory, now }) =>
    processTimers(call, directory, now),
  );
}

/** Takes a lease first, so that two job runs do not make the same attempt. */
async function retryPendingSend(dependencies: ServerDependencies, { id }: PendingSend) {
  const reference = getOutbox(dependencies.database).doc(id);
  const leasedSend = await runOptimisticTransaction(dependencies.database, async (transaction) => {
    const pendingSend = await transaction.get(reference);
    const now = dependencies.getCurrentTime();
    if (pendingSend === undefined || pendingSend.nextAttemptAt > now) return null;
    transaction.update(reference, { nextAttemptAt: addSeconds(now, SEND_LEASE_SECONDS) });
    return pendingSend;
  });
  await deliverAlert(dependencies, leasedSend);
}

/** An item that fails is logged and stays due, and does not block the others. */
async function processDueItems<Item extends { id: string }>(
  dependencies: ServerDependencies,
  items: Query<Item>,
  dueTimeField: keyof Item & string,
  processItem: (dependencies: ServerDependencies, item: Item) => Promise<void>,
): Promise<void> {
  const dueItems = await readValidDocuments(
    items
      .where(dueTimeField, '<=', dependencies.getCurrentTime())
      .orderBy(dueTimeField)
      .limit(MAX_ITEMS_PER_POLL),
  );
  await Promise.all(
    dueItems.map((item) =>
      processItem(dependencies, item).catch((error: unknown) =>
        logger.error(`The escalation job failed on document ${item.id}`, error),
      ),
    ),
  );
}

/** One poll: sends the steps, reminders, help repeats and retries that are due in any hospital. */
export async function processDueWork(dependencies: ServerDependencies): Promise<void> {
  const { database } = dependencies;
  const calls = getCollectionGroup(database, 'calls', callSchema);
  const helpRequests = getCollectionGroup(database, 'helpRequests', helpRequestSchema);
  await Promise.all([
    processDueItems(dependencies, calls, 'nextEscalationAt', processDueCall),
    processDueItems(dependencies, helpRequests, 'nextEscalationAt', processDueHelpRequest),
    processDueItems(dependencies, getOutbox(database), 'nextAttemptAt', retryPendingSend),
  ]);
}

async function writeHeartbeat({ database, getCurrentTime }: ServerDependencies): Promise<void> {
  const id = 'escalationJob';
  await getCollection(database, 'system', jobHeartbeatSchema)
    .doc(id)
    .set({ id, lastRunAt: getCurrentTime() });
}

/** Polls until `signal` aborts. Any number of runs may overlap. */
export async function runEscalationJob(
  dependencies: ServerDependencies,
  signal: AbortSignal,
): Promise<void> {
  let lastHeartbeatMs = -Infinity;
  while (!signal.aborted) {
    const startMs = performance.now();
    try {
      await processDueWork(dependencies);
      // Only a poll that succeeds counts, so a job that runs but cannot query looks stale.
      if (startMs - lastHeartbeatMs >= HEARTBEAT_INTERVAL_MS) {
        await writeHeartbeat(dependencies);
        lastHeartbeatMs = startMs;
      }
    } catch (error) {
      logger.error('The escalation job failed to poll', error);
    }
    await delay(Math.max(0, POLL_INTERVAL_MS - (performance.now() - startMs)));
  }
}
