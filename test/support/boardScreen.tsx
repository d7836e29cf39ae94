// The importing test file mocks src/services/firebase/database and uses fake timers.
import { act } from '@testing-library/react-native';
import type { Call } from '../../domain/model/call';
import type { Device } from '../../domain/model/device';
import type { Staff } from '../../domain/model/staff';
import { BoardAlertBanner } from '../../src/components/station/BoardAlertBanner';
import { SharedPostHost } from '../../src/components/station/SharedPostHost';
import { ScreenBannerContext } from '../../src/context/ScreenBannerContext';
import { StationScreen } from '../../src/screens/station/StationScreen';
import { ringingStore, startRinging } from '../../src/services/alerts/ringing';
import { openCallsStore, type OpenCallsState } from '../../src/services/calls/openCallsStore';
import * as bedLists from '../../src/services/careTeams/bedLists';
import type { ConnectionStatus } from '../../src/services/connection/connectionMonitor';
import { recordConnectionStatus } from '../../src/services/connection/connectionStore';
import { subscribeToQuery } from '../../src/services/firebase/database';
import type { QuerySpec } from '../../src/services/firebase/types';
import { startHealth } from '../../src/services/health/startHealth';
import { getMember, type MemberSession } from '../../src/services/session/sessionStore';
import { startBoard } from '../../src/services/station/startBoard';
import { buildDevice, buildStaff } from './documents';
import { provideJobHeartbeat } from './jobHeartbeat';
import { applyQueryFilters } from './queryFilters';
import { renderWithProviders } from './renderWithProviders';
import { buildStaffSession } from './sessions';
import { setStoreState } from './stores';

interface BoardOptions extends Partial<OpenCallsState> {
  session?: MemberSession;
  staff?: Staff[];
  devices?: Device[];
  beds?: bedLists.DepartmentBed[];
}

let stopFunctions: (() => void)[] = [];

function stopBoardServices(): void {
  act(() => stopFunctions.splice(0).forEach((stop) => stop()));
}

afterEach(stopBoardServices);

/** Runs the services of `session`, which must be the current one, as a sign-in does. */
export function startBoardServices(session: MemberSession): void {
  const { id } = getMember(session);
  provideJobHeartbeat();
  act(() => {
    stopFunctions = [
      startRinging(session.status === 'staff' ? id : null),
      startBoard(id),
      startHealth(),
    ];
  });
}

export function provideStaffAndDevices(staff: Staff[], devices: Device[]): void {
  jest.mocked(subscribeToQuery).mockImplementation(({ path }, observer) => {
    if (path.endsWith('/staff')) observer.onData(staff);
    else observer.onData(path.endsWith('/devices') ? devices : []);
    return () => undefined;
  });
}

/** By default a connected board with one reachable nurse on shift and no calls. */
export async function renderBoard({
  session = buildStaffSession(),
  staff = [buildStaff()],
  devices = [buildDevice({ lastSeen: new Date() })],
  beds = [],
  ...openCalls
}: BoardOptions = {}) {
  stopBoardServices();
  provideStaffAndDevices(staff, devices);
  jest.spyOn(bedLists, 'loadBeds').mockResolvedValue(beds);
  recordConnectionStatus('connected');
  setStoreState(openCallsStore, {
    ...openCallsStore.getInitialState(),
    status: 'live',
    ...openCalls,
  });

  const result = renderWithProviders(
    <ScreenBannerContext value={<BoardAlertBanner />}>
      <StationScreen />
      {session.status === 'sharedPost' && <SharedPostHost />}
    </ScreenBannerContext>,
    { session },
  );
  startBoardServices(session);
  await advanceTime(100);
  return result;
}

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setOpenCalls(state: Partial<OpenCallsState>): void {
  act(() => setStoreState(openCallsStore, state));
}

export function setConnectionStatus(status: ConnectionStatus): void {
  act(() => recordConnectionStatus(status));
}

export function getRingingSound() {
  return ringingStore.getState().sound;
}

/** The query and observer of the latest listener on the collection `name`. */
function getListener(name: string) {
  const calls = jest.mocked(subscribeToQuery).mock.calls;
  return calls.findLast(([{ path }]) => path.endsWith(`/${name}`))!;
}

export function getQueryObserver(name: 'devices' | 'bedsideDevices') {
  return getListener(name)[1];
}

/** Reports those of `calls` that the board's query selects, as cancelled just now. */
export function setCancelledCalls(calls: Call[]): void {
  const [spec, observer] = getListener('calls');
  const cancelledCalls = calls.map((call) => ({ ...call, statusChangedAt: new Date() }));
  act(() => observer.onData(applyQueryFilters(spec as QuerySpec<Call>, cancelledCalls)));
}
