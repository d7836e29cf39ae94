import type { InviteLink } from '../../../domain/model/invite';
import { AdminRolesScreen } from '../../screens/admin/AdminRolesScreen';
import { AdminStaffScreen, type StaffTab } from '../../screens/admin/AdminStaffScreen';
import { ChangePasswordScreen } from '../../screens/auth/ChangePasswordScreen';
import { ClaimInviteScreen } from '../../screens/auth/ClaimInviteScreen';
import { CreateHospitalScreen } from '../../screens/auth/CreateHospitalScreen';
import { JoinHospitalScreen } from '../../screens/auth/JoinHospitalScreen';
import { RecoverAdminScreen } from '../../screens/auth/RecoverAdminScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { EVERYONE, type ScreenTable } from '../screenTable';

export type AccountRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  CreateHospital: undefined;
  JoinHospital: undefined;
  RecoverAdmin: undefined;
  ClaimInvite: InviteLink;
  ChangePassword: undefined;
  AdminStaff: { tab: StaffTab } | undefined;
  AdminRoles: undefined;
};

export const accountScreens: ScreenTable<AccountRoutes> = {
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
    audiences: EVERYONE,
  },
  ChangePassword: {
    component: ChangePasswordScreen,
    path: 'change-password',
    audiences: ['staff'],
  },
  AdminStaff: { component: AdminStaffScreen, path: 'admin/staff', audiences: ['admin'] },
  AdminRoles: { component: AdminRolesScreen, path: 'admin/roles', audiences: ['admin'] },
};
