import { AppState } from 'react-native';
import type { AppPushSender } from '../../../domain/pushSender';
import {
  clearDeviceToken,
  deviceStore,
  resetDeviceState,
  restoreDeviceToken,
} from '../device/deviceRegistration';
import type { Unsubscribe } from '../firebase/types';
import { getStaffSession } from '../session/sessionStore';
import { setListenerStatus } from './alertStore';
import { isPermissionGranted, refreshNotificationSettings } from './notificationSettings';

/** A browser reports no event when its notification permission changes, so this polls. */
export const REGISTRATION_CHECK_INTERVAL_MS = 5_000;

interface Registration {
  sender: AppPushSender;
  /** The permission that the server has on record; null before the first registration. */
  reportedPermission: boolean | null;
  pendingCheck: Promise<void> | null;
}

let activeRegistration: Registration | null = null;

async function registerIfOutdated(registration: Registration): Promise<void> {
  if (deviceStore.getState().token === null)
    await restoreDeviceToken(getStaffSession().staff.pushTokens);
  await refreshNotificationSettings();
  const { token, isUnregistering } = deviceStore.getState();
  if (registration !== activeRegistration || isUnregistering) return;

  const { staff } = getStaffSession();
  const isGranted = isPermissionGranted();
  const isRegistered = token !== null && staff.pushTokens.includes(token);
  if (isRegistered && registration.reportedPermission === isGranted) return;

  try {
    await registration.sender.register(staff.id);
    registration.reportedPermission = isGranted;
  } catch (error) {
    if (!isRegistered && registration === activeRegistration) {
      setListenerStatus('failed');
    }
    throw error;
  }
}

/** Registers the device if the server lacks it or its current permission. Rejects on failure. */
export async function synchronizeRegistration(): Promise<void> {
  const registration = activeRegistration;
  if (!registration) return;
  // A check that is under way may have read the permission before it changed.
  while (registration.pendingCheck) await Promise.allSettled([registration.pendingCheck]);

  registration.pendingCheck = registerIfOutdated(registration).finally(() => {
    registration.pendingCheck = null;
  });
  await registration.pendingCheck;
}

/** Keeps the device registered through failed requests, removal by the server and permission changes. */
export function startRegistration(sender: AppPushSender): Unsubscribe {
  const registration: Registration = { sender, reportedPermission: null, pendingCheck: null };
  activeRegistration = registration;
  resetDeviceState();

  function checkRegistration(): void {
    if (registration.pendingCheck) return;
    synchronizeRegistration().catch((error: unknown) =>
      console.warn('Device registration failed and will be retried', error),
    );
  }

  checkRegistration();
  const timer = setInterval(checkRegistration, REGISTRATION_CHECK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', checkRegistration);
  return () => {
    activeRegistration = null;
    clearInterval(timer);
    appStateSubscription.remove();
    clearDeviceToken();
  };
}
