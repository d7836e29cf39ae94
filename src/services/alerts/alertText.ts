import type { TFunction } from 'i18next';
import {
  isTestAlert,
  type RingingAlert,
  type RingingKind,
} from '../../../domain/alerts/ringingAlerts';
import type { Alert } from '../../../domain/model/alert';
import type { CallType } from '../../../domain/model/call';
import { getCallTitle } from '../../i18n/callLabels';
import { HOME_LINK, type NotificationLink } from '../notifications/notificationLink';
import type { ActionLabels, NotificationContent } from '../notifications/notifier.types';

export function isCallType(type: Alert['type']): type is CallType {
  return type === 'emergency' || type === 'regular' || type === 'urgent_worse';
}

export function getTypeName(t: TFunction, type: Alert['type']): string {
  return isCallType(type) ? t(`call.type.${type}`) : t(`call.helpLevel.${type}`);
}

export function getAlertTitle(t: TFunction, alert: RingingAlert): string {
  const { kind, type } = alert;
  if (isTestAlert(alert)) return t('callPoints.testCall');
  if (kind === 'call_refused') return t('alert.refusedEmergency');
  if (kind === 'arrival_reminder') return t('alert.arrivalReminder');
  if (kind !== 'hand_over') return getTypeName(t, type);
  const title = t('alert.handedOver');
  return type === 'regular' ? title : `${getTypeName(t, type)} · ${title}`;
}

/** What the alert is about, for the unlocked app only: a regular call's reason, otherwise its title. */
export function getAlertSubject(t: TFunction, alert: RingingAlert): string {
  return alert.kind === 'call' && alert.call
    ? getCallTitle(t, alert.call)
    : getAlertTitle(t, alert);
}

export function getAlertLocation({ roomLabel, helpRequest }: RingingAlert): string {
  return roomLabel || helpRequest?.departmentName || '';
}

export function getActionLabels(t: TFunction, { kind }: RingingAlert): ActionLabels {
  if (kind === 'arrival_reminder') {
    return { accept: t('call.action.with_patient'), decline: t('alert.stillComing') };
  }
  if (kind === 'call_refused')
    return { accept: t('alert.willCheck'), decline: t('call.action.cannotGo') };
  const accept = kind === 'help' ? t('call.action.answerHelp') : t('call.action.accept');
  return { accept, decline: t('call.action.cannotGo') };
}

export function getAlertLink({ kind, requestId }: RingingAlert): NotificationLink {
  if (kind === 'arrival_reminder') return { screen: 'call', id: requestId, kind };
  if (kind === 'call_refused') return { screen: 'home', id: requestId };
  return { screen: kind === 'help' ? 'help' : 'call', id: requestId };
}

/** The inverse of `getAlertLink`. A hand-over is answered as a call is. */
export function getLinkedAlertKind({ screen, kind }: NotificationLink): RingingKind {
  if (screen === 'home') return 'call_refused';
  return screen === 'help' ? 'help' : (kind ?? 'call');
}

/** Anyone can read a lock screen, so this names the room and the type, never the reason. */
export function buildRingingContent(
  t: TFunction,
  alert: RingingAlert,
  otherCount: number,
): NotificationContent {
  const location = getAlertLocation(alert);
  const remainder = t('alert.moreWaiting', { count: otherCount });
  return {
    title: getAlertTitle(t, alert),
    body: otherCount > 0 ? `${location}\n${remainder}` : location,
    sound: alert.sound,
    link: { ...getAlertLink(alert), alertedAt: alert.alertedAt.toISOString() },
  };
}

/** Null for the kinds that ring until they are answered. */
export function buildOneShotContent(t: TFunction, alert: Alert): NotificationContent | null {
  const baseContent = { body: alert.roomLabel ?? '', sound: 'notice', link: HOME_LINK } as const;
  const callLink: NotificationLink =
    alert.callId === null ? HOME_LINK : { screen: 'call', id: alert.callId };
  switch (alert.kind) {
    case 'called_again':
      return { ...baseContent, title: t('alert.calledAgain'), sound: 'regular', link: callLink };
    case 'taken_over':
      return { ...baseContent, title: t('alert.takenOver'), link: callLink };
    case 'hand_over_declined':
      return {
        ...baseContent,
        title: t('alert.handOverDeclined'),
        sound: 'regular',
        link: callLink,
      };
    case 'emergency_cancelled':
      return { ...baseContent, title: t('alert.emergencyCancelled') };
    case 'message':
      return {
        ...baseContent,
        title: t('alert.newMessage'),
        link: alert.callId === null ? HOME_LINK : { screen: 'chat', id: alert.callId },
      };
    case 'shift_start':
      return { ...baseContent, title: t('alert.shiftStart'), body: t('alert.shiftStartHint') };
    case 'shift_end':
      return { ...baseContent, title: t('alert.shiftEnd'), body: t('alert.shiftEndHint') };
    case 'test':
      return {
        ...baseContent,
        title: t('alert.test'),
        body: t('alert.testHint'),
        sound: 'regular',
      };
    default:
      return null;
  }
}
