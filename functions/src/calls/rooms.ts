import { randomUUID } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import { isValidCode, ROOM_CODE_LENGTH } from '../../../domain/codes';
import { hasErrorCode, RequestError } from '../../../domain/errors';
import type { Department, Hospital, Room, RoomCodeEntry } from '../../../domain/model/hospital';
import type { CallResults, RoomSummary } from '../../../domain/requests/calls';
import { sortByLabel } from '../../../domain/text';
import { requireBedsideDevice } from '../bedside/grants';
import {
  getHospitalCollections,
  getRootCollections,
  readDocument,
  readRequiredDocument,
  readValidDocuments,
  type HospitalCollections,
} from '../core/collections';
import type { RequestContext } from '../core/operations';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { formatStationPhone } from '../core/stationPhones';

export type RoomLocation = Pick<RoomCodeEntry, 'hospitalId' | 'roomId'>;

function createRoomNotFoundError(): RequestError {
  return new RequestError('room_not_found', 'No active room has this roomCode');
}

/** Counts only a `room_not_found`: a ward shares one address, and a valid room is never refused. */
export async function runWithRoomCode<Result>(
  context: RequestContext,
  roomCode: string,
  action: (entry: RoomCodeEntry) => Result | Promise<Result>,
): Promise<Result> {
  if (context.caller.bedsideHospitalId !== null) {
    throw new RequestError('forbidden', 'A bedside device cannot use a roomCode');
  }
  try {
    const entry = isValidCode(roomCode, ROOM_CODE_LENGTH)
      ? await readDocument(getRootCollections(context.database).roomCodes.doc(roomCode))
      : undefined;
    if (entry === undefined) throw createRoomNotFoundError();
    return await action(entry);
  } catch (error) {
    if (hasErrorCode(error, 'room_not_found')) {
      await enforceRateLimit(context, RATE_LIMITS.wrongRoomCode, context.caller.ipAddress);
    }
    throw error;
  }
}

/** A patient's phone names its room by `roomCode`. A bedside device sends null and gets its own. */
export async function runWithPatientRoom<Result>(
  context: RequestContext,
  roomCode: string | null,
  action: (location: RoomLocation) => Result | Promise<Result>,
): Promise<Result> {
  if (roomCode !== null) return runWithRoomCode(context, roomCode, action);
  const { hospitalId, grant } = await requireBedsideDevice(context);
  return action({ hospitalId, roomId: grant.roomId });
}

/** Reads a room or its department, and rejects with `room_not_found` unless it is active. */
export async function readActiveDocument<Model extends Room | Department>(
  reference: DocumentReference<Model>,
): Promise<Model> {
  const model = await readDocument(reference);
  if (!model?.active) throw createRoomNotFoundError();
  return model;
}

/** The department's active rooms, sorted by label. Rejects if the department does not exist. */
export async function readActiveRooms(
  { departments, rooms }: HospitalCollections,
  departmentId: string,
): Promise<Room[]> {
  await readRequiredDocument(departments.doc(departmentId));
  const departmentRooms = await readValidDocuments(rooms.where('departmentId', '==', departmentId));
  return sortByLabel(
    departmentRooms.filter(({ active }) => active),
    ({ label }) => label,
  );
}

export function summarizeRoom(hospital: Hospital, department: Department, room: Room): RoomSummary {
  const stationPhone = department.stationPhone ?? hospital.stationPhone;
  return {
    hospitalId: hospital.id,
    hospitalName: hospital.name,
    departmentName: department.name,
    roomLabel: room.label,
    stationPhone: stationPhone && formatStationPhone(stationPhone),
    defaultLang: hospital.defaultLang,
    longWaitSeconds: hospital.alertSettings.longWaitSeconds,
  };
}

export async function readRoomSummary(
  { database }: RequestContext,
  { hospitalId, roomId }: RoomLocation,
): Promise<CallResults['getRoom']> {
  const collections = getHospitalCollections(database, hospitalId);
  const [hospital, room] = await Promise.all([
    readRequiredDocument(collections.hospital),
    readActiveDocument(collections.rooms.doc(roomId)),
  ]);
  const department = await readActiveDocument(collections.departments.doc(room.departmentId));
  return { ...summarizeRoom(hospital, department, room), isSuspended: hospital.isSuspended };
}

export function getRoom(
  context: RequestContext,
  { roomCode }: { roomCode: string },
): Promise<CallResults['getRoom']> {
  return runWithRoomCode(context, roomCode, (entry) => readRoomSummary(context, entry));
}

/** For a network whose address has exhausted Firebase's quota of anonymous sign-ups. */
export async function createPatientToken(
  context: RequestContext,
  { roomCode }: { roomCode: string },
): Promise<{ customToken: string }> {
  await getRoom(context, { roomCode });
  // With the address in the key, someone elsewhere who photographed the code cannot block the bed.
  await enforceRateLimit(
    context,
    RATE_LIMITS.patientToken,
    `${roomCode} ${context.caller.ipAddress}`,
  );
  return { customToken: await context.auth.createCustomToken(`patient-${randomUUID()}`) };
}
