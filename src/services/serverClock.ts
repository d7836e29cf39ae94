let offsetMs: number | null = null;

/** Call with a time that the server has just reported. */
export function recordServerTime(serverTimeMs: number): void {
  offsetMs = serverTimeMs - Date.now();
}

/** The current time on the server, whatever the device's clock says. */
export function getServerTime(): Date {
  return new Date(Date.now() + (offsetMs ?? 0));
}

/** Null until the server has reported its time. */
export function getKnownServerTimeMs(): number | null {
  return offsetMs === null ? null : Date.now() + offsetMs;
}
