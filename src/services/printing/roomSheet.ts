import type { TFunction } from 'i18next';
import type { Language } from '../../../domain/languages';
import type { Department, Hospital, Room } from '../../../domain/model/hospital';
import { formatRoomCode, getRoomUrl } from '../admin/rooms';
import type { SheetOptions } from './sheetOptions';

/** What one printed sheet says about its room. */
export interface RoomSheet {
  hospitalName: string;
  departmentName: string;
  roomLabel: string;
  roomCode: string;
  url: string;
  stationPhone: string | null;
}

export function createRoomSheet(hospital: Hospital, department: Department, room: Room): RoomSheet {
  return {
    hospitalName: hospital.name,
    departmentName: department.name,
    roomLabel: room.label,
    roomCode: formatRoomCode(room),
    url: getRoomUrl(room),
    stationPhone: department.stationPhone ?? hospital.stationPhone,
  };
}

export interface SheetTranslator {
  language: Language;
  t: TFunction;
}

/** What all sheets of one print share. */
export interface SheetLayout extends Pick<SheetOptions, 'size' | 'hasCallButton'> {
  /** The hospital's language, then the second one, if any. */
  translators: [SheetTranslator, ...SheetTranslator[]];
  wifi: { name: string; password: string } | null;
}

export function createSheetLayout(
  { size, hasCallButton, wifiName, wifiPassword }: SheetOptions,
  translators: SheetLayout['translators'],
): SheetLayout {
  const name = wifiName.trim();
  const wifi = name === '' ? null : { name, password: wifiPassword.trim() };
  return { size, hasCallButton, translators, wifi };
}

/** The texts under `qrSheets` that a sheet shows in both languages. */
export type SheetTextName =
  | (typeof SHEET_STEPS)[number]['name']
  | 'heading'
  | 'callButton'
  | 'fallback'
  | 'roomCode'
  | 'stationPhone'
  | 'wifi'
  | 'password';

/** The picture instructions. Each `path` is a stroked SVG path in a 24 by 24 view box. */
export const SHEET_STEPS = [
  {
    name: 'scan',
    path: 'M8 2h8a2 2 0 0 1 2 2v16a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2zM9 9V7h2M15 9V7h-2M9 12v2h2M15 12v2h-2M11 18.5h2',
  },
  {
    name: 'tap',
    path: 'M9 15V8a2 2 0 0 1 4 0v5l4.5 1a2 2 0 0 1 1.5 2.2L18 22h-8l-4.5-5.5a1.6 1.6 0 0 1 2.3-2.2L9 15.5M5.5 10a5.8 5.8 0 1 1 11 0',
  },
  {
    name: 'wait',
    path: 'M8 8V3h8v5a4 4 0 0 1-8 0zM8 7h8M4 22v-2a5 5 0 0 1 5-5h6a5 5 0 0 1 5 5v2M12 17.5v4M10 19.5h4',
  },
] as const;
