import type { SoundName } from '../../../domain/alerts/sounds';
import type { NotificationLink } from './notificationLink';

/** Each sound has its own Android channel. */
export type NotificationSound = Exclude<SoundName, 'silence'>;

export type NotificationContent = {
  title: string;
  body: string;
  sound: NotificationSound;
  link: NotificationLink;
};

export type ActionLabels = { accept: string; decline: string };

export type NotificationAction = 'open' | 'accept' | 'decline';

export type NotificationResponse = { action: NotificationAction; link: NotificationLink };

/** `prompt`: the system would show its dialog. `denied`: only the system settings can grant it. */
export type NotificationPermission = 'granted' | 'prompt' | 'denied' | 'unsupported';

export type NotificationSettings = {
  permission: NotificationPermission;
  /** The most urgent alert sound that the user blocked or silenced in the system settings. */
  blockedSound: NotificationSound | null;
  /** `null` on platforms without battery optimization. */
  isBatteryOptimized: boolean | null;
  /** Android only: whether an alert may cover the lock screen. */
  isFullScreenAllowed?: boolean;
  /** Android only: whether the user has exempted emergencies from Do Not Disturb. */
  isDoNotDisturbBypassed?: boolean;
};

export type Notifier = {
  /** Call before any other method, and again when the language changes. */
  configure(channelNames: Record<NotificationSound, string>): Promise<void>;
  readSettings(): Promise<NotificationSettings>;
  requestPermission(): Promise<void>;
  /** Opens the app's notification settings, or those of one channel. `null` on the web. */
  openSettings: ((sound: NotificationSound | null) => Promise<void>) | null;
  openBatterySettings: (() => Promise<void>) | null;
  /** Shows or replaces the one notification for everything that rings. */
  showRinging(content: NotificationContent, labels: ActionLabels): Promise<void>;
  clearRinging(): Promise<void>;
  /** Shows a notification that sounds once. It replaces one with the same `id`. */
  showOneShot(id: string, content: NotificationContent): Promise<void>;
  /** Replaces the pending disconnection warning. The system shows it even if the app was killed. */
  scheduleDisconnected(content: NotificationContent, delaySeconds: number): Promise<void>;
  cancelDisconnected(): Promise<void>;
  /** Removes every notification that is shown. */
  clearAll(): Promise<void>;
  /** Also reports the response that launched the app. Returns a function that unsubscribes. */
  onResponse(handler: (response: NotificationResponse) => Promise<void>): () => void;
};
