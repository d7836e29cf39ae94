import { useAlertToasts, usePendingLinkNavigation } from '../../hooks/useAlertEffects';
import { useIncomingAlerts } from '../../hooks/useIncomingAlerts';
import { IncomingAlert } from './IncomingAlert';

/** Shows alerts above the navigator, which stays mounted beneath them. */
export function AlertHost() {
  useAlertToasts();
  usePendingLinkNavigation();
  const { alerts, accept, decline } = useIncomingAlerts();
  const [mostUrgentAlert] = alerts;
  if (!mostUrgentAlert) return null;
  return (
    <IncomingAlert
      mostUrgentAlert={mostUrgentAlert}
      alerts={alerts}
      onAccept={accept}
      onDecline={decline}
    />
  );
}
