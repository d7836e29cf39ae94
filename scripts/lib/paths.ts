import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..', '..');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
export const FUNCTIONS_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions', 'dist');
export const TRANSLATION_BUILD_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'functions',
  'translation',
  'dist',
);
export const MODELS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions', 'models');
export const RULES_PATH = path.join(ROOT_DIRECTORY, 'firestore.rules');
