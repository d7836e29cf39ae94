import { AppState } from 'react-native';
import { isRingingKind } from '../../../domain/alerts/ringingAlerts';
import type { Alert } from '../../../domain/model/alert';
import { i18n } from '../../i18n/language';
import { playSoundOnce } from '../audio/ringer';
import { isAppInBackground } from '../lockScreen/lockScreenStore';
import { notifier } from '../notifications/notifier';
import { getServerTime } from '../serverClock';
import { addReceivedAlert, alertStore, setLastOneShotAlert } from './alertStore';
import { buildOneShotContent } from './alertText';
import { enqueueNotificationTask } from './notificationQueue';

/** A device that was switched off does not replay the one-shot alerts of a whole shift. */
const MAX_ONE_SHOT_AGE_MS = 10 * 60_000;

function presentOneShotAlert(alert: Alert): void {
  const ageMs = getServerTime().getTime() - alert.createdAt.getTime();
  const content = buildOneShotContent(i18n.t, alert);
  if (!content || alert.acknowledgedAt || ageMs > MAX_ONE_SHOT_AGE_MS) return;

  const isVisible = AppState.currentState === 'active' && !isAppInBackground();
  const isChatVisible = isVisible && alert.callId === alertStore.getState().visibleChatCallId;
  if (alert.kind === 'message' && isChatVisible) return;

  playSoundOnce(content.sound);
  setLastOneShotAlert({ kind: alert.kind, title: content.title, body: content.body });
  // A visible app shows a toast instead, but a test has to exercise the notification too.
  if (!isVisible || alert.kind === 'test') {
    void enqueueNotificationTask(() => notifier.showOneShot(alert.kind, content));
  }
}

export function receiveAlert(alert: Alert): void {
  if (!isRingingKind(alert.kind)) return presentOneShotAlert(alert);
  addReceivedAlert({ ...alert, receivedAt: getServerTime() });
}
