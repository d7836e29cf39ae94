import { createTaskQueue } from '../taskQueue';

/**
 * Runs notification calls in order, so that a slow `showRinging` cannot finish after the
 * `clearRinging` that follows it. A failure is logged, since the ringer and the screen still alert.
 */
export const enqueueNotificationTask = createTaskQueue('A notification call failed');
