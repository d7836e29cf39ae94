import { randomUUID } from 'node:crypto';
import { isValidCode, ROOM_CODE_LENGTH } from '../../../domain/codes';
import { RequestError } from '../../../domain/errors';
import type { Department, Hospital, Room, RoomCodeEntry } from '../../../domain/model/hospital';
import type { RoomSummary } from '../../../domain/requests/calls';
import {
  getHospitalCollections,
  getRootCollections,
  readDocument,
  readRequiredDocument,
  type HospitalCollections,
} from '../core/collections';
import type { RequestContext } from '../core/operations';
import { enforceRateLimit, type RateLimit } from '../core/rateLimit';

/** Counts wrong codes only: a ward shares one address, and a valid room must always get through. */
const WRONG_CODE_LIMIT: RateLimit = { name: 'wrongRoomCode', maxCount: 60, windowSeconds: 600 };
const PATIENT_TOKEN_LIMIT: RateLimit = { name: 'patientToken', maxCount: 30, windowSeconds: 300 };

async function rejectRoomCode(context: RequestContext): Promise<never> {
  await enforceRateLimit(context, WRONG_CODE_LIMIT, context.caller.ipAddress);
  throw new RequestError('room_not_found', 'No active room has this roomCode');
}

export async function requireRoomCode(
  context: RequestContext,
  roomCode: string,
): Promise<RoomCodeEntry> {
  const entry = isValidCode(roomCode, ROOM_CODE_LENGTH)
    ? await readDocument(getRootCollections(context.database).roomCodes.doc(roomCode))
    : undefined;
  return entry ?? rejectRoomCode(context);
}

export async function requireActiveRoom(
  context: RequestContext,
  { rooms }: HospitalCollections,
  roomId: string,
): Promise<Room> {
  const room = await readDocument(rooms.doc(roomId));
  return room?.active ? room : rejectRoomCode(context);
}

export async function requireActiveDepartment(
  context: RequestContext,
  { departments }: HospitalCollections,
  departmentId: string,
): Promise<Department> {
  const department = await readDocument(departments.doc(departmentId));
  return department?.active ? department : rejectRoomCode(context);
}

export function summarizeRoom(hospital: Hospital, department: Department, room: Room): RoomSummary {
  return {
    hospitalId: hospital.id,
    hospitalName: hospital.name,
    departmentName: department.name,
    roomLabel: room.label,
    stationPhone: department.stationPhone ?? hospital.stationPhone,
    defaultLang: hospital.defaultLang,
    longWaitSeconds: hospital.alertSettings.longWaitSeconds,
  };
}

export async function getRoom(
  context: RequestContext,
  { roomCode }: { roomCode: string },
): Promise<RoomSummary> {
  const { hospitalId, roomId } = await requireRoomCode(context, roomCode);
  const collections = getHospitalCollections(context.database, hospitalId);
  const [hospital, room] = await Promise.all([
    readRequiredDocument(collections.hospital),
    requireActiveRoom(context, collections, roomId),
  ]);
  const department = await requireActiveDepartment(context, collections, room.departmentId);
  return summarizeRoom(hospital, department, room);
}

/** For a network whose address has exhausted Firebase's quota of anonymous sign-ups. */
export async function createPatientToken(
  context: RequestContext,
  { roomCode }: { roomCode: string },
): Promise<{ customToken: string }> {
  await getRoom(context, { roomCode });
  // With the address in the key, someone elsewhere who photographed the code cannot block the bed.
  await enforceRateLimit(context, PATIENT_TOKEN_LIMIT, `${roomCode} ${context.caller.ipAddress}`);
  return { customToken: await context.auth.createCustomToken(`patient-${randomUUID()}`) };
}
