import type { ScreenTable } from '../screenTable';

export type PatientRoutes = Record<never, never>;

export const patientScreens: ScreenTable<PatientRoutes> = {};
