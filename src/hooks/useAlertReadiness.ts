import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { alertStore } from '../services/alerts/alertStore';
import { notificationSettingsStore } from '../services/alerts/notificationSettings';
import { systemStore } from '../services/alerts/systemIntegration';
import { audioStore } from '../services/audio/audioStore';
import { notifier } from '../services/notifications/notifier';
import {
  checkBackground,
  checkBattery,
  checkChannels,
  checkDoNotDisturb,
  checkLockScreen,
  checkPermission,
  checkServer,
  checkSound,
  checkVolume,
  type ReadinessCheck,
} from './readinessChecks';
import { useServiceHealth } from './useServiceHealth';

/** Whether alerts can reach this device and be noticed. Lists only the checks of this platform. */
export function useAlertReadiness() {
  const { t } = useTranslation();
  const settings = useStore(notificationSettingsStore, (state) => state.settings);
  const listenerStatus = useStore(alertStore, (state) => state.listenerStatus);
  const health = useServiceHealth();
  const isSoundBlocked = useStore(audioStore, (state) => state.isBlocked);
  const { isVolumeLow, isBackgroundRunning } = useStore(systemStore);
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
  if (isVolumeLow !== null) checks.push({ name: 'volume', problem: checkVolume(t, isVolumeLow) });
  if (isBackgroundRunning !== null) {
    checks.push({ name: 'background', problem: checkBackground(t, isBackgroundRunning) });
  }
  if (settings && notifier.openBatterySettings) {
    checks.push({ name: 'battery', problem: checkBattery(t, settings) });
  }
  if (settings?.isFullScreenAllowed !== undefined) {
    checks.push({ name: 'lockScreen', problem: checkLockScreen(t, settings.isFullScreenAllowed) });
  }
  if (settings?.isDoNotDisturbBypassed !== undefined) {
    const problem = checkDoNotDisturb(t, settings.isDoNotDisturbBypassed);
    checks.push({ name: 'doNotDisturb', problem });
  }

  const hasProblem = checks.some(({ problem }) => problem !== null && !problem.isOptional);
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
