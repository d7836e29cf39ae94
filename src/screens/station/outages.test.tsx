import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { subSeconds } from 'date-fns/subSeconds';
import { RequestError } from '../../../domain/errors';
import {
  advanceTime,
  getQueryObserver,
  getRingingSound,
  renderBoard,
  setCancelledCalls,
  setConnectionStatus,
} from '../../../test/support/boardScreen';
import { buildCall, buildStaff } from '../../../test/support/documents';
import { deliverJobHeartbeat } from '../../../test/support/jobHeartbeat';
import { pressButton } from '../../../test/support/screenActions';
import { setAudioBlocked } from '../../services/audio/audioStore';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
jest.mock('expo-keep-awake');
jest.useFakeTimers();

const ESCALATION_WARNING = 'Escalation isn’t running';

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

describe('a failing service', () => {
  test.each([
    ['callFunction', 'Calls can’t be sent or accepted'],
    ['auth', 'The sign-in service isn’t working'],
    ['site', 'The patients’ page isn’t loading'],
  ] as const)(
    '%s is named and sounds, in place of "Live" and "All quiet"',
    async (service, title) => {
      await renderBoard();
      expect(screen.getByText('Live')).toBeOnTheScreen();

      act(() => deliverJobHeartbeat({ failingServices: [service] }));

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(getRingingSound()).toBe('connection_lost');
      expect(screen.queryByText(/^(Live|All quiet)$/)).not.toBeOnTheScreen();
    },
  );

  test('sounds again if it returns during its snooze', async () => {
    await renderBoard();
    act(() => deliverJobHeartbeat({ failingServices: ['site'] }));
    await pressButton('Snooze 5 min');
    expect(getRingingSound()).toBeNull();

    act(() => deliverJobHeartbeat());
    act(() => deliverJobHeartbeat({ failingServices: ['site'] }));

    expect(getRingingSound()).toBe('connection_lost');
  });

  test('a board that cannot sound is not "Live"', async () => {
    await renderBoard();

    act(() => setAudioBlocked(true));

    expect(screen.queryByText('Live')).not.toBeOnTheScreen();
    act(() => setAudioBlocked(false));
  });
});

describe('escalation', () => {
  test('a stopped job is named and sounds', async () => {
    await renderBoard();

    act(() => deliverJobHeartbeat({ lastRunAt: subSeconds(new Date(), 300) }));
    await advanceTime(1000);

    expect(screen.getByText(ESCALATION_WARNING)).toBeOnTheScreen();
    expect(getRingingSound()).toBe('connection_lost');
  });

  test('an overdue call is named although the heartbeat is current', async () => {
    await renderBoard({ calls: [buildCall({ nextEscalationAt: subSeconds(new Date(), 16) })] });

    await advanceTime(1000);

    expect(screen.getByText(ESCALATION_WARNING)).toBeOnTheScreen();
  });

  test("is not blamed when its heartbeat arrives just after the board's own outage", async () => {
    await renderBoard();
    setConnectionStatus('lost');
    await advanceTime(300_000);

    setConnectionStatus('connected');
    await advanceTime(100);

    expect(screen.queryByText(ESCALATION_WARNING)).not.toBeOnTheScreen();
  });
});

describe('a failed listener on devices', () => {
  async function renderWithoutDevices() {
    await renderBoard({ staff: [buildStaff({ onShift: false })] });
    act(() => getQueryObserver('devices').onError(new RequestError('forbidden', 'Denied')));
  }

  test('gives the roster an error state', async () => {
    await renderWithoutDevices();
    await pressButton('On shift');
    expect(screen.getByText('Who is on shift can’t be loaded.')).toBeOnTheScreen();
  });

  test('does not suppress the staffing warning', async () => {
    await renderWithoutDevices();
    expect(screen.getByText('Nobody is on shift in Cardiology')).toBeOnTheScreen();
  });
});

describe('a cancelled call that the board never listed', () => {
  const emergency = buildCall({
    type: 'emergency',
    roomLabel: '211',
    status: 'cancelled',
    statusActorId: null,
  });
  const queryNotices = () => screen.queryAllByText('Emergency in 211 was cancelled');

  test.each([
    ['leaves a notice if it was an emergency', emergency, 1],
    ['leaves none if it was a regular call', { ...emergency, type: 'regular' as const }, 0],
    ['leaves none for the person who cancelled it', { ...emergency, statusActorId: 'staff-1' }, 0],
  ])('%s', async (_title, call, noticeCount) => {
    await renderBoard();
    setCancelledCalls([call]);
    expect(queryNotices()).toHaveLength(noticeCount);
  });

  test('stays dismissed after a restart', async () => {
    const { unmount } = await renderBoard();
    setCancelledCalls([emergency]);
    await pressButton('Emergency in 211 was cancelled');
    await pressButton('Dismiss');
    unmount();

    await renderBoard();
    setCancelledCalls([emergency]);

    expect(queryNotices()).toHaveLength(0);
  });
});
