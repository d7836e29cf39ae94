import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { stubCollections } from '../../../test/support/adminScreens';
import { buildDevice, buildHospital, buildStaff } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { getRequestInputs, mockResponses, pressButton } from '../../../test/support/screenActions';
import { buildAdminSession } from '../../../test/support/sessions';
import { AdminDevicesScreen } from '../station/AdminDevicesScreen';
import { AdminHomeScreen } from './AdminHomeScreen';
import { AdminStaffScreen } from './AdminStaffScreen';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
jest.useFakeTimers();

const staff = [buildAdminSession().staff, buildStaff({ id: 'jose', displayName: 'José Ruiz' })];
const post = buildDevice({
  id: 'desk',
  name: 'Desk',
  staffId: null,
  sharedPost: true,
  departmentIds: ['department-1'],
  createdByStaffId: 'jose',
});

async function renderAsAdmin(element: ReactElement, session = buildAdminSession()) {
  renderWithProviders(element, { session });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function openDeactivation() {
  await renderAsAdmin(<AdminStaffScreen />);
  await pressButton(/José Ruiz/);
  await pressButton('Deactivate');
}

beforeEach(() => {
  jest.clearAllMocks();
  stubCollections({ staff, devices: [post] });
  mockResponses({ getLockedStaff: { staffIds: [] } });
});

describe("a leaver's shared post", () => {
  test('is preselected for revocation, with a warning if it is the last one', async () => {
    await openDeactivation();
    expect(screen.getByRole('radio', { name: 'Revoke' })).toBeChecked();
    expect(screen.getByText(/Last shared post of Cardiology/)).toBeOnTheScreen();
  });

  test('can be kept', async () => {
    await openDeactivation();
    fireEvent.press(screen.getByRole('radio', { name: 'Keep' }));
    expect(screen.queryByText(/Last shared post/)).not.toBeOnTheScreen();
    await pressButton('Deactivate');
    expect(getRequestInputs('deactivateStaff')).toEqual([
      { staffId: 'jose', keptPostIds: ['desk'] },
    ]);
  });

  test('is not revoked unseen when the list fails to load', async () => {
    stubCollections({ staff, devices: 'error' });
    await openDeactivation();
    await pressButton('Deactivate');
    expect(getRequestInputs('deactivateStaff')).toEqual([]);
  });
});

test("removing one's own administrator role asks first", async () => {
  await renderAsAdmin(<AdminStaffScreen />);
  await pressButton(/Helen Carter/);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Nurse' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Administrator' }));
  await pressButton('Save changes');
  expect(screen.getByText('Remove your own administrator role?')).toBeOnTheScreen();
  expect(getRequestInputs('updateStaff')).toEqual([]);

  await pressButton('Remove role');
  expect(getRequestInputs('updateStaff')).toMatchObject([{ roleIds: ['nurse'] }]);
});

test('Devices shows who set a post up', async () => {
  await renderAsAdmin(<AdminDevicesScreen />);
  expect(screen.getByText(/Set up by José Ruiz/)).toBeOnTheScreen();
});

test.each([true, false])(
  'the Admin tab asks for a recovery code only without one (hasRecoveryCode %s)',
  async (hasRecoveryCode) => {
    const session = buildAdminSession({ hospital: buildHospital({ hasRecoveryCode }) });
    await renderAsAdmin(<AdminHomeScreen />, session);
    expect(screen.queryAllByText('Create a new recovery code')).toHaveLength(
      hasRecoveryCode ? 0 : 1,
    );
  },
);
