import type { TFunction } from 'i18next';
import type { ServiceFault } from '../../domain/station/serviceHealth';
import { runWithErrorToast } from '../services/feedback/runWithErrorToast';
import { requestNotificationPermission } from '../services/alerts/notificationSettings';
import { synchronizeRegistration } from '../services/alerts/registration';
import { raiseAlertVolume, restoreBackgroundSession } from '../services/alerts/systemIntegration';
import { prepareSounds } from '../services/audio/ringer';
import { notifier } from '../services/notifications/notifier';
import type { NotificationSettings } from '../services/notifications/notifier.types';

export type ReadinessCheckName =
  | 'permission'
  | 'channel'
  | 'sound'
  | 'volume'
  | 'server'
  | 'background'
  | 'battery'
  | 'lockScreen'
  | 'doNotDisturb';

export interface ReadinessProblem {
  title: string;
  hint: string;
  /** Alerts work without the fix, so only Profile offers it. */
  isOptional?: boolean;
  /** Absent when only the user can fix it, outside the app. */
  fix?: { label: string; onPress: () => Promise<unknown> };
}

export interface ReadinessCheck {
  name: ReadinessCheckName;
  problem: ReadinessProblem | null;
}

function createFix(label: string, action: () => unknown): ReadinessProblem['fix'] {
  return { label, onPress: () => runWithErrorToast(async () => action()) };
}

export function checkPermission(t: TFunction, { permission }: NotificationSettings) {
  if (permission === 'granted') return null;
  const title = t('readiness.permission.problem');
  const hint = t('readiness.permission.hint');
  const { openSettings } = notifier;
  if (permission === 'unsupported') {
    return { title, hint: t('readiness.permission.unsupportedHint') };
  }
  if (permission === 'prompt') {
    return { title, hint, fix: createFix(t('readiness.allow'), requestNotificationPermission) };
  }
  if (openSettings === null) return { title, hint: t('readiness.permission.browserHint') };
  return { title, hint, fix: createFix(t('readiness.openSettings'), () => openSettings(null)) };
}

export function checkChannels(t: TFunction, { blockedSound }: NotificationSettings) {
  if (blockedSound === null) return null;
  return {
    title: t('readiness.channel.problem', { name: t(`alert.sound.${blockedSound}`) }),
    hint: t('readiness.channel.hint'),
    fix: createFix(t('readiness.openSettings'), () => notifier.openSettings?.(blockedSound)),
  };
}

export function checkBattery(t: TFunction, { isBatteryOptimized }: NotificationSettings) {
  if (!isBatteryOptimized) return null;
  return {
    title: t('readiness.battery.problem'),
    hint: t('readiness.battery.hint'),
    fix: createFix(t('readiness.openSettings'), () => notifier.openBatterySettings?.()),
  };
}

export function checkSound(t: TFunction, isBlocked: boolean) {
  if (!isBlocked) return null;
  return {
    title: t('readiness.sound.problem'),
    hint: t('readiness.sound.hint'),
    fix: createFix(t('readiness.fix'), prepareSounds),
  };
}

export function checkServer(
  t: TFunction,
  fault: Exclude<ServiceFault, 'sound'> | undefined,
  hasListenerFailed: boolean,
) {
  if (fault !== undefined && fault !== 'connection') {
    return { title: t(`outage.${fault}.title`), hint: t(`outage.${fault}.message`) };
  }
  if (fault === undefined && !hasListenerFailed) return null;
  return {
    title: t('readiness.server.problem'),
    hint: t('readiness.server.hint'),
    fix: createFix(t('common.retry'), synchronizeRegistration),
  };
}

export function checkVolume(t: TFunction, isLow: boolean) {
  if (!isLow) return null;
  return {
    title: t('readiness.volume.problem'),
    hint: t('readiness.volume.hint'),
    fix: createFix(t('readiness.volume.fix'), raiseAlertVolume),
  };
}

export function checkBackground(t: TFunction, isRunning: boolean) {
  if (isRunning) return null;
  return {
    title: t('readiness.background.problem'),
    hint: t('readiness.background.hint'),
    fix: createFix(t('readiness.background.fix'), restoreBackgroundSession),
  };
}

export function checkLockScreen(t: TFunction, isAllowed: boolean) {
  if (isAllowed) return null;
  return {
    title: t('readiness.lockScreen.problem'),
    hint: t('readiness.lockScreen.hint'),
    isOptional: true,
    fix: createFix(t('readiness.openSettings'), () => notifier.openSettings?.(null)),
  };
}

/** Optional, because Do Not Disturb lets alarms through unless it is set otherwise. */
export function checkDoNotDisturb(t: TFunction, isBypassed: boolean) {
  if (isBypassed) return null;
  return {
    title: t('readiness.doNotDisturb.problem'),
    hint: t('readiness.doNotDisturb.hint'),
    isOptional: true,
    fix: createFix(t('readiness.openSettings'), () => notifier.openSettings?.('emergency')),
  };
}
