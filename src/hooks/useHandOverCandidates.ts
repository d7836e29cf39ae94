import type { Call } from '../../domain/model/call';
import { buildColleagueQuery } from '../services/staff/colleagueQueries';
import { useLiveQuery } from './useLiveData';
import { useOpenCalls } from './useOpenCalls';

/** The on-shift colleagues of the call's department, the least busy first. */
export function useHandOverCandidates(call: Call) {
  const colleagues = useLiveQuery(buildColleagueQuery(call.hospitalId, [call.departmentId]));
  const { calls } = useOpenCalls();
  const candidates = (colleagues.data ?? [])
    .filter((staff) => staff.onShift && staff.id !== call.holderStaffId)
    .map((staff) => ({
      staff,
      callCount: calls.filter(({ holderStaffId }) => holderStaffId === staff.id).length,
    }))
    .sort(
      (first, second) =>
        first.callCount - second.callCount ||
        first.staff.displayName.localeCompare(second.staff.displayName),
    );
  return { status: colleagues.status, retry: colleagues.retry, candidates };
}
