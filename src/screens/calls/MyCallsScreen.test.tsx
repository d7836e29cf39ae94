import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RequestError } from '../../../domain/errors';
import { buildCall, buildHelpRequest } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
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
  expect(screen.getByText('Tom · in room')).toBeOnTheScreen();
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
