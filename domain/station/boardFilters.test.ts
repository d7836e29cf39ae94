import fc from 'fast-check';
import { buildCall } from '../../test/support/documents';
import { OPEN_STATUSES } from '../calls/status';
import { DEFAULT_BOARD_FILTERS, filterBoardCalls, STATUS_FILTERS } from './boardFilters';

const DEPARTMENT_IDS = ['cardiology', 'surgery'];

test('lists emergencies first, then the longest wait', () => {
  const calls = [
    buildCall({ id: 'recent', departmentId: 'surgery', createdAt: new Date(2000) }),
    buildCall({ id: 'old', departmentId: 'surgery', createdAt: new Date(1000) }),
    buildCall({ id: 'emergency', departmentId: 'surgery', type: 'emergency' }),
  ];

  const { visibleCalls } = filterBoardCalls(calls, DEPARTMENT_IDS, DEFAULT_BOARD_FILTERS);

  expect(visibleCalls.map((call) => call.id)).toEqual(['emergency', 'old', 'recent']);
});

test("no filter hides an emergency in the board's departments", () => {
  const emergencies = fc.record({
    type: fc.constantFrom('emergency' as const, 'urgent_worse' as const),
    status: fc.constantFrom(...OPEN_STATUSES),
    departmentId: fc.constantFrom(...DEPARTMENT_IDS),
  });
  const anyFilters = fc.record({
    status: fc.constantFrom(...STATUS_FILTERS),
    hiddenDepartmentIds: fc.subarray(DEPARTMENT_IDS),
  });

  fc.assert(
    fc.property(emergencies, anyFilters, (fields, filters) => {
      const call = buildCall(fields);
      expect(filterBoardCalls([call], DEPARTMENT_IDS, filters).visibleCalls).toEqual([call]);
    }),
  );
});

test("leaves out a call from outside the board's departments", () => {
  const call = buildCall({ departmentId: 'maternity', type: 'emergency' });

  const { monitoredCalls } = filterBoardCalls([call], DEPARTMENT_IDS, DEFAULT_BOARD_FILTERS);

  expect(monitoredCalls).toEqual([]);
});

test('counts accepted and coming calls under one filter', () => {
  const calls = OPEN_STATUSES.map((status) => buildCall({ departmentId: 'surgery', status }));

  const { countsByStatus } = filterBoardCalls(calls, DEPARTMENT_IDS, DEFAULT_BOARD_FILTERS);

  expect(countsByStatus).toEqual({ all: 5, waiting: 2, accepted: 2, with_patient: 1 });
});

test('keeps monitoring a waiting call that the status filter hides', () => {
  const call = buildCall({ departmentId: 'surgery' });

  const result = filterBoardCalls([call], DEPARTMENT_IDS, {
    status: 'accepted',
    hiddenDepartmentIds: [],
  });

  expect(result).toMatchObject({ monitoredCalls: [call], visibleCalls: [], hiddenWaitingCount: 1 });
});

test('counts a waiting call of a hidden department without monitoring it', () => {
  const call = buildCall({ departmentId: 'surgery' });

  const result = filterBoardCalls([call], DEPARTMENT_IDS, {
    status: 'all',
    hiddenDepartmentIds: ['surgery'],
  });

  expect(result).toMatchObject({ monitoredCalls: [], hiddenWaitingCount: 1 });
});

test('shows every department when the stored filter hides them all', () => {
  const call = buildCall({ departmentId: 'surgery' });

  const { visibleCalls } = filterBoardCalls([call], ['surgery'], {
    status: 'all',
    hiddenDepartmentIds: ['surgery'],
  });

  expect(visibleCalls).toEqual([call]);
});
