import type { Language } from '../languages';

export const DATA_FORMAT_VERSION = 1;

export interface AlertSettings {
  longWaitSeconds: number;
  emergencyArrivalSeconds: number;
  regularArrivalSeconds: number;
  retentionDays: number;
}

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  longWaitSeconds: 300,
  emergencyArrivalSeconds: 120,
  regularArrivalSeconds: 300,
  retentionDays: 30,
};

export interface Hospital {
  id: string;
  name: string;
  code: string;
  defaultLang: Language;
  /** IANA name, such as Europe/London. */
  timeZone: string;
  stationPhone: string | null;
  alertSettings: AlertSettings;
  /** When QR sheets were first printed, which completes a step of the set-up guide. */
  sheetsPrintedAt: Date | null;
  dataFormatVersion: number;
  createdAt: Date;
}

export interface Department {
  id: string;
  hospitalId: string;
  name: string;
  /** Overrides the hospital's number. */
  stationPhone: string | null;
  /** The rooms of an inactive department take no calls. */
  active: boolean;
}

/** One call point: a bed or a bathroom. */
export interface Room {
  id: string;
  departmentId: string;
  label: string;
  roomCode: string;
  active: boolean;
}

/** Stored under the hospital code. */
export interface HospitalCodeEntry {
  id: string;
  hospitalId: string;
}

/** Stored under the room code. */
export interface RoomCodeEntry {
  id: string;
  hospitalId: string;
  roomId: string;
}
