import type { ScreenTable } from '../screenTable';

export type AdminRoutes = Record<never, never>;

export const adminScreens: ScreenTable<AdminRoutes> = {};
