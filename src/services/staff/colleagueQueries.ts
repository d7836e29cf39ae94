import type { Staff } from '../../../domain/model/staff';
import { getHospitalPath } from '../firebase/paths';
import type { QuerySpec } from '../firebase/types';

/** The active staff of the departments. `departmentIds` must not be empty. */
export function buildColleagueQuery(hospitalId: string, departmentIds: string[]): QuerySpec<Staff> {
  return {
    path: getHospitalPath(hospitalId, 'staff'),
    where: [
      ['status', '==', 'active'],
      ['departmentIds', 'array-contains-any', departmentIds],
    ],
  };
}
