import type { SharedPostActor } from '../../../domain/requests/envelope';
import { sendRequest } from '../firebase/requests';

/** For the department's head nurse or an administrator. A shared post passes `sharedPostActor`. */
export async function endStaffShift(
  input: { staffId: string; departmentId: string },
  sharedPostActor?: SharedPostActor,
): Promise<void> {
  await sendRequest('handleCallRequest', 'endStaffShift', input, { sharedPostActor });
}
