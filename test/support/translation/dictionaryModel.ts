import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { MODEL_FILE_NAMES, type ModelName } from '../../../functions/src/translation/modelFiles';
import {
  createMatrixItem,
  createTextItem,
  createVectorItem,
  encodeModel,
  encodeVocabulary,
  type ModelItem,
} from './marianFormat';

const DIMENSION = 64;
const VOCABULARY_SIZE = 16;
const END_OF_SENTENCE_INDEX = 0;
const FIRST_WORD_INDEX = 2;
/** Set in every word's embedding and, more strongly, in that of the end of sentence. */
const STOP_DIMENSION = VOCABULARY_SIZE;
/** Maps activations of up to 64 in magnitude onto int8. */
const ACTIVATION_MULTIPLIER = 127 / 64;

const MODEL_YAML = `
type: transformer
dim-emb: ${DIMENSION}
dim-vocabs: [${VOCABULARY_SIZE}, ${VOCABULARY_SIZE}]
enc-depth: 0
dec-depth: 1
tied-embeddings-all: true
transformer-heads: 1
transformer-dim-ffn: ${DIMENSION}
transformer-ffn-depth: 2
transformer-ffn-activation: relu
transformer-decoder-autoreg: self-attention
transformer-preprocess: ""
transformer-postprocess: a
transformer-postprocess-emb: ""
`;

type GetWeight = (row: number, column: number) => number;

function createRows(rowCount: number, getWeight: GetWeight): number[][] {
  return Array.from({ length: rowCount }, (_, row) =>
    Array.from({ length: DIMENSION }, (_, column) => getWeight(row, column)),
  );
}

function getEmbeddingWeight(wordIndex: number, dimension: number): number {
  if (dimension === STOP_DIMENSION) return wordIndex === END_OF_SENTENCE_INDEX ? 4 : 1;
  return dimension === wordIndex ? 1 : 0;
}

/** Matrices are stored transposed: a row is an output and a column an input. */
function createLayer(prefix: string, suffix: string, getWeight: GetWeight = () => 0): ModelItem[] {
  return [
    createMatrixItem(`${prefix}_W${suffix}`, createRows(DIMENSION, getWeight)),
    createVectorItem(`${prefix}_W${suffix}_QuantMultA`, [ACTIVATION_MULTIPLIER]),
    createVectorItem(`${prefix}_b${suffix}`, new Array<number>(DIMENSION).fill(0)),
  ];
}

/**
 * Returns the files of a real transformer whose weights are constructed, not trained, so that it
 * translates each one-word sentence in `dictionary`. Embeddings are one-hot. Cross-attention moves
 * the source word's dimension to the target word's, and any emitted word ends the sentence.
 */
export function createDictionaryModel(dictionary: Record<string, string>) {
  const entries = Object.entries(dictionary);
  const words = entries.flat();
  while (words.length < VOCABULARY_SIZE - FIRST_WORD_INDEX) words.push(`unused${words.length}`);
  const getIndex = (word: string) => FIRST_WORD_INDEX + words.indexOf(word);
  const getDictionaryWeight: GetWeight = (output, input) =>
    Number(entries.some(([from, to]) => input === getIndex(from) && output === getIndex(to)));

  const weights = encodeModel([
    createTextItem('special:model.yml', MODEL_YAML),
    createMatrixItem('Wemb', createRows(VOCABULARY_SIZE, getEmbeddingWeight)),
    createVectorItem('none_QuantMultA', [ACTIVATION_MULTIPLIER]),
    createVectorItem('Wemb_QuantMultA', [ACTIVATION_MULTIPLIER]),
    createVectorItem('decoder_ff_logit_out_b', new Array<number>(VOCABULARY_SIZE).fill(0)),
    ...['q', 'k', 'v', 'o'].flatMap((suffix) => createLayer('decoder_l1_self', suffix)),
    ...['q', 'k'].flatMap((suffix) => createLayer('decoder_l1_context', suffix)),
    ...createLayer('decoder_l1_context', 'v', (output, input) => Number(output === input)),
    ...createLayer('decoder_l1_context', 'o', getDictionaryWeight),
    ...['1', '2'].flatMap((suffix) => createLayer('decoder_l1_ffn', suffix)),
  ]);
  return {
    weights,
    vocabulary: encodeVocabulary(words),
  };
}

export function installDictionaryModel(
  modelsDirectory: string,
  modelName: ModelName,
  dictionary: Record<string, string>,
): void {
  const { weights, vocabulary } = createDictionaryModel(dictionary);
  const directory = path.join(modelsDirectory, modelName);
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, MODEL_FILE_NAMES.weights), weights);
  writeFileSync(path.join(directory, MODEL_FILE_NAMES.sourceVocabulary), vocabulary);
}
