import { RequestError } from '../../../domain/errors';
import type { Staff } from '../../../domain/model/staff';
import { requestNotificationPermission } from '../alerts/notificationSettings';
import { synchronizeRegistration } from '../alerts/registration';
import { updateDocument } from '../firebase/database';
import { sendRequest } from '../firebase/requests';
import { getStaffSession } from '../session/sessionStore';
import { buildStaffRef } from './staff';

export function updateOwnPreferences(
  changes: Partial<
    Pick<Staff, 'lang' | 'alertWhenOffShift' | 'offShiftPrompt' | 'isPinPromptDismissed'>
  >,
): Promise<void> {
  const { hospital, staff } = getStaffSession();
  return updateDocument<Staff>(buildStaffRef(hospital.id, staff.id).path, changes);
}

/**
 * Puts the person on shift in exactly `departmentIds`, by default all of their own. Asks for
 * notification permission if it is undecided, and rejects without it.
 */
export async function startOwnShift(departmentIds?: string[]): Promise<void> {
  if (!(await requestNotificationPermission())) {
    throw new RequestError('notifications_required', 'Notification permission is not granted');
  }
  await synchronizeRegistration();
  await sendRequest('handleCallRequest', 'setShift', {
    onShift: true,
    ...(departmentIds && { departmentIds }),
  });
}

export async function endOwnShift(): Promise<void> {
  await sendRequest('handleCallRequest', 'setShift', { onShift: false });
}
