import { createStore } from 'zustand/vanilla';
import { pruneAlerts } from '../../../domain/alerts/alertHistory';
import { getAlertPriority } from '../../../domain/alerts/priority';
import type { ReceivedAlert, RingingAlert } from '../../../domain/alerts/ringingAlerts';
import type { AlertKind } from '../../../domain/model/alert';
import type { NotificationLink } from '../notifications/notificationLink';
import type { ReadonlyStore } from '../storage/readonlyStore';

/** A one-shot alert, as text. */
interface OneShotAlert {
  kind: AlertKind;
  title: string;
  body: string;
}

interface AlertState {
  /** `failed` covers both the device's registration and its listener. */
  listenerStatus: 'starting' | 'listening' | 'failed';
  receivedAlerts: ReceivedAlert[];
  dismissals: Record<string, Date>;
  minimizedPriorities: Record<string, number>;
  /** True from a tap on the banner until the user leaves the full alert. */
  isExpanded: boolean;
  /** The call whose chat is on screen. Its messages cause no alert. */
  visibleChatCallId: string | null;
  lastOneShotAlert: OneShotAlert | null;
  /** The link of a tapped notification, until the navigator is ready to open it. */
  pendingLink: NotificationLink | null;
}

const store = createStore<AlertState>(() => ({
  listenerStatus: 'starting',
  receivedAlerts: [],
  dismissals: {},
  minimizedPriorities: {},
  isExpanded: false,
  visibleChatCallId: null,
  lastOneShotAlert: null,
  pendingLink: null,
}));

export const alertStore: ReadonlyStore<AlertState> = store;

export function addReceivedAlert(alert: ReceivedAlert): void {
  store.setState(({ receivedAlerts }) => ({
    receivedAlerts: pruneAlerts([...receivedAlerts, alert]),
  }));
}

/** Silences this device until the next alert for the same call or help request. */
export function dismissAlerts(alerts: Pick<RingingAlert, 'requestId' | 'alertedAt'>[]): void {
  const added = Object.fromEntries(
    alerts.map(({ requestId, alertedAt }) => [requestId, alertedAt]),
  );
  store.setState(({ dismissals }) => ({ dismissals: { ...dismissals, ...added } }));
}

export function restoreDismissals(stored: AlertState['dismissals']): void {
  store.setState(({ dismissals }) => ({ dismissals: { ...stored, ...dismissals } }));
}

/** Keeps `alerts` in the banner unless they become more urgent. */
export function setMinimizedAlerts(alerts: RingingAlert[]): void {
  const minimizedPriorities = Object.fromEntries(
    alerts.map(({ requestId, type }) => [requestId, getAlertPriority(type)]),
  );
  store.setState({ minimizedPriorities, isExpanded: false });
}

export const setAlertsExpanded = (isExpanded: boolean) => store.setState({ isExpanded });
export const setListenerStatus = (listenerStatus: AlertState['listenerStatus']) =>
  store.setState({ listenerStatus });
export const setVisibleChat = (callId: string | null) =>
  store.setState({ visibleChatCallId: callId });
export const setLastOneShotAlert = (lastOneShotAlert: OneShotAlert) =>
  store.setState({ lastOneShotAlert });
export const setPendingLink = (pendingLink: NotificationLink | null) =>
  store.setState({ pendingLink });
export const resetAlerts = () => store.setState(store.getInitialState());
