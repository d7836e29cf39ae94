import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { ActionLabels, NotificationContent } from '../notifications/notifier.types';
import type { ReadonlyStore } from '../storage/readonlyStore';

// Android shows an alert over the lock screen in a second activity, with its own React root. Both
// roots share one JavaScript runtime, whose `AppState` is active while either activity is visible.

/** The app can become active before the lock screen's root has mounted. */
const UNCOVER_DELAY_MS = 1_000;

/** The ringing notification's text, which is all that may be shown without unlocking. */
export interface LockScreenAlert {
  content: NotificationContent;
  labels: ActionLabels;
  /** The latest notification that arrived during the alert, such as a failure to accept. */
  notice: NotificationContent | null;
}

interface LockScreenState {
  alert: LockScreenAlert | null;
  /** True from when the lock screen's activity may open until the main activity is visible again. */
  isAppCovered: boolean;
}

const store = createStore<LockScreenState>(() => ({ alert: null, isAppCovered: false }));
export const lockScreenStore: ReadonlyStore<LockScreenState> = store;

let isViewMounted = false;
let uncoverTimer: ReturnType<typeof setTimeout> | undefined;

/** Use in place of `AppState`, which is also active while only the lock screen's alert is visible. */
export function isAppInBackground(): boolean {
  return AppState.currentState === 'background' || store.getState().isAppCovered;
}

export function showLockScreenAlert(content: NotificationContent, labels: ActionLabels): void {
  store.setState({ alert: { content, labels, notice: null }, isAppCovered: isAppInBackground() });
}

export function showLockScreenNotice(notice: NotificationContent): void {
  store.setState(({ alert }) => ({ alert: alert && { ...alert, notice } }));
}

export function clearLockScreenAlert(): void {
  store.setState({ alert: null });
}

/** Call when `AppState` changes. */
export function scheduleUncover(): void {
  clearTimeout(uncoverTimer);
  if (isViewMounted || AppState.currentState !== 'active') return;
  uncoverTimer = setTimeout(() => store.setState({ isAppCovered: false }), UNCOVER_DELAY_MS);
}

export function setLockScreenMounted(isMounted: boolean): void {
  isViewMounted = isMounted;
  if (isMounted) store.setState({ isAppCovered: true });
  scheduleUncover();
}
