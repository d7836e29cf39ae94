import { buildRoomUrl } from '../../../domain/codes';
import { roomSchema, type Room } from '../../../domain/model/hospital';
import { getAppServices } from '../appServices';
import { countDocuments } from '../firebase/database';
import { BULK_TIMEOUT_MS, defineAdminOperation } from '../firebase/operations';
import { getHospitalPath } from '../firebase/paths';
import type { QuerySpec } from '../firebase/types';
import { addIdempotencyKeys } from '../idempotencyKeys';

export const createRoom = addIdempotencyKeys(defineAdminOperation('createRoom'));
export const updateRoom = defineAdminOperation('updateRoom');
export const deleteRoom = defineAdminOperation('deleteRoom');
export const replaceRoomCode = defineAdminOperation('replaceRoomCode');
export const importRooms = defineAdminOperation('importRooms', BULK_TIMEOUT_MS);

export function buildRoomQuery(hospitalId: string): QuerySpec<Room> {
  return { path: getHospitalPath(hospitalId, 'rooms'), schema: roomSchema };
}

export function buildDepartmentRoomQuery(
  hospitalId: string,
  departmentId: string,
): QuerySpec<Room> {
  return { ...buildRoomQuery(hospitalId), where: [['departmentId', '==', departmentId]] };
}

export function countRooms(hospitalId: string, departmentId: string): Promise<number> {
  return countDocuments(buildDepartmentRoomQuery(hospitalId, departmentId));
}

export function buildFirstActiveRoomQuery(hospitalId: string): QuerySpec<Room> {
  return { ...buildRoomQuery(hospitalId), where: [['active', '==', true]], limit: 1 };
}

export function getRoomUrl({ roomCode }: Pick<Room, 'roomCode'>): string {
  return buildRoomUrl(getAppServices().settings.webOrigin, roomCode);
}

/** In two groups, for reading aloud and typing. */
export function formatRoomCode({ roomCode }: Pick<Room, 'roomCode'>): string {
  const half = roomCode.length / 2;
  return `${roomCode.slice(0, half)} ${roomCode.slice(half)}`;
}
