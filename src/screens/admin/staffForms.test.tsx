import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { RequestError } from '../../../domain/errors';
import { stubCollections } from '../../../test/support/adminScreens';
import { buildStaff } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import {
  fillFields,
  getRequestInputs,
  mockResponses,
  pressButton,
} from '../../../test/support/screenActions';
import { buildAdminSession } from '../../../test/support/sessions';
import { CreateInviteSheet } from '../../components/staff/CreateInviteSheet';
import { RoleSheet } from '../../components/staff/RoleSheet';
import { StaffList } from '../../components/staff/StaffList';
import { StaffSheet } from '../../components/staff/StaffSheet';
import { sendRequest } from '../../services/firebase/requests';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
jest.useFakeTimers();

const maria = buildStaff({ id: 'maria', displayName: 'Maria Garcia', login: 'maria' });

async function renderAsAdmin(element: ReactElement) {
  renderWithProviders(element, { session: buildAdminSession() });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(() => {
  jest.clearAllMocks();
  stubCollections({});
  mockResponses({
    getLockedStaff: { staffIds: [] },
    createInvite: { inviteId: 'id', token: 'TOKEN' },
  });
});

test('two people of one name are told apart by role and login', async () => {
  const namesake = buildStaff({
    id: 'mg',
    displayName: 'María García',
    login: 'mg',
    roleIds: ['doctor'],
  });
  await renderAsAdmin(<StaffList staff={[maria, namesake]} />);

  expect(screen.getByRole('button', { name: 'Maria Garcia (maria)' })).toHaveTextContent(/Nurse/);
  expect(screen.getByRole('button', { name: 'María García (mg)' })).toHaveTextContent(/Doctor/);
});

describe('a person’s sheet', () => {
  beforeEach(() =>
    renderAsAdmin(
      <StaffSheet staff={maria} canUnlock={false} onUnlocked={jest.fn()} onClose={jest.fn()} />,
    ),
  );

  test('sends only the changed field', async () => {
    fillFields({ Name: 'Maria Weber' });
    await pressButton('Save changes');

    expect(getRequestInputs('updateStaff')).toEqual([
      {
        staffId: 'maria',
        keptPostIds: [],
        displayName: 'Maria Weber',
        expected: { displayName: 'Maria Garcia' },
      },
    ]);
  });

  test('names the roles that someone else has saved', async () => {
    const currentValues = { roleIds: ['head_nurse', 'nurse'] };
    jest
      .mocked(sendRequest)
      .mockRejectedValueOnce(new RequestError('edit_conflict', '', {}, currentValues));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Doctor' }));
    await pressButton('Save changes');

    expect(screen.getByText('Nurse, Head nurse')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Doctor' })).toBeChecked();
  });
});

test('Enter in the name of a new role creates it', async () => {
  await renderAsAdmin(<RoleSheet onClose={jest.fn()} />);
  fillFields({ 'Role name': 'Porter' });
  await act(async () => fireEvent(screen.getByLabelText('Role name'), 'submitEditing'));

  expect(getRequestInputs('createRole')).toMatchObject([{ name: 'Porter' }]);
});

describe('the idempotency key of an invite', () => {
  async function createInvite() {
    await renderAsAdmin(<CreateInviteSheet onClose={jest.fn()} />);
    await pressButton('Create invite');
    screen.unmount();
    return (getRequestInputs('createInvite').at(-1) as { idempotencyKey: string }).idempotencyKey;
  }

  test('is repeated after a lost response', async () => {
    jest.mocked(sendRequest).mockRejectedValueOnce(new RequestError('unreachable', ''));
    const firstKey = await createInvite();
    expect(await createInvite()).toBe(firstKey);
  });

  test('is new after a success', async () => {
    const firstKey = await createInvite();
    expect(await createInvite()).not.toBe(firstKey);
  });
});
