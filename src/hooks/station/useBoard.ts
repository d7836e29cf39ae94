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

  return {
    ...filterBoardCalls(calls, departmentIds, filters),
    /** Unfiltered, since a person is busy wherever their call is. */
    openCalls: calls,
    helpRequests: helpRequests.filter(({ departmentId }) => departmentIds.includes(departmentId)),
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
