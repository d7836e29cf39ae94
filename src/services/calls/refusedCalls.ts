import type { RefusedCall } from '../../../domain/model/refusedCall';
import { sendRequest } from '../firebase/requests';

/** Removes the notice from every device, unless the room has been refused again since. */
export async function dismissRefusedCall({ id, refusedAt }: RefusedCall): Promise<void> {
  const input = { refusedCallId: id, refusedAtMs: refusedAt.getTime() };
  await sendRequest('handleCallRequest', 'dismissRefusedCall', input);
}
