import { once } from 'node:events';
import path from 'node:path';
import type { Worker } from 'node:worker_threads';

import { Mutex } from 'es-toolkit';

import type { Language } from '../../../domain/languages';
import type { Translator } from '../../../domain/translator';
import type { WorkerRequest } from './bergamotWorker';
import { getModelRoute, isModelInstalled, type ModelName } from './modelFiles';
import { splitSentences } from './splitSentences';

/** A fifth model exhausts the engine's 2 GiB address space, and unloading one frees nothing. */
const MAX_LOADED_MODELS = 4;
const DEFAULT_TIMEOUT_MS = 15_000;

interface BergamotTranslatorOptions {
  modelsDirectory: string;
  /** Starts a thread that runs `bergamotWorker`. */
  startWorker: () => Worker;
  /** Applies separately to the wait for the worker and to the translation itself. */
  timeoutMs?: number;
}

/** Translates one text at a time in a worker thread, which is replaced when full or faulty. */
export class BergamotTranslator implements Translator {
  private readonly mutex = new Mutex();
  private readonly loadedModels = new Set<ModelName>();
  private readonly timeoutMs: number;
  private worker: Worker | null = null;

  constructor(private readonly options: BergamotTranslatorOptions) {
    this.timeoutMs = options.timeoutMs ?? DEFAULT_TIMEOUT_MS;
  }

  async translate(text: string, from: Language, to: Language): Promise<string> {
    if (from === to) return text;
    const { modelsDirectory } = this.options;
    const route = getModelRoute(from, to);
    const missingModel = route.find((name) => !isModelInstalled(modelsDirectory, name));
    if (missingModel) {
      throw new Error(`Model ${missingModel} is not installed in ${modelsDirectory}`);
    }

    const queueTimeout = AbortSignal.timeout(this.timeoutMs);
    await this.mutex.acquire();
    try {
      queueTimeout.throwIfAborted();
      const translations = await this.translateInWorker(splitSentences(text, from), route);
      if (translations.some((translation) => translation.trim() === '')) {
        throw new Error(`Empty output for a sentence from ${from} to ${to}`);
      }
      return translations.join(' ');
    } finally {
      this.mutex.release();
    }
  }

  /** Releases the engine's memory. The next translation starts another worker. */
  async stopWorker(): Promise<void> {
    const { worker } = this;
    this.worker = null;
    this.loadedModels.clear();
    await worker?.terminate();
  }

  private async translateInWorker(sentences: string[], route: ModelName[]): Promise<string[]> {
    if (new Set([...this.loadedModels, ...route]).size > MAX_LOADED_MODELS) await this.stopWorker();
    this.worker ??= this.options.startWorker();
    for (const name of route) this.loadedModels.add(name);

    const request: WorkerRequest = {
      sentences,
      modelDirectories: route.map((name) => path.join(this.options.modelsDirectory, name)),
    };
    try {
      this.worker.postMessage(request);
      const [translations] = (await once(this.worker, 'message', {
        signal: AbortSignal.timeout(this.timeoutMs),
      })) as [string[]];
      return translations;
    } catch (cause) {
      await this.stopWorker();
      throw new Error(`Translation with ${route.join(', ')} failed or timed out`, { cause });
    }
  }
}
