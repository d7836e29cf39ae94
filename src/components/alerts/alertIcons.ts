import type { LucideIcon } from 'lucide-react-native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Timer from 'lucide-react-native/icons/timer';
import type { RingingAlert } from '../../../domain/alerts/ringingAlerts';
import { getCallIcon } from '../calls/reasonIcons';

export function getAlertIcon({ kind, call, sound }: RingingAlert): LucideIcon {
  if (kind === 'help') return Megaphone;
  if (kind === 'arrival_reminder') return Timer;
  const type = sound === 'emergency' ? 'emergency' : 'regular';
  return getCallIcon(call ?? { type, reasonKey: 'other' });
}
