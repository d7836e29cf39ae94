import { useStore } from 'zustand';
import type { RingingAlert } from '../../domain/alerts/ringingAlerts';
import { runWithErrorToast } from '../services/feedback/runWithErrorToast';
import { openLink } from './navigation/openLink';
import { acceptAlert } from '../services/alerts/alertActions';
import { dismissAlert } from '../services/alerts/alertStore';
import { getAlertLink } from '../services/alerts/alertText';
import { ringingStore } from '../services/alerts/ringing';

async function acceptAndOpenAlert(alert: RingingAlert): Promise<void> {
  await runWithErrorToast(async () => {
    await acceptAlert(alert);
    openLink(getAlertLink(alert));
  });
}

export function useIncomingAlerts() {
  const alerts = useStore(ringingStore, (state) => state.alerts);
  return { alerts, accept: acceptAndOpenAlert, decline: dismissAlert };
}
