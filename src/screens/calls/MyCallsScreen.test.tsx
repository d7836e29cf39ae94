import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RequestError } from '../../../domain/errors';
import { buildEvent } from '../../../domain/model/callEvent';
import { buildCall, buildHelpRequest } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { getRequestInputs, pressButton } from '../../../test/support/screenActions';
import { buildStaffSession } from '../../../test/support/sessions';
import { setStoreState } from '../../../test/support/stores';
import { setAudioBlocked } from '../../services/audio/audioStore';
import { openCallsStore, type OpenCallsState } from '../../services/calls/openCallsStore';
import { subscribeToQuery, updateDocument } from '../../services/firebase/database';
import { sendRequest } from '../../services/firebase/requests';
import { MyCallsScreen } from './MyCallsScreen';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');

function renderMyCalls(state: Partial<OpenCallsState>) {
  setStoreState(openCallsStore, { ...openCallsStore.getInitialState(), status: 'live', ...state });
  return renderWithProviders(<MyCallsScreen />, {
    session: buildStaffSession({ hasPin: true }),
  });
}

// FlashList measures itself on timers, which must not fire between tests.
jest.useFakeTimers();
beforeEach(() => {
  jest.clearAllMocks();
  setAudioBlocked(false);
  jest.mocked(subscribeToQuery).mockReturnValue(jest.fn());
});

test('an empty live list says that there are no calls', () => {
  renderMyCalls({});
  expect(screen.getByText('No open calls')).toBeOnTheScreen();
});

test.each(['loading', 'restored', 'error'] as const)(
  'an empty list with status %s does not',
  (status) => {
    renderMyCalls({ status });
    expect(screen.queryByText('No open calls')).not.toBeOnTheScreen();
  },
);

test('an empty list says that the device will ring', () => {
  renderMyCalls({});
  expect(screen.getByText(/This device rings/)).toBeOnTheScreen();
});

test('an empty list does not say that the device will ring while its sound is blocked', () => {
  setAudioBlocked(true);
  renderMyCalls({});
  expect(screen.queryByText(/This device rings/)).not.toBeOnTheScreen();
});

test('an empty list warns that a call may not ring while the sound is blocked', () => {
  setAudioBlocked(true);
  renderMyCalls({});
  expect(screen.getByText(/A call may not ring here/)).toBeOnTheScreen();
});

test('the choice of departments for a shift stays open when the first call arrives', async () => {
  setStoreState(openCallsStore, { ...openCallsStore.getInitialState(), status: 'live' });
  const session = buildStaffSession({
    onShift: false,
    departmentIds: ['department-1', 'department-2'],
  });
  renderWithProviders(<MyCallsScreen />, { session });
  await pressButton('Go on shift');

  await act(async () => setStoreState(openCallsStore, { calls: [buildCall()] }));

  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('one tap accepts a call', async () => {
  renderMyCalls({ calls: [buildCall()] });
  fireEvent.press(screen.getByRole('button', { name: 'Accept: 204 B' }));
  await waitFor(() =>
    expect(sendRequest).toHaveBeenCalledWith(
      'handleCallRequest',
      'acceptCall',
      { callId: 'call-1' },
      {},
    ),
  );
});

test('a second accept names the nurse who was first', async () => {
  jest
    .mocked(sendRequest)
    .mockRejectedValueOnce(new RequestError('already_accepted', 'Held', { name: 'Tom' }));
  renderMyCalls({ calls: [buildCall()] });
  fireEvent.press(screen.getByRole('button', { name: 'Accept: 204 B' }));
  expect(await screen.findByText('Already accepted by Tom')).toBeOnTheScreen();
});

test('an arrival that the server did not confirm is reported and not shown as done', async () => {
  jest.mocked(updateDocument).mockRejectedValueOnce(new RequestError('unreachable', 'Timeout'));
  renderMyCalls({ calls: [buildCall({ status: 'coming', holderStaffId: 'staff-1' })] });
  fireEvent.press(screen.getByRole('button', { name: 'I’m with the patient: 204 B' }));
  expect(await screen.findByText('Can’t reach the server, try again')).toBeOnTheScreen();
  expect(screen.getByText('You · coming')).toBeOnTheScreen();
});

test("a colleague's call shows who holds it", () => {
  renderMyCalls({
    calls: [buildCall({ status: 'with_patient', holderStaffId: 'staff-2', holderName: 'Tom' })],
  });
  expect(screen.getByText('Water · Tom is with the patient')).toBeOnTheScreen();
});

test('an answered help request shows who is coming', () => {
  renderMyCalls({
    helpRequests: [
      buildHelpRequest({
        status: 'answered',
        responders: [{ staffId: 'staff-3', name: 'Amina', roleIds: ['nurse'] }],
      }),
    ],
  });
  expect(screen.getByText('Amina is coming')).toBeOnTheScreen();
});

test('a tap on a card opens the call', () => {
  const { onNavigate } = renderMyCalls({ calls: [buildCall()] });
  fireEvent.press(screen.getByText('204 B'));
  expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject({
    name: 'CallDetail',
    params: { callId: 'call-1' },
  });
});

test('the list is ordered: urgent, waiting for you, held, then the rest of the ward', () => {
  renderMyCalls({
    calls: [
      buildCall({ id: 'other', roomLabel: '504', ringingStaffIds: ['staff-2'] }),
      buildCall({ id: 'held', roomLabel: '503', status: 'coming', holderStaffId: 'staff-1' }),
      buildCall({ id: 'waiting', roomLabel: '502', ringingStaffIds: ['staff-1'] }),
      buildCall({ id: 'emergency', roomLabel: '501', type: 'emergency' }),
    ],
  });
  const texts = screen.getAllByText(/^(50\d|Urgent|Waiting for you|You have|Rest of the ward)$/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    ...['Urgent', '501', 'Waiting for you', '502'],
    ...['You have', '503', 'Rest of the ward', '504'],
  ]);
});

test('an emergency that a colleague holds still comes before a help request', () => {
  renderMyCalls({
    calls: [
      buildCall({
        roomLabel: '502',
        type: 'emergency',
        status: 'coming',
        holderStaffId: 'staff-2',
      }),
    ],
    helpRequests: [buildHelpRequest({ roomLabel: '501' })],
  });
  const roomLabels = screen.getAllByText(/^50\d$/).map(({ props }) => props.children);
  expect(roomLabels).toEqual(['502', '501']);
});

test('one tap accepts a call that rings only a colleague', async () => {
  renderMyCalls({ calls: [buildCall({ ringingStaffIds: ['staff-2'] })] });
  await pressButton('Accept: 204 B');
  expect(getRequestInputs('acceptCall')).toEqual([{ callId: 'call-1' }]);
});

test('a card names who entered the call', () => {
  const event = buildEvent('entered', { id: 'staff-2', displayName: 'Tom' }, new Date());
  renderMyCalls({ calls: [buildCall({ events: [event] })] });
  expect(screen.getByText('Entered by Tom')).toBeOnTheScreen();
});
