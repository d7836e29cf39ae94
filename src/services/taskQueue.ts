import pTimeout from 'p-timeout';

const TASK_TIMEOUT_MS = 5_000;

/**
 * Returns a function that runs calls to a native module one at a time. It never rejects: a task
 * that fails or times out is logged with `failureMessage`, and the next one runs.
 */
export function createTaskQueue(failureMessage: string) {
  let lastTask: Promise<void> = Promise.resolve();

  return function enqueueTask(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask
      .then(() => pTimeout(task(), { milliseconds: TASK_TIMEOUT_MS }))
      .catch((error: unknown) => console.warn(failureMessage, error));
    return lastTask;
  };
}
