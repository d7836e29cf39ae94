import { act, screen } from '@testing-library/react-native';
import { resetScreenState, stubCollections } from '../../../test/support/adminScreens';
import { buildCall, buildDepartment } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { getRequestInputs, mockResponses, pressButton } from '../../../test/support/screenActions';
import { buildAdminSession, buildStaffSession } from '../../../test/support/sessions';
import { resetStore, setStoreState } from '../../../test/support/stores';
import { openCallsStore } from '../../services/calls/openCallsStore';
import { AdminHomeScreen } from './AdminHomeScreen';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
jest.useFakeTimers();

const NO_TASKS = { scheduleGaps: [], offlineDeviceCount: 0, untestedCallPoints: [] };

function buildActivity(counts: object) {
  const noCalls = { openCallCount: 0, waitingCallCount: 0, urgentCallCount: 0 };
  return {
    departments: [{ departmentId: 'department-1', onShiftCount: 4, ...noCalls, ...counts }],
  };
}

async function renderOverview(
  responses: Parameters<typeof mockResponses>[0],
  session = buildAdminSession(),
) {
  mockResponses({
    getDepartmentActivity: buildActivity({}),
    getPendingTasks: NO_TASKS,
    ...responses,
  });
  const { onNavigate } = renderWithProviders(<AdminHomeScreen />, { session });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return onNavigate;
}

function expectNavigation(onNavigate: jest.Mock, name: string, params: object) {
  expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject({ name, params });
}

beforeEach(() => {
  resetScreenState();
  resetStore(openCallsStore);
  stubCollections({});
});

test('a department with nobody on shift is marked', async () => {
  await renderOverview({ getDepartmentActivity: buildActivity({ onShiftCount: 0 }) });

  expect(screen.getByText('Nobody on shift')).toBeOnTheScreen();
});

test('a department with an urgent call is listed first', async () => {
  const departments = [buildDepartment(), buildDepartment({ id: 'surgery', name: 'Surgery' })];
  const getDepartmentActivity = {
    departments: [
      ...buildActivity({}).departments,
      ...buildActivity({ departmentId: 'surgery', urgentCallCount: 1 }).departments,
    ],
  };

  await renderOverview({ getDepartmentActivity }, buildAdminSession({ departments }));

  expect(screen.getAllByText(/^(Cardiology|Surgery)$/)[0]).toHaveTextContent('Surgery');
});

test('a new call is counted within 30 seconds', async () => {
  await renderOverview({});

  mockResponses({
    getDepartmentActivity: buildActivity({ openCallCount: 1 }),
    getPendingTasks: NO_TASKS,
  });
  await act(() => jest.advanceTimersByTimeAsync(31_000));

  expect(screen.getByText('Open calls: 1 · On shift: 4')).toBeOnTheScreen();
});

test('untested call points are summed over the departments', async () => {
  const untestedCallPoints = [
    { departmentId: 'department-1', count: 2 },
    { departmentId: 'department-2', count: 3 },
  ];
  await renderOverview({ getPendingTasks: { ...NO_TASKS, untestedCallPoints } });

  expect(screen.getByText('Call points due for a test: 5')).toBeOnTheScreen();
});

test('without tasks, the overview says that nothing needs attention', async () => {
  await renderOverview({});

  expect(screen.getByText('Nothing needs your attention')).toBeOnTheScreen();
});

test('a failed request never reads as nothing to do', async () => {
  await renderOverview({ getPendingTasks: 'unreachable' });

  expect(screen.queryByText('Nothing needs your attention')).toBeNull();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

describe('a department’s row', () => {
  const getDepartmentActivity = buildActivity({ openCallCount: 2 });

  test('opens its urgent call', async () => {
    const calls = [buildCall({ id: 'water' }), buildCall({ id: 'fall', type: 'emergency' })];
    setStoreState(openCallsStore, { calls: calls.map((call) => ({ ...call, roomId: call.id })) });
    const onNavigate = await renderOverview({ getDepartmentActivity });

    await pressButton(/Open calls: 2/);

    expectNavigation(onNavigate, 'CallDetail', { callId: 'fall' });
  });

  test('opens the call list while no call is urgent', async () => {
    const onNavigate = await renderOverview({ getDepartmentActivity });

    await pressButton(/Open calls: 2/);

    expectNavigation(onNavigate, 'Main', { screen: 'Calls' });
  });

  test('opens its shifts while no call is open', async () => {
    const onNavigate = await renderOverview({});

    await pressButton(/Open calls: 0/);

    expectNavigation(onNavigate, 'AdminShifts', { departmentId: 'department-1' });
  });

  test('lets an administrator join the department whose calls she cannot read', async () => {
    const session = buildStaffSession({ roleIds: ['admin'], departmentIds: [] });
    const onNavigate = await renderOverview({ getDepartmentActivity }, session);

    await pressButton(/Open calls: 2/);
    await pressButton('Save changes');

    expect(getRequestInputs('updateStaff')).toMatchObject([{ departmentIds: ['department-1'] }]);
    expectNavigation(onNavigate, 'Main', { screen: 'Calls' });
  });
});
