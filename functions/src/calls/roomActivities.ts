import * as v from 'valibot';
import { CHAIN_TYPES } from '../../../domain/model/chain';
import { dateSchema } from '../../../domain/model/document';
import type { Room } from '../../../domain/model/hospital';
import { getCollection, type HospitalCollections } from '../core/collections';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { readActiveDocument } from './rooms';

/** Every new call and every move writes its room's document, which serializes them. */
const roomActivitySchema = v.object({
  id: v.string(),
  recentCalls: v.array(v.object({ type: v.picklist(CHAIN_TYPES), at: dateSchema })),
  /** Also set by a move. The purge deletes the document by this time. */
  lastCallAt: dateSchema,
  movedToDepartmentId: v.optional(v.string()),
});
export type RoomActivity = v.InferOutput<typeof roomActivitySchema>;

export function getRoomActivities({ hospital }: HospitalCollections) {
  return getCollection(hospital, 'roomActivities', roomActivitySchema);
}

/** The room is at least as recent as the activity, on which the caller's commit then depends. */
export async function readRoomWithActivity(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  roomId: string,
): Promise<{ room: Room; activity: RoomActivity | undefined }> {
  const roomReference = collections.rooms.doc(roomId);
  const [room, activity] = await Promise.all([
    readActiveDocument(roomReference),
    transaction.get(getRoomActivities(collections).doc(roomId)),
  ]);
  const isStale = (activity?.movedToDepartmentId ?? room.departmentId) !== room.departmentId;
  return { room: isStale ? await readActiveDocument(roomReference) : room, activity };
}

/** Makes the move conflict with a concurrent new call. Call it before checking for open calls. */
export async function recordRoomMove(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  { id, departmentId }: Pick<Room, 'id' | 'departmentId'>,
  now: Date,
): Promise<void> {
  const reference = getRoomActivities(collections).doc(id);
  const recentCalls = (await transaction.get(reference))?.recentCalls ?? [];
  transaction.set(reference, {
    id,
    recentCalls,
    lastCallAt: now,
    movedToDepartmentId: departmentId,
  });
}
