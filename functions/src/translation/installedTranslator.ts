import path from 'node:path';
import { Worker } from 'node:worker_threads';

import type { Translator } from '../../../domain/translator';
import { BergamotTranslator } from './BergamotTranslator';

/** For the bundled functions, whose build writes `bergamotWorker.js` beside the entry file. */
export function createInstalledTranslator(modelsDirectory: string): Translator {
  return new BergamotTranslator({
    modelsDirectory,
    startWorker: () => new Worker(path.join(__dirname, 'bergamotWorker.js')),
  });
}
