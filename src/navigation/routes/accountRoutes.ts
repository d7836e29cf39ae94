import type { ScreenTable } from '../screenTable';

export type AccountRoutes = Record<never, never>;

export const accountScreens: ScreenTable<AccountRoutes> = {};
