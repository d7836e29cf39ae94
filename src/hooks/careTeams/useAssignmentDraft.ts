import { useCallback, useState } from 'react';
import {
  applyOwnerChanges,
  getOwnerWithout,
  listChangedSelections,
  listRoomIdsOf,
  type RoomOwners,
} from '../../../domain/careTeams/assignmentDraft';
import { splitRoomsEvenly } from '../../../domain/careTeams/assignments';
import type { BedAssignments } from './useBedAssignments';

export type AssignmentDraft = ReturnType<typeof useAssignmentDraft>;

function buildSavedOwners({ beds, assignments }: BedAssignments): RoomOwners {
  return Object.fromEntries([
    ...beds.map(({ id }) => [id, null] as const),
    ...assignments.flatMap((entry) => entry.beds.map(({ id }) => [id, entry.staff.id] as const)),
  ]);
}

/** Holds only the changed beds, so that what a colleague saves meanwhile shows and is kept. */
export function useAssignmentDraft(savedAssignments: BedAssignments | undefined) {
  const [changes, setChanges] = useState<RoomOwners>({});
  const savedOwners = savedAssignments ? buildSavedOwners(savedAssignments) : {};
  const onShiftStaffIds = savedAssignments?.assignments.map(({ staff }) => staff.id) ?? [];
  const owners = applyOwnerChanges(savedOwners, changes, onShiftStaffIds);

  const setOwner = useCallback(
    (roomId: string, ownerId: string | null) =>
      setChanges((previous) => ({ ...previous, [roomId]: ownerId })),
    [],
  );

  function setOwners(roomIds: string[], getOwnerId: (roomId: string) => string | null): void {
    const entries = roomIds.map((roomId) => [roomId, getOwnerId(roomId)] as const);
    setChanges((previous) => ({ ...previous, ...Object.fromEntries(entries) }));
  }

  function addRooms(staffId: string, roomIds: string[]): void {
    setOwners(roomIds, () => staffId);
  }

  /** Who has the room after it is taken from `staffId` if they have it, or else given to them. */
  function getToggledOwnerId(staffId: string, roomId: string): string | null {
    return owners[roomId] === staffId
      ? getOwnerWithout(savedOwners[roomId] ?? null, staffId)
      : staffId;
  }

  function removeRooms(staffId: string, roomIds: string[]): void {
    setOwners(roomIds, (roomId) => getOwnerWithout(savedOwners[roomId] ?? null, staffId));
  }

  function splitRooms(staffIds: string[]): void {
    const sortedRoomIds = savedAssignments?.beds.map(({ id }) => id) ?? [];
    for (const { staffId, roomIds } of splitRoomsEvenly(sortedRoomIds, staffIds)) {
      addRooms(staffId, roomIds);
    }
  }

  return {
    owners,
    selections: listChangedSelections(savedOwners, owners),
    listRoomIds: (staffId: string) => listRoomIdsOf(owners, staffId),
    getToggledOwnerId,
    setOwner,
    addRooms,
    removeRooms,
    splitRooms,
  };
}
