import { Platform } from 'react-native';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { DevicePlatform } from '../../../domain/model/device';
import { sendRequest } from '../firebase/requests';
import { createStoredValue } from '../storage/storedValue';

export const DEVICE_PLATFORM = Platform.OS as DevicePlatform;

/** Lets a restarted app keep its token. The server issues a new one to anyone but its owner. */
const storedToken = createStoredValue('wardlight.deviceToken.v1', z.string());

interface DeviceState {
  /** The signed-in staff member's push token, which is the id of this device's document. */
  token: string | null;
  /** True from the start of a sign-out, when a missing device must not be registered again. */
  isUnregistering: boolean;
}

export const deviceStore = createStore<DeviceState>(() => ({
  token: null,
  isUnregistering: false,
}));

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
  deviceStore.setState({ isUnregistering: true });
  try {
    await sendRequest('handleCallRequest', 'unregisterDevice', { token });
  } catch (error) {
    deviceStore.setState({ isUnregistering: false });
    throw error;
  }
  storedToken.clear();
  deviceStore.setState({ token: null });
}
