import type { Bed, HelpInput } from '../../../domain/requests/help';
import { sendRequest } from '../firebase/requests';
import { sendRequestAsStaff } from '../session/staffRequests';

/** Resolves to the request's id. A shared post sends Critical without asking "Who are you?". */
export async function requestHelp(input: HelpInput<'requestHelp'>): Promise<string> {
  const { helpRequestId } = await (input.level === 'critical_all'
    ? sendRequest('handleCallRequest', 'requestHelp', input)
    : sendRequestAsStaff('handleCallRequest', 'requestHelp', input));
  return helpRequestId;
}

export async function identifyHelpSender(helpRequestId: string): Promise<void> {
  await sendRequestAsStaff('handleCallRequest', 'identifyHelpSender', { helpRequestId });
}

export async function answerHelpRequest(helpRequestId: string): Promise<void> {
  await sendRequestAsStaff('handleCallRequest', 'answerHelpRequest', { helpRequestId });
}

export async function declineHelpRequest(helpRequestId: string): Promise<void> {
  await sendRequestAsStaff('handleCallRequest', 'declineHelpRequest', { helpRequestId });
}

export async function reportEnoughHelp(helpRequestId: string): Promise<void> {
  await sendRequestAsStaff('handleCallRequest', 'reportEnoughHelp', { helpRequestId });
}

export async function closeHelpRequest(helpRequestId: string): Promise<void> {
  await sendRequestAsStaff('handleCallRequest', 'closeHelpRequest', { helpRequestId });
}

export async function setHelpLocation(input: HelpInput<'setHelpLocation'>): Promise<void> {
  await sendRequest('handleCallRequest', 'setHelpLocation', input);
}

export async function listBeds(departmentId: string): Promise<Bed[]> {
  return (await sendRequest('handleCallRequest', 'listBeds', { departmentId })).beds;
}
