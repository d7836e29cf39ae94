import { fireEvent, screen } from '@testing-library/react-native';
import type { Device } from '../../../domain/model/device';
import { advanceTime, provideStaffAndDevices } from '../../../test/support/boardScreen';
import { buildDevice, buildStaff } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { buildAdminSession } from '../../../test/support/sessions';
import { fetchQuery } from '../../services/firebase/database';
import { sendRequest } from '../../services/firebase/requests';
import { AdminDevicesScreen } from './AdminDevicesScreen';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(sendRequest).mockResolvedValue(null);
});

async function renderDevices(devices: Device[]) {
  provideStaffAndDevices([buildStaff()], []);
  jest
    .mocked(fetchQuery)
    .mockImplementation(async ({ path }) => (path.endsWith('/devices') ? devices : []));
  renderWithProviders(<AdminDevicesScreen />, { session: buildAdminSession() });
  await advanceTime(100);
}

test('Devices keeps the status that it read, without following heartbeats', async () => {
  await renderDevices([buildDevice({ lastSeen: new Date() })]);
  await advanceTime(600_000);

  expect(screen.getByText(/^Online/)).toBeOnTheScreen();
  expect(screen.getByText(/^Status at/)).toBeOnTheScreen();
});

test('Refresh shows a device that has gone offline since', async () => {
  await renderDevices([buildDevice({ lastSeen: new Date() })]);
  await advanceTime(600_000);

  await pressButton('Refresh');

  expect(screen.getByText(/^Last seen/)).toBeOnTheScreen();
});

test('an administrator revokes a shared post after a confirmation', async () => {
  const post = buildDevice({ id: 'post-1', sharedPost: true, staffId: null, name: 'Front desk' });
  await renderDevices([post, buildDevice()]);

  await pressButton('Revoke Front desk');
  expect(sendRequest).not.toHaveBeenCalled();
  fireEvent.press(screen.getAllByRole('button', { name: 'Revoke' }).at(-1)!);
  await advanceTime(100);

  expect(sendRequest).toHaveBeenCalledWith('handleAccountRequest', 'revokeDevice', {
    deviceId: 'post-1',
  });
});
