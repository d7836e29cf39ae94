import { addSeconds } from 'date-fns/addSeconds';
import { delay } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { processTimers } from '../../../domain/calls/dueCall';
import { URGENT_CALL_TYPES } from '../../../domain/calls/status';
import { callSchema } from '../../../domain/model/call';
import { helpRequestSchema, type HelpLevel } from '../../../domain/model/helpRequest';
import { deliverAlert, getOutbox, SEND_LEASE_SECONDS } from '../alerts/outbox';
import { processDueHelpRequest } from '../help/updateHelpRequest';
import { updateCall } from '../calls/updateCall';
import { getCollectionGroup } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { createPoller, type Poller } from './dueItems';
import { runJobHeartbeat } from './jobHeartbeat';
import type { DueItem } from './WorkQueue';

const POLL_INTERVAL_MS = 500;
/** A slow query does not delay the next poll, and a slow database gets no growing queue of them. */
const MAX_PENDING_POLL_COUNT = 2;
/** The job counts as polling for this long after a poll's queries have succeeded. */
const POLL_VALIDITY_MS = 10_000;
const ERROR_LOG_INTERVAL_MS = 60_000;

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

/** One for each kind of work. A later poll skips the items that an earlier one has started. */
export function createPollers(dependencies: ServerDependencies, signal?: AbortSignal): Poller[] {
  const { database, getCurrentTime } = dependencies;
  const logError = createErrorLogger(dependencies);
  const buildOptions = (
    urgentTypes: readonly string[],
    processItem: (dependencies: ServerDependencies, item: DueItem) => Promise<void>,
  ) => ({
    urgentTypes,
    getCurrentTime,
    signal,
    processItem: (item: DueItem) => processItem(dependencies, item),
    onFailure: ({ id, hospitalId }: DueItem, error: unknown) =>
      logError(hospitalId, `The escalation job failed on document ${id} of ${hospitalId}`, error),
    onScanFailure: (error: unknown) =>
      logError('backlog', 'The escalation job failed to scan a backlog', error),
  });
  const calls = getCollectionGroup(database, 'calls', callSchema);
  const helpRequests = getCollectionGroup(database, 'helpRequests', helpRequestSchema);
  const callOptions = buildOptions(URGENT_CALL_TYPES, processDueCall);
  const helpOptions = buildOptions(URGENT_HELP_LEVELS, processDueHelpRequest);
  const sendOptions = buildOptions(URGENT_ALERT_TYPES, retryPendingSend);
  return [
    createPoller(calls, 'nextEscalationAt', 'type', callOptions),
    createPoller(helpRequests, 'nextEscalationAt', 'level', helpOptions),
    createPoller(getOutbox(database), 'nextAttemptAt', 'payload.type', sendOptions),
  ];
}

/** One poll: sends the steps, reminders, help repeats and retries that are due in any hospital. */
export async function processDueWork(
  dependencies: ServerDependencies,
  pollers = createPollers(dependencies),
): Promise<void> {
  await Promise.all(pollers.map((poller) => poller.enqueueDueItems()));
  await Promise.all(pollers.map((poller) => poller.waitUntilIdle()));
}

/** Polls until `signal` aborts. Any number of runs may overlap. */
export async function runEscalationJob(
  dependencies: ServerDependencies,
  signal: AbortSignal,
): Promise<void> {
  const pollers = createPollers(dependencies, signal);
  const logError = createErrorLogger(dependencies);
  const successTimesMs = new Map<Poller, number>();

  async function runPoll(poller: Poller) {
    try {
      await poller.enqueueDueItems();
      successTimesMs.set(poller, performance.now());
    } catch (error) {
      logError('poll', 'The escalation job failed to poll', error);
    }
  }

  async function pollUntilAborted(poller: Poller) {
    const pendingPolls = new Set<Promise<unknown>>();
    while (!signal.aborted) {
      if (pendingPolls.size < MAX_PENDING_POLL_COUNT) {
        const poll: Promise<unknown> = runPoll(poller).then(() => pendingPolls.delete(poll));
        pendingPolls.add(poll);
      }
      await delay(POLL_INTERVAL_MS);
    }
    await Promise.all(pendingPolls);
    await poller.waitUntilIdle();
  }

  const hasPolled = (poller: Poller) =>
    performance.now() - (successTimesMs.get(poller) ?? -Infinity) < POLL_VALIDITY_MS;
  await Promise.all([
    ...pollers.map(pollUntilAborted),
    runJobHeartbeat(dependencies, () => pollers.every(hasPolled), signal),
  ]);
}
