import { pick } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { ROOM_CODE_LENGTH } from '../../../domain/codes';
import { applyEdit } from '../../../domain/edits';
import { RequestError } from '../../../domain/errors';
import type { Room } from '../../../domain/model/hospital';
import type { HospitalInput, HospitalResults } from '../../../domain/requests/hospital';
import { getLabelKey } from '../../../domain/rooms/labels';
import { removeRoomDevice, updateRoomDevice } from '../bedside/deviceDocuments';
import { recordRoomMove } from '../calls/roomActivities';
import { cancelRoomTests } from '../callPoints/testResults';
import { listChanges, logAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { getRootCollections, readQuery } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import { getIdempotentReference } from '../core/idempotentReference';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { generateCode } from '../core/randomCodes';
import { requireNoOpenCalls } from './openCalls';

/** Keeps a commit, with its index entries, well under Firestore's 10 MiB limit. */
export const ROOMS_PER_TRANSACTION = 1000;

type RoomFields = Pick<Room, 'departmentId' | 'label'>;

/** A code that is in use fails the commit, and the next attempt generates another. */
function addRoomCode(
  transaction: OptimisticTransaction,
  { database, hospitalId }: StaffContext,
  roomId: string,
): string {
  const roomCode = generateCode(ROOM_CODE_LENGTH);
  const reference = getRootCollections(database).roomCodes.doc(roomCode);
  transaction.create(reference, { id: roomCode, hospitalId, roomId });
  return roomCode;
}

export function addRoom(
  transaction: OptimisticTransaction,
  context: StaffContext,
  fields: RoomFields,
  reference = context.collections.rooms.doc(),
): string {
  const roomCode = addRoomCode(transaction, context, reference.id);
  transaction.create(reference, {
    ...fields,
    id: reference.id,
    roomCode,
    active: true,
    lastTest: null,
  });
  return reference.id;
}

export function removeRoom(
  transaction: OptimisticTransaction,
  { database, collections }: StaffContext,
  room: Room,
): void {
  transaction.delete(collections.rooms.doc(room.id));
  transaction.delete(getRootCollections(database).roomCodes.doc(room.roomCode));
}

/** Tells boards and phones to list the department's beds again. Call it once in a transaction. */
export function markRoomsChanged(
  transaction: OptimisticTransaction,
  { collections }: StaffContext,
  departmentId: string,
): void {
  transaction.update(collections.departments.doc(departmentId), {
    roomsVersion: FieldValue.increment(1),
  });
}

async function requireUnusedLabel(
  { collections }: StaffContext,
  { departmentId, label }: RoomFields,
  ownId: string | null,
): Promise<void> {
  const rooms = await readQuery(collections.rooms.where('departmentId', '==', departmentId));
  const duplicate = rooms.find(
    (room) => room.id !== ownId && getLabelKey(room.label) === getLabelKey(label),
  );
  if (duplicate !== undefined) {
    throw new RequestError('room_label_taken', `Room ${duplicate.id} has that label`);
  }
}

function getLogSubject({ id, label, departmentId }: Pick<Room, 'id' | 'label' | 'departmentId'>) {
  return { targetId: id, targetLabel: label, departmentId };
}

export function createRoom(
  context: StaffContext,
  { idempotencyKey, ...fields }: HospitalInput<'createRoom'>,
): Promise<HospitalResults['createRoom']> {
  const { rooms, departments } = context.collections;
  const reference = getIdempotentReference(rooms, context, idempotencyKey);
  return runConfigurationTransaction(context, async (transaction) => {
    if (await transaction.get(reference)) return { roomId: reference.id };
    const department = await transaction.getRequired(departments.doc(fields.departmentId));
    await requireUnusedLabel(context, fields, null);

    const roomId = addRoom(transaction, context, fields, reference);
    markRoomsChanged(transaction, context, fields.departmentId);
    logAction(transaction, context, {
      action: 'room_created',
      ...getLogSubject({ ...fields, id: roomId }),
      changes: listChanges({}, { label: fields.label, department: department.name }),
    });
    return { roomId };
  });
}

export async function updateRoom(
  context: StaffContext,
  { roomId, ...edit }: HospitalInput<'updateRoom'>,
): Promise<void> {
  const { rooms, departments } = context.collections;
  await runConfigurationTransaction(context, async (transaction) => {
    const room = await transaction.getRequired(rooms.doc(roomId));
    const fields = applyEdit(pick(room, ['departmentId', 'label', 'active']), edit);
    const [oldDepartment, newDepartment] = await Promise.all([
      transaction.getRequired(departments.doc(room.departmentId)),
      transaction.getRequired(departments.doc(fields.departmentId)),
    ]);
    const changes = listChanges(
      { label: room.label, department: oldDepartment.name, active: room.active },
      { label: fields.label, department: newDepartment.name, active: fields.active },
    );
    if (changes.length === 0) return;
    await Promise.all([
      requireUnusedLabel(context, fields, roomId),
      updateRoomDevice(transaction, context.collections, { ...room, ...fields }),
    ]);
    // An open call would go on alerting the department that the room has left.
    if (fields.departmentId !== room.departmentId) {
      const movedRoom = { ...room, ...fields };
      await recordRoomMove(transaction, context.collections, movedRoom, context.getCurrentTime());
      await requireNoOpenCalls(context.collections, 'roomId', roomId);
      markRoomsChanged(transaction, context, room.departmentId);
    }

    transaction.update(rooms.doc(roomId), fields);
    markRoomsChanged(transaction, context, fields.departmentId);
    logAction(transaction, context, {
      action: 'room_updated',
      ...getLogSubject({ ...fields, id: roomId }),
      changes,
    });
  });
}

export async function deleteRoom(
  context: StaffContext,
  { roomId }: HospitalInput<'deleteRoom'>,
): Promise<void> {
  await runConfigurationTransaction(context, async (transaction) => {
    const room = await transaction.getRequired(context.collections.rooms.doc(roomId));
    await requireNoOpenCalls(context.collections, 'roomId', roomId);

    removeRoom(transaction, context, room);
    markRoomsChanged(transaction, context, room.departmentId);
    await removeRoomDevice(transaction, context, roomId);
    logAction(transaction, context, { action: 'room_deleted', ...getLogSubject(room) });
  });
}

/** The log entry omits both codes, because the log can be exported and a code lets anyone call. */
export async function replaceRoomCode(
  context: StaffContext,
  { roomId }: HospitalInput<'replaceRoomCode'>,
): Promise<void> {
  const reference = context.collections.rooms.doc(roomId);
  await runConfigurationTransaction(context, async (transaction) => {
    const room = await transaction.getRequired(reference);

    transaction.delete(getRootCollections(context.database).roomCodes.doc(room.roomCode));
    transaction.update(reference, {
      roomCode: addRoomCode(transaction, context, roomId),
      lastTest: null,
    });
    await cancelRoomTests(transaction, context, roomId);
    logAction(transaction, context, { action: 'room_code_replaced', ...getLogSubject(room) });
  });
}
