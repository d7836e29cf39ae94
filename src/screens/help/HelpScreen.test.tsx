import { act, screen } from '@testing-library/react-native';
import { RequestError } from '../../../domain/errors';
import { buildDepartment } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { buildStaffSession } from '../../../test/support/sessions';
import { HelpSheetHost } from '../../components/help/HelpSheetHost';
import { sendRequest } from '../../services/firebase/requests';
import { HelpScreen } from './HelpScreen';

jest.mock('../../services/firebase/requests');
jest.mock('../../hooks/navigation/openLink');

const getInputs = () => jest.mocked(sendRequest).mock.calls.map(([, , input]) => input);

function renderScreen(session = buildStaffSession()) {
  renderWithProviders(
    <>
      <HelpScreen />
      <HelpSheetHost />
    </>,
    { session },
  );
}

function failNextRequest() {
  jest.mocked(sendRequest).mockRejectedValueOnce(new RequestError('unreachable', 'Timeout'));
}

beforeEach(() => {
  jest.mocked(sendRequest).mockReset().mockResolvedValue({ helpRequestId: 'help-request-1' });
});

test('one tap sends the level and the department', async () => {
  renderScreen();
  await pressButton(/Need help/);
  expect(getInputs()).toMatchObject([{ level: 'need_help', departmentId: 'department-1' }]);
});

test('a member of one department is not asked where they are', () => {
  renderScreen();
  expect(screen.queryByText('Where are you?')).not.toBeOnTheScreen();
});

test('a member of two departments who is on shift in one needs no choice', async () => {
  const departments = [buildDepartment(), buildDepartment({ id: 'department-2', name: 'Surgery' })];
  const departmentIds = departments.map(({ id }) => id);
  renderScreen(
    buildStaffSession({ departmentIds, shiftDepartmentIds: ['department-2'] }, { departments }),
  );
  await pressButton(/Need help/);
  expect(getInputs()).toMatchObject([{ level: 'need_help', departmentId: 'department-2' }]);
});

test('a failed request stays on screen, with its reason', async () => {
  failNextRequest();
  renderScreen();
  await pressButton(/Critical/);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByText('Not sent. Call out loud for help.')).toBeOnTheScreen();
  expect(screen.getByText('Can’t reach the server, try again')).toBeOnTheScreen();
});

test('a retry after an unknown outcome repeats the same request', async () => {
  failNextRequest();
  renderScreen();
  await pressButton(/Critical/);
  await pressButton('Try again');
  const [firstInput, secondInput] = getInputs();
  expect(secondInput).toEqual(firstInput);
  expect(screen.queryByText('Not sent. Call out loud for help.')).toBeNull();
});

test('the same tap after the failure was dismissed has a new idempotency key', async () => {
  failNextRequest();
  renderScreen();
  await pressButton(/Need help/);
  await pressButton('Close');
  await pressButton(/Need help/);
  const [firstInput, secondInput] = getInputs();
  expect(sendRequest).toHaveBeenCalledTimes(2);
  expect(secondInput).not.toEqual(firstInput);
});

test('the same tap after a confirmed request has a new idempotency key', async () => {
  renderScreen();
  await pressButton(/Need help/);
  await pressButton(/Need help/);
  const [firstInput, secondInput] = getInputs();
  expect(sendRequest).toHaveBeenCalledTimes(2);
  expect(secondInput).not.toEqual(firstInput);
});

test('a person without a department sends Critical with one tap', async () => {
  renderScreen(buildStaffSession({ departmentIds: [] }));
  await pressButton(/Critical/);
  expect(getInputs()).toMatchObject([{ level: 'critical_all', departmentId: null }]);
});

test('a person without a department is told what the lower levels need', () => {
  renderScreen(buildStaffSession({ departmentIds: [] }));
  expect(screen.getByText(/Ask an administrator/)).toBeOnTheScreen();
});
