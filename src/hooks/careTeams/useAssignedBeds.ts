import { listAssignedRoomIds } from '../../../domain/careTeams/assignments';
import { listBedRanges } from '../../../domain/careTeams/bedRanges';
import type { Staff } from '../../../domain/model/staff';
import { useBeds } from './useBeds';

/** A person's beds in the departments. `ranges` is empty until the beds' labels have loaded. */
export function useAssignedBeds(staff: Staff, departmentIds: string[]) {
  const assignedDepartmentIds = departmentIds.filter(
    (id) => listAssignedRoomIds(staff, id).length > 0,
  );
  const roomIds = assignedDepartmentIds.flatMap((id) => listAssignedRoomIds(staff, id));
  const beds = useBeds(assignedDepartmentIds).data;
  return {
    count: beds ? beds.filter(({ id }) => roomIds.includes(id)).length : roomIds.length,
    ranges: assignedDepartmentIds.flatMap((id) =>
      listBedRanges(beds?.filter(({ departmentId }) => departmentId === id) ?? [], roomIds),
    ),
  };
}
