import { createStore } from 'zustand/vanilla';
import type { ReceivedAlert, RingingAlert } from '../../../domain/alerts/ringingAlerts';
import type { AlertKind } from '../../../domain/model/alert';
import type { NotificationTarget } from '../notifications/notificationLink';
import type { ReadonlyStore } from '../storage/readonlyStore';

/** Open calls repeat their alerts, so the newest ones are enough to restore what rings. */
export const MAX_LOADED_ALERTS = 200;

/** A one-shot alert, as text. */
interface AlertNotice {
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
  lastNotice: AlertNotice | null;
  /** The target of a tapped notification, until the navigator is ready to open it. */
  pendingTarget: NotificationTarget | null;
}

const store = createStore<AlertState>(() => ({
  listenerStatus: 'starting',
  receivedAlerts: [],
  dismissals: {},
  visibleChatCallId: null,
  lastNotice: null,
  pendingTarget: null,
}));

export const alertStore: ReadonlyStore<AlertState> = store;

export function addReceivedAlert(alert: ReceivedAlert): void {
  store.setState(({ receivedAlerts }) => ({
    receivedAlerts: [...receivedAlerts, alert].slice(-MAX_LOADED_ALERTS),
  }));
}

/** Silences this device until the next alert for the same call or help request. */
export function dismissAlert({ targetId, alertedAt }: RingingAlert): void {
  store.setState(({ dismissals }) => ({ dismissals: { ...dismissals, [targetId]: alertedAt } }));
}

export const setListenerStatus = (listenerStatus: AlertState['listenerStatus']) =>
  store.setState({ listenerStatus });
export const setVisibleChat = (callId: string | null) =>
  store.setState({ visibleChatCallId: callId });
export const setLastNotice = (lastNotice: AlertNotice) => store.setState({ lastNotice });
export const setPendingTarget = (pendingTarget: NotificationTarget | null) =>
  store.setState({ pendingTarget });
export const resetAlerts = () => store.setState(store.getInitialState());
