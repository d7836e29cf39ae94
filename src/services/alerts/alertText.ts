import type { TFunction } from 'i18next';
import type { RingingAlert } from '../../../domain/alerts/ringingAlerts';
import type { Alert } from '../../../domain/model/alert';
import type { CallType } from '../../../domain/model/call';
import { HOME_TARGET, type NotificationTarget } from '../notifications/notificationLink';
import type { ActionLabels, NotificationContent } from '../notifications/notifier.types';

export function isCallType(type: Alert['type']): type is CallType {
  return type === 'emergency' || type === 'regular' || type === 'urgent_worse';
}

function getTypeName(t: TFunction, type: Alert['type']): string {
  return isCallType(type) ? t(`call.type.${type}`) : t(`call.helpLevel.${type}`);
}

export function getAlertTitle(t: TFunction, { kind, type }: RingingAlert): string {
  if (kind === 'arrival_reminder') return t('alert.arrivalReminder');
  if (kind === 'hand_over' && type === 'regular') return t('alert.handedOver');
  return getTypeName(t, type);
}

export function getAlertLocation({ roomLabel, helpRequest }: RingingAlert): string {
  return roomLabel || helpRequest?.departmentName || '';
}

export function getActionLabels(t: TFunction, { kind }: RingingAlert): ActionLabels {
  if (kind === 'arrival_reminder') {
    return { accept: t('call.action.with_patient'), decline: t('alert.stillComing') };
  }
  const accept = kind === 'help' ? t('call.action.answerHelp') : t('call.action.accept');
  return { accept, decline: t('call.action.cannotGo') };
}

export function getAlertTarget({ kind, targetId }: RingingAlert): NotificationTarget {
  if (kind === 'arrival_reminder') return { screen: 'call', id: targetId, kind };
  return { screen: kind === 'help' ? 'help' : 'call', id: targetId };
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
    target: getAlertTarget(alert),
  };
}

/** Null for the kinds that ring until they are answered. */
export function buildNoticeContent(t: TFunction, alert: Alert): NotificationContent | null {
  const homeNotice = { body: alert.roomLabel ?? '', sound: 'notice', target: HOME_TARGET } as const;
  switch (alert.kind) {
    case 'emergency_cancelled':
      return { ...homeNotice, title: t('alert.emergencyCancelled') };
    case 'message':
      return {
        ...homeNotice,
        title: t('alert.newMessage'),
        target: alert.callId === null ? HOME_TARGET : { screen: 'chat', id: alert.callId },
      };
    case 'shift_start':
      return { ...homeNotice, title: t('alert.shiftStart'), body: t('alert.shiftStartHint') };
    case 'test':
      return { ...homeNotice, title: t('alert.test'), body: t('alert.testHint'), sound: 'regular' };
    default:
      return null;
  }
}
