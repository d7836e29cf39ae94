import type { CareTeamInput } from '../../../domain/requests/careTeams';
import { sendRequestAsStaff } from '../session/staffRequests';

// Each of these asks "Who are you?" at a shared post.

export function saveAssignments(input: CareTeamInput<'saveAssignments'>) {
  return sendRequestAsStaff('handleCallRequest', 'saveAssignments', input);
}

export function assignRooms(input: CareTeamInput<'assignRooms'>) {
  return sendRequestAsStaff('handleCallRequest', 'assignRooms', input);
}

export async function applyChainPreset(input: CareTeamInput<'applyChainPreset'>): Promise<void> {
  await sendRequestAsStaff('handleCallRequest', 'applyChainPreset', input);
}

export async function setReasonRole(input: CareTeamInput<'setReasonRole'>): Promise<void> {
  await sendRequestAsStaff('handleCallRequest', 'setReasonRole', input);
}

export async function startBreak(input: CareTeamInput<'startBreak'>): Promise<void> {
  await sendRequestAsStaff('handleCallRequest', 'startBreak', input);
}

export async function endBreak(): Promise<void> {
  await sendRequestAsStaff('handleCallRequest', 'endBreak', {});
}

export async function previewChain(input: CareTeamInput<'previewChain'>) {
  return (await sendRequestAsStaff('handleCallRequest', 'previewChain', input)).alerts;
}
