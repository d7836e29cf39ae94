import type { OperationInput } from '../../../domain/requests/endpoints';
import type { SharedPostSettings } from '../../../domain/requests/sharedPosts';
import {
  allowDeviceRegistration,
  DEVICE_PLATFORM,
  unregisterCurrentDevice,
} from '../device/deviceRegistration';
import { sendRequest } from '../firebase/requests';
import { addIdempotencyKeys } from '../idempotencyKeys';
import { endSession, signInAsMember } from '../session/session';

export async function savePin(pin: string): Promise<void> {
  await sendRequest('handleAccountRequest', 'setPin', { pin });
}

/** Replaces the staff member's sign-in on this device with the post's own. */
export const enterSharedMode = addIdempotencyKeys<SharedPostSettings, void>(async (settings) => {
  const { customToken } = await sendRequest('handleAccountRequest', 'createSharedPost', {
    ...settings,
    platform: DEVICE_PLATFORM,
  });
  await unregisterCurrentDevice();
  try {
    await signInAsMember(customToken);
  } catch (error) {
    // The staff session continues, so its device must register again to receive alerts.
    allowDeviceRegistration();
    throw error;
  }
});

export async function leaveSharedMode(
  credentials: OperationInput<'handleAccountRequest', 'leaveSharedPost'>,
): Promise<void> {
  await sendRequest('handleAccountRequest', 'leaveSharedPost', credentials);
  await endSession();
}
