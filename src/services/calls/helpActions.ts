import type { OperationInput } from '../../../domain/requests/endpoints';
import { sendRequestAsStaff } from '../session/staffRequests';

export async function requestHelp(
  input: OperationInput<'handleCallRequest', 'requestHelp'>,
): Promise<void> {
  await sendRequestAsStaff('handleCallRequest', 'requestHelp', input);
}

export async function answerHelpRequest(helpRequestId: string): Promise<void> {
  await sendRequestAsStaff('handleCallRequest', 'answerHelpRequest', { helpRequestId });
}

export async function closeHelpRequest(helpRequestId: string): Promise<void> {
  await sendRequestAsStaff('handleCallRequest', 'closeHelpRequest', { helpRequestId });
}
