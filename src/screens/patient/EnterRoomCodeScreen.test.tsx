import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakePatientGateway } from '../../../test/support/FakePatientGateway';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { createPatientGateway } from '../../services/patient/patientGateway';
import { enqueueCall } from '../../services/patient/queueUpdates';
import { EMERGENCY_DRAFT, INITIAL_ROOM_STATE } from '../../services/patient/roomState';
import { createStoredRoom, storedLastRoomCode } from '../../services/patient/roomStorage';
import { EnterRoomCodeScreen } from './EnterRoomCodeScreen';

jest.mock('../../services/patient/patientGateway');
jest.mock('../../services/patient/patientSignIn', () => ({ ensurePatientSignIn: async () => {} }));
jest.mock('../../services/patient/watchCall', () => ({ watchCall: () => () => {} }));

const ROOM_ACTION = { payload: { name: 'Room', params: { roomCode: 'ABCDEFGH23' } } };

const SIGNED_OUT = { status: 'signedOut', wasRevoked: false } as const;

async function submitCode(text: string) {
  const view = renderWithProviders(<EnterRoomCodeScreen />, { session: SIGNED_OUT });
  await act(async () => fireEvent.changeText(screen.getByLabelText('Room code'), text));
  fireEvent.press(screen.getByRole('button', { name: 'Open my room' }));
  return view;
}

it('opens a code typed in lower case with a space', async () => {
  const { onNavigate } = await submitCode('abcde fgh23');
  expect(onNavigate.mock.calls).toMatchObject([[ROOM_ACTION]]);
});

it('shows an error at the field for a short code', async () => {
  const { onNavigate } = await submitCode('ABCDE');
  expect(screen.getByText('Check the code. It has 10 letters and digits.')).toBeOnTheScreen();
  expect(onNavigate).not.toHaveBeenCalled();
});

it('does not address a staff member as a patient', () => {
  renderWithProviders(<EnterRoomCodeScreen />);
  expect(screen.getByRole('heading', { name: 'Type the room code' })).toBeOnTheScreen();
  expect(screen.queryByText(/your bed|my room/)).not.toBeOnTheScreen();
});

it('leaves no typed code behind the bed that a staff member opens', async () => {
  const { onNavigate } = renderWithProviders(<EnterRoomCodeScreen />);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Room code'), 'ABCDEFGH23'));
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  expect(onNavigate.mock.calls).toMatchObject([[{ ...ROOM_ACTION, type: 'REPLACE' }]]);
});

it('resumes the last room’s unsent call and links to it', async () => {
  const gateway = new FakePatientGateway();
  jest.mocked(createPatientGateway).mockReturnValue(gateway);
  storedLastRoomCode.write('ABCDEFGH23');
  createStoredRoom('ABCDEFGH23').write(enqueueCall(INITIAL_ROOM_STATE, EMERGENCY_DRAFT));

  const { onNavigate } = renderWithProviders(<EnterRoomCodeScreen />, { session: SIGNED_OUT });
  fireEvent.press(await screen.findByRole('button', { name: /See your open call/ }));

  expect(gateway.openCalls).toHaveLength(1);
  expect(onNavigate.mock.calls).toMatchObject([[ROOM_ACTION]]);
});
