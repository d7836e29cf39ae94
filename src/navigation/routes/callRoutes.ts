import type { ScreenTable } from '../screenTable';

export type CallRoutes = Record<never, never>;

export const callScreens: ScreenTable<CallRoutes> = {};
