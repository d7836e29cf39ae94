import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'zustand';
import { isCallUrgent, isCallWaiting } from '../../../domain/calls/status';
import type { BoardFilters } from '../../../domain/station/boardFilters';
import { getMember } from '../../services/session/sessionStore';
import { boardStore, saveBoardFilters, setBoardFocused } from '../../services/station/boardStore';
import { dismissCancelledCall } from '../../services/station/cancelledEmergencies';
import { selectBoardContent } from '../../services/station/openBoard';
import { useConnectionStatus } from '../useConnection';
import { useOpenCalls } from '../useOpenCalls';
import { useMemberSession } from '../useSession';

function reportFocus() {
  setBoardFocused(true);
  return () => setBoardFocused(false);
}

/** What the board shows: the member's departments, the filters and the calls that pass them. */
export function useBoard() {
  useFocusEffect(reportFocus);
  const session = useMemberSession();
  const { filters, cancelledCalls } = useStore(boardStore);
  const { status, calls, testCalls, helpRequests, refusedCalls, reload } = useOpenCalls();
  const connectionStatus = useConnectionStatus();
  const content = selectBoardContent(session, { calls, helpRequests, refusedCalls }, filters);
  const newestAlarm =
    content.visibleCalls.filter(isCallUrgent).filter(isCallWaiting).at(-1) ??
    content.helpRequests.filter((request) => request.status === 'open').at(-1);

  return {
    ...content,
    /** The newest unanswered emergency or help request. */
    alarmId: newestAlarm?.id ?? null,
    /** Unfiltered, since a person is busy wherever their call is. */
    openCalls: calls,
    testCalls: testCalls.filter((call) =>
      content.selectedDepartmentIds.includes(call.departmentId),
    ),
    selectedDepartments: content.departments.filter(({ id }) =>
      content.selectedDepartmentIds.includes(id),
    ),
    filters,
    saveFilters: (nextFilters: BoardFilters) =>
      saveBoardFilters(getMember(session).id, nextFilters),
    cancelledCalls,
    dismissCancelledCall,
    loadStatus: status,
    reload,
    connectionStatus,
    isCurrent: status === 'live' && connectionStatus !== 'lost',
  };
}

export type Board = ReturnType<typeof useBoard>;
