import type { ProbedService } from '../../../domain/model/alert';
import { checkReachability } from '../connection/monitorConnection';
import { verifySignIn } from '../firebase/auth';
import { subscribeToRequestFailures } from '../firebase/requestFailures';
import { sendRequest } from '../firebase/requests';
import type { Unsubscribe } from '../firebase/types';
import { getOpenBoard } from '../station/openBoard';
import { updateHealthInput } from './healthStore';

// With these, a service that stops answering is reported within 49 s.
const CHECK_INTERVAL_MS = 20_000;
const CHECK_TIMEOUT_MS = 7_000;
const RETRY_DELAY_MS = 4_000;
const FAILURES_PER_OUTAGE = 3;

/** A device without any network learns nothing about one service. */
async function isNetworkWorking(): Promise<boolean> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), CHECK_TIMEOUT_MS);
  return checkReachability(controller.signal).finally(() => clearTimeout(timeout));
}

/** Runs `check` now, at intervals while `isPolled`, and after a failure until it succeeds. */
function startCheck(
  check: () => Promise<unknown>,
  isPolled: () => boolean,
  onResult: (isFailing: boolean) => void,
) {
  let failureCount = 0;
  let isRunning = false;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runCheck(): Promise<void> {
    isRunning = true;
    clearTimeout(timer);
    const hasFailed = await check().then(() => false, isNetworkWorking);
    isRunning = false;
    if (isStopped) return;
    failureCount = hasFailed ? failureCount + 1 : 0;
    onResult(failureCount >= FAILURES_PER_OUTAGE);
    timer = setTimeout(runIfDue, hasFailed ? RETRY_DELAY_MS : CHECK_INTERVAL_MS);
  }

  function runIfDue(): void {
    if (failureCount > 0 || isPolled()) void runCheck();
    else timer = setTimeout(runIfDue, CHECK_INTERVAL_MS);
  }

  void runCheck();
  return {
    runIfIdle: () => {
      if (!isRunning && failureCount === 0) void runCheck();
    },
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}

/** Finds the services that only this device cannot use, which the server's probe does not see. */
export function startDeviceChecks(): Unsubscribe {
  const failingServices = new Set<ProbedService>();
  const createReporter = (service: ProbedService) => (isFailing: boolean) => {
    if (isFailing) failingServices.add(service);
    else failingServices.delete(service);
    updateHealthInput({ locallyFailingServices: [...failingServices] });
  };

  // After its first success, this sends a request only when the ID token has expired.
  const authCheck = startCheck(
    () => verifySignIn('member', CHECK_TIMEOUT_MS),
    () => true,
    createReporter('auth'),
  );
  // Each request is billed, so only an open board sends one without a reason.
  const functionCheck = startCheck(
    () => sendRequest('handleCallRequest', 'getServerTime', {}, { timeoutMs: CHECK_TIMEOUT_MS }),
    () => getOpenBoard() !== null,
    createReporter('callFunction'),
  );
  const stopWatchingRequests = subscribeToRequestFailures(functionCheck.runIfIdle);

  return () => {
    stopWatchingRequests();
    authCheck.stop();
    functionCheck.stop();
  };
}
