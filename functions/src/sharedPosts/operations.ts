import { sharedPostSchemas, type SharedPostResults } from '../../../domain/requests/sharedPosts';
import { defineOperations } from '../core/operations';

export const sharedPostOperations = defineOperations<typeof sharedPostSchemas, SharedPostResults>(
  sharedPostSchemas,
  {},
);
