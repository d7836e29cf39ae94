// The importing test file mocks src/services/firebase/database and uses fake timers.
import { act } from '@testing-library/react-native';
import { subSeconds } from 'date-fns/subSeconds';
import type { Device } from '../../domain/model/device';
import type { Staff } from '../../domain/model/staff';
import { SharedPostHost } from '../../src/components/station/SharedPostHost';
import { StationScreen } from '../../src/screens/station/StationScreen';
import { ringingStore, startRinging } from '../../src/services/alerts/ringing';
import { openCallsStore, type OpenCallsState } from '../../src/services/calls/openCallsStore';
import type { ConnectionStatus } from '../../src/services/connection/connectionMonitor';
import { recordConnectionStatus } from '../../src/services/connection/connectionStore';
import { subscribeToDocument, subscribeToQuery } from '../../src/services/firebase/database';
import { getMember, type MemberSession } from '../../src/services/session/sessionStore';
import { startBoard } from '../../src/services/station/startBoard';
import { buildDevice, buildStaff } from './documents';
import { renderWithProviders } from './renderWithProviders';
import { buildStaffSession } from './sessions';
import { setStoreState } from './stores';

interface BoardOptions extends Partial<OpenCallsState> {
  session?: MemberSession;
  staff?: Staff[];
  devices?: Device[];
  jobAgeSeconds?: number;
}

let stopFunctions: (() => void)[] = [];

function stopBoardServices(): void {
  act(() => stopFunctions.splice(0).forEach((stop) => stop()));
}

afterEach(stopBoardServices);

/** Runs the services of `session`, which must be the current one, as a sign-in does. */
export function startBoardServices(session: MemberSession): void {
  const { id } = getMember(session);
  act(() => {
    stopFunctions = [startRinging(session.status === 'staff' ? id : null), startBoard(id)];
  });
}

export function provideStaffAndDevices(staff: Staff[], devices: Device[]): void {
  jest.mocked(subscribeToQuery).mockImplementation(({ path }, observer) => {
    observer.onData(path.endsWith('/staff') ? staff : devices);
    return () => undefined;
  });
}

/** By default a connected board with one reachable nurse on shift and no calls. */
export async function renderBoard({
  session = buildStaffSession(),
  staff = [buildStaff()],
  devices = [buildDevice({ lastSeen: new Date() })],
  jobAgeSeconds = 0,
  ...openCalls
}: BoardOptions = {}) {
  stopBoardServices();
  provideStaffAndDevices(staff, devices);
  jest.mocked(subscribeToDocument).mockImplementation((_path, observer) => {
    observer.onData({ id: 'escalationJob', lastRunAt: subSeconds(new Date(), jobAgeSeconds) });
    return () => undefined;
  });
  recordConnectionStatus('connected');
  setStoreState(openCallsStore, {
    ...openCallsStore.getInitialState(),
    status: 'live',
    ...openCalls,
  });

  const result = renderWithProviders(
    <>
      <StationScreen />
      {session.status === 'sharedPost' && <SharedPostHost />}
    </>,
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
