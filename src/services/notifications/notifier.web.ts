import { DISCONNECTED_NOTIFICATION_ID, RINGING_NOTIFICATION_ID } from './channels';
import type {
  NotificationContent,
  NotificationPermission,
  NotificationResponse,
  Notifier,
} from './notifier.types';

const shownNotifications = new Map<string, Notification>();
let responseHandler: ((response: NotificationResponse) => Promise<void>) | null = null;
let disconnectedTimer: ReturnType<typeof setTimeout> | undefined;

/** Mobile browsers grant the permission, but notify only from a service worker and suspend tabs. */
function isMobileBrowser(): boolean {
  const { userAgent, maxTouchPoints } = navigator;
  // Tablets request desktop sites, with the user agent of Linux or macOS.
  const isTablet = maxTouchPoints > 1 && /X11; Linux|Macintosh/.test(userAgent);
  return isTablet || /Android|iPhone|iPad/.test(userAgent);
}

function getPermission(): NotificationPermission {
  const isSupported = 'Notification' in window && window.isSecureContext && !isMobileBrowser();
  if (!isSupported) return 'unsupported';
  return Notification.permission === 'default' ? 'prompt' : Notification.permission;
}

function closeNotification(id: string): void {
  shownNotifications.get(id)?.close();
  shownNotifications.delete(id);
}

/** Notifications are silent because the ringer plays the sound. A focused page shows its own UI. */
function showNotification(id: string, { title, body, sound, link }: NotificationContent): void {
  closeNotification(id);
  if (getPermission() !== 'granted' || document.hasFocus()) return;

  const requireInteraction = sound !== 'notice';
  const notification = new Notification(title, { body, silent: true, requireInteraction });
  notification.addEventListener('click', () => {
    window.focus();
    closeNotification(id);
    void responseHandler?.({ action: 'open', link });
  });
  shownNotifications.set(id, notification);
}

export const notifier: Notifier = {
  // Browsers have no channels.
  async configure() {},

  async readSettings() {
    return { permission: getPermission(), blockedSound: null, isBatteryOptimized: null };
  },

  async requestPermission() {
    await Notification.requestPermission();
  },

  openSettings: null,
  openBatterySettings: null,

  // Action buttons need a service worker, so a click opens the page and its incoming alert.
  async showRinging(content) {
    showNotification(RINGING_NOTIFICATION_ID, content);
  },

  async clearRinging() {
    closeNotification(RINGING_NOTIFICATION_ID);
  },

  async showOneShot(id, content) {
    showNotification(id, content);
  },

  async scheduleDisconnected(content, delaySeconds) {
    await notifier.cancelDisconnected();
    disconnectedTimer = setTimeout(
      () => showNotification(DISCONNECTED_NOTIFICATION_ID, content),
      delaySeconds * 1_000,
    );
  },

  async cancelDisconnected() {
    clearTimeout(disconnectedTimer);
    closeNotification(DISCONNECTED_NOTIFICATION_ID);
  },

  async clearAll() {
    [...shownNotifications.keys()].forEach(closeNotification);
  },

  onResponse(handler) {
    responseHandler = handler;
    return () => {
      responseHandler = null;
    };
  },
};
