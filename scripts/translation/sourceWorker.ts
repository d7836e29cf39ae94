import path from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';

const WORKER_SOURCE_PATH = path.join(
  __dirname,
  '../../functions/src/translation/bergamotWorker.ts',
);

/** Starts the translation worker from its TypeScript source, without a functions build. */
export function startSourceWorker(options?: WorkerOptions): Worker {
  return new Worker(WORKER_SOURCE_PATH, { ...options, execArgv: ['--require', 'tsx/cjs'] });
}
