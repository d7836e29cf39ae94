import { delay, noop } from 'es-toolkit';

/** Runs `job` at once, and again `intervalMs` after each run, until `signal` aborts. */
export async function repeatJob(job: () => Promise<void>, intervalMs: number, signal: AbortSignal) {
  while (!signal.aborted) {
    await job().catch((error: unknown) => console.error('A scheduled job failed', error));
    // Rejects only when `signal` aborts.
    await delay(intervalMs, { signal }).catch(noop);
  }
}
