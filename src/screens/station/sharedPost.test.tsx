import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { OTHER_TEST_PIN, TEST_PIN } from '../../../dev/testLogins';
import { RequestError } from '../../../domain/errors';
import { advanceTime, getRingingSound, renderBoard } from '../../../test/support/boardScreen';
import { buildCall, buildDepartment, buildStaff } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { buildSharedPostSession } from '../../../test/support/sessions';
import { TAP_GUARD_MS } from '../../components/common/useTapGuard';
import { PROMPT_IDLE_TIMEOUT_MS } from '../../components/station/ActorPromptSheet';
import { deviceStore, registerCurrentDevice } from '../../services/device/deviceRegistration';
import { signInWithToken } from '../../services/firebase/auth';
import { sendRequest } from '../../services/firebase/requests';
import { enterSharedMode } from '../../services/sharedPost/sharedPosts';
import { SetPinScreen } from './SetPinScreen';
import { SharedPostSetupScreen } from './SharedPostSetupScreen';

jest.mock('../../services/firebase/auth');
jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
jest.mock('expo-keep-awake');
jest.useFakeTimers();

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) {
    fireEvent.press(within(screen.getByTestId('pin-pad')).getByRole('button', { name: digit }));
    await advanceTime(100);
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(sendRequest).mockResolvedValue(null);
});

describe('"Who are you?"', () => {
  async function startAccepting() {
    await renderBoard({
      session: buildSharedPostSession(),
      calls: [buildCall({ status: 'received' })],
      staff: [buildStaff({ hasPin: true }), buildStaff({ id: 'staff-2', displayName: 'Tom' })],
    });
    await pressButton('Accept: 204 B');
  }

  async function acceptWithPin(pin: string) {
    await startAccepting();
    await pressButton(/Maria Santos/);
    await enterPin(pin);
  }

  test('sends the action with the chosen person and their PIN', async () => {
    await acceptWithPin(TEST_PIN);

    expect(sendRequest).toHaveBeenCalledWith(
      'handleCallRequest',
      'acceptCall',
      { callId: 'call-1' },
      { sharedPostActor: { staffId: 'staff-1', pin: TEST_PIN } },
    );
  });

  test('asks again for the next action', async () => {
    await acceptWithPin(TEST_PIN);

    await pressButton('Accept: 204 B');

    expect(screen.getByText('Choose your name, then enter your PIN.')).toBeOnTheScreen();
    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  test('stays open and empties the pad after a wrong PIN', async () => {
    jest.mocked(sendRequest).mockRejectedValueOnce(new RequestError('wrong_pin', 'Mismatch'));

    await acceptWithPin('0000');

    expect(screen.getByText('Wrong PIN')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
  });

  test("closes and shows the action's own refusal", async () => {
    const requestError = new RequestError('already_accepted', 'Held', { name: 'Tom' });
    jest.mocked(sendRequest).mockRejectedValueOnce(requestError);

    await acceptWithPin(TEST_PIN);

    expect(screen.getByText('Already accepted by Tom')).toBeOnTheScreen();
    expect(screen.queryByText('Who are you?')).not.toBeOnTheScreen();
  });

  test('tells a person without a PIN where to set one', async () => {
    await startAccepting();

    expect(screen.getByText(/No PIN yet/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Tom/ })).not.toBeOnTheScreen();
  });

  test('names the action and the room', async () => {
    await startAccepting();
    expect(screen.getByText('Accept: 204 B')).toBeOnTheScreen();
  });

  test("offers only the holder for the holder's action", async () => {
    await renderBoard({
      session: buildSharedPostSession(),
      calls: [buildCall({ status: 'coming', holderStaffId: 'staff-2', holderName: 'Ben' })],
      staff: [buildStaff(), buildStaff({ id: 'staff-2', displayName: 'Tom' })],
    });

    await pressButton('I’m with the patient: 204 B');

    expect(screen.getByText('Tom')).toBeOnTheScreen();
    expect(screen.queryByText('Maria Santos')).not.toBeOnTheScreen();
  });

  test('asks the only person who may act for the PIN at once', async () => {
    await renderBoard({
      session: buildSharedPostSession(),
      calls: [buildCall({ status: 'coming', holderStaffId: 'staff-2', holderName: 'Tom' })],
      staff: [buildStaff(), buildStaff({ id: 'staff-2', displayName: 'Tom', hasPin: true })],
    });

    await pressButton('I’m with the patient: 204 B');
    await enterPin(TEST_PIN);

    expect(jest.mocked(sendRequest).mock.lastCall?.[3]).toEqual({
      sharedPostActor: { staffId: 'staff-2', pin: TEST_PIN },
    });
  });

  test("leaves out the staff of the post's other department", async () => {
    await renderBoard({
      session: buildSharedPostSession(),
      calls: [buildCall({ status: 'received' })],
      staff: [buildStaff({ departmentIds: ['surgery'] })],
    });

    await pressButton('Accept: 204 B');

    expect(screen.getByText('Nobody here can do this.')).toBeOnTheScreen();
  });

  test.each([
    ['stays open after the second tap of a double tap', 0, 1],
    ['closes on a later tap outside it', TAP_GUARD_MS, 0],
  ])('%s', async (_title, delayMs, sheetCount) => {
    await startAccepting();
    await advanceTime(delayMs);

    await userEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));

    expect(screen.queryAllByText('Who are you?')).toHaveLength(sheetCount);
  });

  test('uncovers the board when it is abandoned', async () => {
    await startAccepting();

    await advanceTime(PROMPT_IDLE_TIMEOUT_MS);

    expect(screen.queryByText('Who are you?')).not.toBeOnTheScreen();
    expect(sendRequest).not.toHaveBeenCalled();
  });
});

