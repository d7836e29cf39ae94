import { delay, noop } from 'es-toolkit';
import type { ServerDependencies } from '../functions/src/core/dependencies';
import { runEscalationJob } from '../functions/src/escalation/escalationJob';
import { runMigrationJob } from '../functions/src/migrations/migrationJob';
import { MIGRATIONS } from '../functions/src/migrations/migrations';
import { runPurgeJob } from '../functions/src/retention/purgeJob';
import { runShiftJob } from '../functions/src/shifts/shiftJob';

const SHIFT_JOB_INTERVAL_MS = 2_000;
const PURGE_JOB_INTERVAL_MS = 60 * 60_000;

export interface RunningJobs {
  stop(): Promise<void>;
}

/** Runs `job` at once, and again `intervalMs` after each run, until `signal` aborts. */
async function repeatJob(job: () => Promise<void>, intervalMs: number, signal: AbortSignal) {
  while (!signal.aborted) {
    await job().catch((error: unknown) => console.error('A scheduled job failed', error));
    // Rejects only when `signal` aborts.
    await delay(intervalMs, { signal }).catch(noop);
  }
}

/** The emulator fires no schedules, so this runs the scheduled functions' handlers in-process. */
export function startJobs(dependencies: ServerDependencies): RunningJobs {
  const controller = new AbortController();
  const { signal } = controller;
  const runShiftAndMigrationJobs = () =>
    runShiftJob(dependencies).finally(() => runMigrationJob(dependencies, MIGRATIONS, signal));
  const runs = [
    runEscalationJob(dependencies, signal),
    repeatJob(runShiftAndMigrationJobs, SHIFT_JOB_INTERVAL_MS, signal),
    repeatJob(() => runPurgeJob(dependencies), PURGE_JOB_INTERVAL_MS, signal),
  ];
  return {
    async stop() {
      controller.abort();
      await Promise.all(runs);
    },
  };
}
