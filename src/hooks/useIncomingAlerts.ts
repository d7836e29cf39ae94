import { useStore } from 'zustand';
import { isTestAlert, type RingingAlert } from '../../domain/alerts/ringingAlerts';
import { runWithErrorToast } from '../services/feedback/runWithErrorToast';
import { openLink } from './navigation/openLink';
import { acceptAlert } from '../services/alerts/alertActions';
import { alertStore, dismissAlerts, setAlertsExpanded } from '../services/alerts/alertStore';
import { getAlertLink } from '../services/alerts/alertText';
import { declineAlert } from '../services/alerts/declines';
import { ringingStore } from '../services/alerts/ringing';

async function acceptAndOpenAlert(alert: RingingAlert): Promise<void> {
  await runWithErrorToast(async () => {
    await acceptAlert(alert);
    // The screen that started a test shows its result.
    if (!isTestAlert(alert)) openLink(getAlertLink(alert));
  });
}

export function useIncomingAlerts() {
  const alerts = useStore(ringingStore, (state) => state.alerts);
  const interruptingAlert = useStore(ringingStore, (state) => state.interruptingAlert);
  const isExpanded = useStore(alertStore, (state) => state.isExpanded);
  return {
    alerts,
    /** Null while the alerts are a banner. */
    fullScreenAlert: interruptingAlert ?? (isExpanded ? alerts[0] : null) ?? null,
    canCollapse: interruptingAlert === null,
    setExpanded: setAlertsExpanded,
    accept: acceptAndOpenAlert,
    decline: declineAlert,
    silence: dismissAlerts,
  };
}
