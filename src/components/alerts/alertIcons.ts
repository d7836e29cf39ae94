import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Timer from 'lucide-react-native/icons/timer';
import { isTestAlert, type RingingAlert } from '../../../domain/alerts/ringingAlerts';
import { isCallType } from '../../services/alerts/alertText';
import { getCallIcon } from '../calls/reasonIcons';
import { HELP_LEVEL_STYLES } from '../help/helpLevels';

export function getAlertIcon(alert: RingingAlert): LucideIcon {
  const { kind, type, call } = alert;
  if (isTestAlert(alert)) return ClipboardCheck;
  if (kind === 'arrival_reminder') return Timer;
  if (!isCallType(type)) return HELP_LEVEL_STYLES[type].icon;
  return getCallIcon(call ?? { type, reasonKey: 'other' });
}
