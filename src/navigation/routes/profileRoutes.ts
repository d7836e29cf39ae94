import { StaffProfileScreen } from '../../screens/profile/StaffProfileScreen';
import type { ScreenTable } from '../screenTable';

export type ProfileRoutes = { Profile: undefined };

export const profileScreens: ScreenTable<ProfileRoutes> = {
  Profile: { component: StaffProfileScreen, path: 'profile', audiences: ['staff'] },
};
