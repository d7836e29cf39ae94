import type { ServerDependencies } from '../functions/src/core/dependencies';
import { runEscalationJob } from '../functions/src/escalation/escalationJob';
import { runMigrationJob } from '../functions/src/migrations/migrationJob';
import { MIGRATIONS } from '../functions/src/migrations/migrations';
import { runShiftJob } from '../functions/src/shifts/shiftJob';

const SHIFT_JOB_INTERVAL_MS = 2_000;

export interface RunningJobs {
  stop(): Promise<void>;
}

function repeatShiftJob(
  dependencies: ServerDependencies,
  signal: AbortSignal,
): () => Promise<void> {
  let currentRun = Promise.resolve();
  const timer = setInterval(() => {
    currentRun = currentRun
      .then(() => runShiftJob(dependencies))
      .finally(() => runMigrationJob(dependencies, MIGRATIONS, signal))
      .catch((error: unknown) => console.error('The shift or migration job failed', error));
  }, SHIFT_JOB_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return currentRun;
  };
}

/** The emulator fires no schedules, so this runs the scheduled functions' handlers in-process. */
export function startJobs(dependencies: ServerDependencies): RunningJobs {
  const controller = new AbortController();
  const escalationRun = runEscalationJob(dependencies, controller.signal);
  const stopShiftJob = repeatShiftJob(dependencies, controller.signal);
  return {
    async stop() {
      controller.abort();
      await Promise.all([escalationRun, stopShiftJob()]);
    },
  };
}
