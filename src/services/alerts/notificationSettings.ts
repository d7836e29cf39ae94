import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { notifier } from '../notifications/notifier';
import type { NotificationSettings } from '../notifications/notifier.types';
import type { ReadonlyStore } from '../storage/readonlyStore';

/** The system's settings for this app; null until they have been read. */
type SettingsState = { settings: NotificationSettings | null };

const store = createStore<SettingsState>(() => ({ settings: null }));
export const notificationSettingsStore: ReadonlyStore<SettingsState> = store;

export function isPermissionGranted(): boolean {
  return store.getState().settings?.permission === 'granted';
}

export async function refreshNotificationSettings(): Promise<NotificationSettings> {
  const settings = await notifier.readSettings();
  if (!isEqual(settings, store.getState().settings)) store.setState({ settings });
  return settings;
}

/** Shows the system's dialog if it can still be shown. Resolves to whether permission is granted. */
export async function requestNotificationPermission(): Promise<boolean> {
  const { permission } = await refreshNotificationSettings();
  if (permission === 'prompt') {
    await notifier.requestPermission();
    await refreshNotificationSettings();
  }
  return isPermissionGranted();
}
