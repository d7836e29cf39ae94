import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { RequestError } from '../../../domain/errors';
import type { LogEntry } from '../../../domain/model/logEntry';
import { buildLogEntry } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { buildAdminSession } from '../../../test/support/sessions';
import { PAGE_SIZE } from '../../hooks/usePages';
import { EXPORT_PAGE_SIZE } from '../../services/csv/exportPages';
import { saveCsvFile } from '../../services/csv/saveCsvFile';
import { fetchQuery, subscribeToQuery } from '../../services/firebase/database';
import { ActivityLogScreen } from './ActivityLogScreen';

jest.mock('../../services/firebase/database');
jest.mock('../../services/csv/saveCsvFile');

const SENTENCE = 'Maria Santos accepted the call from 204 B';
const UNREACHABLE = new RequestError('unreachable', 'Timeout');

const fetchPage = jest.mocked(fetchQuery<LogEntry>);
const buildEntries = (count: number) =>
  range(count).map((n) => buildLogEntry({ id: `entry-${n}` }));

async function renderLog(entryCount = 1) {
  fetchPage.mockResolvedValueOnce(buildEntries(entryCount));
  renderWithProviders(<ActivityLogScreen />, { session: buildAdminSession() });
  await screen.findAllByText(SENTENCE);
}

/** Starts an export whose first page is full and whose second page the test resolves. */
async function startLongExport() {
  let resolveLastPage: (entries: LogEntry[]) => void = () => undefined;
  fetchPage
    .mockResolvedValueOnce(buildEntries(EXPORT_PAGE_SIZE))
    .mockReturnValueOnce(new Promise((resolve) => (resolveLastPage = resolve)));
  await pressButton('Export CSV');
  await screen.findByText(/Entries so far: 1,000/);
  return () => act(async () => resolveLastPage(buildEntries(1)));
}

beforeEach(() => {
  jest.clearAllMocks();
  fetchPage.mockReset().mockResolvedValue([]);
  jest.mocked(subscribeToQuery).mockReturnValue(jest.fn());
});

test('a failed load offers a retry and does not look like an empty log', async () => {
  fetchPage.mockRejectedValueOnce(UNREACHABLE).mockResolvedValueOnce(buildEntries(1));
  renderWithProviders(<ActivityLogScreen />, { session: buildAdminSession() });
  await screen.findByText('Can’t reach the server, try again');
  expect(screen.queryByText('Nothing has happened yet')).toBeNull();
  await pressButton('Try again');
  expect(await screen.findByText(SENTENCE)).toBeOnTheScreen();
});

test('the next page starts after the last entry', async () => {
  await renderLog(PAGE_SIZE);
  await act(async () => pressButton('Show older entries'));
  expect(fetchPage.mock.calls[1]?.[0].startAfter).toEqual([buildLogEntry().at, 'entry-49']);
});

test('a day chosen in the native picker filters from its midnight at the hospital', async () => {
  await renderLog();
  await pressButton('Filters');
  await act(async () => pressButton('From'));
  const picker = screen.UNSAFE_getByProps({ mode: 'date' });
  await act(async () => fireEvent(picker, 'valueChange', {}, new Date(2026, 6, 10, 15)));
  expect(fetchPage.mock.lastCall?.[0].where).toEqual([
    ['at', '>=', new Date('2026-07-09T23:00:00Z')],
  ]);
});

test('an export shows its progress and saves every page', async () => {
  await renderLog();
  const finishExport = await startLongExport();
  await finishExport();
  const [, text] = jest.mocked(saveCsvFile).mock.lastCall ?? [];
  expect(text?.split(SENTENCE)).toHaveLength(EXPORT_PAGE_SIZE + 2);
});

test('a cancelled export saves nothing', async () => {
  await renderLog();
  const finishExport = await startLongExport();
  await pressButton('Cancel');
  await finishExport();
  expect(saveCsvFile).not.toHaveBeenCalled();
});

test('an export that fails halfway says so and saves nothing', async () => {
  await renderLog();
  fetchPage
    .mockResolvedValueOnce(buildEntries(EXPORT_PAGE_SIZE))
    .mockRejectedValueOnce(UNREACHABLE);
  await pressButton('Export CSV');
  await screen.findByText('Can’t reach the server, try again');
  expect(saveCsvFile).not.toHaveBeenCalled();
});
