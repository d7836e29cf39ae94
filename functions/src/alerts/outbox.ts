import { addSeconds } from 'date-fns/addSeconds';
import { chunk, groupBy, withTimeout } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { dateSchema } from '../../../domain/model/document';
import { LANGUAGES, type Language } from '../../../domain/languages';
import { alertPayloadSchema, type AlertPayload } from '../../../domain/model/alert';
import type { Staff } from '../../../domain/model/staff';
import { addLogEntry, listChanges } from '../core/activityLog';
import { getCollection, getHospitalCollections } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';

/** The job takes over a send whose process has not finished it after this long. */
export const SEND_LEASE_SECONDS = 3;
/** A send that hangs counts as failed, so that it cannot stall the job. */
const SEND_TIMEOUT_MS = 3_000;
const RETRY_DELAYS_SECONDS = [0, 2];
const MAX_TOKENS_PER_SEND = 250;

const destinationSchema = v.object({ token: v.string(), lang: v.picklist(LANGUAGES) });
type Destination = v.InferOutput<typeof destinationSchema>;

/** An alert that is committed but has not reached all of its destinations. */
const pendingSendSchema = v.object({
  id: v.string(),
  hospitalId: v.string(),
  departmentId: v.nullable(v.string()),
  payload: v.omit(alertPayloadSchema, ['lang']),
  destinations: v.array(destinationSchema),
  failedAttemptCount: v.number(),
  nextAttemptAt: dateSchema,
});
export type PendingSend = v.InferOutput<typeof pendingSendSchema>;

export interface NewAlert {
  hospitalId: string;
  /** For the log entry of a failed send. */
  departmentId: string | null;
  recipients: Pick<Staff, 'pushTokens' | 'lang'>[];
  payload: Omit<AlertPayload, 'lang'>;
}

export function getOutbox(database: Firestore) {
  return getCollection(database, 'outbox', pendingSendSchema);
}

/** Commits the alert with its cause. Pass the result to `deliverAlert` after the commit. */
export function enqueueAlert(
  transaction: OptimisticTransaction,
  { database, getCurrentTime }: ServerDependencies,
  { recipients, ...alert }: NewAlert,
): PendingSend | null {
  const destinations = recipients.flatMap(({ pushTokens, lang }) =>
    pushTokens.map((token) => ({ token, lang })),
  );
  if (destinations.length === 0) return null;
  const pendingSend: PendingSend = {
    ...alert,
    id: `${alert.hospitalId}_${alert.payload.alertId}`,
    destinations,
    failedAttemptCount: 0,
    nextAttemptAt: addSeconds(getCurrentTime(), SEND_LEASE_SECONDS),
  };
  transaction.set(getOutbox(database).doc(pendingSend.id), pendingSend);
  return pendingSend;
}

/** Resolves to the destinations that failed. */
async function sendToDestinations(
  { createPushSender }: ServerDependencies,
  { id, hospitalId, payload, destinations, failedAttemptCount }: PendingSend,
): Promise<Destination[]> {
  const pushSender = createPushSender(hospitalId);
  // A retry sends to each device separately, so that one failing device cannot block the others.
  const batchSize = failedAttemptCount === 0 ? MAX_TOKENS_PER_SEND : 1;
  const destinationsByLanguage = groupBy(destinations, ({ lang }) => lang);
  const sends = Object.entries(destinationsByLanguage).flatMap(([lang, group]) =>
    chunk(group, batchSize).map(async (batch) => {
      try {
        const tokens = batch.map(({ token }) => token);
        const sendPush = () => pushSender.send(tokens, { ...payload, lang: lang as Language });
        await withTimeout(sendPush, SEND_TIMEOUT_MS);
        return [];
      } catch (error) {
        logger.warn(`Send ${id} failed for ${batch.length} devices`, error);
        return batch;
      }
    }),
  );
  return (await Promise.all(sends)).flat();
}

function recordFailure(
  { database, getCurrentTime }: ServerDependencies,
  pendingSend: PendingSend,
  failedDestinations: Destination[],
): Promise<void> {
  const { id, hospitalId, departmentId, payload, failedAttemptCount } = pendingSend;
  const reference = getOutbox(database).doc(id);
  return runOptimisticTransaction(database, async (transaction) => {
    // Another process may have recorded the same attempt.
    if ((await transaction.get(reference))?.failedAttemptCount !== failedAttemptCount) return;
    const retryDelaySeconds = RETRY_DELAYS_SECONDS[failedAttemptCount];
    if (retryDelaySeconds !== undefined) {
      transaction.update(reference, {
        destinations: failedDestinations,
        failedAttemptCount: failedAttemptCount + 1,
        nextAttemptAt: addSeconds(getCurrentTime(), retryDelaySeconds),
      });
      return;
    }
    transaction.delete(reference);
    addLogEntry(transaction, getHospitalCollections(database, hospitalId), {
      action: 'alert_send_failed',
      actor: null,
      targetId: payload.callId ?? payload.helpRequestId ?? payload.alertId,
      targetLabel: payload.roomLabel,
      departmentId,
      changes: listChanges(
        {},
        { label: payload.roomLabel, deviceCount: failedDestinations.length },
      ),
      at: getCurrentTime(),
    });
  });
}

/** Never rejects: whatever is left in the outbox is retried by the escalation job. */
export async function deliverAlert(
  dependencies: ServerDependencies,
  pendingSend: PendingSend | null,
): Promise<void> {
  if (pendingSend === null) return;
  try {
    const failedDestinations = await sendToDestinations(dependencies, pendingSend);
    if (failedDestinations.length > 0) {
      await recordFailure(dependencies, pendingSend, failedDestinations);
    } else {
      await getOutbox(dependencies.database).doc(pendingSend.id).delete();
    }
  } catch (error) {
    logger.error(`Send ${pendingSend.id} stays in the outbox`, error);
  }
}

export async function deliverAlerts(
  dependencies: ServerDependencies,
  pendingSends: (PendingSend | null)[],
): Promise<void> {
  await Promise.all(pendingSends.map((pendingSend) => deliverAlert(dependencies, pendingSend)));
}
