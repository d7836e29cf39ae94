import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { OTHER_TEST_PASSWORD, TEST_PASSWORD } from '../../../dev/testLogins';
import { createChainSteps } from '../../../domain/model/chain';
import type { Invite } from '../../../domain/model/invite';
import { createBuiltInRoles } from '../../../domain/model/staff';
import { stubCollections } from '../../../test/support/adminScreens';
import { buildHospital, buildRole, buildStaff } from '../../../test/support/documents';
import { renderWithProviders, TEST_WEB_ORIGIN } from '../../../test/support/renderWithProviders';
import {
  fillFields,
  getRequestInputs,
  mockResponses,
  pressButton,
} from '../../../test/support/screenActions';
import { buildAdminSession } from '../../../test/support/sessions';
import { RecoveryCodeSection } from '../../components/staff/RecoveryCodeSection';
import { AdminRolesScreen } from './AdminRolesScreen';
import { AdminStaffScreen } from './AdminStaffScreen';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
jest.useFakeTimers();

const midwife = buildRole({ id: 'midwife', name: 'Midwife' });
const session = buildAdminSession({ roles: [...createBuiltInRoles('hospital-1'), midwife] });
const staff = [
  session.staff,
  buildStaff({ id: 'jose', login: 'jose', displayName: 'José Ruiz', roleIds: ['doctor'] }),
  buildStaff({ id: 'tom', login: 'tom', displayName: 'Tom Weber', status: 'pending', roleIds: [] }),
];
const invite: Invite = {
  id: 'invite-1',
  hospitalId: 'hospital-1',
  token: 'TOKEN',
  roleId: 'nurse',
  departmentIds: [],
  expiresAt: new Date('2100-01-01'),
  maxUses: 5,
  usesLeft: 3,
  createdByStaffId: null,
  createdAt: new Date(0),
};

async function renderAsAdmin(element: ReactElement, params?: object) {
  const view = renderWithProviders(element, { session, params });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return view;
}

beforeEach(() => {
  jest.clearAllMocks();
  stubCollections({ staff, invites: [invite] });
  mockResponses({ getLockedStaff: { staffIds: [] } });
});

