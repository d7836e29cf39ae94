import { translationSchemas, type TranslationResults } from '../../../domain/requests/chat';
import { defineOperations } from '../core/operations';
import { translateText } from './translateText';

export const translationOperations = defineOperations<
  typeof translationSchemas,
  TranslationResults
>(translationSchemas, { translateText });
