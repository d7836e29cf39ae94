import { chunk } from 'es-toolkit';
import type { HospitalInput, HospitalResults } from '../../../domain/requests/hospital';
import {
  listNewDepartmentNames,
  selectNewRows,
  type ImportRow,
} from '../../../domain/rooms/importPreview';
import { getLabelKey } from '../../../domain/rooms/labels';
import { listChanges, logAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { readQuery } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import { addDepartment } from './departments';
import { addRoom, markRoomsChanged, ROOMS_PER_TRANSACTION } from './rooms';

/** Resolves to the number of rooms created. */
function importChunk(context: StaffContext, rows: ImportRow[]): Promise<number> {
  const { collections } = context;
  return runConfigurationTransaction(context, async (transaction) => {
    const [departments, rooms] = await Promise.all([
      readQuery(collections.departments),
      readQuery(collections.rooms),
    ]);
    const newRows = selectNewRows(rows, { departments, rooms });
    const newDepartments = listNewDepartmentNames(newRows, departments).map((name) =>
      addDepartment(transaction, context, { name, stationPhone: null }),
    );
    const departmentKeys = newRows.map((row) => getLabelKey(row.departmentName));

    for (const { id: departmentId, name } of [...departments, ...newDepartments]) {
      const key = getLabelKey(name);
      const departmentRows = newRows.filter((_, index) => departmentKeys[index] === key);
      if (departmentRows.length === 0) continue;
      for (const { label } of departmentRows)
        addRoom(transaction, context, { departmentId, label });
      markRoomsChanged(transaction, context, departmentId);

      const roomCount = rooms.filter((room) => room.departmentId === departmentId).length;
      logAction(transaction, context, {
        action: 'rooms_imported',
        targetId: departmentId,
        targetLabel: name,
        departmentId,
        changes: listChanges({ roomCount }, { roomCount: roomCount + departmentRows.length }),
      });
    }
    return newRows.length;
  });
}

/** Existing rooms are skipped, so repeating an interrupted import completes it. */
export async function importRooms(
  context: StaffContext,
  { rows }: HospitalInput<'importRooms'>,
): Promise<HospitalResults['importRooms']> {
  let createdRoomCount = 0;
  for (const chunkRows of chunk(rows, ROOMS_PER_TRANSACTION)) {
    createdRoomCount += await importChunk(context, chunkRows);
  }
  return { createdRoomCount };
}
