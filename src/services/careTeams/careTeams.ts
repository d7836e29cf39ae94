import { canManageDepartment } from '../../../domain/accounts/management';
import type { Staff } from '../../../domain/model/staff';
import type { CareTeamInput } from '../../../domain/requests/careTeams';
import type { OperationInput } from '../../../domain/requests/endpoints';
import { i18n } from '../../i18n/language';
import { sendRequest } from '../firebase/requests';
import { runAsStaff, sendRequestAsStaff } from '../session/staffRequests';

// Each of these asks "Who are you?" at a shared post.

/** `applyOfferedPreset` is null unless the server offers the preset. It needs no second PIN. */
export function saveAssignments(input: CareTeamInput<'saveAssignments'>) {
  const canAct = (staff: Staff) =>
    canManageDepartment(staff, input.departmentId) ||
    input.assignments.every(({ staffId }) => staffId === staff.id);
  const subject = { title: i18n.t('assignBeds.title'), canAct };
  const presetInput = { departmentId: input.departmentId, preset: 'assigned_nurse_first' } as const;
  return runAsStaff(async (actorOptions) => {
    const result = await sendRequest('handleCallRequest', 'saveAssignments', input, actorOptions);
    const applyPreset = () =>
      sendRequest('handleCallRequest', 'applyChainPreset', presetInput, actorOptions);
    return { applyOfferedPreset: result.shouldOfferPreset ? applyPreset : null };
  }, subject);
}

export async function applyChainPreset(
  input: OperationInput<'handleCallRequest', 'applyChainPreset'>,
): Promise<void> {
  const canAct = (staff: Staff) => canManageDepartment(staff, input.departmentId);
  const subject = { title: i18n.t('assignBeds.preset.confirm'), canAct };
  await sendRequestAsStaff('handleCallRequest', 'applyChainPreset', input, { subject });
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
