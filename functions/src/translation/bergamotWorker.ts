// Worker thread entry point. An exception ends the thread, and the parent starts another: the
// engine's state is undefined after an abort.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parentPort } from 'node:worker_threads';

import { loadBergamotModule } from './bergamotModule';
import type {
  AlignedMemory,
  BergamotModule,
  BlockingService,
  TranslationModel,
} from './bergamotModule';
import { MODEL_FILE_NAMES } from './modelFiles';

/** The worker replies with one translation for each sentence. */
export interface WorkerRequest {
  sentences: string[];
  /** One model, or two for a pivot. */
  modelDirectories: string[];
}

/** The decoder settings that Firefox uses for these models. */
const MODEL_CONFIG_YAML = `
beam-size: 1
normalize: 1.0
word-penalty: 0
cpu-threads: 0
gemm-precision: int8shiftAlphaAll
skip-cost: true
alignment: soft
quiet: true
quiet-translation: true
max-length-break: 128
mini-batch-words: 1024
workspace: 128
max-length-factor: 2.0
`;
const WEIGHTS_ALIGNMENT_BYTES = 256;
const TABLE_ALIGNMENT_BYTES = 64;

const modelsByDirectory = new Map<string, TranslationModel>();

function readAlignedMemory(
  engine: BergamotModule,
  filePath: string,
  alignment: number,
): AlignedMemory {
  const bytes = readFileSync(filePath);
  const memory = new engine.AlignedMemory(bytes.byteLength, alignment);
  memory.getByteArrayView().set(bytes);
  return memory;
}

function loadModel(engine: BergamotModule, directory: string): TranslationModel {
  const readModelFile = (fileName: string, alignment: number) =>
    readAlignedMemory(engine, path.join(directory, fileName), alignment);

  const vocabularies = new engine.AlignedMemoryList();
  vocabularies.push_back(readModelFile(MODEL_FILE_NAMES.sourceVocabulary, TABLE_ALIGNMENT_BYTES));
  if (existsSync(path.join(directory, MODEL_FILE_NAMES.targetVocabulary))) {
    vocabularies.push_back(readModelFile(MODEL_FILE_NAMES.targetVocabulary, TABLE_ALIGNMENT_BYTES));
  }
  return new engine.TranslationModel(
    MODEL_CONFIG_YAML,
    readModelFile(MODEL_FILE_NAMES.weights, WEIGHTS_ALIGNMENT_BYTES),
    // No lexical shortlist: on short inputs it lacks the right words, and the model invents others.
    new engine.AlignedMemory(0, TABLE_ALIGNMENT_BYTES),
    vocabularies,
    null,
  );
}

function getModel(engine: BergamotModule, directory: string): TranslationModel {
  const model = modelsByDirectory.get(directory) ?? loadModel(engine, directory);
  modelsByDirectory.set(directory, model);
  return model;
}

function translateSentences(
  engine: BergamotModule,
  service: BlockingService,
  request: WorkerRequest,
) {
  const [firstModel, secondModel] = request.modelDirectories.map((directory) =>
    getModel(engine, directory),
  );
  if (!firstModel) throw new Error('modelDirectories must not be empty');

  const texts = new engine.VectorString();
  const options = new engine.VectorResponseOptions();
  for (const sentence of request.sentences) {
    texts.push_back(sentence);
    options.push_back({ alignment: false, html: false, qualityScores: false });
  }

  const responses = secondModel
    ? service.translateViaPivoting(firstModel, secondModel, texts, options)
    : service.translate(firstModel, texts, options);
  const sentenceResponses = request.sentences.map((_, index) => responses.get(index));
  const translations = sentenceResponses.map((response) => response.getTranslatedText());
  for (const nativeObject of [...sentenceResponses, responses, options, texts])
    nativeObject.delete();
  return translations;
}

async function serveRequests() {
  const port = parentPort;
  if (!port) throw new Error('bergamotWorker must run in a worker thread');
  const engine = await loadBergamotModule();
  const service = new engine.BlockingService({ cacheSize: 0 });
  port.on('message', (request: WorkerRequest) => {
    port.postMessage(translateSentences(engine, service, request));
  });
}

void serveRequests();
