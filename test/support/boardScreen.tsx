// The importing test file mocks src/services/firebase/database and uses fake timers.
import { act } from '@testing-library/react-native';
import { subSeconds } from 'date-fns/subSeconds';
import type { Device } from '../../domain/model/device';
import type { Staff } from '../../domain/model/staff';
import { SharedPostHost } from '../../src/components/station/SharedPostHost';
import { StationScreen } from '../../src/screens/station/StationScreen';
import { useAudioStore } from '../../src/services/audio/audioStore';
import { openCallsStore, type OpenCallsState } from '../../src/services/calls/openCallsStore';
import type { ConnectionStatus } from '../../src/services/connection/connectionMonitor';
import { connectionStore } from '../../src/services/connection/connectionStore';
import { subscribeToDocument, subscribeToQuery } from '../../src/services/firebase/database';
import type { MemberSession } from '../../src/services/session/sessionStore';
import { buildDevice, buildStaff } from './documents';
import { renderWithProviders } from './renderWithProviders';

interface BoardOptions extends Partial<OpenCallsState> {
  session?: MemberSession;
  staff?: Staff[];
  devices?: Device[];
  jobAgeSeconds?: number;
}

export function provideStaffAndDevices(staff: Staff[], devices: Device[]): void {
  jest.mocked(subscribeToQuery).mockImplementation(({ path }, observer) => {
    observer.onData(path.endsWith('/staff') ? staff : devices);
    return () => undefined;
  });
}

/** By default a connected board with one reachable nurse on shift and no calls. */
export async function renderBoard({
  session,
  staff = [buildStaff()],
  devices = [buildDevice({ lastSeen: new Date() })],
  jobAgeSeconds = 0,
  ...openCalls
}: BoardOptions = {}) {
  provideStaffAndDevices(staff, devices);
  jest.mocked(subscribeToDocument).mockImplementation((_path, observer) => {
    observer.onData({ id: 'escalationJob', lastRunAt: subSeconds(new Date(), jobAgeSeconds) });
    return () => undefined;
  });
  connectionStore.setState({ status: 'connected', lastConfirmedAt: new Date() });
  openCallsStore.setState({ ...openCallsStore.getInitialState(), status: 'live', ...openCalls });

  const result = renderWithProviders(
    <>
      <StationScreen />
      {session?.status === 'sharedPost' && <SharedPostHost />}
    </>,
    { session },
  );
  await advanceTime(100);
  return result;
}

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setOpenCalls(state: Partial<OpenCallsState>): void {
  act(() => openCallsStore.setState(state));
}

export function setConnectionStatus(status: ConnectionStatus): void {
  act(() => connectionStore.setState({ status }));
}

export function getRingingSound() {
  return useAudioStore.getState().ringingSound;
}
