import { fireEvent, screen } from '@testing-library/react-native';
import { RequestError } from '../../../domain/errors';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { buildStaffSession } from '../../../test/support/sessions';
import { sendRequest } from '../../services/firebase/requests';
import { HelpScreen } from './HelpScreen';

jest.mock('../../services/firebase/requests');

const getInputs = () => jest.mocked(sendRequest).mock.calls.map(([, , input]) => input);
const pressNeedHelp = () => fireEvent.press(screen.getByRole('button', { name: /Need help/ }));

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

test('one tap sends the level, department and typed location', async () => {
  renderWithProviders(<HelpScreen />);
  fireEvent.changeText(screen.getByLabelText('Where are you? (optional)'), ' Corridor B ');
  pressNeedHelp();
  await screen.findByText('Your request for help was sent');
  expect(getInputs()).toMatchObject([
    { level: 'need_help', departmentId: 'department-1', location: 'Corridor B' },
  ]);
});

test('a retry after an unknown outcome repeats the same request', async () => {
  jest.mocked(sendRequest).mockRejectedValueOnce(new RequestError('unreachable', 'Timeout'));
  renderWithProviders(<HelpScreen />);
  pressNeedHelp();
  await screen.findByText('Can’t reach the server, try again');
  pressNeedHelp();
  await screen.findByText('Your request for help was sent');
  const [firstInput, secondInput] = getInputs();
  expect(secondInput).toEqual(firstInput);
});

test('the same tap minutes after an unknown outcome is a new request', async () => {
  jest.mocked(sendRequest).mockRejectedValueOnce(new RequestError('unreachable', 'Timeout'));
  renderWithProviders(<HelpScreen />);
  pressNeedHelp();
  await screen.findByText('Can’t reach the server, try again');
  jest.setSystemTime(Date.now() + 120_000);
  pressNeedHelp();
  await screen.findByText('Your request for help was sent');
  const [firstInput, secondInput] = getInputs();
  expect(secondInput).not.toEqual(firstInput);
});

test('the same tap after a confirmed request is a new request', async () => {
  renderWithProviders(<HelpScreen />);
  await pressButton(/Need help/);
  await pressButton(/Need help/);
  const [firstInput, secondInput] = getInputs();
  expect(sendRequest).toHaveBeenCalledTimes(2);
  expect(secondInput).not.toEqual(firstInput);
});

test('a person without a department is told what to do', () => {
  renderWithProviders(<HelpScreen />, { session: buildStaffSession({ departmentIds: [] }) });
  expect(screen.getByText(/Ask an administrator/)).toBeOnTheScreen();
});
