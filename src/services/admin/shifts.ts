import { shiftSchema, type Shift } from '../../../domain/model/shift';
import { defineAdminOperation } from '../firebase/operations';
import { getHospitalPath } from '../firebase/paths';
import type { QuerySpec } from '../firebase/types';

export const saveSchedule = defineAdminOperation('saveSchedule');

export function buildShiftQuery(hospitalId: string, departmentId: string): QuerySpec<Shift> {
  return {
    path: getHospitalPath(hospitalId, 'shifts'),
    schema: shiftSchema,
    where: [['departmentId', '==', departmentId]],
  };
}
