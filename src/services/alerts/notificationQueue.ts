import pTimeout from 'p-timeout';

const TASK_TIMEOUT_MS = 5_000;

let lastTask: Promise<void> = Promise.resolve();

/**
 * Runs notification calls in order, so that a slow `showRinging` cannot finish after the
 * `clearRinging` that follows it. A failure is logged, since the ringer and the screen still alert.
 */
export function enqueueNotificationTask(task: () => Promise<void>): Promise<void> {
  lastTask = lastTask
    .then(() => pTimeout(task(), { milliseconds: TASK_TIMEOUT_MS }))
    .catch((error: unknown) => console.warn('A notification call failed', error));
  return lastTask;
}
