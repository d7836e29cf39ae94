import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ServiceFault } from '../../domain/station/serviceHealth';
import { runWithErrorToast } from '../services/feedback/runWithErrorToast';
import { alertStore } from '../services/alerts/alertStore';
import {
  notificationSettingsStore,
  requestNotificationPermission,
} from '../services/alerts/notificationSettings';
import { synchronizeRegistration } from '../services/alerts/registration';
import { audioStore } from '../services/audio/audioStore';
import { prepareSounds } from '../services/audio/ringer';
import { notifier } from '../services/notifications/notifier';
import type { NotificationSettings } from '../services/notifications/notifier.types';
import { useServiceHealth } from './useServiceHealth';

export type ReadinessCheckName = 'permission' | 'channel' | 'sound' | 'server' | 'battery';

export interface ReadinessProblem {
  title: string;
  hint: string;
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

function checkPermission(t: TFunction, { permission }: NotificationSettings) {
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

function checkChannels(t: TFunction, { blockedSound }: NotificationSettings) {
  if (blockedSound === null) return null;
  return {
    title: t('readiness.channel.problem', { name: t(`alert.sound.${blockedSound}`) }),
    hint: t('readiness.channel.hint'),
    fix: createFix(t('readiness.openSettings'), () => notifier.openSettings?.(blockedSound)),
  };
}

function checkBattery(t: TFunction, { isBatteryOptimized }: NotificationSettings) {
  if (!isBatteryOptimized) return null;
  return {
    title: t('readiness.battery.problem'),
    hint: t('readiness.battery.hint'),
    fix: createFix(t('readiness.openSettings'), () => notifier.openBatterySettings?.()),
  };
}

function checkSound(t: TFunction, isBlocked: boolean) {
  if (!isBlocked) return null;
  return {
    title: t('readiness.sound.problem'),
    hint: t('readiness.sound.hint'),
    fix: createFix(t('readiness.fix'), prepareSounds),
  };
}

function checkServer(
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

/** Whether alerts can reach this device and be noticed. Lists only the checks of this platform. */
export function useAlertReadiness() {
  const { t } = useTranslation();
  const settings = useStore(notificationSettingsStore, (state) => state.settings);
  const listenerStatus = useStore(alertStore, (state) => state.listenerStatus);
  const health = useServiceHealth();
  const isSoundBlocked = useStore(audioStore, (state) => state.isBlocked);
  const isConnectionLost = health.faults.includes('connection');
  const serverFault = health.faults.find((fault) => fault !== 'sound');
  const isConnected = listenerStatus === 'listening' && health.status !== 'connecting';

  const checks: ReadinessCheck[] = [];
  if (settings) checks.push({ name: 'permission', problem: checkPermission(t, settings) });
  if (settings && notifier.openSettings) {
    checks.push({ name: 'channel', problem: checkChannels(t, settings) });
  }
  checks.push(
    { name: 'sound', problem: checkSound(t, isSoundBlocked) },
    { name: 'server', problem: checkServer(t, serverFault, listenerStatus === 'failed') },
  );
  if (settings && notifier.openBatterySettings) {
    checks.push({ name: 'battery', problem: checkBattery(t, settings) });
  }

  const hasProblem = checks.some(({ problem }) => problem !== null);
  const statusWithoutProblem = isConnected && settings ? 'working' : 'connecting';
  const status: 'working' | 'connecting' | 'problem' = hasProblem
    ? 'problem'
    : statusWithoutProblem;
  return {
    status,
    checks,
    isConnected,
    isConnectionLost,
    hasServerFault: serverFault !== undefined,
  };
}
