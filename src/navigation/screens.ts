import type { ComponentType } from 'react';
import { listManagedDepartments } from '../../domain/accounts/management';
import { TAB_NAMES, type RootRoutes, type TabName } from '../hooks/navigation/routes';
import { ActivityLogScreen } from '../screens/admin/ActivityLogScreen';
import { AdminRolesScreen } from '../screens/admin/AdminRolesScreen';
import { AdminStaffScreen } from '../screens/admin/AdminStaffScreen';
import { ChainsScreen } from '../screens/admin/ChainsScreen';
import { DepartmentsScreen } from '../screens/admin/DepartmentsScreen';
import { HospitalSettingsScreen } from '../screens/admin/HospitalSettingsScreen';
import { ManagementScreen } from '../screens/admin/ManagementScreen';
import { QrSheetsScreen } from '../screens/admin/QrSheetsScreen';
import { RoomImportScreen } from '../screens/admin/RoomImportScreen';
import { RoomsScreen } from '../screens/admin/RoomsScreen';
import { RosterImportScreen } from '../screens/admin/RosterImportScreen';
import { ShiftsScreen } from '../screens/admin/ShiftsScreen';
import { SlipsScreen } from '../screens/admin/SlipsScreen';
import { StaffImportScreen } from '../screens/admin/StaffImportScreen';
import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen';
import { ClaimInviteScreen } from '../screens/auth/ClaimInviteScreen';
import { CreateHospitalScreen } from '../screens/auth/CreateHospitalScreen';
import { JoinHospitalScreen } from '../screens/auth/JoinHospitalScreen';
import { RecoverAdminScreen } from '../screens/auth/RecoverAdminScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { BedsideSetupScreen } from '../screens/bedside/BedsideSetupScreen';
import { CallPointsScreen } from '../screens/callPoints/CallPointsScreen';
import { CallDetailScreen } from '../screens/calls/CallDetailScreen';
import { MyCallsScreen } from '../screens/calls/MyCallsScreen';
import { AssignBedsScreen } from '../screens/careTeams/AssignBedsScreen';
import { OnShiftScreen } from '../screens/careTeams/OnShiftScreen';
import { CallChatScreen } from '../screens/chat/CallChatScreen';
import { HelpRequestScreen } from '../screens/help/HelpRequestScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { NoticesScreen } from '../screens/notices/NoticesScreen';
import { EnterRoomCodeScreen } from '../screens/patient/EnterRoomCodeScreen';
import { RoomScreen } from '../screens/patient/RoomScreen';
import { ScanCodeScreen } from '../screens/patient/ScanCodeScreen';
import { StaffProfileScreen } from '../screens/profile/StaffProfileScreen';
import { CallHistoryScreen } from '../screens/reports/CallHistoryScreen';
import { CallTimelineScreen } from '../screens/reports/CallTimelineScreen';
import { ResponseTimesScreen } from '../screens/reports/ResponseTimesScreen';
import { AdminDevicesScreen } from '../screens/station/AdminDevicesScreen';
import { SetPinScreen } from '../screens/station/SetPinScreen';
import { SharedPostSetupScreen } from '../screens/station/SharedPostSetupScreen';
import { StationScreen } from '../screens/station/StationScreen';
import type { Session } from '../services/session/sessionStore';

/**
 * A screen exists only for these users. `admin` is a staff member with the administrator role, and
 * `manager` is an administrator or a head nurse with a department.
 */
export type Audience = 'signedOut' | 'staff' | 'manager' | 'admin' | 'sharedPost';

/** The audiences whose screens each audience can open. */
const INCLUDED_AUDIENCES: Record<Audience, Audience[]> = {
  signedOut: ['signedOut'],
  sharedPost: ['sharedPost'],
  staff: ['staff'],
  manager: ['staff', 'manager'],
  admin: ['staff', 'manager', 'admin'],
};

const ALL_AUDIENCES: Audience[] = ['signedOut', 'staff', 'sharedPost'];

interface ScreenEntry {
  /** Reads its parameters with `useRouteParams`. */
  component: ComponentType;
  /** The link path, such as `calls/:callId`. */
  path: string;
  audiences: Audience[];
}

