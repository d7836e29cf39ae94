import type { OperationInput } from '../../../domain/requests/endpoints';
import { sendRequestAsStaff } from '../session/staffRequests';

export async function enterCall(
  input: OperationInput<'handleCallRequest', 'enterCall'>,
): Promise<void> {
  await sendRequestAsStaff('handleCallRequest', 'enterCall', input);
}
