import { AppState, Platform } from 'react-native';
import { isTestCall } from '../../../domain/callPoints/testStatus';
import type { Call } from '../../../domain/model/call';
import { filterBoardCalls, type BoardFilters } from '../../../domain/station/boardFilters';
import { isOutage } from '../../../domain/station/serviceHealth';
import { openCallsStore, type OpenLists } from '../calls/openCallsStore';
import type { Unsubscribe } from '../firebase/types';
import { isAppInBackground, lockScreenStore } from '../lockScreen/lockScreenStore';
import { healthStore } from '../health/healthStore';
import {
  getMemberDepartmentIds,
  isMemberSession,
  sessionStore,
  type MemberSession,
} from '../session/sessionStore';
import { boardStore } from './boardStore';

export function selectBoardContent<BoardCall extends Call>(
  session: MemberSession,
  { calls, helpRequests, refusedCalls }: Omit<OpenLists, 'calls'> & { calls: BoardCall[] },
  filters: BoardFilters,
) {
  const departmentIds = getMemberDepartmentIds(session);
  const { boardCalls, monitoredCalls, ...content } = filterBoardCalls(
    calls,
    departmentIds,
    filters,
  );
  const boardHelpRequests = helpRequests.filter(({ departmentId }) =>
    departmentIds.some((id) => id === departmentId),
  );
  const { all, waiting } = content.countsByStatus;
  return {
    ...content,
    countsByStatus: {
      ...content.countsByStatus,
      all: all + boardHelpRequests.length,
      waiting: waiting + boardHelpRequests.filter(({ status }) => status === 'open').length,
    },
    /**
     * What the board rings for and acknowledges, which must match what the server counts it for:
     * all departments of a shared post, and the selected ones of a personal device.
     */
    monitoredCalls: session.status === 'sharedPost' ? boardCalls : monitoredCalls,
    helpRequests: boardHelpRequests,
    refusedCalls,
    departments: session.departments.filter(({ id }) => departmentIds.includes(id)),
  };
}

/**
 * Null while the board is closed. A shared post has no other alert, so its board is always open. A
 * staff member's is open while it is the focused tab, but not on a phone in the background.
 */
export function getOpenBoard() {
  const { session } = sessionStore.getState();
  const { isFocused, filters, snooze } = boardStore.getState();
  const isPhoneInBackground = Platform.OS !== 'web' && isAppInBackground();
  // A suspended hospital's screen has no board, and so no snooze.
  if (!isMemberSession(session) || session.hospital.isSuspended) return null;
  if (session.status === 'staff' && (!isFocused || isPhoneInBackground)) return null;

  const openCalls = openCallsStore.getState();
  // A call restored from storage may have been answered long ago.
  const lists = openCalls.status === 'restored' ? openCallsStore.getInitialState() : openCalls;
  // A test call is listed on the board, but rings only its tester.
  const calls = lists.calls.filter((call) => !isTestCall(call));
  const outages = healthStore.getState().faults.filter(isOutage);
  return { ...selectBoardContent(session, { ...lists, calls }, filters), outages, snooze };
}

/** Calls `listener` when an input of `getOpenBoard` changes, the open calls and app state included. */
export function subscribeToBoard(listener: () => void): Unsubscribe {
  const stores = [sessionStore, openCallsStore, healthStore, boardStore, lockScreenStore];
  const stopFunctions = stores.map((store) => store.subscribe(listener));
  const appStateSubscription = AppState.addEventListener('change', listener);
  return () => {
    stopFunctions.forEach((stop) => stop());
    appStateSubscription.remove();
  };
}