/** `Welcome` comes first, because the first screen for a signed-out user is the initial one. */
const SCREENS: Record<Exclude<keyof RootRoutes, 'Main'> | TabName, ScreenEntry> = {
  Welcome: { component: WelcomeScreen, path: '', audiences: ['signedOut'] },
  SignIn: { component: SignInScreen, path: 'sign-in', audiences: ['signedOut'] },
  CreateHospital: {
    component: CreateHospitalScreen,
    path: 'create-hospital',
    audiences: ['signedOut'],
  },
  JoinHospital: { component: JoinHospitalScreen, path: 'join', audiences: ['signedOut'] },
  RecoverAdmin: { component: RecoverAdminScreen, path: 'recover', audiences: ['signedOut'] },
  ClaimInvite: {
    component: ClaimInviteScreen,
    path: 'invite/:hospitalCode/:token',
    audiences: ALL_AUDIENCES,
  },
  ChangePassword: {
    component: ChangePasswordScreen,
    path: 'change-password',
    audiences: ['staff'],
  },
  AdminStaff: { component: AdminStaffScreen, path: 'admin/staff', audiences: ['admin'] },
  AdminStaffImport: {
    component: StaffImportScreen,
    path: 'admin/staff/import',
    audiences: ['admin'],
  },
  AdminSlips: { component: SlipsScreen, path: 'admin/staff/slips', audiences: ['admin'] },
  AdminRoles: { component: AdminRolesScreen, path: 'admin/roles', audiences: ['admin'] },

  Notices: { component: NoticesScreen, path: 'notices', audiences: ['staff'] },
  ResponseTimes: { component: ResponseTimesScreen, path: 'admin/reports', audiences: ['manager'] },
  CallHistory: { component: CallHistoryScreen, path: 'admin/history', audiences: ['manager'] },
  CallTimeline: {
    component: CallTimelineScreen,
    path: 'admin/history/:callId',
    audiences: ['manager'],
  },
  ActivityLog: { component: ActivityLogScreen, path: 'admin/log', audiences: ['admin'] },

  AdminHome: { component: ManagementScreen, path: 'admin', audiences: ['manager'] },
  AdminHospital: {
    component: HospitalSettingsScreen,
    path: 'admin/hospital',
    audiences: ['admin'],
  },
  AdminRosterImport: {
    component: RosterImportScreen,
    path: 'admin/roster',
    audiences: ['manager'],
  },
  AdminShifts: { component: ShiftsScreen, path: 'admin/shifts', audiences: ['manager'] },
  AdminChains: { component: ChainsScreen, path: 'admin/chains', audiences: ['manager'] },
  AdminDepartments: {
    component: DepartmentsScreen,
    path: 'admin/departments',
    audiences: ['admin'],
  },
  AdminRooms: {
    component: RoomsScreen,
    path: 'admin/departments/:departmentId',
    audiences: ['admin'],
  },
  AdminRoomImport: { component: RoomImportScreen, path: 'admin/import', audiences: ['admin'] },
  AdminQrSheets: { component: QrSheetsScreen, path: 'admin/sheets', audiences: ['admin'] },

  AssignBeds: { component: AssignBedsScreen, path: 'beds', audiences: ['staff', 'sharedPost'] },
  OnShift: { component: OnShiftScreen, path: 'admin/on-shift', audiences: ['manager'] },

  Calls: { component: MyCallsScreen, path: 'calls', audiences: ['staff'] },
  Help: { component: HelpScreen, path: 'help', audiences: ['staff'] },
  HelpRequest: {
    component: HelpRequestScreen,
    path: 'help/:helpRequestId',
    audiences: ['staff', 'sharedPost'],
  },
  CallDetail: {
    component: CallDetailScreen,
    path: 'calls/:callId',
    audiences: ['staff', 'sharedPost'],
  },

  CallChat: {
    component: CallChatScreen,
    path: 'calls/:callId/chat',
    audiences: ['staff', 'sharedPost'],
  },

  Room: { component: RoomScreen, path: 'r/:roomCode', audiences: ALL_AUDIENCES },
  CallPoints: { component: CallPointsScreen, path: 'admin/call-points', audiences: ['manager'] },
  EnterRoomCode: { component: EnterRoomCodeScreen, path: 'room', audiences: ALL_AUDIENCES },
  ScanCode: { component: ScanCodeScreen, path: 'scan', audiences: ALL_AUDIENCES },

  Profile: { component: StaffProfileScreen, path: 'profile', audiences: ['staff'] },

  Station: { component: StationScreen, path: 'station', audiences: ['staff', 'sharedPost'] },
  SetPin: { component: SetPinScreen, path: 'pin', audiences: ['staff'] },
  SharedPostSetup: { component: SharedPostSetupScreen, path: 'shared-post', audiences: ['staff'] },
  BedsideSetup: { component: BedsideSetupScreen, path: 'bedside/:roomCode', audiences: ['staff'] },
  AdminDevices: { component: AdminDevicesScreen, path: 'admin/devices', audiences: ['admin'] },
};

const NAMED_SCREENS = Object.entries(SCREENS).map(([name, entry]) => ({ name, ...entry }));

export const TAB_SCREENS = TAB_NAMES.map((name) => ({ name, ...SCREENS[name] }));

export const STACK_SCREENS = NAMED_SCREENS.filter(
  ({ name }) => !TAB_NAMES.some((tabName) => tabName === name),
);

/** It changes far less often than the session, so the navigators render from it. */
export function getAudience(session: Session): Audience {
  if (session.status !== 'staff')
    return session.status === 'sharedPost' ? 'sharedPost' : 'signedOut';
  if (session.staff.isAdmin) return 'admin';
  return listManagedDepartments(session.staff, session.departments).length > 0
    ? 'manager'
    : 'staff';
}

export function filterByAudience<Screen extends ScreenEntry>(
  screens: Screen[],
  audience: Audience,
): Screen[] {
  return screens.filter(({ audiences }) =>
    INCLUDED_AUDIENCES[audience].some((included) => audiences.includes(included)),
  );
}
