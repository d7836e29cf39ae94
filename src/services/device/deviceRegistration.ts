import { Platform } from 'react-native';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { DevicePlatform } from '../../../domain/model/device';
import { sendRequest } from '../firebase/requests';
import { createStoredValue } from '../storage/storedValue';

export const DEVICE_PLATFORM = Platform.OS as DevicePlatform;

/** Outlives a session, so that the next person's registration takes the token from its last owner. */
const storedToken = createStoredValue('wardlight.deviceToken.v1', z.string());

/** The signed-in staff member's push token, which is the id of this device's document. */
export const deviceStore = createStore<{ token: string | null }>(() => ({ token: null }));

export async function registerCurrentDevice(notificationsGranted: boolean): Promise<string> {
  const { token } = await sendRequest('handleCallRequest', 'registerDevice', {
    previousToken: await storedToken.read(),
    platform: DEVICE_PLATFORM,
    notificationsGranted,
  });
  storedToken.write(token);
  deviceStore.setState({ token });
  return token;
}

export async function unregisterCurrentDevice(): Promise<void> {
  const token = await storedToken.read();
  if (token === null) return;
  await sendRequest('handleCallRequest', 'unregisterDevice', { token });
  storedToken.clear();
  deviceStore.setState({ token: null });
}
