import type { NotificationAction, NotificationSound } from './notifier.types';

/** The drawable that the expo-notifications config plugin generates. */
export const ANDROID_NOTIFICATION_ICON = 'notification_icon';

export const RINGING_NOTIFICATION_ID = 'ringing';
export const DISCONNECTED_NOTIFICATION_ID = 'disconnected';

/** Android fixes a channel's sound at creation, so a changed sound needs a new version suffix. */
export const CHANNEL_IDS: Record<NotificationSound, string> = {
  emergency: 'emergency_v1',
  regular_loud: 'regular_loud_v1',
  regular: 'regular_v1',
  connection_lost: 'connection_lost_v1',
  notice: 'notice_v1',
};

export function getSoundFileName(sound: NotificationSound): string {
  return `${sound}.wav`;
}

export function parseNotificationAction(actionId: string | undefined): NotificationAction {
  return actionId === 'accept' || actionId === 'decline' ? actionId : 'open';
}
