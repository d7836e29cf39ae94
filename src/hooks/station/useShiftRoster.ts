import { useEffect, useState } from 'react';
import type { JobHeartbeat } from '../../../domain/model/alert';
import type { Device } from '../../../domain/model/device';
import {
  buildShiftRoster,
  findUnstaffedDepartmentIds,
  isEscalationJobStale,
} from '../../../domain/station/shiftRoster';
import { buildColleagueQuery } from '../../services/staff/colleagueQueries';
import { ESCALATION_JOB_PATH, subscribeToStaffDevices } from '../../services/station/deviceQueries';
import { useLastConfirmedTime } from '../useConnection';
import { useLiveDocument, useLiveQuery } from '../useLiveData';
import { useMemberSession } from '../useSession';
import type { Board } from './useBoard';

/** Returns the ids with the devices, since the result lags behind a change of `staffIds`. */
function useStaffDevices(hospitalId: string, staffIds: string[]) {
  const [result, setResult] = useState({ staffIds: [] as string[], devices: [] as Device[] });
  const joinedIds = staffIds.join();

  useEffect(() => {
    if (joinedIds === '') return;
    const ids = joinedIds.split(',');
    return subscribeToStaffDevices(hospitalId, ids, {
      onData: (devices) => setResult({ staffIds: ids, devices }),
      onError: (error) => console.warn('The listener on staff devices failed', error),
    });
  }, [hospitalId, joinedIds]);

  return result;
}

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
  const jobHeartbeat = useLiveDocument<JobHeartbeat>(ESCALATION_JOB_PATH);

  const onShiftStaff = colleagues.data?.filter(({ onShift }) => onShift) ?? [];
  const { staffIds, devices } = useStaffDevices(
    hospital.id,
    onShiftStaff.map(({ id }) => id),
  );
  const knownStaff = onShiftStaff.filter(({ id }) => staffIds.includes(id));
  const isReady =
    colleagues.status === 'ready' &&
    confirmedAt !== null &&
    (knownStaff.length > 0 || onShiftStaff.length === 0);
  const unstaffedIds = isReady ? findUnstaffedDepartmentIds(departmentIds, onShiftStaff) : [];

  return {
    /** Null until the staff and their devices have loaded. */
    entries: isReady ? buildShiftRoster(knownStaff, devices, openCalls, confirmedAt) : null,
    hasFailed: colleagues.status === 'error' || connectionStatus === 'lost',
    confirmedAt,
    unstaffedDepartments: selectedDepartments.filter(({ id }) => unstaffedIds.includes(id)),
    isEscalationStopped:
      jobHeartbeat.status === 'ready' &&
      confirmedAt !== null &&
      isEscalationJobStale(jobHeartbeat.data, confirmedAt),
  };
}

export type ShiftRoster = ReturnType<typeof useShiftRoster>;
