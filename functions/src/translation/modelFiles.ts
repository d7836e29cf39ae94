import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import type { Language } from '../../../domain/languages';

/** Every model translates to or from this language. */
const PIVOT_LANGUAGE = 'en' satisfies Language;

export const MODEL_FILE_NAMES = {
  weights: 'model.bin',
  sourceVocabulary: 'source.spm',
  /** Absent when both languages share `sourceVocabulary`. */
  targetVocabulary: 'target.spm',
} as const;

/** A direction such as `es-en`, which is also the name of the model's directory. */
export type ModelName = `${Language}-${Language}`;

/** Returns the models that translate `from` into `to`, in order of application. */
export function getModelRoute(from: Language, to: Language): ModelName[] {
  if (from === PIVOT_LANGUAGE || to === PIVOT_LANGUAGE) return [`${from}-${to}`];
  return [`${from}-${PIVOT_LANGUAGE}`, `${PIVOT_LANGUAGE}-${to}`];
}

/** Returns the models to and from the pivot language for each of `languages`. */
export function listModelNames(languages: readonly Language[]): ModelName[] {
  return languages
    .filter((language) => language !== PIVOT_LANGUAGE)
    .flatMap((language) => [
      ...getModelRoute(language, PIVOT_LANGUAGE),
      ...getModelRoute(PIVOT_LANGUAGE, language),
    ]);
}

export function isModelInstalled(modelsDirectory: string, modelName: string): boolean {
  return existsSync(path.join(modelsDirectory, modelName, MODEL_FILE_NAMES.weights));
}

export function listInstalledModels(modelsDirectory: string): string[] {
  if (!existsSync(modelsDirectory)) return [];
  return readdirSync(modelsDirectory).filter((name) => isModelInstalled(modelsDirectory, name));
}
