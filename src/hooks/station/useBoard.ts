import { isCallUrgent, needsAcceptance } from '../../../domain/calls/status';
import { filterBoardCalls, getSelectedDepartmentIds } from '../../../domain/station/boardFilters';
import { getMember } from '../../services/session/sessionStore';
import { useConnectionStatus } from '../useConnection';
import { useOpenCalls } from '../useOpenCalls';
import { useMemberSession } from '../useSession';
import { useBoardFilters } from './useBoardFilters';

/** What the board shows: the member's departments, the filters and the calls that pass them. */
export function useBoard() {
  const session = useMemberSession();
  const { id: memberId, departmentIds } = getMember(session);
  const { filters, saveFilters } = useBoardFilters(memberId);
  const { status, calls, helpRequests, reload } = useOpenCalls();
  const connectionStatus = useConnectionStatus();
  const selectedIds = getSelectedDepartmentIds(departmentIds, filters.hiddenDepartmentIds);
  const departments = session.departments.filter(({ id }) => departmentIds.includes(id));
  const { boardCalls, monitoredCalls, ...filteredCalls } = filterBoardCalls(
    calls,
    departmentIds,
    filters,
  );
  const boardHelpRequests = helpRequests.filter(({ departmentId }) =>
    departmentIds.includes(departmentId),
  );
  const newestAlarm =
    filteredCalls.visibleCalls.filter(isCallUrgent).filter(needsAcceptance).at(-1) ??
    boardHelpRequests.filter((request) => request.status === 'open').at(-1);

  return {
    ...filteredCalls,
    /**
     * What the board rings for and acknowledges, which must match what the server counts it for:
     * all departments of a shared post, and the selected ones of a personal device.
     */
    monitoredCalls: session.status === 'sharedPost' ? boardCalls : monitoredCalls,
    /** The newest unanswered emergency or help request. */
    alarmId: newestAlarm?.id ?? null,
    /** Unfiltered, since a person is busy wherever their call is. */
    openCalls: calls,
    helpRequests: boardHelpRequests,
    departments,
    selectedDepartments: departments.filter(({ id }) => selectedIds.includes(id)),
    filters,
    saveFilters,
    loadStatus: status,
    reload,
    connectionStatus,
    isCurrent: status === 'live' && connectionStatus !== 'lost',
  };
}

export type Board = ReturnType<typeof useBoard>;
