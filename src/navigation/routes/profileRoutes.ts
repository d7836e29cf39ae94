import type { ScreenTable } from '../screenTable';

export type ProfileRoutes = Record<never, never>;

export const profileScreens: ScreenTable<ProfileRoutes> = {};
