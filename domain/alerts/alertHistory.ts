import { maxBy, uniqBy } from 'es-toolkit';
import type { Alert } from '../model/alert';

/** A waiting call alerts again within an hour, the longest step or repeat that a chain allows. */
const HISTORY_MS = 61 * 60_000;
/** An alert gets its time before its commit, so it can arrive after a newer one. */
const COMMIT_MARGIN_MS = 2 * 60_000;
const MAX_OLD_ALERTS_IN_QUERY = 10;

type TimedAlert = Pick<Alert, 'createdAt'>;

function getNewestTimeMs(alerts: TimedAlert[]): number | undefined {
  return maxBy(alerts, ({ createdAt }) => createdAt.getTime())?.createdAt.getTime();
}

/**
 * The start of the query that should replace the one that returned `alerts`, or null to keep it.
 * The first query, whose `start` is null, returns only the newest alert, and the second one the hour
 * before it. Firestore bills a query's whole result at each reconnect, so later ones leave out what
 * has been delivered. No start depends on the device's clock.
 */
export function getNextQueryStart(start: Date | null, alerts: TimedAlert[]): Date | null {
  const newestTimeMs = getNewestTimeMs(alerts);
  if (newestTimeMs === undefined) return null;
  if (start === null) return new Date(newestTimeMs - HISTORY_MS);
  const nextStart = new Date(newestTimeMs - COMMIT_MARGIN_MS);
  const oldAlertCount = alerts.filter(({ createdAt }) => createdAt < nextStart).length;
  return oldAlertCount >= MAX_OLD_ALERTS_IN_QUERY ? nextStart : null;
}

/** Drops the alerts that a repeat has replaced, and those that a restart would not load. */
export function pruneAlerts<Item extends Alert>(alerts: Item[]): Item[] {
  const startMs = (getNewestTimeMs(alerts) ?? 0) - HISTORY_MS;
  const newestFirst = alerts
    .filter(({ createdAt }) => createdAt.getTime() >= startMs)
    .sort((first, second) => second.createdAt.getTime() - first.createdAt.getTime());
  return uniqBy(newestFirst, ({ id, kind, loud, callId, helpRequestId }) =>
    [kind, loud, helpRequestId ?? callId ?? id].join(),
  );
}
