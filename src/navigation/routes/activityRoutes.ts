import type { ScreenTable } from '../screenTable';

export type ActivityRoutes = Record<never, never>;

export const activityScreens: ScreenTable<ActivityRoutes> = {};
