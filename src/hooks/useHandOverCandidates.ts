import { sortBy } from 'es-toolkit';
import type { Call } from '../../domain/model/call';
import type { Staff } from '../../domain/model/staff';
import { buildShiftRoster } from '../../domain/station/shiftRoster';
import { getServerTime } from '../services/serverClock';
import { buildColleagueQuery } from '../services/staff/staff';
import { useLiveQuery } from './useLiveData';
import { useOpenCalls } from './useOpenCalls';
import { useStaffDevices } from './useStaffDevices';

export interface HandOverCandidate {
  staff: Staff;
  callCount: number;
  isOffline: boolean;
}

/** The on-shift colleagues of the call's department: reachable first, then the least busy. */
export function useHandOverCandidates(call: Call) {
  const colleagues = useLiveQuery(buildColleagueQuery(call.hospitalId, [call.departmentId]));
  const { calls } = useOpenCalls();
  const onShiftStaff = (colleagues.data ?? []).filter(
    ({ id, onShift }) => onShift && id !== call.holderStaffId,
  );
  const { staffIds, devices } = useStaffDevices(
    call.hospitalId,
    onShiftStaff.map(({ id }) => id),
  );
  const candidates = buildShiftRoster(onShiftStaff, devices, calls, getServerTime()).map(
    ({ staff, isOnline }): HandOverCandidate => ({
      staff,
      callCount: calls.filter(({ holderStaffId }) => holderStaffId === staff.id).length,
      isOffline: staffIds.includes(staff.id) && !isOnline,
    }),
  );
  return {
    status: colleagues.status,
    retry: colleagues.retry,
    candidates: sortBy(candidates, ['isOffline', 'callCount']),
  };
}
