export const START_FAILURE_EVENT = 'startfailure';

/** Tells the launch script, which retries the start, that the screens cannot render. */
export function announceStartFailure(error: unknown): void {
  console.warn('The app failed to start', error);
  window.dispatchEvent(new Event(START_FAILURE_EVENT));
}
