import { delay } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { jobHeartbeatSchema, type JobHeartbeat } from '../../../domain/model/alert';
import { getCollection } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';

/** Half of JOB_STALE_SECONDS. Every staff device is billed a read for each heartbeat. */
const HEARTBEAT_INTERVAL_MS = 30_000;
const CHECK_INTERVAL_MS = 250;

export function getJobHeartbeatReference(database: Firestore) {
  return getCollection(database, 'system', jobHeartbeatSchema).doc('escalationJob');
}

/** Logs a failure, since the next write replaces this one. */
export async function updateJobHeartbeat(
  { database }: ServerDependencies,
  changes: Partial<JobHeartbeat>,
): Promise<void> {
  const reference = getJobHeartbeatReference(database);
  await reference
    .set({ id: reference.id, ...changes }, { merge: true })
    .catch((error: unknown) => logger.error('The job heartbeat was not written', error));
}

/** Writes only while `isPolling`, so a job that runs but cannot query looks stale. */
export async function runJobHeartbeat(
  dependencies: ServerDependencies,
  isPolling: () => boolean,
  signal: AbortSignal,
): Promise<void> {
  let writtenAtMs = -Infinity;
  while (!signal.aborted) {
    await delay(CHECK_INTERVAL_MS);
    if (!isPolling() || performance.now() - writtenAtMs < HEARTBEAT_INTERVAL_MS) continue;
    writtenAtMs = performance.now();
    await updateJobHeartbeat(dependencies, { lastRunAt: dependencies.getCurrentTime() });
  }
}
