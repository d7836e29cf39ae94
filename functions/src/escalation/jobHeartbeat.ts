import { delay } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { jobHeartbeatSchema } from '../../../domain/model/alert';
import { getCollection } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';

const HEARTBEAT_INTERVAL_MS = 10_000;
const CHECK_INTERVAL_MS = 250;

export function getJobHeartbeatReference(database: Firestore) {
  return getCollection(database, 'system', jobHeartbeatSchema).doc('escalationJob');
}

/** Writes only while `isPolling`, so a job that runs but cannot query looks stale. */
export async function runJobHeartbeat(
  { database, getCurrentTime }: ServerDependencies,
  isPolling: () => boolean,
  signal: AbortSignal,
): Promise<void> {
  const reference = getJobHeartbeatReference(database);
  let writtenAtMs = -Infinity;
  while (!signal.aborted) {
    await delay(CHECK_INTERVAL_MS);
    if (!isPolling() || performance.now() - writtenAtMs < HEARTBEAT_INTERVAL_MS) continue;
    writtenAtMs = performance.now();
    await reference
      .set({ id: reference.id, lastRunAt: getCurrentTime() })
      .catch((error: unknown) => logger.error('The job heartbeat was not written', error));
  }
}
