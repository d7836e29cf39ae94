import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { startSourceWorker } from '../../../scripts/translation/sourceWorker';
import { installDictionaryModel } from '../../../test/support/translation/dictionaryModel';
import { BergamotTranslator } from './BergamotTranslator';
import { MODEL_FILE_NAMES } from './modelFiles';

let modelsDirectory: string;
let startWorker: jest.Mock<Worker, []>;
let translator: BergamotTranslator;

function startUnresponsiveWorker(): Worker {
  return new Worker('setInterval(() => {}, 1000)', { eval: true });
}

async function loadFourModels() {
  await translator.translate('agua', 'es', 'de');
  await translator.translate('eau', 'fr', 'it');
}

beforeAll(() => {
  modelsDirectory = mkdtempSync(path.join(tmpdir(), 'wardlight-models-'));
  installDictionaryModel(modelsDirectory, 'es-en', { agua: 'water', dolor: 'pain' });
  installDictionaryModel(modelsDirectory, 'en-de', { water: 'Wasser', pain: 'Schmerz' });
  installDictionaryModel(modelsDirectory, 'fr-en', { eau: 'water' });
  installDictionaryModel(modelsDirectory, 'en-it', { water: 'acqua' });
  installDictionaryModel(modelsDirectory, 'en-ru', { water: 'вода' });
  installDictionaryModel(modelsDirectory, 'en-pt', { water: 'água' });
  writeFileSync(path.join(modelsDirectory, 'en-pt', MODEL_FILE_NAMES.weights), Buffer.alloc(256));
});

afterAll(() => rmSync(modelsDirectory, { recursive: true }));

beforeEach(() => {
  startWorker = jest.fn(() => startSourceWorker());
  translator = new BergamotTranslator({ modelsDirectory, startWorker, timeoutMs: 50_000 });
});

afterEach(() => translator.stopWorker());

test('translates with a direct model', async () => {
  await expect(translator.translate('dolor', 'es', 'en')).resolves.toBe('pain');
});

test('pivots through English between two other languages', async () => {
  await expect(translator.translate('dolor', 'es', 'de')).resolves.toBe('Schmerz');
});

test('translates each sentence of a lower-case text by itself', async () => {
  await expect(translator.translate('agua. dolor. agua', 'es', 'en')).resolves.toBe(
    'water pain water',
  );
});

test('rejects a text when one of its sentences has no output', async () => {
  const script = `const { parentPort } = require('node:worker_threads');
    parentPort.on('message', () => parentPort.postMessage(['water', '']));`;
  startWorker.mockImplementation(() => new Worker(script, { eval: true }));

  await expect(translator.translate('agua. manta', 'es', 'en')).rejects.toThrow('Empty output');
});

test('returns each concurrent request its own translation', async () => {
  const translations = await Promise.all([
    translator.translate('agua', 'es', 'en'),
    translator.translate('dolor', 'es', 'en'),
  ]);

  expect(translations).toEqual(['water', 'pain']);
});

test('keeps four models in one worker', async () => {
  await loadFourModels();
  await translator.translate('agua', 'es', 'it');

  expect(startWorker).toHaveBeenCalledTimes(1);
});

test('replaces the worker to load a fifth model', async () => {
  await loadFourModels();

  await expect(translator.translate('water', 'en', 'ru')).resolves.toBe('вода');
  expect(startWorker).toHaveBeenCalledTimes(2);
});

test('rejects a pair whose model is missing without starting the engine', async () => {
  await expect(translator.translate('agua', 'es', 'tr')).rejects.toThrow('en-tr is not installed');
  expect(startWorker).not.toHaveBeenCalled();
});

test('rejects an empty output', async () => {
  await expect(translator.translate('manta', 'es', 'en')).rejects.toThrow('Empty output');
});

test('recovers after a corrupt model aborts the engine', async () => {
  // Keeps the engine's abort message out of the output.
  startWorker.mockImplementationOnce(() => startSourceWorker({ stderr: true }));
  await expect(translator.translate('water', 'en', 'pt')).rejects.toThrow('en-pt failed');

  await expect(translator.translate('water', 'en', 'de')).resolves.toBe('Wasser');
});

test('rejects and terminates a worker that exceeds the timeout', async () => {
  const worker = startUnresponsiveWorker();
  const onExit = jest.fn();
  worker.on('exit', onExit);
  translator = new BergamotTranslator({
    modelsDirectory,
    startWorker: () => worker,
    timeoutMs: 50,
  });

  await expect(translator.translate('agua', 'es', 'en')).rejects.toThrow('timed out');
  expect(onExit).toHaveBeenCalled();
});
