import type { ScreenTable } from '../screenTable';

export type StationRoutes = Record<never, never>;

export const stationScreens: ScreenTable<StationRoutes> = {};
