import { staffAdminSchemas } from '../../../domain/requests/accounts';
import type {
  OperationInput,
  OperationName,
  OperationResult,
} from '../../../domain/requests/endpoints';
import { DEFAULT_TIMEOUT_MS } from '../firebase/requestErrors';
import { sendRequest } from '../firebase/requests';

type AdminOperation = OperationName<'handleAdminRequest'>;

/** For operations that can write thousands of rooms. */
const BULK_TIMEOUT_MS = 120_000;
/** Covers a cold start and the password hashing. */
const STAFF_TIMEOUT_MS = 25_000;

function getTimeoutMs(operation: AdminOperation): number {
  if (operation === 'importRooms' || operation === 'deleteDepartment') return BULK_TIMEOUT_MS;
  return operation in staffAdminSchemas ? STAFF_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
}

export function sendAdminRequest<Name extends AdminOperation>(
  operation: Name,
  input: OperationInput<'handleAdminRequest', Name>,
): Promise<OperationResult<'handleAdminRequest', Name>> {
  return sendRequest('handleAdminRequest', operation, input, {
    timeoutMs: getTimeoutMs(operation),
  });
}
