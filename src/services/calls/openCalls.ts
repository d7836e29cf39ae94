import { isEqual, omit, sortBy, throttle } from 'es-toolkit';
import superjson from 'superjson';
import * as v from 'valibot';
import { compareCalls } from '../../../domain/calls/status';
import { callSchema } from '../../../domain/model/call';
import { helpRequestSchema } from '../../../domain/model/helpRequest';
import { refusedCallSchema } from '../../../domain/model/refusedCall';
import { subscribeToQueryUnion } from '../firebase/queryUnion';
import type { Observer, Unsubscribe } from '../firebase/types';
import {
  getMember,
  getMemberDepartmentIds,
  getMemberSession,
  isMemberSession,
  sessionStore,
  type MemberSession,
} from '../session/sessionStore';
import { createStoredValue } from '../storage/storedValue';
import {
  buildOpenCallQueries,
  buildOpenHelpRequestQueries,
  buildRefusedCallQueries,
  type CallScope,
} from './openCallQueries';
import {
  markOpenCallsFailed,
  openCallsStore,
  receiveOpenLists,
  resetOpenCalls,
  restoreOpenLists,
  type OpenCallsState,
  type OpenLists,
} from './openCallsStore';

const LIST_COUNT = 3;
const STORE_INTERVAL_MS = 2_000;

const storedLists = createStoredValue(
  'wardlight.openCalls.v1',
  v.object({
    memberId: v.string(),
    calls: v.array(callSchema),
    helpRequests: v.array(helpRequestSchema),
    refusedCalls: v.optional(v.array(refusedCallSchema), []),
    updatedAt: v.nullable(v.date()),
  }),
  superjson,
);

function getScope(session: MemberSession): CallScope {
  return {
    hospitalId: session.hospital.id,
    departmentIds: getMemberDepartmentIds(session),
    staffId: session.status === 'staff' ? session.staff.id : null,
  };
}

function subscribeToScope(scope: CallScope): Unsubscribe {
  const liveListNames = new Set<keyof OpenLists>();

  function createObserver<Name extends keyof OpenLists>(
    name: Name,
    sortList: (list: OpenLists[Name]) => OpenLists[Name],
  ): Observer<OpenLists[Name]> {
    return {
      onData: (list) => {
        liveListNames.add(name);
        receiveOpenLists({ [name]: sortList(list) }, liveListNames.size === LIST_COUNT);
      },
      onError: () => {
        liveListNames.delete(name);
        markOpenCallsFailed();
      },
    };
  }

  const stopCalls = subscribeToQueryUnion(
    buildOpenCallQueries(scope),
    createObserver('calls', (calls) => calls.sort(compareCalls)),
  );
  const stopHelpRequests = subscribeToQueryUnion(
    buildOpenHelpRequestQueries(scope),
    createObserver('helpRequests', (requests) =>
      requests.sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime()),
    ),
  );
  const stopRefusedCalls = subscribeToQueryUnion(
    buildRefusedCallQueries(scope),
    createObserver('refusedCalls', (refusedCalls) =>
      sortBy(refusedCalls, [({ type }) => Number(type === 'regular'), 'refusedAt']),
    ),
  );
  return () => {
    stopRefusedCalls();
    stopCalls();
    stopHelpRequests();
  };
}

/** Restores the member's last lists and stores each change. Stopping erases them. */
function startPersistence(memberId: string): Unsubscribe {
  let isActive = true;
  void storedLists.read().then((stored) => {
    if (!isActive || stored?.memberId !== memberId) return;
    restoreOpenLists(omit(stored, ['memberId']));
  });

  const storeLists = throttle(({ status, ...lists }: OpenCallsState) => {
    if (status === 'live') storedLists.write({ memberId, ...lists });
  }, STORE_INTERVAL_MS);
  const stopWatching = openCallsStore.subscribe(storeLists);

  return () => {
    isActive = false;
    stopWatching();
    storeLists.cancel();
    storedLists.clear();
  };
}

let stopListeners: Unsubscribe | undefined;

/** Replaces the listeners, for a retry or after the member's departments changed. */
export function reloadOpenCalls(): void {
  stopListeners?.();
  stopListeners = subscribeToScope(getScope(getMemberSession()));
}

export function startOpenCalls(): Unsubscribe {
  const stopPersistence = startPersistence(getMember(getMemberSession()).id);
  reloadOpenCalls();
  const stopWatchingScope = sessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (!isMemberSession(session) || !isMemberSession(previousSession)) return;
    if (!isEqual(getScope(session), getScope(previousSession))) reloadOpenCalls();
  });

  return () => {
    stopWatchingScope();
    stopListeners?.();
    stopPersistence();
    resetOpenCalls();
  };
}
