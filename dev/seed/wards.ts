import type { Department, Hospital, Room } from '../../domain/model/hospital';
import type { Staff } from '../../domain/model/staff';
import { sortByLabel } from '../../domain/text';
import {
  getHospitalCollections,
  readQuery,
  readRequiredDocument,
} from '../../functions/src/core/collections';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { getDemoStaffId } from './demoCallers';
import { DEMO_HOSPITAL_ID, DEMO_STAFF, FIRST_TEAM_NURSES, SECOND_TEAM_NURSES } from './demoData';

export interface Ward {
  hospital: Hospital;
  department: Department;
  rooms: Room[];
  /** In the order of demoData.ts, which gives Maria the first beds. */
  nurses: Staff[];
}

export async function readWards({ database }: ServerDependencies): Promise<Ward[]> {
  const collections = getHospitalCollections(database, DEMO_HOSPITAL_ID);
  const hospital = await readRequiredDocument(collections.hospital);
  const rooms = sortByLabel(await readQuery(collections.rooms), ({ label }) => label);
  const staff = await Promise.all(
    [...DEMO_STAFF, ...FIRST_TEAM_NURSES, ...SECOND_TEAM_NURSES].map(({ login }) =>
      readRequiredDocument(collections.staff.doc(getDemoStaffId(login))),
    ),
  );
  return (await readQuery(collections.departments)).map((department) => ({
    hospital,
    department,
    rooms: rooms.filter(({ departmentId }) => departmentId === department.id),
    nurses: staff.filter(
      ({ roleIds, departmentIds }) =>
        roleIds.includes('nurse') && departmentIds.includes(department.id),
    ),
  }));
}
