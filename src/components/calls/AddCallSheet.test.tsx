import { fireEvent, screen } from '@testing-library/react-native';
import type { Call } from '../../../domain/model/call';
import { resetScreenState } from '../../../test/support/adminScreens';
import { buildCall } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { getRequestInputs, mockResponses, pressButton } from '../../../test/support/screenActions';
import { setStoreState } from '../../../test/support/stores';
import { openCallsStore } from '../../services/calls/openCallsStore';
import { AddCallSheet } from './AddCallSheet';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');

const listBeds = { beds: [{ id: 'room-1', label: '204 B' }] };
const IN_ROOM = 'I am already in the room';

beforeEach(() => {
  resetScreenState();
  mockResponses({ listBeds });
});

async function chooseBed(calls: Call[] = []) {
  setStoreState(openCallsStore, { status: 'live', calls });
  renderWithProviders(<AddCallSheet departmentIds={['department-1']} onClose={jest.fn()} />);
  await pressButton('204 B');
}

test('a call is entered with its bed and reason', async () => {
  await chooseBed();
  fireEvent.press(screen.getByRole('radio', { name: 'Toilet' }));
  await pressButton('Add call');
  expect(getRequestInputs('enterCall')).toMatchObject([
    { roomId: 'room-1', type: 'regular', reasonKey: 'toilet', isInRoom: false },
  ]);
});

test('an emergency rings even if "in the room" was switched on before', async () => {
  await chooseBed();
  fireEvent(screen.getByLabelText(IN_ROOM), 'valueChange', true);
  fireEvent.press(screen.getByRole('radio', { name: 'Emergency' }));
  await pressButton('Add call');
  expect(getRequestInputs('enterCall')).toMatchObject([{ type: 'emergency', isInRoom: false }]);
});

test('a retry after a failure sends the same idempotency key', async () => {
  mockResponses({ listBeds, enterCall: 'unreachable' });
  await chooseBed();
  await pressButton('Add call');
  await pressButton('Add call');
  const [firstInput, secondInput] = getRequestInputs('enterCall');
  expect(secondInput).toEqual(firstInput);
});

test('the sheet says that an entry joins the bed’s open call', async () => {
  await chooseBed([buildCall()]);
  expect(screen.getByText(/This bed is already calling/)).toBeOnTheScreen();
});

test('"in the room" is not offered while a colleague is on the way', async () => {
  await chooseBed([buildCall({ status: 'coming', holderStaffId: 'staff-2' })]);
  expect(screen.queryByLabelText(IN_ROOM)).not.toBeOnTheScreen();
});
