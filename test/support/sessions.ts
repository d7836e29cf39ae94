import type { Device } from '../../domain/model/device';
import { createBuiltInRoles, type Staff } from '../../domain/model/staff';
import type {
  HospitalData,
  SharedPostSession,
  StaffSession,
} from '../../src/services/session/sessionStore';
import { buildDepartment, buildDevice, buildHospital, buildStaff } from './documents';

function buildHospitalData(overrides: Partial<HospitalData>): HospitalData {
  const hospital = buildHospital();
  return {
    hospital,
    departments: [buildDepartment()],
    roles: createBuiltInRoles(hospital.id),
    ...overrides,
  };
}

export function buildStaffSession(
  staff: Partial<Staff> = {},
  hospitalData: Partial<HospitalData> = {},
): StaffSession {
  return { status: 'staff', staff: buildStaff(staff), ...buildHospitalData(hospitalData) };
}

export function buildAdminSession(hospitalData: Partial<HospitalData> = {}): StaffSession {
  return buildStaffSession({ displayName: 'Helen Carter', roleIds: ['admin'] }, hospitalData);
}

export function buildSharedPostSession(
  device: Partial<Device> = {},
  hospitalData: Partial<HospitalData> = {},
): SharedPostSession {
  return {
    status: 'sharedPost',
    device: buildDevice({
      staffId: null,
      sharedPost: true,
      name: 'Station desk',
      departmentIds: ['department-1'],
      ...device,
    }),
    ...buildHospitalData(hospitalData),
  };
}
