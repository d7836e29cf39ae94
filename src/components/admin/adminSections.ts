import Hospital from 'lucide-react-native/icons/hospital';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import History from 'lucide-react-native/icons/history';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import type { Staff } from '../../../domain/model/staff';

/**
 * In menu order. Each name is a route without required parameters. An entry with
 * `isForHeadNurses: true` needs the audience `manager` in src/navigation/screens.ts.
 */
const ADMIN_SECTIONS = [
  { name: 'ResponseTimes', icon: ChartColumn, isForHeadNurses: true },
  { name: 'CallHistory', icon: History, isForHeadNurses: true },
  { name: 'AdminHospital', icon: Hospital },
  { name: 'AdminDepartments', icon: DoorOpen },
  { name: 'AdminStaff', icon: Users },
  { name: 'AdminRoles', icon: Shield },
  { name: 'AssignBeds', icon: BedDouble, isForHeadNurses: true },
  { name: 'OnShift', icon: UserCheck, isForHeadNurses: true },
  { name: 'AdminShifts', icon: CalendarDays, isForHeadNurses: true },
  { name: 'AdminChains', icon: ListOrdered, isForHeadNurses: true },
  { name: 'CallPoints', icon: ClipboardCheck, isForHeadNurses: true },
  { name: 'AdminDevices', icon: MonitorSmartphone },
  { name: 'ActivityLog', icon: ScrollText },
] as const;

export type AdminSectionName = (typeof ADMIN_SECTIONS)[number]['name'];

export function listAdminSections({ isAdmin }: Staff) {
  return ADMIN_SECTIONS.filter((section) => isAdmin || 'isForHeadNurses' in section);
}
