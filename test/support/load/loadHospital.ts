import { range } from 'es-toolkit';
import type { StepSettings } from '../../../domain/model/chain';
import type { Department, Room } from '../../../domain/model/hospital';
import type { TestHospital, TestStaff } from '../TestHospital';

export const ESCALATION_SECONDS = 3;

/** Both steps reach the same people and never repeat, so each call's alerts are predictable. */
const LOAD_CHAIN: StepSettings[] = [0, ESCALATION_SECONDS].map((afterSeconds) => ({
  afterSeconds,
  targets: ['department_nurses'],
  loud: afterSeconds > 0,
  repeatEverySeconds: 3600,
}));

/** One department: 40 beds and 20 staff, of whom 4 are on shift. */
export interface Ward {
  department: Department;
  rooms: Room[];
  nursesOnShift: TestStaff[];
}

export async function addWard(hospital: TestHospital, index: number): Promise<Ward> {
  const department = await hospital.addDepartment({ name: `Ward ${index + 1}` });
  const rooms = await Promise.all(
    range(40).map((bed) =>
      hospital.addRoom({ departmentId: department.id, label: `${index + 1}-${bed + 1}` }),
    ),
  );
  const staff = await Promise.all(
    range(20).map((number) =>
      hospital.addStaff({
        displayName: `Nurse ${index + 1}-${number + 1}`,
        departmentIds: [department.id],
        onShift: number < 4,
      }),
    ),
  );
  return { department, rooms, nursesOnShift: staff.filter(({ onShift }) => onShift) };
}

export async function addWards(hospital: TestHospital, wardCount: number): Promise<Ward[]> {
  await hospital.setChain('regular', LOAD_CHAIN);
  await hospital.setChain('emergency', LOAD_CHAIN);
  const wards: Ward[] = [];
  for (const index of range(wardCount)) wards.push(await addWard(hospital, index));
  return wards;
}
