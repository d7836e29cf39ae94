import { act, fireEvent, screen } from '@testing-library/react-native';
import { OTHER_TEST_PASSWORD, TEST_PASSWORD } from '../../../dev/testLogins';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import {
  fillFields,
  getRequestInputs,
  mockResponses,
  pressButton,
} from '../../../test/support/screenActions';
import { buildSharedPostSession, buildStaffSession } from '../../../test/support/sessions';
import { signInAsMember } from '../../services/session/session';
import { ClaimInviteScreen } from './ClaimInviteScreen';
import { CreateHospitalScreen } from './CreateHospitalScreen';
import { JoinHospitalScreen } from './JoinHospitalScreen';
import { RecoverAdminScreen } from './RecoverAdminScreen';

jest.mock('../../services/firebase/requests');
jest.mock('../../services/session/session');
jest.mock('../../services/accounts/deviceTimeZone', () => ({
  getDeviceTimeZone: () => 'Europe/London',
}));
jest.useFakeTimers();

const session = { status: 'signedOut', wasRevoked: false } as const;
const ACCOUNT = { Name: 'Tom Weber', Login: 'tom', Password: TEST_PASSWORD };
const recoveryCode = 'AAAAABBBBBCCCCCDDDDD';
const signIn = { customToken: 'token' };

beforeEach(() => jest.clearAllMocks());

describe('Create a hospital', () => {
  beforeEach(async () => {
    mockResponses({ signIn, createHospital: { hospitalCode: 'ABC234', recoveryCode } });
    renderWithProviders(<CreateHospitalScreen />, { session });
    await act(() => jest.advanceTimersByTimeAsync(0));
    fillFields({ 'Hospital name': 'Riverside General' });
  });

  async function submitHospital() {
    await pressButton('Continue');
    fillFields(ACCOUNT);
    await pressButton('Create hospital');
  }

  test("the time zone defaults to the device's", async () => {
    await submitHospital();
    expect(getRequestInputs('createHospital')).toMatchObject([{ timeZone: 'Europe/London' }]);
  });

  test('a time zone is found by city', async () => {
    await pressButton(/^Time zone/);
    fillFields({ 'City or country, in English': 'barcelona' });
    await pressButton(/Europe \/ Madrid/);
    await submitHospital();
    expect(getRequestInputs('createHospital')).toMatchObject([{ timeZone: 'Europe/Madrid' }]);
  });

  test('going back a step keeps what was typed', async () => {
    await pressButton('Continue');
    await pressButton('Back');
    expect(screen.getByLabelText('Hospital name')).toHaveDisplayValue('Riverside General');
  });

  test('the sign-in waits until the recovery code is saved', async () => {
    await submitHospital();
    expect(screen.getByText('AAAAA BBBBB CCCCC DDDDD')).toBeOnTheScreen();
    expect(signInAsMember).not.toHaveBeenCalled();
    await pressButton('I’ve saved it');
    expect(signInAsMember).toHaveBeenCalledWith('token');
  });

  test('a retry repeats the request with its idempotency key', async () => {
    mockResponses({ createHospital: 'unreachable' });
    await submitHospital();
    await pressButton('Create hospital');
    const [firstInput, secondInput] = getRequestInputs('createHospital');
    expect(firstInput).toMatchObject({ idempotencyKey: expect.any(String) });
    expect(secondInput).toEqual(firstInput);
  });

  test('a changed password gets a new idempotency key', async () => {
    mockResponses({ createHospital: 'unreachable' });
    await submitHospital();
    fillFields({ Password: OTHER_TEST_PASSWORD });
    await pressButton('Create hospital');
    const inputs = getRequestInputs('createHospital') as { idempotencyKey: string }[];
    expect(new Set(inputs.map(({ idempotencyKey }) => idempotencyKey)).size).toBe(2);
  });
});

