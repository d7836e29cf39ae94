import { accountSchemas, type AccountResults } from '../../../domain/requests/accounts';
import { defineOperations } from '../core/operations';

export const accountOperations = defineOperations<typeof accountSchemas, AccountResults>(
  accountSchemas,
  {},
);
