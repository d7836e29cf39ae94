import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { deriveRinging, type Ringing } from '../../../domain/alerts/ringing';
import type { RingingAlert } from '../../../domain/alerts/ringingAlerts';
import { i18n } from '../../i18n/language';
import { prepareSounds, setRingSound } from '../audio/ringer';
import { openCallsStore } from '../calls/openCallsStore';
import type { Unsubscribe } from '../firebase/types';
import { isAppInBackground } from '../lockScreen/lockScreenStore';
import { notifier } from '../notifications/notifier';
import { getServerTime } from '../serverClock';
import { getOpenBoard, subscribeToBoard } from '../station/openBoard';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { alertStore } from './alertStore';
import { buildRingingContent, getActionLabels } from './alertText';
import { enqueueNotificationTask } from './notificationQueue';

/** While the open calls are unavailable, what rings also depends on the time. */
const UNVERIFIED_REFRESH_INTERVAL_MS = 1_000;

const store = createStore<Ringing>(() => ({
  sound: null,
  alerts: [],
  interruptingAlert: null,
  boardRequests: [],
  availableSnooze: null,
  isSnoozed: false,
}));
export const ringingStore: ReadonlyStore<Ringing> = store;

function getRinging(staffId: string | null): Ringing {
  const { receivedAlerts, dismissals, minimizedPriorities } = alertStore.getState();
  const { status, calls, helpRequests, refusedCalls } = openCallsStore.getState();
  // Lists that are restored from storage or no longer updated may show a closed call as waiting.
  const isLive = status === 'live';
  return deriveRinging({
    staffId,
    alerts: receivedAlerts,
    openCalls: isLive ? calls : [],
    helpRequests: isLive ? helpRequests : [],
    refusedCalls: isLive ? refusedCalls : [],
    areListsLoaded: isLive,
    dismissals,
    minimizedPriorities,
    board: getOpenBoard(),
    isInBackground: isAppInBackground(),
    now: getServerTime(),
  });
}

function describeNotification([firstAlert, ...otherAlerts]: RingingAlert[]) {
  if (!firstAlert) return null;
  return {
    content: buildRingingContent(i18n.t, firstAlert, otherAlerts.length),
    labels: getActionLabels(i18n.t, firstAlert),
    // A change of either posts the notification again: for a repeat, and when the app is left.
    alertedAt: firstAlert.alertedAt,
    isInBackground: isAppInBackground(),
  };
}

/** Plays and posts what `deriveRinging` decides. `staffId` is null at a shared post. */
export function startRinging(staffId: string | null): Unsubscribe {
  // Undefined at first, which also clears a notification left by a process that was killed.
  let postedNotification: ReturnType<typeof describeNotification> | undefined;

  function presentRinging(ringing: Ringing): void {
    if (!isEqual(ringing, store.getState())) store.setState(ringing);
    setRingSound(ringing.sound);

    const notification = describeNotification(ringing.alerts);
    if (isEqual(notification, postedNotification)) return;
    postedNotification = notification;
    void enqueueNotificationTask(() =>
      notification
        ? notifier.showRinging(notification.content, notification.labels)
        : notifier.clearRinging(),
    );
  }

  const refreshRinging = () => presentRinging(getRinging(staffId));

  prepareSounds();
  refreshRinging();
  const stopWatchingAlerts = alertStore.subscribe(refreshRinging);
  const stopWatchingBoard = subscribeToBoard(refreshRinging);
  const timer = setInterval(() => {
    if (openCallsStore.getState().status !== 'live') refreshRinging();
  }, UNVERIFIED_REFRESH_INTERVAL_MS);

  return () => {
    stopWatchingAlerts();
    stopWatchingBoard();
    clearInterval(timer);
    presentRinging(store.getInitialState());
  };
}
