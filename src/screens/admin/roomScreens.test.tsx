import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { RequestError } from '../../../domain/errors';
import {
  getSentRequests,
  resetScreenState,
  stubCollections,
} from '../../../test/support/adminScreens';
import {
  buildHospital,
  buildLogEntry,
  buildRoom,
  buildStaff,
} from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { buildAdminSession } from '../../../test/support/sessions';
import spanishCatalog from '../../i18n/locales/es.json';
import { countDocuments } from '../../services/firebase/database';
import { sendRequest } from '../../services/firebase/requests';
import { AdminHomeScreen } from './AdminHomeScreen';
import { DepartmentsScreen } from './DepartmentsScreen';
import { QrSheetsScreen } from './QrSheetsScreen';
import { RoomImportScreen } from './RoomImportScreen';
import { RoomsScreen } from './RoomsScreen';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
// Jest cannot run the import() that loads a catalog.
jest.mock('../../i18n/catalogs', () => ({
  CATALOG_LOADERS: {
    es: async () => ({ default: jest.requireActual('../../i18n/locales/es.json') }),
  },
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const session = buildAdminSession();
const params = { departmentId: 'department-1' };

const getPrintedHtml = () => jest.mocked(printAsync).mock.lastCall?.[0].html;

beforeEach(() => {
  resetScreenState();
  jest.mocked(printAsync).mockReset();
  jest.mocked(countDocuments).mockResolvedValue(2);
  stubCollections({
    rooms: [buildRoom(), buildRoom({ id: 'room-2', label: '205', active: false })],
  });
});

describe('AdminHomeScreen', () => {
  test('counts the finished steps of the set-up guide', async () => {
    renderWithProviders(<AdminHomeScreen />, { session });

    expect(await screen.findByText('3 of 6 steps done')).toBeOnTheScreen();
  });

  test('drops the guide when every step is done', async () => {
    stubCollections({
      rooms: [buildRoom()],
      staff: [buildStaff(), buildStaff()],
      logEntries: [buildLogEntry()],
    });
    const hospital = buildHospital({ sheetsPrintedAt: new Date() });
    renderWithProviders(<AdminHomeScreen />, { session: buildAdminSession({ hospital }) });

    expect(await screen.findByText('Alert chains')).toBeOnTheScreen();
    expect(screen.queryByText('Set up your hospital')).toBeNull();
  });
});

describe('DepartmentsScreen', () => {
  test('shows a failed load as an error, not as departments without rooms', async () => {
    jest.mocked(countDocuments).mockRejectedValue(new RequestError('unreachable', ''));
    renderWithProviders(<DepartmentsScreen />, { session });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText('0 rooms')).toBeNull();
  });

  test('counts the rooms again after a failure', async () => {
    jest.mocked(countDocuments).mockRejectedValueOnce(new RequestError('unreachable', ''));
    renderWithProviders(<DepartmentsScreen />, { session });

    await pressButton('Try again');

    expect(await screen.findByText('2 rooms')).toBeOnTheScreen();
  });

  test('shows a name that is in use at its field and keeps the text', async () => {
    jest.mocked(sendRequest).mockRejectedValue(new RequestError('department_name_taken', ''));
    renderWithProviders(<DepartmentsScreen />, { session });

    await pressButton('Add department');
    fireEvent.changeText(screen.getByLabelText('Department name'), 'cardiology');
    await pressButton('Add');

    expect(await screen.findByText('Another department already has this name')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('cardiology')).toBeOnTheScreen();
  });
});

describe('RoomsScreen', () => {
  test('asks before it replaces a code', async () => {
    renderWithProviders(<RoomsScreen />, { session, params });

    await pressButton(/204 B/);
    await pressButton('Replace code');

    expect(await screen.findByText('Replace the code of 204 B?')).toBeOnTheScreen();
    expect(getSentRequests()).toEqual([]);
  });

  test('says so when the department no longer exists', () => {
    renderWithProviders(<RoomsScreen />, { session, params: { departmentId: 'deleted' } });

    expect(screen.getByText('This no longer exists.')).toBeOnTheScreen();
  });
});

describe('RoomImportScreen', () => {
  test('sends only the rooms of a range that are new', async () => {
    jest.mocked(sendRequest).mockResolvedValue({ createdRoomCount: 1 });
    renderWithProviders(<RoomImportScreen />, { session, params });

    fireEvent.changeText(screen.getByLabelText('Room numbers'), '204, beds A and B');
    await pressButton('Add 1 room');

    expect(await screen.findByText('1 room added')).toBeOnTheScreen();
    expect(getSentRequests()).toEqual([
      ['importRooms', { rows: [{ departmentName: 'Cardiology', label: '204 A' }] }],
    ]);
  });

  test('shows the error of a pasted row with its number', () => {
    renderWithProviders(<RoomImportScreen />, { session, params });

    fireEvent.press(screen.getByRole('radio', { name: 'Paste rows' }));
    fireEvent.changeText(screen.getByLabelText('Rows from a spreadsheet'), 'ICU\t1\n\t2');

    expect(screen.getByText('Row 2')).toBeOnTheScreen();
    expect(screen.getByText('No department')).toBeOnTheScreen();
  });
});

describe('QrSheetsScreen', () => {
  test('prints the active rooms only', async () => {
    renderWithProviders(<QrSheetsScreen />, { session, params });

    await pressButton('Print 1 sheet');

    await waitFor(() => expect(getSentRequests()).toEqual([['recordSheetsPrinted', {}]]));
    expect(getPrintedHtml()).toContain('204 B');
    expect(getPrintedHtml()).not.toContain('<bdi>205');
  });

  test("prints in the hospital's language, not the administrator's", async () => {
    const hospital = buildHospital({ defaultLang: 'es' });
    renderWithProviders(<QrSheetsScreen />, { session: buildAdminSession({ hospital }), params });

    await pressButton('Print 1 sheet');

    await waitFor(() => expect(sendRequest).toHaveBeenCalled());
    expect(getPrintedHtml()).toContain(spanishCatalog.qrSheets.heading);
  });

  test('shares the sheets as a PDF', async () => {
    jest
      .mocked(printToFileAsync)
      .mockResolvedValue({ uri: 'file:///sheets.pdf', numberOfPages: 1 });
    renderWithProviders(<QrSheetsScreen />, { session, params });

    await pressButton('Share as PDF');

    await waitFor(() => expect(sendRequest).toHaveBeenCalled());
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///sheets.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  });
});
