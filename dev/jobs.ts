import type { ServerDependencies } from '../functions/src/core/dependencies';
import { runEscalationJob } from '../functions/src/escalation/escalationJob';
import {
  createAuthCheck,
  createCallFunctionCheck,
  type ServiceChecks,
} from '../functions/src/escalation/serviceChecks';
import { runServiceProbe } from '../functions/src/escalation/serviceProbe';
import { runMigrationJob } from '../functions/src/migrations/migrationJob';
import { MIGRATIONS } from '../functions/src/migrations/migrations';
import { runTotalsJob } from '../functions/src/reports/totalsJob';
import { runPurgeJob } from '../functions/src/retention/purgeJob';
import { runShiftJob } from '../functions/src/shifts/shiftJob';
import { DEFAULT_REGION, DEMO_PROJECT_ID, LOOPBACK_HOST } from '../scripts/lib/emulatorSettings';
import { repeatJob } from './repeatJob';

const SHIFT_JOB_INTERVAL_MS = 2_000;
const TOTALS_JOB_INTERVAL_MS = 10_000;
const PURGE_JOB_INTERVAL_MS = 60 * 60_000;

export interface RunningJobs {
  stop(): Promise<void>;
}

/** Probes only the emulators on this computer. */
export function createEmulatorChecks(
  { auth }: ServerDependencies,
  functionsPort: number,
): ServiceChecks {
  const origin = `http://${LOOPBACK_HOST}:${functionsPort}`;
  return {
    callFunction: createCallFunctionCheck(
      `${origin}/${DEMO_PROJECT_ID}/${DEFAULT_REGION}/handleCallRequest`,
    ),
    auth: createAuthCheck(auth),
  };
}

/** The emulator fires no schedules, so this runs the scheduled functions' handlers in-process. */
export function startJobs(dependencies: ServerDependencies, checks: ServiceChecks): RunningJobs {
  const controller = new AbortController();
  const { signal } = controller;
  const runShiftAndMigrationJobs = () =>
    runShiftJob(dependencies).finally(() => runMigrationJob(dependencies, MIGRATIONS, signal));
  const runs = [
    runEscalationJob(dependencies, signal),
    runServiceProbe(dependencies, checks, signal),
    repeatJob(runShiftAndMigrationJobs, SHIFT_JOB_INTERVAL_MS, signal),
    repeatJob(() => runTotalsJob(dependencies), TOTALS_JOB_INTERVAL_MS, signal),
    repeatJob(() => runPurgeJob(dependencies), PURGE_JOB_INTERVAL_MS, signal),
  ];
  return {
    async stop() {
      controller.abort();
      await Promise.all(runs);
    },
  };
}
