import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import type { Call } from '../../../domain/model/call';
import { getSentRequests } from '../../../test/support/adminScreens';
import { buildCall, buildStaff } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { setStoreState } from '../../../test/support/stores';
import { HelpSheetHost } from '../../components/help/HelpSheetHost';
import { openCallsStore } from '../../services/calls/openCallsStore';
import {
  subscribeToDocument,
  subscribeToQuery,
  updateDocument,
} from '../../services/firebase/database';
import { sendRequest } from '../../services/firebase/requests';
import { CallDetailScreen } from './CallDetailScreen';

jest.mock('../../hooks/navigation/openLink');
jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');

const colleagues = [
  buildStaff({ id: 'staff-2', displayName: 'Tom' }),
  buildStaff({ id: 'staff-3', displayName: 'Amina', onShift: false }),
];

function renderOwnCall(overrides: Partial<Call>) {
  const call = buildCall({ holderStaffId: 'staff-1', holderName: 'Maria Santos', ...overrides });
  setStoreState(openCallsStore, { status: 'live', calls: [call] });
  renderWithProviders(
    <>
      <CallDetailScreen />
      <HelpSheetHost />
    </>,
    { params: { callId: call.id } },
  );
}

function expectOperation(operation: string, input: object) {
  return waitFor(() =>
    expect(sendRequest).toHaveBeenCalledWith(
      'handleCallRequest',
      operation,
      expect.objectContaining(input),
      {},
    ),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(subscribeToDocument).mockReturnValue(jest.fn());
  jest.mocked(subscribeToQuery).mockImplementation((spec, observer) => {
    observer.onData(spec.path.endsWith('/staff') ? colleagues : []);
    return jest.fn();
  });
});

test('the holder writes their arrival to the call', async () => {
  renderOwnCall({ status: 'coming' });
  await pressButton('I’m with the patient');
  await waitFor(() =>
    expect(updateDocument).toHaveBeenCalledWith(
      'hospitals/hospital-1/calls/call-1',
      expect.objectContaining({ status: 'with_patient', statusActorId: 'staff-1' }),
    ),
  );
});

test('resolving a call of two phones goes through the server, with the count that was shown', async () => {
  renderOwnCall({ status: 'with_patient', groupCallIds: ['call-1', 'call-2'], requestCount: 2 });
  await pressButton('Resolve');
  await expectOperation('changeCallStatus', { status: 'resolved', seenRequestCount: 2 });
});

test('declining the confirmation keeps the call', async () => {
  renderOwnCall({ status: 'accepted' });
  await pressButton('More actions');
  await pressButton('Cancel call');
  await pressButton('Keep the call');
  await waitFor(() => expect(screen.queryByText('Keep the call')).not.toBeOnTheScreen());
  expect(sendRequest).not.toHaveBeenCalled();
});

test('hand-over offers only colleagues on shift', async () => {
  renderOwnCall({ status: 'accepted' });
  await pressButton('More actions');
  await pressButton('Can’t go — hand over');
  expect(screen.getByText('Tom')).toBeOnTheScreen();
  expect(screen.queryByText('Amina')).not.toBeOnTheScreen();
});

test('the hand-over sheet stays open when the phone is rotated', async () => {
  const portrait = Dimensions.get('window');
  renderOwnCall({ status: 'accepted' });
  await pressButton('More actions');
  await pressButton('Can’t go — hand over');

  act(() => Dimensions.set({ window: { ...portrait, width: 740, height: 360 } }));
  act(() => Dimensions.set({ window: portrait }));

  expect(screen.getByText('Tom')).toBeOnTheScreen();
});

test('hand-over marks a colleague without an online device', async () => {
  renderOwnCall({ status: 'accepted' });
  await pressButton('More actions');
  await pressButton('Can’t go — hand over');
  expect(screen.getByText('Nurse · Phone offline')).toBeOnTheScreen();
});

test('choosing a colleague hands the call to them', async () => {
  renderOwnCall({ status: 'accepted' });
  await pressButton('More actions');
  await pressButton('Can’t go — hand over');
  await pressButton(/Tom/);
  await expectOperation('handOverCall', { colleagueId: 'staff-2' });
});

test('a request for help is linked to the call', async () => {
  renderOwnCall({ status: 'with_patient' });
  await pressButton('Call for help');
  await pressButton(/Doctor urgently/);
  await expectOperation('requestHelp', { level: 'doctor_urgent', callId: 'call-1' });
});

test('"Send to…" offers a waiting call to a colleague without accepting it', async () => {
  renderOwnCall({ holderStaffId: null, holderName: null });
  await pressButton('More actions');
  await pressButton('Send to…');
  await pressButton(/Tom/);
  expect(getSentRequests()).toEqual([['offerCall', { callId: 'call-1', colleagueId: 'staff-2' }]]);
});

test('a holder who has only accepted can report the arrival with one tap', async () => {
  renderOwnCall({ status: 'accepted' });
  await pressButton('I’m with the patient');
  expect(jest.mocked(updateDocument).mock.lastCall?.[1]).toMatchObject({ status: 'with_patient' });
});

test.each(['Call for help', 'Can’t go — hand over', 'Resolve', 'Cancel call'])(
  'the menu of an accepted call has "%s"',
  async (name) => {
    renderOwnCall({ status: 'accepted' });
    await pressButton('More actions');
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  },
);

test('a call that staff entered has no chat', () => {
  renderOwnCall({ enteredBy: { id: 'staff-2', displayName: 'Tom', isInRoom: false } });
  expect(screen.queryByRole('button', { name: 'Chat' })).not.toBeOnTheScreen();
});
