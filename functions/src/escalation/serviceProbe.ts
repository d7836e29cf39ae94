import { delay, withTimeout } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { PROBED_SERVICES, type ProbedService } from '../../../domain/model/alert';
import type { ServerDependencies } from '../core/dependencies';
import { updateJobHeartbeat } from './jobHeartbeat';
import type { ServiceCheck, ServiceChecks } from './serviceChecks';

const PROBE_INTERVAL_MS = 20_000;
const CHECK_TIMEOUT_MS = 6_000;
const RETRY_DELAY_MS = 1_000;

/** One failed request is no outage, so a service fails only if a second attempt fails too. */
async function runCheck(check: ServiceCheck): Promise<void> {
  const attemptCheck = () =>
    withTimeout(() => check(AbortSignal.timeout(CHECK_TIMEOUT_MS)), CHECK_TIMEOUT_MS);
  await attemptCheck().catch(() => delay(RETRY_DELAY_MS).then(attemptCheck));
}

export async function findFailingServices(checks: ServiceChecks): Promise<ProbedService[]> {
  const results = await Promise.all(
    PROBED_SERVICES.map(async (service) => {
      try {
        if (checks[service]) await runCheck(checks[service]);
        return [];
      } catch (error) {
        logger.error(`The probe of the service "${service}" failed`, error);
        return [service];
      }
    }),
  );
  return results.flat();
}

/**
 * Records, until `signal` aborts, which of the services that a patient needs are failing. Every
 * staff device listens to the result, and so needs no requests of its own.
 */
export async function runServiceProbe(
  dependencies: ServerDependencies,
  checks: ServiceChecks,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    // `delay` rejects on the abort, which ends the loop.
    const interval = delay(PROBE_INTERVAL_MS, { signal }).catch(() => undefined);
    await updateJobHeartbeat(dependencies, { failingServices: await findFailingServices(checks) });
    await interval;
  }
}
