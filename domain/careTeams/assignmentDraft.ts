import { compact, uniq } from 'es-toolkit';
import type { RoomSelection } from './assignments';

/** A staff id for each room id. Null leaves the room to the team. */
export type RoomOwners = Record<string, string | null>;

/** `changes` on top of `savedOwners`, less those whose room or person has gone since. */
export function applyOwnerChanges(
  savedOwners: RoomOwners,
  changes: RoomOwners,
  onShiftStaffIds: string[],
): RoomOwners {
  const validChanges = Object.entries(changes).filter(
    ([roomId, staffId]) =>
      roomId in savedOwners && (staffId === null || onShiftStaffIds.includes(staffId)),
  );
  return { ...savedOwners, ...Object.fromEntries(validChanges) };
}

/** A room that is taken from `staffId` goes back to its saved owner, or else to the team. */
export function getOwnerWithout(savedOwnerId: string | null, staffId: string): string | null {
  return savedOwnerId === staffId ? null : savedOwnerId;
}

export function listRoomIdsOf(owners: RoomOwners, staffId: string): string[] {
  return Object.keys(owners).filter((roomId) => owners[roomId] === staffId);
}

/**
 * Lists only those who gain a room or release one to the team. The server takes a room from its
 * previous owner, so a nurse who takes a colleague's bed sends no selection but her own.
 */
export function listChangedSelections(
  savedOwners: RoomOwners,
  owners: RoomOwners,
): RoomSelection[] {
  const staffIds = Object.keys(owners)
    .filter((roomId) => owners[roomId] !== savedOwners[roomId])
    .map((roomId) => owners[roomId] ?? savedOwners[roomId]);
  return uniq(compact(staffIds)).map((staffId) => ({
    staffId,
    roomIds: listRoomIdsOf(owners, staffId),
  }));
}
