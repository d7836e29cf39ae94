import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { RequestError } from '../../../domain/errors';
import {
  advanceTime,
  deliverAlert,
  DEVICE_TOKEN,
  getRequestInputs,
  setOpenCalls,
  setRequestError,
  startAlertDevice,
  stopAlertDevice,
} from '../../../test/support/alertDevice';
import { buildCall } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { playSoundOnce } from '../../services/audio/ringer';
import { updateDocument } from '../../services/firebase/database';
import { notifier } from '../../services/notifications/notifier';
import { endSession, signOut } from '../../services/session/session';
import { useThemePreference } from '../../theme';
import { StaffProfileScreen } from './StaffProfileScreen';

jest.mock('../../services/audio/ringer');
jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
jest.mock('../../services/session/session');

const TEST_MISSING = 'The test alert didn’t arrive. Check the connection and try again.';

async function disableSwitch(name: string) {
  fireEvent(screen.getByLabelText(name), 'valueChange', false);
  await act(() => advanceTime());
}

/** The dialog's button has the same name as the screen's, and is rendered after it. */
async function confirmSignOut() {
  screen.getAllByRole('button', { name: 'Sign out' }).slice(-1).forEach(fireEvent.press);
  await act(() => advanceTime());
}

beforeEach(async () => {
  renderWithProviders(<StaffProfileScreen />, { session: await startAlertDevice() });
});
afterEach(() => act(stopAlertDevice));

it('shows the name, role and departments', () => {
  expect(screen.getByText('Maria Santos')).toBeOnTheScreen();
  expect(screen.getByText('Nurse')).toBeOnTheScreen();
  expect(screen.getByLabelText('Departments')).toHaveTextContent('Cardiology');
});

it('goes off shift at once when no call is held', async () => {
  await disableSwitch('On shift');

  expect(getRequestInputs('setShift')).toEqual([{ onShift: false }]);
});

it('asks before going off shift releases a held call', async () => {
  await act(() => setOpenCalls([buildCall({ status: 'accepted', holderStaffId: 'staff-1' })]));

  await disableSwitch('On shift');
  expect(getRequestInputs('setShift')).toEqual([]);
  await pressButton('Go off shift');

  expect(getRequestInputs('setShift')).toEqual([{ onShift: false }]);
});

it('stays on shift and says why when the server is unreachable', async () => {
  setRequestError('setShift', new RequestError('unreachable', 'Timed out'));

  await disableSwitch('On shift');

  expect(screen.getByText('Can’t reach the server, try again')).toBeOnTheScreen();
  // The host component's prop is `on` on Android and `value` on iOS.
  const { on, value } = screen.getByLabelText('On shift').props;
  expect(on ?? value).toBe(true);
});

it('saves "Alert me when off shift" on the staff document', async () => {
  await disableSwitch('Alert me when off shift');

  expect(updateDocument).toHaveBeenCalledWith('hospitals/hospital-1/staff/staff-1', {
    alertWhenOffShift: false,
    offShiftPrompt: 'answered',
  });
});

it.each([
  ['Regular call', 'regular'],
  ['Unanswered call', 'regular_loud'],
  ['Emergency', 'emergency'],
  ['Connection lost', 'connection_lost'],
])('plays the "%s" sound', async (name, sound) => {
  await pressButton(`Play sound: ${name}`);

  expect(playSoundOnce).toHaveBeenCalledWith(sound);
});

it('shows a test alert that came back from the server as a notification', async () => {
  await pressButton('Send a test alert');

  await act(() => deliverAlert({ kind: 'test', callId: null }));
  await act(() => advanceTime(15_000));

  expect(getRequestInputs('sendTestAlert')).toEqual([{ token: DEVICE_TOKEN }]);
  expect(notifier.showOneShot).toHaveBeenCalledWith('test', expect.anything());
  expect(screen.queryByText(TEST_MISSING)).toBeNull();
});

it('reports a test alert that never arrives', async () => {
  await pressButton('Send a test alert');

  await act(() => advanceTime(15_000));

  expect(screen.getByText(TEST_MISSING)).toBeOnTheScreen();
});

it('switches to the dark theme', async () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await act(() => advanceTime());

  expect(renderHook(useThemePreference).result.current).toBe('dark');
});

it('signs out after a confirmation', async () => {
  await pressButton('Sign out');
  expect(signOut).not.toHaveBeenCalled();

  await confirmSignOut();

  expect(signOut).toHaveBeenCalledTimes(1);
});

it('asks again before signing out without telling the server', async () => {
  jest.mocked(signOut).mockRejectedValueOnce(new RequestError('unreachable', 'Timed out'));
  await pressButton('Sign out');
  await confirmSignOut();
  expect(screen.getByText('Sign out without a connection?')).toBeOnTheScreen();

  await confirmSignOut();

  expect(endSession).toHaveBeenCalledTimes(1);
});
