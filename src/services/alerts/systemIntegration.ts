import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { i18n } from '../../i18n/language';
import {
  isVolumeLow,
  raiseVolume,
  raiseVolumeTemporarily,
  restoreVolume,
} from '../audio/alertVolume';
import type { VolumeStream } from '../audio/volume.types';
import { backgroundSession } from '../background/backgroundSession';
import type { Unsubscribe } from '../firebase/types';
import { notifier } from '../notifications/notifier';
import { sessionStore } from '../session/sessionStore';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { createTaskQueue } from '../taskQueue';
import { enqueueNotificationTask } from './notificationQueue';
import { refreshNotificationSettings } from './notificationSettings';
import { ringingStore } from './ringing';

const CHECK_INTERVAL_MS = 5_000;

/** Lets the warning that follows a sign-out sound before JavaScript is suspended. */
const STOP_DELAY_MS = 5_000;

/** A field is null until it has been read, and on platforms that cannot read it. */
interface SystemState {
  isVolumeLow: boolean | null;
  isBackgroundRunning: boolean | null;
}

const store = createStore<SystemState>(() => ({ isVolumeLow: null, isBackgroundRunning: null }));
export const systemStore: ReadonlyStore<SystemState> = store;

const enqueueSystemTask = createTaskQueue('A call to the background session or volume failed');

let isStarted = false;
let stopTimer: ReturnType<typeof setTimeout> | undefined;

/** A staff member's alerts are notifications. A shared post rings through its board's player. */
function getVolumeStream(): VolumeStream {
  return sessionStore.getState().session.status === 'sharedPost' ? 'music' : 'alarm';
}

function refreshSystemState(): Promise<void> {
  return enqueueSystemTask(async () => {
    store.setState({ isBackgroundRunning: (await backgroundSession.isRunning?.()) ?? null });
    store.setState({ isVolumeLow: await isVolumeLow(getVolumeStream()) });
    // A staff member's registration polls these.
    if (sessionStore.getState().session.status === 'sharedPost')
      await refreshNotificationSettings();
  });
}

/** Starts the background session if it has stopped. Does nothing while nobody is signed in. */
export async function restoreBackgroundSession(): Promise<void> {
  if (!isStarted) return;
  void enqueueSystemTask(() =>
    backgroundSession.start({ title: i18n.t('common.appName'), body: i18n.t('alert.listening') }),
  );
  await refreshSystemState();
}

export async function raiseAlertVolume(): Promise<void> {
  await raiseVolume(getVolumeStream());
  await refreshSystemState();
}

function configureSystem(): void {
  void enqueueNotificationTask(() =>
    notifier.configure(i18n.t('alert.sound', { returnObjects: true })),
  );
  void restoreBackgroundSession();
}

function startEmergencyVolume(): Unsubscribe {
  function applyVolume(): void {
    const isEmergency = ringingStore.getState().sound === 'emergency';
    void (isEmergency ? raiseVolumeTemporarily(getVolumeStream()) : restoreVolume());
  }

  applyVolume();
  const stopWatching = ringingStore.subscribe(({ sound }, previous) => {
    if (sound !== previous.sound) applyVolume();
  });
  return () => {
    stopWatching();
    void restoreVolume();
  };
}

/** Keeps the channels, the background session and the volume ready for alerts. */
export function startSystemIntegration(): Unsubscribe {
  isStarted = true;
  clearTimeout(stopTimer);
  configureSystem();
  i18n.on('languageChanged', configureSystem);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') configureSystem();
  });
  const checkTimer = setInterval(() => {
    if (AppState.currentState === 'active') void refreshSystemState();
  }, CHECK_INTERVAL_MS);
  const stopEmergencyVolume = startEmergencyVolume();

  return () => {
    isStarted = false;
    i18n.off('languageChanged', configureSystem);
    appStateSubscription.remove();
    clearInterval(checkTimer);
    stopEmergencyVolume();
    stopTimer = setTimeout(() => void enqueueSystemTask(backgroundSession.stop), STOP_DELAY_MS);
    void enqueueNotificationTask(notifier.clearAll);
  };
}
