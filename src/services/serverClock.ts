let offsetMs = 0;

/** Call with a time that the server has just reported. */
export function recordServerTime(serverTimeMs: number): void {
  offsetMs = serverTimeMs - Date.now();
}

/** The current time on the server, whatever the device's clock says. */
export function getServerTime(): Date {
  return new Date(Date.now() + offsetMs);
}
