import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { getRequestInputs, mockResponses, pressButton } from '../../../test/support/screenActions';
import { buildStaffSession } from '../../../test/support/sessions';
import type { HospitalData } from '../../services/session/sessionStore';
import { NoDepartmentState } from './NoDepartmentState';

jest.mock('../../services/firebase/requests');

function renderState(roleId: string, hospitalData?: Partial<HospitalData>) {
  const session = buildStaffSession(
    { id: 'helen', roleIds: [roleId], departmentIds: [] },
    hospitalData,
  );
  return renderWithProviders(<NoDepartmentState message="Ask an administrator." />, { session });
}

test('an administrator adds herself to a department', async () => {
  mockResponses({});
  renderState('admin');

  await pressButton('Choose my departments');
  await pressButton('Save changes');

  expect(getRequestInputs('updateStaff')).toMatchObject([
    { staffId: 'helen', departmentIds: ['department-1'] },
  ]);
});

test('the administrator of a hospital without departments is led to add one', async () => {
  const { onNavigate } = renderState('admin', { departments: [] });

  await pressButton('Add department');

  expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject({ name: 'AdminDepartments' });
});

test('a nurse is told whom to ask', () => {
  renderState('nurse');

  expect(screen.getByText('Ask an administrator.')).toBeOnTheScreen();
});