test('a shared post rings for a department that its filter hides', async () => {
  const departments = [buildDepartment(), buildDepartment({ id: 'surgery', name: 'Surgery' })];
  await renderBoard({
    session: buildSharedPostSession(
      { id: 'post-2', departmentIds: departments.map(({ id }) => id) },
      { departments },
    ),
    calls: [buildCall({ status: 'received', departmentId: 'surgery' })],
  });

  await pressButton('Departments: 2');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Surgery' }));
  await pressButton('Done');

  expect(screen.getByText('1 waiting call is hidden by the filters.')).toBeOnTheScreen();
  expect(getRingingSound()).toBe('regular');
});

test("a failed switch to shared mode lets the person's device register again", async () => {
  jest.mocked(sendRequest).mockResolvedValueOnce({ token: 'device-1' });
  await registerCurrentDevice(true);
  jest.mocked(sendRequest).mockResolvedValueOnce({ deviceId: 'post-1', customToken: 'token' });
  jest.mocked(signInWithToken).mockRejectedValueOnce(new RequestError('unreachable', 'Timeout'));

  await expect(
    enterSharedMode({ name: 'Front desk', departmentIds: ['department-1'] }),
  ).rejects.toMatchObject({ code: 'unreachable' });

  expect(deviceStore.getState()).toEqual({ token: null, isUnregistering: false });
});

test('leaving shared mode with a wrong password shows the refusal', async () => {
  await renderBoard({ session: buildSharedPostSession() });
  jest.mocked(sendRequest).mockRejectedValueOnce(new RequestError('wrong_details', 'Mismatch'));
  await pressButton('Board options');
  await pressButton('Leave shared mode');

  fireEvent.changeText(screen.getByLabelText('Login'), 'maria');
  fireEvent.changeText(screen.getByLabelText('Password'), 'wrong password');
  await pressButton('Leave shared mode');

  expect(screen.getByText('Wrong details')).toBeOnTheScreen();
});

describe('SetPinScreen', () => {
  test('saves a PIN that was entered twice', async () => {
    renderWithProviders(<SetPinScreen />);

    await enterPin(TEST_PIN + TEST_PIN);

    expect(sendRequest).toHaveBeenCalledWith('handleAccountRequest', 'setPin', { pin: TEST_PIN });
  });

  test('starts again when the second entry differs', async () => {
    renderWithProviders(<SetPinScreen />);

    await enterPin(TEST_PIN + OTHER_TEST_PIN);

    expect(screen.getByText('The PINs didn’t match. Start again.')).toBeOnTheScreen();
    expect(sendRequest).not.toHaveBeenCalled();
  });
});

describe('SharedPostSetupScreen', () => {
  test('asks for a device name', async () => {
    renderWithProviders(<SharedPostSetupScreen />);

    await pressButton('Make this a shared post');

    expect(screen.getByText('Fill this in')).toBeOnTheScreen();
  });

  test("replaces the person's sign-in with the post's", async () => {
    jest.mocked(sendRequest).mockResolvedValueOnce({ deviceId: 'post-1', customToken: 'token' });
    renderWithProviders(<SharedPostSetupScreen />);

    fireEvent.changeText(screen.getByLabelText('Device name'), 'Front desk');
    await pressButton('Make this a shared post');
    await pressButton('Share this device');

    expect(signInWithToken).toHaveBeenCalledWith('member', 'token');
  });
});
