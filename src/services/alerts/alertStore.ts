import { createStore } from 'zustand/vanilla';
import type { ReceivedAlert, RingingAlert } from '../../../domain/alerts/ringingAlerts';
import type { AlertKind } from '../../../domain/model/alert';
import type { NotificationTarget } from '../notifications/notificationTarget';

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
  /** The calls and help requests that the station board rings for while it is on screen. */
  suppressedTargetIds: string[];
  lastNotice: AlertNotice | null;
  /** The target of a tapped notification, until the navigator is ready to open it. */
  pendingTarget: NotificationTarget | null;
}

export const alertStore = createStore<AlertState>(() => ({
  listenerStatus: 'starting',
  receivedAlerts: [],
  dismissals: {},
  suppressedTargetIds: [],
  lastNotice: null,
  pendingTarget: null,
}));

/** Derived from `alertStore` and the open calls. Most urgent first. */
export const ringingStore = createStore<{ alerts: RingingAlert[] }>(() => ({ alerts: [] }));
