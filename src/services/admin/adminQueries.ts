import type { ChainStep } from '../../../domain/model/chain';
import type { Room } from '../../../domain/model/hospital';
import type { Invite } from '../../../domain/model/invite';
import type { LogEntry } from '../../../domain/model/logEntry';
import type { Shift } from '../../../domain/model/shift';
import type { Staff } from '../../../domain/model/staff';
import { getHospitalPath } from '../firebase/paths';
import type { QuerySpec } from '../firebase/types';

export function buildRoomQuery(hospitalId: string): QuerySpec<Room> {
  return { path: getHospitalPath(hospitalId, 'rooms') };
}

export function buildShiftQuery(hospitalId: string, departmentId: string): QuerySpec<Shift> {
  return {
    path: getHospitalPath(hospitalId, 'shifts'),
    where: [['departmentId', '==', departmentId]],
  };
}

export function buildChainStepQuery(hospitalId: string): QuerySpec<ChainStep> {
  return { path: getHospitalPath(hospitalId, 'chainSteps') };
}

export function buildActiveStaffQuery(hospitalId: string): QuerySpec<Staff> {
  return { path: getHospitalPath(hospitalId, 'staff'), where: [['status', '==', 'active']] };
}

export function buildApplicantQuery(hospitalId: string): QuerySpec<Staff> {
  return { path: getHospitalPath(hospitalId, 'staff'), where: [['status', '==', 'pending']] };
}

/** Each reads just enough documents to tell whether a step of the set-up guide is done. */
export function buildSetupQueries(hospitalId: string): {
  room: QuerySpec<Room>;
  staff: QuerySpec<Staff>;
  invite: QuerySpec<Invite>;
  acceptedCall: QuerySpec<LogEntry>;
} {
  return {
    room: { ...buildRoomQuery(hospitalId), where: [['active', '==', true]], limit: 1 },
    staff: { ...buildActiveStaffQuery(hospitalId), limit: 2 },
    invite: { path: getHospitalPath(hospitalId, 'invites'), limit: 1 },
    acceptedCall: {
      path: getHospitalPath(hospitalId, 'logEntries'),
      where: [['action', '==', 'call_accepted']],
      limit: 1,
    },
  };
}
