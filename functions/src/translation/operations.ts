import { translationSchemas, type TranslationResults } from '../../../domain/requests/chat';
import { defineOperations } from '../core/operations';

export const translationOperations = defineOperations<
  typeof translationSchemas,
  TranslationResults
>(translationSchemas, {});
