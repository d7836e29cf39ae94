import { range } from 'es-toolkit';
import { PRESET_CHAINS, type StepSettings } from '../../../domain/model/chain';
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

/** "Assigned nurse first" with a short first step. Only a decline reaches its third step. */
const PRESET_LOAD_CHAIN = PRESET_CHAINS.assigned_nurse_first.map((step, index) => ({
  ...step,
  afterSeconds: index < 2 ? index * ESCALATION_SECONDS : index * 1200,
}));

/** One department: 40 beds and 20 staff, of whom 4 are on shift. */
export interface Ward {
  department: Department;
  rooms: Room[];
  nursesOnShift: TestStaff[];
}

export async function addWard(
  hospital: TestHospital,
  index: number,
  regularChain: StepSettings[] | null = null,
): Promise<Ward> {
  const department = await hospital.addDepartment({
    name: `Ward ${index + 1}`,
    chains: { regular: regularChain, emergency: null },
  });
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

/** Every second ward uses the preset. */
export async function addWards(hospital: TestHospital, wardCount: number): Promise<Ward[]> {
  await hospital.setChain('regular', LOAD_CHAIN);
  await hospital.setChain('emergency', LOAD_CHAIN);
  const wards: Ward[] = [];
  for (const index of range(wardCount)) {
    wards.push(await addWard(hospital, index, index % 2 === 0 ? PRESET_LOAD_CHAIN : null));
  }
  return wards;
}
