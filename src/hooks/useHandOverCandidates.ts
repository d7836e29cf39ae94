import { sortBy } from 'es-toolkit';
import { isOnBreak } from '../../domain/careTeams/breaks';
import type { Call } from '../../domain/model/call';
import type { Staff } from '../../domain/model/staff';
import { isOnShiftIn } from '../../domain/shifts/shiftStatus';
import { buildShiftRoster } from '../../domain/station/shiftRoster';
import { buildColleagueDeviceQuery } from '../services/device/devices';
import { getServerTime } from '../services/serverClock';
import { getMemberDepartmentIds } from '../services/session/sessionStore';
import { buildColleagueQuery } from '../services/staff/staff';
import { useLiveQuery } from './useLiveData';
import { useOpenCalls } from './useOpenCalls';
import { useMemberSession, useOwnStaffId } from './useSession';

export interface HandOverCandidate {
  staff: Staff;
  callCount: number;
  isOffline: boolean;
  /** Null unless a break is running. */
  breakEndsAt: Date | null;
}

/** The on-shift colleagues of the call's department: reachable and working first, then the least busy. */
export function useHandOverCandidates(call: Call) {
  const colleagues = useLiveQuery(buildColleagueQuery(call.hospitalId, [call.departmentId]));
  const { calls } = useOpenCalls();
  const excludedIds = [call.holderStaffId, useOwnStaffId()];
  const onShiftStaff = (colleagues.data ?? []).filter(
    (member) => isOnShiftIn(member, call.departmentId) && !excludedIds.includes(member.id),
  );
  // A holder from another department cannot read these devices, and sees nobody as offline.
  const isMember = getMemberDepartmentIds(useMemberSession()).includes(call.departmentId);
  const devices = useLiveQuery(
    buildColleagueDeviceQuery(call.hospitalId, isMember ? [call.departmentId] : []),
  );
  const candidates = buildShiftRoster(onShiftStaff, devices.data ?? [], calls, getServerTime()).map(
    ({ staff, isOnline }): HandOverCandidate => ({
      staff,
      callCount: calls.filter(({ holderStaffId }) => holderStaffId === staff.id).length,
      isOffline: isMember && devices.status === 'ready' && !isOnline,
      breakEndsAt: isOnBreak(staff, getServerTime()) ? staff.breakEndsAt : null,
    }),
  );
  return {
    status: colleagues.status,
    retry: colleagues.retry,
    candidates: sortBy(candidates, [
      'isOffline',
      ({ breakEndsAt }) => breakEndsAt !== null,
      'callCount',
    ]),
  };
}
