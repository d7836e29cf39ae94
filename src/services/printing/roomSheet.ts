import type { Department, Hospital, Room } from '../../../domain/model/hospital';
import { formatRoomCode, getRoomUrl } from '../admin/rooms';

/** What one printed page says about its room. */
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
