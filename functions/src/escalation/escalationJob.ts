import { addSeconds } from 'date-fns/addSeconds';
import { delay } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { processTimers } from '../../../domain/calls/dueCall';
import { isCallUrgent } from '../../../domain/calls/status';
import { CALL_TYPES, callSchema } from '../../../domain/model/call';
import { helpRequestSchema, type HelpLevel } from '../../../domain/model/helpRequest';
import { deliverAlert, getOutbox, SEND_LEASE_SECONDS } from '../alerts/outbox';
import { processDueHelpRequest } from '../help/updateHelpRequest';
import { updateCall } from '../calls/updateCall';
import { getCollectionGroup } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { enqueueDueItems } from './dueItems';
import { runJobHeartbeat } from './jobHeartbeat';
import { WorkQueue, type DueItem } from './WorkQueue';

const POLL_INTERVAL_MS = 500;
/** The next poll starts after this long, even if the queries of this one are still pending. */
const MAX_POLL_WAIT_MS = 1_000;
/** The job counts as polling for this long after a poll's queries have succeeded. */
const POLL_VALIDITY_MS = 10_000;
const ERROR_LOG_INTERVAL_MS = 60_000;

const URGENT_CALL_TYPES = CALL_TYPES.filter((type) => isCallUrgent({ type }));
const URGENT_HELP_LEVELS: HelpLevel[] = ['doctor_urgent', 'critical_all'];
const URGENT_ALERT_TYPES = [...URGENT_CALL_TYPES, ...URGENT_HELP_LEVELS];

function processDueCall(dependencies: ServerDependencies, { hospitalId, id }: DueItem) {
  return updateCall(dependencies, { hospitalId, callId: id }, ({ call, directory, now }) =>
    processTimers(call, directory, now),
  );
}

/** Takes a lease first, so that two job runs do not make the same attempt. */
async function retryPendingSend(dependencies: ServerDependencies, { id }: DueItem) {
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

/** Logs at most one error for each `source` in ERROR_LOG_INTERVAL_MS, since failures repeat. */
function createErrorLogger({ getCurrentTime }: ServerDependencies) {
  const loggedAtMs = new Map<string, number>();
  return (source: string, message: string, error: unknown) => {
    const nowMs = getCurrentTime().getTime();
    if (nowMs - (loggedAtMs.get(source) ?? -Infinity) < ERROR_LOG_INTERVAL_MS) return;
    loggedAtMs.set(source, nowMs);
    logger.error(message, error);
  };
}

/** Polls share its queues, so that a later poll skips the items that an earlier one has started. */
export function createPoller(dependencies: ServerDependencies, signal?: AbortSignal) {
  const { database, getCurrentTime } = dependencies;
  const logError = createErrorLogger(dependencies);
  const createQueue = (process: (server: ServerDependencies, item: DueItem) => Promise<void>) =>
    new WorkQueue({
      processItem: (item) => process(dependencies, item),
      onFailure: ({ id, hospitalId }, error) =>
        logError(hospitalId, `The escalation job failed on document ${id} of ${hospitalId}`, error),
      getCurrentTime,
      signal,
    });
  const callQueue = createQueue(processDueCall);
  const helpQueue = createQueue(processDueHelpRequest);
  const sendQueue = createQueue(retryPendingSend);
  const calls = getCollectionGroup(database, 'calls', callSchema);
  const helpRequests = getCollectionGroup(database, 'helpRequests', helpRequestSchema);
  const outbox = getOutbox(database);

  return {
    /** Resolves when the due work is queued, without waiting for it. */
    async enqueueDueWork(): Promise<void> {
      const now = getCurrentTime();
      await Promise.all([
        enqueueDueItems(callQueue, calls, 'nextEscalationAt', 'type', URGENT_CALL_TYPES, now),
        enqueueDueItems(
          helpQueue,
          helpRequests,
          'nextEscalationAt',
          'level',
          URGENT_HELP_LEVELS,
          now,
        ),
        enqueueDueItems(
          sendQueue,
          outbox,
          'nextAttemptAt',
          'payload.type',
          URGENT_ALERT_TYPES,
          now,
        ),
      ]);
    },
    async waitUntilIdle(): Promise<void> {
      await Promise.all([callQueue, helpQueue, sendQueue].map((queue) => queue.waitUntilIdle()));
    },
  };
}

/** One poll: sends the steps, reminders, help repeats and retries that are due in any hospital. */
export async function processDueWork(dependencies: ServerDependencies): Promise<void> {
  const poller = createPoller(dependencies);
  await poller.enqueueDueWork();
  await poller.waitUntilIdle();
}

/** Polls until `signal` aborts. Any number of runs may overlap. */
export async function runEscalationJob(
  dependencies: ServerDependencies,
  signal: AbortSignal,
): Promise<void> {
  const poller = createPoller(dependencies, signal);
  const logError = createErrorLogger(dependencies);
  let polledAtMs = -Infinity;

  async function pollUntilAborted() {
    while (!signal.aborted) {
      const poll = poller.enqueueDueWork().then(
        () => (polledAtMs = performance.now()),
        (error: unknown) => logError('poll', 'The escalation job failed to poll', error),
      );
      await Promise.all([Promise.race([poll, delay(MAX_POLL_WAIT_MS)]), delay(POLL_INTERVAL_MS)]);
    }
    await poller.waitUntilIdle();
  }

  const isPolling = () => performance.now() - polledAtMs < POLL_VALIDITY_MS;
  await Promise.all([pollUntilAborted(), runJobHeartbeat(dependencies, isPolling, signal)]);
}
