import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import {
  advanceTime,
  getRingingSound,
  renderBoard,
  setCancelledCalls,
  setConnectionStatus,
} from '../../../test/support/boardScreen';
import {
  buildCall,
  buildDevice,
  buildHelpRequest,
  buildRefusedCall,
  buildStaff,
} from '../../../test/support/documents';
import { pressButton } from '../../../test/support/screenActions';
import { buildSharedPostSession } from '../../../test/support/sessions';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
jest.mock('expo-keep-awake');
jest.useFakeTimers();

const BEDS = [
  { id: 'room-1', label: '204 B', departmentId: 'department-1' },
  { id: 'room-2', label: '205', departmentId: 'department-1' },
];
const MARIA = buildStaff({
  bedAssignments: [{ departmentId: 'department-1', roomIds: ['room-1'], endedAt: null }],
});
const TOM_RESPONDER = { staffId: 'staff-2', name: 'Tom', roleIds: ['nurse'] };

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

describe('calls', () => {
  test('a new call comes before six held ones', async () => {
    const heldCalls = Array.from({ length: 6 }, (_, index) =>
      buildCall({ id: `held-${index}`, status: 'coming', holderName: 'Tom' }),
    );
    const newCall = buildCall({ status: 'received', roomLabel: '211', createdAt: new Date() });

    await renderBoard({ calls: [...heldCalls, newCall] });

    expect(screen.getAllByTestId('board-call')[0]).toHaveTextContent(/211/);
  });

  test('a waiting card names who is being rung', async () => {
    await renderBoard({ calls: [buildCall({ status: 'received', ringingStaffIds: ['staff-1'] })] });
    expect(screen.getByText('Ringing Maria Santos')).toBeOnTheScreen();
  });

  test('the calls that do not fit are counted', async () => {
    const calls = Array.from({ length: 60 }, (_, index) =>
      buildCall({ id: `call-${index}`, status: 'received' }),
    );
    await renderBoard({ calls });

    await advanceTime(1000);

    expect(screen.getByText(/^Off screen: (\d+) · Waiting \1$/)).toBeOnTheScreen();
  });

  test('an open help request is counted as waiting', async () => {
    await renderBoard({ helpRequests: [buildHelpRequest()] });
    expect(screen.getByText('All open 1')).toBeOnTheScreen();
    expect(screen.getByText('Waiting 1')).toBeOnTheScreen();
  });

  test('a test call is marked, and is neither rung nor counted', async () => {
    const calls = [buildCall({ tester: { id: 'staff-2', displayName: 'Tom' } })];

    await renderBoard({ session: buildSharedPostSession(), calls });

    expect(screen.getByTestId('board-test-call')).toHaveTextContent(/Test call.*Test by Tom/);
    expect(screen.getByText('All open 0')).toBeOnTheScreen();
    expect(getRingingSound()).toBeNull();
  });
});

describe('beds', () => {
  test('replace "All quiet", each with its nurse or the team', async () => {
    await renderBoard({ beds: BEDS, staff: [MARIA] });

    expect(screen.getByRole('button', { name: '204 B, Maria' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '205, Team' })).toBeOnTheScreen();
    expect(screen.queryByText('All quiet')).not.toBeOnTheScreen();
  });

  test('a calling bed names its reason', async () => {
    await renderBoard({ beds: BEDS, calls: [buildCall({ status: 'received' })] });
    expect(screen.getByRole('button', { name: '204 B, Team, Water' })).toBeOnTheScreen();
  });

  test('a bed without a call opens Add call', async () => {
    await renderBoard({ beds: BEDS });
    await pressButton('205, Team');
    expect(screen.getByRole('heading', { name: 'Add call' })).toBeOnTheScreen();
  });

  test('are not shown as idle while the connection is lost', async () => {
    await renderBoard({ beds: BEDS });
    setConnectionStatus('lost');
    expect(screen.queryByTestId('bed-grid')).not.toBeOnTheScreen();
  });
});

describe('notices', () => {
  const cancelledCalls = ['211', '212', '213', '214'].map((roomLabel) =>
    buildCall({ id: roomLabel, roomLabel, type: 'emergency', status: 'cancelled' }),
  );

  test('are one button, which opens them all', async () => {
    await renderBoard({ refusedCalls: [buildRefusedCall()] });
    setCancelledCalls(cancelledCalls);
    expect(screen.getAllByText(/was cancelled|over the limit/)).toHaveLength(1);

    await pressButton('5 notices · Emergency in 211 was cancelled');

    expect(screen.getAllByRole('button', { name: /^(Dismiss|I’ll check)$/ })).toHaveLength(5);
  });

  test('a refused emergency leads', async () => {
    await renderBoard({ refusedCalls: [buildRefusedCall({ type: 'emergency' })] });
    setCancelledCalls(cancelledCalls);
    expect(screen.getByText(/^5 notices · Emergency in 204 B over the limit/)).toBeOnTheScreen();
  });
});

describe('the warning that no phone will ring', () => {
  const WARNING = 'No phone will ring in Cardiology';

  test.each([
    ['the only phone on shift is offline', { devices: [buildDevice({ lastSeen: new Date(0) })] }],
    ['only other staff are on shift', { staff: [buildStaff({ roleIds: ['other'] })] }],
    ['the rostered nurse never signed in', { devices: [] }],
  ])('shows when %s', async (_title, options) => {
    await renderBoard(options);
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  test('is absent while a nurse is online', async () => {
    await renderBoard();
    expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
  });
});

describe('the state of a person', () => {
  test('a responder to Critical is not free', async () => {
    const responders = [{ ...TOM_RESPONDER, staffId: 'staff-1' }];
    const request = buildHelpRequest({ level: 'critical_all', roomLabel: '211', responders });
    await renderBoard({ helpRequests: [request] });

    await pressButton('On shift 1');

    expect(screen.getByTestId('shift-roster')).toHaveTextContent(/Maria SantosHelping in 211$/);
  });

  test('a break shows until it ends', async () => {
    await renderBoard({ staff: [{ ...MARIA, breakEndsAt: addMinutes(new Date(), 1) }] });
    await pressButton('On shift 1');
    expect(screen.getByText(/^On break until \d\d:\d\d · 1 bed$/)).toBeOnTheScreen();

    await advanceTime(61_000);

    expect(screen.getByText('Free · 1 bed')).toBeOnTheScreen();
  });

  test('a responder who has gone off shift is marked on the card', async () => {
    await renderBoard({
      staff: [buildStaff(), buildStaff({ id: 'staff-2', onShift: false })],
      helpRequests: [buildHelpRequest({ status: 'answered', responders: [TOM_RESPONDER] })],
    });
    expect(screen.getByTestId('board-help-request')).toHaveTextContent(/Tom \(off shift\)/);
  });
});
