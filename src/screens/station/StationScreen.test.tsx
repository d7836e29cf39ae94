import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { RequestError } from '../../../domain/errors';
import {
  advanceTime,
  getRingingSound,
  renderBoard,
  setConnectionStatus,
  setOpenCalls,
} from '../../../test/support/boardScreen';
import {
  buildCall,
  buildDevice,
  buildHelpRequest,
  buildStaff,
} from '../../../test/support/documents';
import { expectLog } from '../../../test/support/expectLog';
import { pressButton } from '../../../test/support/screenActions';
import * as labels from '../../i18n/callLabels';
import { sendRequest } from '../../services/firebase/requests';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
jest.mock('expo-keep-awake');
jest.useFakeTimers();

const waitingCall = buildCall({ status: 'received' });
const emergency = buildCall({
  id: 'call-2',
  type: 'emergency',
  roomLabel: '211',
  status: 'received',
});

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

describe('cards', () => {
  test('a live board without calls says that all is quiet', async () => {
    await renderBoard();
    expect(screen.getByText('All quiet')).toBeOnTheScreen();
  });

  test.each(['loading', 'restored', 'error'] as const)('a %s board does not', async (status) => {
    await renderBoard({ status });
    expect(screen.queryByText('All quiet')).not.toBeOnTheScreen();
  });

  test('a board whose calls failed to load does not count them as zero', async () => {
    await renderBoard({ status: 'error' });
    expect(screen.getByText('All open –')).toBeOnTheScreen();
  });

  test('a board whose calls failed to load does not claim to be connecting', async () => {
    await renderBoard({ status: 'error' });
    expect(screen.getByText('Not fully working')).toBeOnTheScreen();
  });

  test('a held call names its holder', async () => {
    await renderBoard({ calls: [buildCall({ status: 'coming', holderName: 'Tom' })] });
    expect(screen.getByText('Tom is on the way')).toBeOnTheScreen();
  });

  test('an escalated call says so in words', async () => {
    await renderBoard({ calls: [{ ...waitingCall, escalationStep: 1 }] });
    expect(screen.getByText(/^Escalated/)).toBeOnTheScreen();
  });

  test('an accept that the server did not confirm leaves the call waiting', async () => {
    await renderBoard({ calls: [waitingCall] });
    jest.mocked(sendRequest).mockRejectedValueOnce(new RequestError('unreachable', 'Timeout'));

    await pressButton('Accept: 204 B');

    expect(await screen.findByText('Can’t reach the server, try again')).toBeOnTheScreen();
    expect(screen.getByText('Waiting 1')).toBeOnTheScreen();
  });

  test('a timer tick with 200 open calls renders no card', async () => {
    const calls = Array.from({ length: 200 }, (_, index) => ({
      ...waitingCall,
      id: `call-${index}`,
      groupCallIds: [`call-${index}`],
      createdAt: new Date(),
    }));
    await renderBoard({ calls });
    const getCallTitle = jest.spyOn(labels, 'getCallTitle');

    await advanceTime(3000);

    expect(screen.getAllByText('00:03').length).toBeGreaterThan(1);
    expect(getCallTitle).not.toHaveBeenCalled();
  });

  test('the status filter is kept for the next start', async () => {
    const { unmount } = await renderBoard();
    fireEvent.press(screen.getByRole('radio', { name: 'Accepted 0' }));
    unmount();

    await renderBoard({ calls: [waitingCall] });

    expect(screen.getByText('1 waiting call is hidden by the filters.')).toBeOnTheScreen();
  });
});