describe('People', () => {
  test('applicants are not listed as staff', async () => {
    await renderAsAdmin(<AdminStaffScreen />);
    expect(screen.getByText('José Ruiz')).toBeOnTheScreen();
    expect(screen.queryByText('Tom Weber')).not.toBeOnTheScreen();
  });

  test('the search matches a role', async () => {
    await renderAsAdmin(<AdminStaffScreen />);
    fillFields({ 'Search name, role or department': 'doctor' });
    expect(screen.getByText('José Ruiz')).toBeOnTheScreen();
    expect(screen.queryByText('Helen Carter')).not.toBeOnTheScreen();
  });

  test('after a failed load, the retry is the only filled button', async () => {
    stubCollections({ staff: 'error' });
    await renderAsAdmin(<AdminStaffScreen />);
    expect(screen.queryByRole('button', { name: 'New account' })).not.toBeOnTheScreen();
  });

  test('a failed load offers a retry', async () => {
    stubCollections({ staff: 'error' });
    await renderAsAdmin(<AdminStaffScreen />);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('a new account is a nurse of the only department by default', async () => {
    await renderAsAdmin(<AdminStaffScreen />);
    await pressButton('New account');
    fillFields({ Name: 'Priya Nair', Login: 'priya', Password: TEST_PASSWORD });
    await pressButton('Create account');
    expect(getRequestInputs('createStaff')).toMatchObject([
      { roleIds: ['nurse'], departmentIds: ['department-1'] },
    ]);
  });

  test('a locked account can be unlocked', async () => {
    mockResponses({ getLockedStaff: { staffIds: ['jose'] } });
    await renderAsAdmin(<AdminStaffScreen />);
    await pressButton(/José Ruiz/);
    await pressButton('Unlock account');
    expect(getRequestInputs('unlockStaff')).toEqual([{ staffId: 'jose' }]);
  });

  test('a password can be reset', async () => {
    await renderAsAdmin(<AdminStaffScreen />);
    await pressButton(/José Ruiz/);
    await pressButton('Reset password');
    fillFields({ 'New password': OTHER_TEST_PASSWORD });
    await pressButton('Set new password');
    expect(getRequestInputs('resetPassword')).toEqual([
      { staffId: 'jose', password: OTHER_TEST_PASSWORD },
    ]);
  });

  test('deactivation asks first', async () => {
    await renderAsAdmin(<AdminStaffScreen />);
    await pressButton(/José Ruiz/);
    await pressButton('Deactivate');
    expect(getRequestInputs('deactivateStaff')).toEqual([]);
    await pressButton('Deactivate');
    expect(getRequestInputs('deactivateStaff')).toEqual([{ staffId: 'jose', keptPostIds: [] }]);
  });

  test('the last administrator is told why they cannot step down', async () => {
    mockResponses({ getLockedStaff: { staffIds: [] }, updateStaff: 'last_admin' });
    await renderAsAdmin(<AdminStaffScreen />);
    await pressButton(/Helen Carter/);
    fireEvent.press(screen.getByRole('checkbox', { name: 'Nurse' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Administrator' }));
    await pressButton('Save changes');
    await pressButton('Remove role');
    expect(screen.getByText(/last administrator/)).toBeOnTheScreen();
  });
});

test('an approval starts from the requested departments', async () => {
  await renderAsAdmin(<AdminStaffScreen />, { tab: 'requests' });
  await pressButton('Approve Tom Weber');
  await pressButton('Approve');
  expect(getRequestInputs('approveJoinRequest')).toEqual([
    { staffId: 'tom', roleIds: ['nurse'], departmentIds: ['department-1'] },
  ]);
});

describe('Invites', () => {
  test('a new invite shows its link', async () => {
    mockResponses({ createInvite: { token: 'NEW' } });
    await renderAsAdmin(<AdminStaffScreen />, { tab: 'invites' });
    await pressButton('New invite');
    await pressButton('Create invite');
    expect(
      screen.getByText(`${TEST_WEB_ORIGIN}/invite/${buildHospital().code}/NEW`),
    ).toBeOnTheScreen();
  });

  test('the empty list, where the set-up guide leads, also offers the staff import', async () => {
    stubCollections({ staff, invites: [] });
    const { onNavigate } = await renderAsAdmin(<AdminStaffScreen />, { tab: 'invites' });
    await pressButton('Import staff');
    expect(onNavigate.mock.calls).toMatchObject([[{ payload: { name: 'AdminStaffImport' } }]]);
  });

  test('an invite is revoked after a confirmation', async () => {
    await renderAsAdmin(<AdminStaffScreen />, { tab: 'invites' });
    await pressButton(/2 of 5 used/);
    await pressButton('Revoke invite');
    await pressButton('Revoke invite');
    expect(getRequestInputs('revokeInvite')).toEqual([{ inviteId: 'invite-1' }]);
  });
});

describe('Roles', () => {
  test('a role is created with the emergency flag', async () => {
    await renderAsAdmin(<AdminRolesScreen />);
    await pressButton('New role');
    fillFields({ 'Role name': 'Porter' });
    fireEvent(screen.getByLabelText('Receives emergencies'), 'valueChange', true);
    await pressButton('Create role');
    expect(getRequestInputs('createRole')).toEqual([
      { name: 'Porter', receivesEmergency: true, idempotencyKey: expect.any(String) },
    ]);
  });

  test('deleting a role in use says where it is used', async () => {
    const chainSteps = createChainSteps('hospital-1', 'emergency', [
      { afterSeconds: 0, targets: ['role:midwife'], loud: true, repeatEverySeconds: null },
    ]);
    stubCollections({ staff: [buildStaff({ roleIds: ['midwife'] })], chainSteps });
    await renderAsAdmin(<AdminRolesScreen />);
    await pressButton(/Midwife/);
    await pressButton('Delete role');
    expect(screen.getByText(/This role is in use/)).toBeOnTheScreen();
    expect(screen.getByText('Maria Santos')).toBeOnTheScreen();
    expect(screen.getByText('Emergency chain')).toBeOnTheScreen();
  });

  test('an unused role is deleted after a confirmation', async () => {
    await renderAsAdmin(<AdminRolesScreen />);
    await pressButton(/Midwife/);
    await pressButton('Delete role');
    await pressButton('Delete');
    expect(getRequestInputs('deleteRole')).toEqual([{ roleId: 'midwife' }]);
  });
});

test('replacing the recovery code shows the new one', async () => {
  mockResponses({ replaceRecoveryCode: { recoveryCode: 'AAAAABBBBBCCCCCDDDDD' } });
  await renderAsAdmin(<RecoveryCodeSection />);
  await pressButton(/Replace the recovery code/);
  await pressButton('Replace the recovery code');
  expect(screen.getByText('AAAAA BBBBB CCCCC DDDDD')).toBeOnTheScreen();
});

test('closing a new recovery code warns that it is shown only once', async () => {
  mockResponses({ replaceRecoveryCode: { recoveryCode: 'AAAAABBBBBCCCCCDDDDD' } });
  await renderAsAdmin(<RecoveryCodeSection />);
  await pressButton(/Replace the recovery code/);
  await pressButton('Replace the recovery code');
  await pressButton('Close');
  expect(screen.getByText('Leave without the recovery code?')).toBeOnTheScreen();
});
