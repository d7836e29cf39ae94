import type { LucideIcon } from 'lucide-react-native';
import Timer from 'lucide-react-native/icons/timer';
import type { RingingAlert } from '../../../domain/alerts/ringingAlerts';
import { isCallType } from '../../services/alerts/alertText';
import { getCallIcon } from '../calls/reasonIcons';
import { HELP_LEVEL_STYLES } from '../help/helpLevels';

export function getAlertIcon({ kind, type, call }: RingingAlert): LucideIcon {
  if (kind === 'arrival_reminder') return Timer;
  if (!isCallType(type)) return HELP_LEVEL_STYLES[type].icon;
  return getCallIcon(call ?? { type, reasonKey: 'other' });
}