describe('sound', () => {
  test('rings for a waiting call until somebody accepts it', async () => {
    await renderBoard({ calls: [waitingCall] });
    expect(getRingingSound()).toBe('regular');

    setOpenCalls({ calls: [{ ...waitingCall, status: 'accepted' }] });
    expect(getRingingSound()).toBeNull();
  });

  test('rings for an open help request', async () => {
    await renderBoard({ helpRequests: [buildHelpRequest({ level: 'critical_all' })] });
    expect(getRingingSound()).toBe('emergency');
  });

  test('does not ring for a call that was restored from storage', async () => {
    await renderBoard({ status: 'restored', calls: [emergency] });
    expect(getRingingSound()).toBeNull();
  });

  test('a snooze silences a regular call for one minute', async () => {
    await renderBoard({ calls: [waitingCall] });

    await pressButton('Snooze 1 min');
    await advanceTime(59_000);
    expect(getRingingSound()).toBeNull();

    await advanceTime(1000);
    expect(getRingingSound()).toBe('regular');
  });

  test.each([
    ['a new emergency', [waitingCall, emergency], 'emergency'],
    ['an upgrade to an emergency', [{ ...waitingCall, type: 'emergency' as const }], 'emergency'],
    ['an escalation', [{ ...waitingCall, escalationStep: 1 }], 'regular_loud'],
    ['another regular call', [waitingCall, buildCall({ id: 'call-3' })], 'regular'],
  ])('%s sounds during a snooze', async (_title, calls, sound) => {
    await renderBoard({ calls: [waitingCall] });
    await pressButton('Snooze 1 min');

    setOpenCalls({ calls });

    expect(getRingingSound()).toBe(sound);
  });

  test('an emergency offers no snooze', async () => {
    await renderBoard({ calls: [emergency] });
    expect(screen.queryByRole('button', { name: /Snooze/ })).not.toBeOnTheScreen();
  });

  test('a new emergency sounds while an outage is snoozed', async () => {
    await renderBoard();
    setConnectionStatus('lost');
    await pressButton('Snooze 5 min');

    setOpenCalls({ calls: [emergency] });

    expect(getRingingSound()).toBe('emergency');
  });

  test('an emergency that was snoozed during an outage sounds on reconnection', async () => {
    await renderBoard({ calls: [emergency] });
    setConnectionStatus('lost');
    await pressButton('Snooze 5 min');
    expect(getRingingSound()).toBeNull();

    setConnectionStatus('connected');

    expect(getRingingSound()).toBe('emergency');
  });

  test('stops when the board closes', async () => {
    const { unmount } = await renderBoard({ calls: [emergency] });
    unmount();
    expect(getRingingSound()).toBeNull();
  });
});

describe('delivery', () => {
  const acknowledgement = ['handleCallRequest', 'acknowledgeCalls', { callIds: ['call-1'] }];

  test('a failed acknowledgement is repeated', async () => {
    jest.mocked(sendRequest).mockRejectedValueOnce(new RequestError('unreachable', 'Timeout'));
    expectLog(/acknowledgeCalls failed/);
    await renderBoard({ calls: [buildCall()] });

    await advanceTime(2000);

    expect(jest.mocked(sendRequest).mock.calls).toEqual([acknowledgement, acknowledgement]);
  });

  test('a call that was restored from storage is not acknowledged', async () => {
    await renderBoard({ status: 'restored', calls: [buildCall()] });
    expect(sendRequest).not.toHaveBeenCalled();
  });
});

describe('warnings', () => {
  test('a lost connection shows the banner, sounds, and does not say that all is quiet', async () => {
    await renderBoard();

    setConnectionStatus('lost');

    expect(screen.getByText('Connection lost — data may be stale')).toBeOnTheScreen();
    expect(getRingingSound()).toBe('connection_lost');
    expect(screen.queryByText('All quiet')).not.toBeOnTheScreen();
  });

  test('warns when nobody is on shift', async () => {
    await renderBoard({ staff: [buildStaff({ onShift: false })] });
    expect(screen.getByText('Nobody is on shift in Cardiology')).toBeOnTheScreen();
  });

  test('the roster tells how long a phone has been offline', async () => {
    await renderBoard({ devices: [buildDevice({ lastSeen: new Date(Date.now() - 180_000) })] });

    await pressButton('On shift 1 · 1 offline');

    expect(screen.getByText('Phone offline 3 min')).toBeOnTheScreen();
  });
});
