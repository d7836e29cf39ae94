import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Day } from '../../../domain/calendarDays';
import type { InviteLink } from '../../../domain/model/invite';

export const TAB_NAMES = ['Calls', 'Station', 'Help', 'Profile', 'AdminHome'] as const;
export type TabName = (typeof TAB_NAMES)[number];
export type TabRoutes = Record<TabName, undefined>;

export type ReportParams = { departmentId?: string; firstDay?: Day; lastDay?: Day } | undefined;

/** The parameters of each stack route. src/navigation/screens.ts gives each route its screen. */
export type RootRoutes = {
  Main: NavigatorScreenParams<TabRoutes> | undefined;
  Welcome: undefined;
  SignIn: undefined;
  CreateHospital: undefined;
  JoinHospital: undefined;
  RecoverAdmin: undefined;
  ClaimInvite: InviteLink;
  ChangePassword: undefined;
  AdminStaff: { tab: string } | undefined;
  AdminStaffImport: undefined;
  AdminSlips: undefined;
  AdminRoles: undefined;
  Notices: undefined;
  ResponseTimes: ReportParams;
  CallHistory: ReportParams;
  CallTimeline: { callId: string };
  ActivityLog: undefined;
  AdminHospital: undefined;
  /** `day` is any date of the week to show. */
  AdminShifts: { departmentId?: string; day?: string } | undefined;
  AdminRosterImport: { departmentId?: string } | undefined;
  AdminChains: undefined;
  AdminDepartments: undefined;
  AdminRooms: { departmentId: string };
  AdminRoomImport: { departmentId?: string; source?: 'file' } | undefined;
  AdminQrSheets: { departmentId?: string; roomId?: string } | undefined;
  AssignBeds: { departmentId?: string } | undefined;
  OnShift: undefined;
  CallDetail: { callId: string };
  CallChat: { callId: string };
  HelpRequest: { helpRequestId: string };
  /** Without `as`, a staff member gets the bed's actions in place of the patient's screens. */
  Room: { roomCode: string; as?: 'patient' };
  CallPoints: { departmentId?: string } | undefined;
  EnterRoomCode: undefined;
  ScanCode: undefined;
  SetPin: undefined;
  SharedPostSetup: undefined;
  BedsideSetup: { roomCode: string };
  AdminDevices: undefined;
};
