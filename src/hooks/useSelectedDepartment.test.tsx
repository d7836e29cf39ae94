import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import type { Staff } from '../../domain/model/staff';
import { buildDepartment } from '../../test/support/documents';
import { renderWithProviders } from '../../test/support/renderWithProviders';
import { buildStaffSession } from '../../test/support/sessions';
import { resetStore } from '../../test/support/stores';
import { lastDepartmentStore, restoreLastDepartment } from '../services/admin/lastDepartment';
import { useSelectedDepartment } from './useSelectedDepartment';

const departments = ['cardiology', 'oncology', 'surgery'].map((id) => buildDepartment({ id }));
const ADMIN = { id: 'helen', roleIds: ['admin'], departmentIds: ['oncology'], onShift: false };

/** Shows the selected id. A press selects surgery. */
function DepartmentId() {
  const { department, selectDepartment } = useSelectedDepartment(departments);
  return (
    <Text testID="department" onPress={() => selectDepartment('surgery')}>
      {department?.id}
    </Text>
  );
}

function openScreen(staff: Partial<Staff>, params?: object) {
  const session = buildStaffSession(staff, { departments });
  renderWithProviders(<DepartmentId />, { session, params });
  return screen.getByTestId('department');
}

function selectSurgeryAndLeave(staff: Partial<Staff>): void {
  fireEvent.press(openScreen(staff));
  screen.unmount();
}

beforeEach(() => resetStore(lastDepartmentStore));

test('an administrator starts on her own department', () => {
  expect(openScreen(ADMIN)).toHaveTextContent('oncology');
});

test('the next screen starts on the department that she last chose', () => {
  selectSurgeryAndLeave(ADMIN);
  expect(openScreen(ADMIN)).toHaveTextContent('surgery');
});

test('her choice survives a restart', async () => {
  selectSurgeryAndLeave(ADMIN);
  resetStore(lastDepartmentStore);
  await restoreLastDepartment();
  expect(openScreen(ADMIN)).toHaveTextContent('surgery');
});

test('a link outranks her last choice', () => {
  selectSurgeryAndLeave(ADMIN);
  expect(openScreen(ADMIN, { departmentId: 'cardiology' })).toHaveTextContent('cardiology');
});

test('the next person on the device does not inherit her choice', () => {
  selectSurgeryAndLeave(ADMIN);
  expect(openScreen({ ...ADMIN, id: 'tom' })).toHaveTextContent('oncology');
});

test('a nurse starts where she is on shift, whatever she last chose', () => {
  const nurse = {
    departmentIds: ['cardiology', 'oncology', 'surgery'],
    onShift: true,
    shiftDepartmentIds: ['oncology'],
  };
  selectSurgeryAndLeave(nurse);
  expect(openScreen(nurse)).toHaveTextContent('oncology');
});

test('a nurse on shift in two departments starts where her beds are', () => {
  const bedAssignments = [{ departmentId: 'surgery', roomIds: ['room-1'], endedAt: null }];
  const nurse = { departmentIds: ['cardiology', 'surgery'], onShift: true, bedAssignments };
  expect(openScreen(nurse)).toHaveTextContent('surgery');
});
