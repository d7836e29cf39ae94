import { compareCalls, isAwaitingArrival, isCallUrgent, isCallWaiting } from '../calls/status';
import type { Call } from '../model/call';

export const STATUS_FILTERS = ['all', 'waiting', 'accepted', 'with_patient'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export interface BoardFilters {
  status: StatusFilter;
  /** Stored as exclusions, so that a department that the board gains later is shown. */
  hiddenDepartmentIds: string[];
}

export const DEFAULT_BOARD_FILTERS: BoardFilters = { status: 'all', hiddenDepartmentIds: [] };

interface BoardCalls<BoardCall> {
  selectedDepartmentIds: string[];
  /** The calls of all the board's departments. */
  boardCalls: BoardCall[];
  /** The calls of the selected departments, and every emergency. */
  monitoredCalls: BoardCall[];
  /** The monitored calls that pass the status filter, in display order. */
  visibleCalls: BoardCall[];
  countsByStatus: Record<StatusFilter, number>;
  hiddenWaitingCount: number;
}

type FilterableCall = Pick<Call, 'type' | 'status' | 'departmentId' | 'createdAt'>;

/** Falls back to all departments if the exclusions would leave none. */
export function getSelectedDepartmentIds(
  boardDepartmentIds: string[],
  hiddenDepartmentIds: string[],
): string[] {
  const selectedIds = boardDepartmentIds.filter((id) => !hiddenDepartmentIds.includes(id));
  return selectedIds.length > 0 ? selectedIds : boardDepartmentIds;
}

function matchesStatus(call: FilterableCall, filter: StatusFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'waiting':
      return isCallWaiting(call);
    case 'accepted':
      return isAwaitingArrival(call);
    case 'with_patient':
      return call.status === 'with_patient';
  }
}

/** No filter hides an emergency in `boardDepartmentIds`. */
export function filterBoardCalls<BoardCall extends FilterableCall>(
  openCalls: BoardCall[],
  boardDepartmentIds: string[],
  filters: BoardFilters,
): BoardCalls<BoardCall> {
  const selectedIds = getSelectedDepartmentIds(boardDepartmentIds, filters.hiddenDepartmentIds);
  const boardCalls = openCalls.filter((call) => boardDepartmentIds.includes(call.departmentId));
  const monitoredCalls = boardCalls.filter(
    (call) => isCallUrgent(call) || selectedIds.includes(call.departmentId),
  );
  const visibleCalls = monitoredCalls
    .filter((call) => isCallUrgent(call) || matchesStatus(call, filters.status))
    .sort(compareCalls);
  const countCalls = (filter: StatusFilter) =>
    monitoredCalls.filter((call) => matchesStatus(call, filter)).length;

  return {
    selectedDepartmentIds: selectedIds,
    boardCalls,
    monitoredCalls,
    visibleCalls,
    countsByStatus: {
      all: countCalls('all'),
      waiting: countCalls('waiting'),
      accepted: countCalls('accepted'),
      with_patient: countCalls('with_patient'),
    },
    hiddenWaitingCount:
      boardCalls.filter(isCallWaiting).length - visibleCalls.filter(isCallWaiting).length,
  };
}
