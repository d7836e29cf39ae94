import type { Department } from '../../../domain/model/hospital';
import type { Bed } from '../../../domain/requests/help';
import { listBeds } from '../calls/helpActions';

export type DepartmentBed = Bed & { departmentId: string };

/** Keyed by department id. Only administrators can listen to rooms, which hold codes. */
const cachedLists = new Map<string, { roomsVersion: number; beds: Promise<DepartmentBed[]> }>();

/** The department's active rooms by label. Asks the server again once `roomsVersion` has changed. */
export function loadBeds({ id: departmentId, roomsVersion }: Department): Promise<DepartmentBed[]> {
  const cachedList = cachedLists.get(departmentId);
  if (cachedList?.roomsVersion === roomsVersion) return cachedList.beds;

  const beds = listBeds(departmentId).then((list) => list.map((bed) => ({ ...bed, departmentId })));
  cachedLists.set(departmentId, { roomsVersion, beds });
  beds.catch(() => cachedLists.delete(departmentId));
  return beds;
}

export function clearBedLists(): void {
  cachedLists.clear();
}
