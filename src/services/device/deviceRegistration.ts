import { Platform } from 'react-native';
import superjson from 'superjson';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { DevicePlatform } from '../../../domain/model/device';
import { sendRequest } from '../firebase/requests';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { createStoredValue } from '../storage/storedValue';

export const DEVICE_PLATFORM = Platform.OS as DevicePlatform;

/** Lets a restarted app keep its token. The server issues a new one to anyone but its owner. */
const storedToken = createStoredValue('wardlight.deviceToken.v1', v.string(), superjson);

interface DeviceState {
  /** The signed-in staff member's push token, which is the id of this device's document. */
  token: string | null;
  /** True from the start of a sign-out, when a missing device must not be registered again. */
  isUnregistering: boolean;
}

const store = createStore<DeviceState>(() => ({
  token: null,
  isUnregistering: false,
}));

export const deviceStore: ReadonlyStore<DeviceState> = store;

export const clearDeviceToken = () => store.setState({ token: null });
export const allowDeviceRegistration = () => store.setState({ isUnregistering: false });
export const resetDeviceState = () => store.setState(store.getInitialState());

/** Storage can be blocked, and then only the running app has the token. */
async function readToken(): Promise<string | null> {
  return store.getState().token ?? storedToken.read();
}

/** Lets a restarted app receive alerts before, or without, an answer to its registration. */
export async function restoreDeviceToken(registeredTokens: string[]): Promise<void> {
  const token = await readToken();
  if (token !== null && registeredTokens.includes(token)) store.setState({ token });
}

export async function registerCurrentDevice(notificationsGranted: boolean): Promise<string> {
  const { token } = await sendRequest('handleCallRequest', 'registerDevice', {
    previousToken: await readToken(),
    platform: DEVICE_PLATFORM,
    notificationsGranted,
  });
  storedToken.write(token);
  store.setState({ token });
  return token;
}

export async function unregisterCurrentDevice(): Promise<void> {
  const token = await readToken();
  if (token === null) return;
  store.setState({ isUnregistering: true });
  try {
    await sendRequest('handleCallRequest', 'unregisterDevice', { token });
  } catch (error) {
    allowDeviceRegistration();
    throw error;
  }
  storedToken.clear();
  clearDeviceToken();
}
