import type { OperationInput, OperationName } from '../../../domain/requests/endpoints';
import { sendRequest } from './requests';

/** For operations on accounts: covers a cold start and the password hashing. */
export const ACCOUNT_TIMEOUT_MS = 25_000;
/** For operations that can write thousands of rooms. */
export const BULK_TIMEOUT_MS = 120_000;

/** Returns the function that sends `operation`, typed by its input and result. */
export function defineAdminOperation<Name extends OperationName<'handleAdminRequest'>>(
  operation: Name,
  timeoutMs?: number,
) {
  return (input: OperationInput<'handleAdminRequest', Name>) =>
    sendRequest('handleAdminRequest', operation, input, { timeoutMs });
}
