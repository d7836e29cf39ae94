import { nanoid } from 'nanoid/non-secure';
import { getKnownServerTimeMs } from '../serverClock';
import type { RequestStamp } from './roomStorage';

export const STALE_REQUEST_MS = 10 * 60_000;

// Keys are scoped to the uid, so they need no secrecy, and crypto.randomUUID needs HTTPS.
export function createRequestStamp(idempotencyKey = nanoid()): RequestStamp {
  return { idempotencyKey, queuedAtMs: Date.now(), queuedAtServerMs: getKnownServerTimeMs() };
}

/** On server time if that is known at both ends, otherwise on the device's clock. */
export function getRequestAgeMs({ queuedAtMs, queuedAtServerMs }: RequestStamp): number {
  const serverNowMs = getKnownServerTimeMs();
  if (serverNowMs === null || queuedAtServerMs === null) return Date.now() - queuedAtMs;
  return serverNowMs - queuedAtServerMs;
}

/** A request from the future means that the clock was reset, which leaves its age unknown. */
export function isRequestStale(stamp: RequestStamp): boolean {
  return Math.abs(getRequestAgeMs(stamp)) > STALE_REQUEST_MS;
}
