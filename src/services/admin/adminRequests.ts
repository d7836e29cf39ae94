import type {
  OperationInput,
  OperationName,
  OperationResult,
} from '../../../domain/requests/endpoints';
import { sendRequest } from '../firebase/requests';

type AdminOperation = OperationName<'handleAdminRequest'>;

/** These can write thousands of rooms. */
const BULK_OPERATIONS: AdminOperation[] = ['importRooms', 'deleteDepartment'];
const BULK_TIMEOUT_MS = 120_000;

export function sendAdminRequest<Name extends AdminOperation>(
  operation: Name,
  input: OperationInput<'handleAdminRequest', Name>,
): Promise<OperationResult<'handleAdminRequest', Name>> {
  const timeoutMs = BULK_OPERATIONS.includes(operation) ? BULK_TIMEOUT_MS : undefined;
  return sendRequest('handleAdminRequest', operation, input, { timeoutMs });
}
