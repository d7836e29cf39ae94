import { fireEvent, screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';
import { listDays, type DayRange } from '../../../domain/calendarDays';
import { RequestError } from '../../../domain/errors';
import { buildCallRecords } from '../../../domain/reports/callRecords';
import { buildRecordTotals } from '../../../domain/reports/totals';
import { buildClosedCall } from '../../../test/support/closedCalls';
import { buildDepartment, buildHospital } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { buildAdminSession, buildStaffSession } from '../../../test/support/sessions';
import { fetchDocument, fetchQuery } from '../../services/firebase/database';
import { printer } from '../../services/printing/printer';
import { ResponseTimesScreen } from './ResponseTimesScreen';

jest.mock('../../services/firebase/database');

const WEEK = { firstDay: '2026-03-02', lastDay: '2026-03-08' };
const DEPARTMENTS = [buildDepartment(), buildDepartment({ id: 'surgery', name: 'Surgery' })];

interface StoredCall {
  day: string;
  arriveSeconds: number;
  roomLabel?: string;
  departmentId?: string | null;
}

/** Answers each query with the documents of its department and periods. */
function storeCalls(calls: StoredCall[], completeFrom = new Date(0), gaps: DayRange[] = []) {
  const documents = calls.flatMap(({ day, departmentId = null, ...options }) =>
    buildCallRecords(
      [buildClosedCall({ ...options, id: day, createdAt: new Date(day) })],
      buildHospital(),
    ).map((record) => ({
      ...record,
      departmentId,
      period: day,
      totalsJson: JSON.stringify(buildRecordTotals(record, 'UTC')),
    })),
  );
  jest.mocked(fetchDocument).mockResolvedValue({ completeFrom, staffingSampledAt: new Date() });
  jest.mocked(fetchQuery).mockImplementation(async ({ path, where = [] }) => {
    if (path.endsWith('/totalsGaps')) return gaps;
    const filters = Object.fromEntries(where.map(([field, , value]) => [field, value]));
    const periods = (filters.period as string[] | undefined) ?? listDays(WEEK);
    return documents.filter(
      ({ departmentId, period }) =>
        departmentId === (filters.departmentId ?? null) && periods.includes(period),
    );
  });
}

function renderReport(session = buildAdminSession(), params: object = WEEK) {
  return renderWithProviders(<ResponseTimesScreen />, { session, params });
}

test('the median is compared with the previous period', async () => {
  storeCalls([
    { day: '2026-03-03', arriveSeconds: 10 },
    { day: '2026-02-24', arriveSeconds: 18 },
  ]);
  renderReport();
  expect(await screen.findByText('0:08 faster than before')).toBeOnTheScreen();
});

test('an incomplete previous period is not compared', async () => {
  const calls = [
    { day: '2026-03-03', arriveSeconds: 10 },
    { day: '2026-02-26', arriveSeconds: 18 },
  ];
  storeCalls(calls, new Date('2026-02-25'));
  renderReport();
  await screen.findByText(/^There are no complete figures for Feb 23/);
  expect(screen.queryByText(/than before/)).toBeNull();
});

test('a range that starts before the counting says from when it is complete', async () => {
  storeCalls([], new Date('2026-03-04T10:30:00Z'));
  renderReport();
  expect(
    await screen.findByText('Figures are complete from Mar 4, 2026, 10:30.'),
  ).toBeOnTheScreen();
});

test('a report names the days whose calls were lost', async () => {
  storeCalls([], new Date(0), [{ firstDay: '2026-03-04', lastDay: '2026-03-05' }]);
  renderReport();
  expect(await screen.findByText(/^Some calls of Mar 4.* may be missing/)).toBeOnTheScreen();
});

test('a previous period with lost calls is not compared', async () => {
  const gap = { firstDay: '2026-02-26', lastDay: '2026-02-26' };
  storeCalls([{ day: '2026-03-03', arriveSeconds: 10 }], new Date(0), [gap]);
  renderReport();
  await screen.findByText(/^There are no complete figures for Feb 23/);
  expect(screen.queryByText(/may be missing/)).toBeNull();
});

test('a report says so when counting has stopped', async () => {
  storeCalls([]);
  const status = { completeFrom: new Date(0), staffingSampledAt: subHours(new Date(), 2) };
  jest.mocked(fetchDocument).mockResolvedValue(status);
  renderReport();
  expect(await screen.findByText(/^Some calls are not counted yet/)).toBeOnTheScreen();
});

test('a head nurse sees her own department, whatever the link names', async () => {
  storeCalls([
    { day: '2026-03-03', arriveSeconds: 10, departmentId: 'department-1', roomLabel: 'Own bed' },
    { day: '2026-03-04', arriveSeconds: 10, departmentId: 'surgery', roomLabel: 'Other bed' },
  ]);
  const session = buildStaffSession({ roleIds: ['head_nurse'] }, { departments: DEPARTMENTS });
  renderReport(session, { ...WEEK, departmentId: 'surgery' });
  await screen.findByText(/Own bed/);
  expect(screen.queryByText(/Other bed/)).toBeNull();
});

test('a failed load offers a retry and does not look like a period without calls', async () => {
  storeCalls([{ day: '2026-03-03', arriveSeconds: 10 }]);
  jest.mocked(fetchQuery).mockRejectedValueOnce(new RequestError('unreachable', 'Timeout'));
  renderReport();
  await screen.findByText('Can’t reach the server, try again');
  expect(screen.queryByText('No calls in this period')).toBeNull();
  await pressButton('Try again');
  expect(await screen.findByText('Longest waits')).toBeOnTheScreen();
});

test('a chart’s figures are also a table', async () => {
  storeCalls([{ day: '2026-03-03', arriveSeconds: 10 }]);
  renderReport();
  await pressButton('Time to arrive: Show as a table');
  expect(screen.getByRole('row', { name: /^Mar 3/ })).toHaveTextContent('Mar 310:100:10');
});

test('a phone draws the charts once it knows their width', async () => {
  storeCalls([{ day: '2026-03-03', arriveSeconds: 10 }]);
  renderReport();
  await screen.findByText('Longest waits');
  const layout = { nativeEvent: { layout: { width: 320 } } };
  for (const chart of screen.getAllByTestId('chart', { includeHiddenElements: true })) {
    fireEvent(chart, 'layout', layout);
  }
  expect(screen.UNSAFE_getAllByProps({ children: '\u206818:00\u2069' })).not.toHaveLength(0);
});

test('a bed’s label stays text on the printed page', async () => {
  const printHtml = jest.spyOn(printer, 'printHtml').mockResolvedValue(true);
  storeCalls([{ day: '2026-03-03', arriveSeconds: 10, roomLabel: '<b>7</b>' }]);
  renderReport();
  await screen.findByText('Longest waits');
  await pressButton('Print');
  expect(printHtml.mock.lastCall?.[0]).toContain('&lt;b&gt;7&lt;/b&gt;');
});
