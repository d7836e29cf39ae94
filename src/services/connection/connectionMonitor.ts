export type ConnectionStatus = 'connecting' | 'connected' | 'lost';

export const FOREGROUND_PROBE_INTERVAL_MS = 10_000;
export const BACKGROUND_PROBE_INTERVAL_MS = 30_000;

/** With the foreground interval, an outage is reported at most 18 s after it begins. */
const PROBE_TIMEOUT_MS = 8000;
export const MAX_PROBE_TIMEOUT_MS = 32_000;

/** Leaves half of the 5 s recovery target for the reconnection itself. */
const REACHABILITY_INTERVAL_MS = 2500;

interface ConnectionMonitorOptions {
  /** Resolves when the server has answered through Firestore. It can stay pending indefinitely. */
  probe: () => Promise<unknown>;
  /** Replaces Firestore's streams. Unaided, the SDK keeps dead streams for minutes. */
  reconnect: () => Promise<void>;
  /** Resolves to whether one request outside those streams got a response before the abort. */
  checkReachability: (signal: AbortSignal) => Promise<boolean>;
  getProbeIntervalMs: () => number;
  /** Receives `connected` again for every confirmed probe. */
  onStatus: (status: ConnectionStatus) => void;
}

/**
 * Reports an outage when a probe times out, because the SDK reports nothing on a network that
 * drops packets. During an outage it replaces the streams only once the server is reachable, and
 * doubles the timeout after each attempt, so that a slow link can finish its handshake.
 */
export function startConnectionMonitor({
  probe,
  reconnect,
  checkReachability,
  getProbeIntervalMs,
  onStatus,
}: ConnectionMonitorOptions) {
  let status: ConnectionStatus = 'connecting';
  let confirmedAtMs = Date.now();
  let recoveryTimeoutMs = PROBE_TIMEOUT_MS;
  let isProbePending = false;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reachabilityCheck: AbortController | undefined;

  function setStatus(nextStatus: ConnectionStatus): void {
    status = nextStatus;
    onStatus(status);
  }

  function cancelNextStep(): void {
    clearTimeout(timer);
    reachabilityCheck?.abort();
  }

  function scheduleNextStep(step: () => void, delayMs: number): void {
    cancelNextStep();
    timer = setTimeout(step, delayMs);
  }

  /** Also runs for a probe that resolves after its timeout. */
  function confirmConnection(): void {
    if (isStopped) return;
    isProbePending = false;
    confirmedAtMs = Date.now();
    recoveryTimeoutMs = PROBE_TIMEOUT_MS;
    scheduleNextStep(probeNow, getProbeIntervalMs());
    setStatus('connected');
  }

  /** A rejection is left to the timeout, since a reconnection also rejects pending reads. */
  function watchProbe(result: Promise<unknown>): void {
    result.then(confirmConnection, (error: unknown) => {
      if (!isStopped) console.warn('The connection probe was rejected', error);
    });
  }

  /** A repeated probe keeps the earlier deadline, so that it cannot postpone the report. */
  function startProbeTimeout(): void {
    if (isProbePending) return;
    isProbePending = true;
    scheduleNextStep(reportOutage, PROBE_TIMEOUT_MS);
  }

  function reportOutage(): void {
    pollReachability();
    setStatus('lost');
  }

  function pollReachability(): void {
    scheduleNextStep(pollReachability, REACHABILITY_INTERVAL_MS);
    reachabilityCheck = new AbortController();
    const { signal } = reachabilityCheck;
    void checkReachability(signal).then((isReachable) => {
      if (isReachable && !signal.aborted) attemptRecovery();
    });
  }

  function attemptRecovery(): void {
    scheduleNextStep(pollReachability, recoveryTimeoutMs);
    recoveryTimeoutMs = Math.min(recoveryTimeoutMs * 2, MAX_PROBE_TIMEOUT_MS);
    watchProbe(reconnect().then(probe));
  }

  function probeNow(): void {
    if (isStopped || status === 'lost') return;
    startProbeTimeout();
    watchProbe(probe());
  }

  /** For a resume or a network change, after which the streams may be dead. */
  function reconnectNow(): void {
    if (isStopped) return;
    if (status === 'lost') {
      recoveryTimeoutMs = PROBE_TIMEOUT_MS;
      pollReachability();
      return;
    }
    // Timers do not run while the device sleeps, so `connected` can be arbitrarily old.
    const isOverdue = Date.now() - confirmedAtMs > BACKGROUND_PROBE_INTERVAL_MS + PROBE_TIMEOUT_MS;
    if (isOverdue) setStatus('connecting');
    startProbeTimeout();
    watchProbe(reconnect().then(probe));
  }

  function stop(): void {
    isStopped = true;
    cancelNextStep();
  }

  probeNow();
  return { probeNow, reconnectNow, stop };
}