describe('Request to join', () => {
  const getJoinOptions = {
    hospitalName: 'Riverside',
    departments: [{ id: 'd1', name: 'Surgery' }],
  };

  async function submitCode() {
    renderWithProviders(<JoinHospitalScreen />, { session });
    fillFields({ 'Hospital code': 'ABC234' });
    await pressButton('Continue');
  }

  test('an unknown hospital code is shown at its field', async () => {
    mockResponses({ getJoinOptions: 'hospital_not_found' });
    await submitCode();
    expect(screen.getByHintText('No hospital has this code')).toHaveDisplayValue('ABC234');
  });

  test('a request carries the chosen departments and leads to Pending approval', async () => {
    const departments = [...getJoinOptions.departments, { id: 'd2', name: 'ICU' }];
    mockResponses({ getJoinOptions: { ...getJoinOptions, departments } });
    await submitCode();
    fillFields(ACCOUNT);
    fireEvent.press(screen.getByRole('checkbox', { name: 'Surgery' }));
    await pressButton('Send request');
    expect(getRequestInputs('requestToJoin')).toMatchObject([{ departmentIds: ['d1'] }]);
    expect(screen.getByText('Pending approval')).toBeOnTheScreen();
  });

  test('the only department is already chosen', async () => {
    mockResponses({ getJoinOptions });
    await submitCode();
    expect(screen.getByRole('checkbox', { name: 'Surgery' })).toBeChecked();
  });

  test('a taken login is shown at its field', async () => {
    mockResponses({ getJoinOptions, requestToJoin: 'login_taken' });
    await submitCode();
    fillFields(ACCOUNT);
    await pressButton('Send request');
    expect(screen.getByHintText(/login is taken/)).toHaveDisplayValue('tom');
  });
});

describe('Invite', () => {
  const params = { hospitalCode: 'ABC234', token: 'TOKEN' };
  const getInvite = { hospitalName: 'Riverside', role: { builtIn: 'nurse' }, departmentNames: [] };

  test('a claim shows the hospital code before it signs in', async () => {
    mockResponses({ getInvite, signIn });
    renderWithProviders(<ClaimInviteScreen />, { session, params });
    await screen.findByText('Join Riverside');
    fillFields(ACCOUNT);
    await pressButton('Create account');
    expect(screen.getByText('ABC234')).toBeOnTheScreen();
    await pressButton('Continue');
    expect(signInAsMember).toHaveBeenCalledWith('token');
  });

  test.each([
    ['invite_expired', 'This invite has expired'],
    ['unreachable', 'Try again'],
  ] as const)('%s shows "%s"', async (code, text) => {
    mockResponses({ getInvite: code });
    renderWithProviders(<ClaimInviteScreen />, { session, params });
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test.each([
    [/Maria Santos is signed in/, buildStaffSession()],
    [/shared device/, buildSharedPostSession()],
  ])('a signed-in device shows %s in place of the form', async (text, memberSession) => {
    mockResponses({ getInvite });
    renderWithProviders(<ClaimInviteScreen />, { session: memberSession, params });
    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();
  });
});

test('a recovery shows the next recovery code', async () => {
  mockResponses({ recoverAdmin: { recoveryCode } });
  renderWithProviders(<RecoverAdminScreen />, { session });
  fillFields({
    'Hospital code': 'ABC234',
    'Recovery code': 'eeeee fffff ggggg hhhhh',
    'Administrator’s login': 'helen',
    'New password': OTHER_TEST_PASSWORD,
  });
  await pressButton('Set new password');
  expect(screen.getByText('AAAAA BBBBB CCCCC DDDDD')).toBeOnTheScreen();
});

describe("The operator's key", () => {
  const KEY_ERROR = 'Enter the key that the service’s operator gave you';

  async function renderForm(isOperatorKeyRequired: boolean) {
    mockResponses({
      getRegistrationPolicy: { isOperatorKeyRequired },
      createHospital: 'operator_key_required',
    });
    renderWithProviders(<CreateHospitalScreen />, { session });
    await act(() => jest.advanceTimersByTimeAsync(0));
    fillFields({ 'Hospital name': 'Riverside General' });
  }

  test('is not asked for the first hospital', async () => {
    await renderForm(false);
    expect(screen.queryByLabelText('Operator’s key')).not.toBeOnTheScreen();
  });

  test('is asked for at the first step', async () => {
    await renderForm(true);
    await pressButton('Continue');
    expect(screen.getByHintText(KEY_ERROR)).toBeOnTheScreen();
  });

  test('is asked for after a refusal, and the account is kept', async () => {
    await renderForm(false);
    await pressButton('Continue');
    fillFields(ACCOUNT);
    await pressButton('Create hospital');
    expect(screen.getByHintText(KEY_ERROR)).toBeOnTheScreen();

    fillFields({ 'Operator’s key': 'key' });
    await pressButton('Continue');
    await pressButton('Create hospital');
    expect(getRequestInputs('createHospital').at(-1)).toMatchObject({
      login: 'tom',
      operatorKey: 'key',
    });
  });
});
