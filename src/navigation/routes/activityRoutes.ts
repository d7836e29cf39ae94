import { ActivityLogScreen } from '../../screens/admin/ActivityLogScreen';
import { NoticesScreen } from '../../screens/notices/NoticesScreen';
import type { ScreenTable } from '../screenTable';

export type ActivityRoutes = {
  Notices: undefined;
  ActivityLog: undefined;
};

export const activityScreens: ScreenTable<ActivityRoutes> = {
  Notices: { component: NoticesScreen, path: 'notices', audiences: ['staff'] },
  ActivityLog: { component: ActivityLogScreen, path: 'admin/log', audiences: ['admin'] },
};
