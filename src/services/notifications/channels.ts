import type { NotificationAction, NotificationSound } from './notifier.types';

/** The drawable that the expo-notifications config plugin generates. */
export const ANDROID_NOTIFICATION_ICON = 'notification_icon';

export const RINGING_NOTIFICATION_ID = 'ringing';
export const DISCONNECTED_NOTIFICATION_ID = 'disconnected';

/** Android fixes a channel's sound at creation, so a changed sound needs a new version suffix. */
export function getChannelId(sound: NotificationSound): string {
  return `${sound}_v1`;
}

export function getSoundFileName(sound: NotificationSound): string {
  return `${sound}.wav`;
}

export function parseNotificationAction(actionId: string | undefined): NotificationAction {
  return actionId === 'accept' || actionId === 'decline' ? actionId : 'open';
}
