import {
  buildShiftRoster,
  findUnstaffedDepartmentIds,
  isEscalationJobStale,
} from '../../../domain/station/shiftRoster';
import { buildColleagueDeviceQuery } from '../../services/device/devices';
import { buildColleagueQuery } from '../../services/staff/staff';
import { ESCALATION_JOB_REF } from '../../services/station/escalationJob';
import { useLastConfirmedTime } from '../useConnection';
import { useLiveDocument, useLiveQuery } from '../useLiveData';
import { useMemberSession } from '../useSession';
import type { Board } from './useBoard';

/**
 * Heartbeats are compared with the board's own last confirmed one, not with the current time.
 * During the board's own outage, nobody else then appears to have gone offline.
 */
export function useShiftRoster({ selectedDepartments, openCalls, connectionStatus }: Board) {
  const { hospital } = useMemberSession();
  const confirmedAt = useLastConfirmedTime();
  const departmentIds = selectedDepartments.map(({ id }) => id);
  const colleagues = useLiveQuery(
    departmentIds.length > 0 ? buildColleagueQuery(hospital.id, departmentIds) : null,
  );
  const jobHeartbeat = useLiveDocument(ESCALATION_JOB_REF);

  const onShiftStaff = colleagues.data?.filter(({ onShift }) => onShift) ?? [];
  const devices = useLiveQuery(buildColleagueDeviceQuery(hospital.id, departmentIds));
  const isReady =
    colleagues.status === 'ready' && devices.status === 'ready' && confirmedAt !== null;
  const unstaffedIds = isReady ? findUnstaffedDepartmentIds(departmentIds, onShiftStaff) : [];

  return {
    /** Null until the staff and their devices have loaded. */
    entries: isReady ? buildShiftRoster(onShiftStaff, devices.data, openCalls, confirmedAt) : null,
    hasFailed:
      colleagues.status === 'error' || devices.status === 'error' || connectionStatus === 'lost',
    confirmedAt,
    unstaffedDepartments: selectedDepartments.filter(({ id }) => unstaffedIds.includes(id)),
    isEscalationStopped:
      jobHeartbeat.status === 'ready' &&
      confirmedAt !== null &&
      isEscalationJobStale(jobHeartbeat.data, confirmedAt),
  };
}

export type ShiftRoster = ReturnType<typeof useShiftRoster>;
