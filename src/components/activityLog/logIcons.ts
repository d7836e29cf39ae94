import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hand from 'lucide-react-native/icons/hand';
import KeyRound from 'lucide-react-native/icons/key-round';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Settings from 'lucide-react-native/icons/settings';
import Siren from 'lucide-react-native/icons/siren';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { getLogCategory, type LogCategory, type LogEntry } from '../../../domain/model/logEntry';
import type { Tone } from '../../theme';

interface LogIcon {
  icon: LucideIcon;
  tone: Tone;
}

const CATEGORY_ICONS: Record<LogCategory, LogIcon> = {
  newCalls: { icon: Bell, tone: 'primary' },
  urgentCalls: { icon: Siren, tone: 'emergency' },
  callProgress: { icon: Check, tone: 'success' },
  escalations: { icon: ChevronsUp, tone: 'warning' },
  handOvers: { icon: ArrowRightLeft, tone: 'warning' },
  help: { icon: Hand, tone: 'emergency' },
  failedAlerts: { icon: BellOff, tone: 'emergency' },
  shifts: { icon: CalendarDays, tone: 'neutral' },
  joining: { icon: UserPlus, tone: 'primary' },
  staff: { icon: Users, tone: 'neutral' },
  credentials: { icon: KeyRound, tone: 'neutral' },
  rooms: { icon: DoorOpen, tone: 'neutral' },
  settings: { icon: Settings, tone: 'neutral' },
  devices: { icon: MonitorSmartphone, tone: 'neutral' },
  notices: { icon: Megaphone, tone: 'neutral' },
};

export function getLogIcon({ action, changes }: LogEntry): LogIcon {
  if (action === 'call_cancelled' || action === 'call_caller_cancelled')
    return { icon: X, tone: 'neutral' };
  if (action === 'call_refused') return CATEGORY_ICONS.failedAlerts;
  if (action === 'call_sent' && changes[0]?.after === 'emergency')
    return CATEGORY_ICONS.urgentCalls;
  return CATEGORY_ICONS[getLogCategory(action)];
}
