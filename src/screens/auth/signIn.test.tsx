import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { OTHER_TEST_PASSWORD, TEST_PASSWORD } from '../../../dev/testLogins';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import {
  fillFields,
  getRequestInputs,
  mockResponses,
  pressButton,
} from '../../../test/support/screenActions';
import { JOIN_POLL_INTERVAL_MS } from '../../hooks/useJoinDecision';
import { chooseDeviceLanguage } from '../../i18n/deviceLanguage';
import { signInAsMember } from '../../services/session/session';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

jest.mock('../../services/firebase/requests');
jest.mock('../../services/session/session');
jest.useFakeTimers();

const session = { status: 'signedOut', wasRevoked: false } as const;
const DETAILS = { 'Hospital code': ' abc234 ', Login: 'Maria', Password: TEST_PASSWORD };

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

async function submitSignIn() {
  renderWithProviders(<SignInScreen />, { session });
  fillFields(DETAILS);
  await pressButton('Sign in');
}

const advancePolls = (count: number) =>
  act(() => jest.advanceTimersByTimeAsync(count * JOIN_POLL_INTERVAL_MS));

describe('Welcome', () => {
  test.each([
    ['I’m a patient', 'EnterRoomCode'],
    ['Staff sign-in', 'SignIn'],
    [/Request to join/, 'JoinHospital'],
    [/Create a hospital/, 'CreateHospital'],
  ])('%s opens %s', async (label, name) => {
    const { onNavigate } = renderWithProviders(<WelcomeScreen />, { session });
    await pressButton(label);
    expect(onNavigate.mock.calls).toMatchObject([[{ payload: { name } }]]);
  });

  test('a revoked session is explained', async () => {
    renderWithProviders(<WelcomeScreen />, { session: { ...session, wasRevoked: true } });
    expect(await screen.findByText('This device no longer gets calls')).toBeOnTheScreen();
  });
});

describe('Sign in', () => {
  test('the right details start a session', async () => {
    mockResponses({ signIn: { customToken: 'token' } });
    await submitSignIn();
    expect(signInAsMember).toHaveBeenCalledWith('token');
  });

  test('a language that was just chosen goes with one sign-in, and not with the next', async () => {
    mockResponses({ signIn: { customToken: 'token' } });
    await chooseDeviceLanguage('en');
    await submitSignIn();
    screen.unmount();
    await submitSignIn();
    expect(getRequestInputs('signIn')).toEqual([
      expect.objectContaining({ lang: 'en' }),
      expect.not.objectContaining({ lang: 'en' }),
    ]);
  });

  test.each([
    ['wrong_details', 'Wrong details'],
    ['account_locked', 'Account locked'],
    ['account_disabled', 'Account deactivated'],
    ['request_rejected', 'Request rejected'],
    ['request_pending', 'Pending approval'],
    ['unreachable', 'Can’t reach the server, try again'],
  ] as const)('%s shows "%s"', async (code, message) => {
    mockResponses({ signIn: code });
    await submitSignIn();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('empty fields send nothing', async () => {
    renderWithProviders(<SignInScreen />, { session });
    await pressButton('Sign in');
    expect(screen.getAllByText('Fill this in')).toHaveLength(3);
    expect(getRequestInputs('signIn')).toEqual([]);
  });

  test('pressing the return key twice sends one attempt', async () => {
    mockResponses({ signIn: 'wrong_details' });
    renderWithProviders(<SignInScreen />, { session });
    fillFields(DETAILS);
    await act(async () => {
      fireEvent(screen.getByLabelText('Password'), 'submitEditing');
      fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    });
    expect(getRequestInputs('signIn')).toHaveLength(1);
  });

  test('the hospital code is remembered', async () => {
    mockResponses({ signIn: { customToken: 'token' } });
    await submitSignIn();
    screen.unmount();
    renderWithProviders(<SignInScreen />, { session });
    expect(await screen.findByDisplayValue('ABC234')).toBeOnTheScreen();
  });
});

describe('Pending approval', () => {
  beforeEach(async () => {
    mockResponses({ signIn: 'request_pending' });
    await submitSignIn();
  });

  test('an approval starts the session', async () => {
    mockResponses({ signIn: { customToken: 'token' } });
    await advancePolls(1);
    expect(signInAsMember).toHaveBeenCalledWith('token');
  });

  test('a rejection is shown', async () => {
    mockResponses({ signIn: 'request_rejected' });
    await advancePolls(1);
    expect(screen.getByText('Request rejected')).toBeOnTheScreen();
  });

  test.each([
    ['unreachable', 2],
    ['wrong_details', 1],
  ] as const)('after %s, two intervals send %i polls', async (code, pollCount) => {
    jest.clearAllMocks();
    mockResponses({ signIn: code });
    await advancePolls(1);
    await advancePolls(1);
    expect(getRequestInputs('signIn')).toHaveLength(pollCount);
  });
});

test('a wrong current password is shown at its field', async () => {
  mockResponses({ signIn: 'wrong_details' });
  renderWithProviders(<ChangePasswordScreen />);
  fillFields({ 'Current password': 'wrong', 'New password': OTHER_TEST_PASSWORD });
  await pressButton('Change password');
  expect(screen.getByHintText('Wrong password')).toHaveDisplayValue('wrong');
});

describe('a password that an administrator chose', () => {
  async function submitOwnPassword(responses: Parameters<typeof mockResponses>[0]) {
    mockResponses({ signIn: 'password_change_required' });
    await submitSignIn();
    mockResponses({ signIn: { customToken: 'token' }, ...responses });
    fillFields({ 'New password': OTHER_TEST_PASSWORD });
    await pressButton('Save and sign in');
  }

  test('is replaced before the sign-in', async () => {
    await submitOwnPassword({});
    expect(getRequestInputs('replaceTemporaryPassword')).toMatchObject([
      { login: 'maria', password: TEST_PASSWORD, newPassword: OTHER_TEST_PASSWORD },
    ]);
    expect(signInAsMember).toHaveBeenCalledWith('token');
  });

  test('that a lost request has already replaced still leads to the sign-in', async () => {
    await submitOwnPassword({ replaceTemporaryPassword: 'wrong_details' });
    expect(getRequestInputs('signIn').at(-1)).toMatchObject({ password: OTHER_TEST_PASSWORD });
    expect(signInAsMember).toHaveBeenCalledWith('token');
  });

  test('is refused at the field when it is chosen again', async () => {
    await submitOwnPassword({ replaceTemporaryPassword: 'password_unchanged' });
    expect(screen.getByHintText('Choose a different password')).toBeOnTheScreen();
  });
});
