import type { ScreenTable } from '../screenTable';

export type ChatRoutes = Record<never, never>;

export const chatScreens: ScreenTable<ChatRoutes> = {};
