import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Session } from '../services/session/sessionStore';
import { accountScreens, type AccountRoutes } from './routes/accountRoutes';
import { activityScreens, type ActivityRoutes } from './routes/activityRoutes';
import { adminScreens, type AdminRoutes } from './routes/adminRoutes';
import { callScreens, type CallRoutes } from './routes/callRoutes';
import { chatScreens, type ChatRoutes } from './routes/chatRoutes';
import { patientScreens, type PatientRoutes } from './routes/patientRoutes';
import { profileScreens, type ProfileRoutes } from './routes/profileRoutes';
import { stationScreens, type StationRoutes } from './routes/stationRoutes';
import type { Audience, ScreenEntry, ScreenTable } from './screenTable';

const TAB_NAMES = ['Calls', 'Station', 'Help', 'Profile', 'AdminHome'] as const;
export type TabName = (typeof TAB_NAMES)[number];
export type TabRoutes = Record<TabName, undefined>;

type AreaRoutes = AccountRoutes &
  ActivityRoutes &
  AdminRoutes &
  CallRoutes &
  ChatRoutes &
  PatientRoutes &
  ProfileRoutes &
  StationRoutes;

export type RootRoutes = Omit<AreaRoutes, TabName> & {
  Main: NavigatorScreenParams<TabRoutes> | undefined;
};

/** Account screens come first, because the first screen for a signed-out user is the initial one. */
const SCREENS: ScreenTable<AreaRoutes> = {
  ...accountScreens,
  ...activityScreens,
  ...adminScreens,
  ...callScreens,
  ...chatScreens,
  ...patientScreens,
  ...profileScreens,
  ...stationScreens,
};

const NAMED_SCREENS = Object.entries(SCREENS).map(([name, entry]) => ({ name, ...entry }));

export const TAB_SCREENS = TAB_NAMES.map((name) => ({ name, ...SCREENS[name] }));

export const STACK_SCREENS = NAMED_SCREENS.filter(
  ({ name }) => !TAB_NAMES.some((tabName) => tabName === name),
);

function getAudiences(session: Session): Audience[] {
  if (session.status === 'staff') return session.staff.isAdmin ? ['staff', 'admin'] : ['staff'];
  return [session.status === 'sharedPost' ? 'sharedPost' : 'signedOut'];
}

export function filterBySession<Screen extends ScreenEntry>(
  screens: Screen[],
  session: Session,
): Screen[] {
  const audiences = getAudiences(session);
  return screens.filter((screen) =>
    screen.audiences.some((audience) => audiences.includes(audience)),
  );
}
