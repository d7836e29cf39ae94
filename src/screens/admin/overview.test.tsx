import { act, screen } from '@testing-library/react-native';
import { resetScreenState, stubCollections } from '../../../test/support/adminScreens';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { mockResponses } from '../../../test/support/screenActions';
import { buildAdminSession } from '../../../test/support/sessions';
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

async function renderOverview(responses: Parameters<typeof mockResponses>[0]) {
  mockResponses({
    getDepartmentActivity: buildActivity({}),
    getPendingTasks: NO_TASKS,
    ...responses,
  });
  renderWithProviders(<AdminHomeScreen />, { session: buildAdminSession() });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(() => {
  resetScreenState();
  stubCollections({});
});

test('a department with nobody on shift is marked', async () => {
  await renderOverview({ getDepartmentActivity: buildActivity({ onShiftCount: 0 }) });

  expect(screen.getByText('Nobody on shift')).toBeOnTheScreen();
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
