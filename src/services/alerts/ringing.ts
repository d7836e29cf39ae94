import { isEqual } from 'es-toolkit';
import { AppState } from 'react-native';
import { deriveRingingAlerts, type RingingAlert } from '../../../domain/alerts/ringingAlerts';
import { i18n } from '../../i18n/language';
import { setRingSound } from '../audio/ringer';
import { openCallsStore } from '../calls/openCallsStore';
import type { Unsubscribe } from '../firebase/types';
import { notifier } from '../notifications/notifier';
import { getServerTime } from '../serverClock';
import { alertStore, ringingStore } from './alertStore';
import { buildRingingContent, getActionLabels } from './alertText';
import { enqueueNotificationTask } from './notificationQueue';

/** While the open calls are unavailable, what rings also depends on the time. */
const UNVERIFIED_REFRESH_INTERVAL_MS = 1_000;

function selectRingingAlerts(staffId: string): RingingAlert[] {
  const { receivedAlerts, dismissals, suppressedTargetIds } = alertStore.getState();
  const { status, calls, helpRequests } = openCallsStore.getState();
  // Lists that are restored from storage or no longer updated may show a closed call as waiting.
  const isLive = status === 'live';
  const alerts = deriveRingingAlerts({
    staffId,
    alerts: receivedAlerts,
    openCalls: isLive ? calls : [],
    helpRequests: isLive ? helpRequests : [],
    areListsLoaded: isLive,
    dismissals,
    now: getServerTime(),
  });
  if (AppState.currentState === 'background') return alerts;
  return alerts.filter(({ targetId }) => !suppressedTargetIds.includes(targetId));
}

function describeNotification([firstAlert, ...otherAlerts]: RingingAlert[]) {
  if (!firstAlert) return null;
  return {
    content: buildRingingContent(i18n.t, firstAlert, otherAlerts.length),
    labels: getActionLabels(i18n.t, firstAlert),
    // A change of either posts the notification again: for a repeat, and when the app is left.
    alertedAt: firstAlert.alertedAt,
    isInBackground: AppState.currentState === 'background',
  };
}

/** Keeps the ringing store, the sound and the notification in step with what is unanswered. */
export function startRinging(staffId: string): Unsubscribe {
  // Undefined at first, which also clears a notification left by a process that was killed.
  let postedNotification: ReturnType<typeof describeNotification> | undefined;

  function presentAlerts(alerts: RingingAlert[]): void {
    if (!isEqual(alerts, ringingStore.getState().alerts)) ringingStore.setState({ alerts });
    setRingSound('alerts', alerts[0]?.sound ?? null);

    const notification = describeNotification(alerts);
    if (isEqual(notification, postedNotification)) return;
    postedNotification = notification;
    void enqueueNotificationTask(() =>
      notification
        ? notifier.showRinging(notification.content, notification.labels)
        : notifier.clearRinging(),
    );
  }

  function refreshAlerts(): void {
    presentAlerts(selectRingingAlerts(staffId));
  }

  refreshAlerts();
  const stopWatchingAlerts = alertStore.subscribe(refreshAlerts);
  const stopWatchingCalls = openCallsStore.subscribe(refreshAlerts);
  const appStateSubscription = AppState.addEventListener('change', refreshAlerts);
  const timer = setInterval(() => {
    if (openCallsStore.getState().status !== 'live') refreshAlerts();
  }, UNVERIFIED_REFRESH_INTERVAL_MS);

  return () => {
    stopWatchingAlerts();
    stopWatchingCalls();
    appStateSubscription.remove();
    clearInterval(timer);
    presentAlerts([]);
  };
}
