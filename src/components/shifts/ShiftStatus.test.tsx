import { act, fireEvent, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import type { Call } from '../../../domain/model/call';
import type { Staff } from '../../../domain/model/staff';
import { resetScreenState, stubCollections } from '../../../test/support/adminScreens';
import { buildCall, buildDepartment, buildStaff } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { getRequestInputs, mockResponses, pressButton } from '../../../test/support/screenActions';
import { buildStaffSession } from '../../../test/support/sessions';
import { setStoreState } from '../../../test/support/stores';
import { useOwnShift } from '../../hooks/useOwnShift';
import { OnShiftScreen } from '../../screens/careTeams/OnShiftScreen';
import { setAudioBlocked } from '../../services/audio/audioStore';
import { openCallsStore } from '../../services/calls/openCallsStore';
import { updateDocument } from '../../services/firebase/database';
import { OffShiftAlertPrompt } from '../profile/OffShiftAlertPrompt';
import { GoOnShiftButton, ShiftStatusPill } from './ShiftStatus';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
jest.mock('../../services/alerts/registration');
jest.mock('../../services/alerts/notificationSettings', () => ({
  ...jest.requireActual('../../services/alerts/notificationSettings'),
  requestNotificationPermission: async () => true,
}));

const departments = [buildDepartment(), buildDepartment({ id: 'department-2', name: 'Surgery' })];
const BOTH_DEPARTMENTS = { departmentIds: ['department-1', 'department-2'] };
const PILL = /^On (shift|break)/;

function ShiftControls() {
  const shift = useOwnShift();
  return (
    <>
      <GoOnShiftButton shift={shift} />
      <ShiftStatusPill shift={shift} />
      <OffShiftAlertPrompt />
    </>
  );
}

async function renderStatus(staff: Partial<Staff>, calls: Call[] = []) {
  setStoreState(openCallsStore, { status: 'live', calls });
  renderWithProviders(<ShiftControls />, { session: buildStaffSession(staff, { departments }) });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(() => {
  resetScreenState();
  setAudioBlocked(false);
  mockResponses({ listBeds: { beds: ['501', '502'].map((id) => ({ id, label: id })) } });
});

test.each([15, 30])('the pill starts a break of %i minutes', async (minutes) => {
  await renderStatus({});
  await pressButton(PILL);
  await pressButton(`Break for ${minutes} min`);
  expect(getRequestInputs('startBreak')).toEqual([{ minutes }]);
});

test('the pill ends a break early', async () => {
  await renderStatus({ breakEndsAt: addMinutes(new Date(), 5) });
  await pressButton(/^On break until/);
  await pressButton('End my break');
  expect(getRequestInputs('endBreak')).toHaveLength(1);
});

test('the pill stops showing a break when its time is over', async () => {
  await renderStatus({ breakEndsAt: addMinutes(new Date(), 1) });
  await act(() => jest.advanceTimersByTimeAsync(61_000));
  expect(screen.getByText(/^On shift/)).toBeOnTheScreen();
});

test('going off shift with nothing to hand back needs no confirmation', async () => {
  await renderStatus({});
  await pressButton(PILL);
  await pressButton('Go off shift');
  expect(getRequestInputs('setShift')).toMatchObject([{ onShift: false }]);
});

test('going off shift first shows the calls and beds that go back', async () => {
  const bedAssignments = [{ departmentId: 'department-1', roomIds: ['501', '502'], endedAt: null }];
  await renderStatus({ bedAssignments }, [
    buildCall({ status: 'coming', holderStaffId: 'staff-1' }),
  ]);
  await pressButton(PILL);
  await pressButton('Go off shift');
  expect(await screen.findByText('501–502')).toBeOnTheScreen();
  expect(screen.getByText('204 B')).toBeOnTheScreen();
  expect(getRequestInputs('setShift')).toEqual([]);
});

test('a shift starts in all of the person’s departments by default', async () => {
  await renderStatus({ ...BOTH_DEPARTMENTS, onShift: false });
  await pressButton('Go on shift');
  await pressButton('Go on shift');
  expect(getRequestInputs('setShift')).toEqual([{ onShift: true, ...BOTH_DEPARTMENTS }]);
});

test('a department can be left out of the shift', async () => {
  await renderStatus({ ...BOTH_DEPARTMENTS, onShift: false });
  await pressButton('Go on shift');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Surgery' }));
  await pressButton('Go on shift');
  expect(getRequestInputs('setShift')).toEqual([
    { onShift: true, departmentIds: ['department-1'] },
  ]);
});

test('the answer about alerts at home is saved', async () => {
  await renderStatus({ onShift: false, offShiftPrompt: 'due' });
  await pressButton('No, only on shift');
  expect(jest.mocked(updateDocument).mock.lastCall?.[1]).toEqual({
    alertWhenOffShift: false,
    offShiftPrompt: 'answered',
  });
});

test('alerts at home are not asked about again', async () => {
  await renderStatus({ onShift: false, offShiftPrompt: 'answered' });
  expect(screen.queryByText('May alerts ring you at home?')).not.toBeOnTheScreen();
});

test('a head nurse ends a colleague’s shift only in her own department', async () => {
  stubCollections({ staff: [buildStaff({ id: 'tom', displayName: 'Tom', ...BOTH_DEPARTMENTS })] });
  const session = buildStaffSession({ roleIds: ['head_nurse'] }, { departments });
  renderWithProviders(<OnShiftScreen />, { session });
  await pressButton('End shift: Tom');
  await pressButton('End shift');
  expect(getRequestInputs('endStaffShift')).toEqual([
    { staffId: 'tom', departmentId: 'department-1' },
  ]);
});

test('the list of people on shift shows who is on a break', async () => {
  stubCollections({ staff: [buildStaff({ id: 'tom', breakEndsAt: new Date(2100, 0) })] });
  const session = buildStaffSession({ roleIds: ['head_nurse'] }, { departments });
  renderWithProviders(<OnShiftScreen />, { session });
  expect(await screen.findByText(/On break until/)).toBeOnTheScreen();
});
