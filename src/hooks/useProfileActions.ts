import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../domain/errors';
import { requestConfirmation } from '../services/feedback/confirmation';
import { runWithErrorToast } from '../services/feedback/runWithErrorToast';
import { showToast } from '../services/feedback/toast';
import { sendTestAlert } from '../services/alerts/alertActions';
import { playSoundOnce } from '../services/audio/ringer';
import { endSession, signOut } from '../services/session/session';
import { updateOwnPreferences } from '../services/staff/ownProfile';
import { useUnsentChatWarning } from './chat/useUnsentChatWarning';

function savePreferences(changes: Parameters<typeof updateOwnPreferences>[0]): Promise<boolean> {
  return runWithErrorToast(() => updateOwnPreferences(changes));
}

/** Each action reports its own failure. */
export function useProfileActions() {
  const { t } = useTranslation();
  const unsentChatWarning = useUnsentChatWarning();

  function confirmSignOut(title: string, message: string): Promise<boolean> {
    const confirmLabel = t('common.signOut');
    return requestConfirmation({ title, message, confirmLabel, destructive: true });
  }

  async function signOutWithConfirmation(): Promise<void> {
    const message = compact([t('profile.signOutMessage'), unsentChatWarning]).join('\n\n');
    if (!(await confirmSignOut(t('profile.signOutTitle'), message))) return;
    try {
      await signOut();
    } catch (error) {
      if (!hasErrorCode(error, 'unreachable')) throw error;
      const title = t('profile.signOutOfflineTitle');
      if (await confirmSignOut(title, t('profile.signOutOfflineMessage'))) await endSession();
    }
  }

  async function runAlertTest(): Promise<void> {
    const hasArrived = await sendTestAlert();
    if (!hasArrived) showToast(t('profile.testMissing'), 'emergency');
  }

  return {
    playSound: playSoundOnce,
    testAlert: () => runWithErrorToast(runAlertTest),
    savePreferences,
    setAlertWhenOffShift: (alertWhenOffShift: boolean) =>
      savePreferences({ alertWhenOffShift, offShiftPrompt: 'answered' }),
    signOut: () => runWithErrorToast(signOutWithConfirmation),
  };
}
