import { screen } from '@testing-library/react-native';
import { RequestError } from '../../../domain/errors';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import { buildHelpRequest } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { fillFields, pressButton } from '../../../test/support/screenActions';
import { setStoreState } from '../../../test/support/stores';
import { openCallsStore } from '../../services/calls/openCallsStore';
import { subscribeToDocument } from '../../services/firebase/database';
import { sendRequest } from '../../services/firebase/requests';
import { HelpRequestScreen } from './HelpRequestScreen';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
const mockGoBack = jest.fn();
jest.mock('../../hooks/navigation/useAppNavigation', () => ({
  ...jest.requireActual('../../hooks/navigation/useAppNavigation'),
  useGoBack: () => mockGoBack,
}));

const OWN_ANSWER = { staffId: 'staff-1', name: 'Maria Santos', roleIds: ['nurse'] };

function renderRequest(overrides: Partial<HelpRequest>) {
  const request = buildHelpRequest({ level: 'critical_all', ...overrides });
  setStoreState(openCallsStore, { status: 'live', helpRequests: [request] });
  renderWithProviders(<HelpRequestScreen />, { params: { helpRequestId: request.id } });
}

const listOperations = () => jest.mocked(sendRequest).mock.calls.map(([, operation]) => operation);

beforeEach(() => {
  mockGoBack.mockClear();
  jest.mocked(sendRequest).mockReset();
  jest.mocked(subscribeToDocument).mockReturnValue(() => undefined);
});

test('a person who has not answered is not offered "Enough help"', () => {
  renderRequest({ responders: [{ ...OWN_ANSWER, staffId: 'staff-3' }] });
  expect(screen.getByRole('button', { name: 'I’m coming' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Enough help' })).toBeNull();
});

test('one tap on "Enough help" does not end the alarm', async () => {
  renderRequest({ responders: [OWN_ANSWER] });
  await pressButton('Enough help');
  await pressButton('Keep ringing');
  expect(listOperations()).toEqual([]);
});

test('"Done" leaves the screen', async () => {
  renderRequest({ status: 'answered', responders: [OWN_ANSWER] });
  await pressButton('Done');
  expect(mockGoBack).toHaveBeenCalledTimes(1);
});

test('a failed "Done" stays on the screen', async () => {
  jest.mocked(sendRequest).mockRejectedValueOnce(new RequestError('unreachable', 'Timeout'));
  renderRequest({ status: 'answered', responders: [OWN_ANSWER] });
  await pressButton('Done');
  expect(mockGoBack).not.toHaveBeenCalled();
});

test('"No doctor yet" goes when a doctor is coming', () => {
  renderRequest({ responders: [{ staffId: 'staff-3', name: 'Dr Rao', roleIds: ['doctor'] }] });
  expect(screen.getByText('Dr Rao')).toBeOnTheScreen();
  expect(screen.queryByText('No doctor yet')).toBeNull();
});

test('a place can be typed when the beds fail to load', async () => {
  jest.mocked(sendRequest).mockRejectedValueOnce(new RequestError('unreachable', 'Timeout'));
  renderRequest({ fromStaffId: 'staff-1', roomLabel: null });
  await pressButton('Which bed?');
  fillFields({ 'Another place': 'Lift lobby' });
  await pressButton('Save changes');
  expect(sendRequest).toHaveBeenLastCalledWith(
    'handleCallRequest',
    'setHelpLocation',
    expect.objectContaining({ location: 'Lift lobby' }),
  );
});
