import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { BergamotTranslator } from '../../functions/src/translation/BergamotTranslator';
import { listInstalledModels, MODEL_FILE_NAMES } from '../../functions/src/translation/modelFiles';
import { createDictionaryModel } from '../../test/support/translation/dictionaryModel';
import { downloadModels } from './modelDownloader';
import { startSourceWorker } from './sourceWorker';

const model = createDictionaryModel({ agua: 'water' });
const modelHash = createHash('sha256').update(model.weights).digest('hex');
const sharedVocabularyFiles = {
  model: { path: 'model.gz', uncompressedHash: modelHash },
  vocab: { path: 'vocab.gz' },
};

let server: Server;
let baseUrl: string;
let modelsDirectory: string;
let bodiesByPath: Record<string, Buffer | string>;

function publishModel(files: object, releaseStatus = 'Release') {
  bodiesByPath['/models.json'] = JSON.stringify({
    baseUrl,
    models: { 'es-en': [{ releaseStatus, files }] },
  });
}

function publishNewerVocabulary() {
  bodiesByPath['/newer.gz'] = gzipSync(createDictionaryModel({ agua: 'WATER' }).vocabulary);
  publishModel({ ...sharedVocabularyFiles, vocab: { path: 'newer.gz' } });
}

async function downloadSpanish({ shouldUpdate = false } = {}): Promise<Record<string, string>> {
  const statuses: Record<string, string> = {};
  await downloadModels({
    registryUrl: `${baseUrl}/models.json`,
    modelsDirectory,
    lockPath: path.join(modelsDirectory, 'lock.json'),
    shouldUpdate,
    languages: ['en', 'es'],
    onProgress: (modelName, status) => (statuses[modelName] = status),
  });
  return statuses;
}

async function translateWithInstalledModel(text: string): Promise<string> {
  const translator = new BergamotTranslator({
    modelsDirectory,
    startWorker: startSourceWorker,
    timeoutMs: 50_000,
  });
  return translator.translate(text, 'es', 'en').finally(() => translator.stopWorker());
}

beforeAll(async () => {
  server = createServer((request, response) => {
    const body = bodiesByPath[request.url ?? ''];
    response.writeHead(body === undefined ? 404 : 200, { connection: 'close' }).end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterAll(() => once(server.close(), 'close'));

beforeEach(() => {
  modelsDirectory = mkdtempSync(path.join(tmpdir(), 'wardlight-models-'));
  bodiesByPath = {
    '/model.gz': gzipSync(model.weights),
    '/vocab.gz': gzipSync(model.vocabulary),
  };
  publishModel(sharedVocabularyFiles);
});

afterEach(() => rmSync(modelsDirectory, { recursive: true }));

test('installs a model that the engine can load', async () => {
  await downloadSpanish();

  await expect(translateWithInstalledModel('agua')).resolves.toBe('water');
});

test('installs a model with separate source and target vocabularies', async () => {
  const { vocab, ...files } = sharedVocabularyFiles;
  bodiesByPath['/target.gz'] = gzipSync(createDictionaryModel({ agua: 'WATER' }).vocabulary);
  publishModel({ ...files, srcVocab: vocab, trgVocab: { path: 'target.gz' } });

  await downloadSpanish();

  await expect(translateWithInstalledModel('agua')).resolves.toBe('WATER');
});

test('reports a direction that the registry lacks', async () => {
  await expect(downloadSpanish()).resolves.toMatchObject({ 'en-es': 'not released' });
});

test('skips a nightly model', async () => {
  publishModel(sharedVocabularyFiles, 'Nightly');

  await expect(downloadSpanish()).resolves.toMatchObject({ 'es-en': 'not released' });
});

test('does not download a current model again', async () => {
  await downloadSpanish();

  await expect(downloadSpanish()).resolves.toMatchObject({ 'es-en': 'up to date' });
});

test('needs no server once the models are installed', async () => {
  await downloadSpanish();
  bodiesByPath = {};

  await expect(downloadSpanish()).resolves.toEqual({
    'es-en': 'up to date',
    'en-es': 'not released',
  });
});

test('restores the locked model although the registry has a newer one', async () => {
  await downloadSpanish();
  rmSync(path.join(modelsDirectory, 'es-en'), { recursive: true });
  publishNewerVocabulary();

  await downloadSpanish();

  await expect(translateWithInstalledModel('agua')).resolves.toBe('water');
});

test('takes the registry’s newer model when asked to update', async () => {
  await downloadSpanish();
  publishNewerVocabulary();

  await downloadSpanish({ shouldUpdate: true });

  await expect(translateWithInstalledModel('agua')).resolves.toBe('WATER');
});

test('rejects a vocabulary that has changed since its first download', async () => {
  await downloadSpanish();
  rmSync(path.join(modelsDirectory, 'es-en'), { recursive: true });
  bodiesByPath['/vocab.gz'] = gzipSync('another vocabulary');

  await expect(downloadSpanish()).rejects.toThrow(`SHA-256 mismatch for ${baseUrl}/vocab.gz`);
});

test('rejects weights with a wrong hash and installs nothing', async () => {
  bodiesByPath['/model.gz'] = gzipSync('other weights');

  await expect(downloadSpanish()).rejects.toThrow(`SHA-256 mismatch for ${baseUrl}/model.gz`);
  expect(listInstalledModels(modelsDirectory)).toEqual([]);
});

test('keeps the installed model when its update has a wrong hash', async () => {
  await downloadSpanish();
  publishModel({ ...sharedVocabularyFiles, model: { path: 'model.gz', uncompressedHash: '00' } });

  await expect(downloadSpanish({ shouldUpdate: true })).rejects.toThrow('SHA-256 mismatch');
  const weights = readFileSync(path.join(modelsDirectory, 'es-en', MODEL_FILE_NAMES.weights));
  expect(weights.equals(model.weights)).toBe(true);
});

test('rejects weights that are listed without a hash', async () => {
  publishModel({ ...sharedVocabularyFiles, model: { path: 'model.gz' } });

  await expect(downloadSpanish()).rejects.toThrow('uncompressedHash');
});

test('rejects a truncated file', async () => {
  bodiesByPath['/vocab.gz'] = gzipSync(model.vocabulary).subarray(0, -10);

  await expect(downloadSpanish()).rejects.toThrow('unexpected end of file');
});

test('names the URL of a file that the server lacks', async () => {
  delete bodiesByPath['/vocab.gz'];

  await expect(downloadSpanish()).rejects.toThrow('/vocab.gz returned HTTP 404');
});
