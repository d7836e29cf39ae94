import type { OperationInput } from '../../../domain/requests/endpoints';
import { i18n } from '../../i18n/language';
import { sendRequestAsStaff } from '../session/staffRequests';

export async function enterCall(
  input: OperationInput<'handleCallRequest', 'enterCall'>,
  roomLabel: string,
): Promise<void> {
  const title = i18n.t('myCalls.actionInRoom', {
    action: i18n.t('addCall.title'),
    room: roomLabel,
  });
  await sendRequestAsStaff('handleCallRequest', 'enterCall', input, { subject: { title } });
}
