import { createStore } from 'zustand/vanilla';
import type { ReceivedAlert, RingingAlert } from '../../../domain/alerts/ringingAlerts';
import type { AlertKind } from '../../../domain/model/alert';
import type { NotificationLink } from '../notifications/notificationLink';
import type { ReadonlyStore } from '../storage/readonlyStore';

/** Open calls repeat their alerts, so the newest ones are enough to restore what rings. */
export const MAX_LOADED_ALERTS = 200;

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
  visibleChatCallId: null,
  lastOneShotAlert: null,
  pendingLink: null,
}));

export const alertStore: ReadonlyStore<AlertState> = store;

export function addReceivedAlert(alert: ReceivedAlert): void {
  store.setState(({ receivedAlerts }) => ({
    receivedAlerts: [...receivedAlerts, alert].slice(-MAX_LOADED_ALERTS),
  }));
}

/** Silences this device until the next alert for the same call or help request. */
export function dismissAlert({ requestId, alertedAt }: RingingAlert): void {
  store.setState(({ dismissals }) => ({ dismissals: { ...dismissals, [requestId]: alertedAt } }));
}

export const setListenerStatus = (listenerStatus: AlertState['listenerStatus']) =>
  store.setState({ listenerStatus });
export const setVisibleChat = (callId: string | null) =>
  store.setState({ visibleChatCallId: callId });
export const setLastOneShotAlert = (lastOneShotAlert: OneShotAlert) =>
  store.setState({ lastOneShotAlert });
export const setPendingLink = (pendingLink: NotificationLink | null) =>
  store.setState({ pendingLink });
export const resetAlerts = () => store.setState(store.getInitialState());
