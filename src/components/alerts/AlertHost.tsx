import { useAlertToasts, usePendingLinkNavigation } from '../../hooks/useAlertEffects';
import { useIncomingAlerts } from '../../hooks/useIncomingAlerts';
import { IncomingAlert } from './IncomingAlert';

/** Shows alerts above the navigator, which stays mounted beneath them. */
export function AlertHost() {
  useAlertToasts();
  usePendingLinkNavigation();
  const { fullScreenAlert } = useIncomingAlerts();
  return fullScreenAlert && <IncomingAlert mostUrgentAlert={fullScreenAlert} />;
}
