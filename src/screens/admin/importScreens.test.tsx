import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { printAsync } from 'expo-print';
import { resetScreenState, stubCollections } from '../../../test/support/adminScreens';
import { buildStaff } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { getRequestInputs, mockResponses, pressButton } from '../../../test/support/screenActions';
import { buildAdminSession } from '../../../test/support/sessions';
import { createWorkbook } from '../../../test/support/tables';
import { subscribeToQuery } from '../../services/firebase/database';
import { readPickedFile } from '../../services/imports/readPickedFile';
import { RoomImportScreen } from './RoomImportScreen';
import { SlipsScreen } from './SlipsScreen';
import { StaffImportScreen } from './StaffImportScreen';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
jest.mock('../../services/imports/readPickedFile', () => ({ readPickedFile: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const session = buildAdminSession();

async function chooseFile(name: string, content: string | Buffer) {
  const assets = [{ name, uri: `file:///${name}`, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  jest.mocked(readPickedFile).mockResolvedValue(Buffer.from(content as string));
  await pressButton('Choose a file');
  await screen.findByText(name);
}

/** The iOS wheel opens when its field is pressed. */
function selectValue(label: string, value: string) {
  const wheelButton = screen.queryByRole('button', { name: label });
  if (wheelButton) fireEvent.press(wheelButton);
  fireEvent(screen.UNSAFE_getAllByProps({ prompt: label })[0]!, 'valueChange', value);
}

beforeEach(() => {
  resetScreenState();
  stubCollections({});
});

describe('RoomImportScreen', () => {
  async function renderImport(name: string, content: string | Buffer) {
    mockResponses({ importRooms: { createdRoomCount: 2 } });
    renderWithProviders(<RoomImportScreen />, { session, params: { source: 'file' } });
    await chooseFile(name, content);
  }

  async function submitTwoRooms() {
    await pressButton('Add 2 rooms');
    const [{ rows }] = getRequestInputs('importRooms') as [{ rows: object[] }];
    return rows.map((row) => Object.values(row).join(': '));
  }

  test('leaves out a note in the room column', async () => {
    await renderImport('beds.csv', 'Room\n7\n8\n* Closed until March');

    expect(await submitTwoRooms()).toEqual(['Cardiology: 7', 'Cardiology: 8']);
  });

  test('adds a room that looks like a note on request', async () => {
    await renderImport('beds.csv', 'Room\n7\nTotal care');

    await pressButton('Add them as rooms');

    expect(await submitTwoRooms()).toEqual(['Cardiology: 7', 'Cardiology: Total care']);
  });

  test('imports the sheet that the user picks', async () => {
    const workbook = await createWorkbook({ Old: [['Room'], [1]], New: [['Room'], [7], [8]] });
    await renderImport('beds.xlsx', workbook);

    selectValue('Sheet', 'New');

    expect(await submitTwoRooms()).toEqual(['Cardiology: 7', 'Cardiology: 8']);
  });

  test('imports unknown headings once their columns are chosen', async () => {
    await renderImport('beds.csv', 'Osasto,Huone\nICU,1\nICU,2');
    expect(screen.getByText('Choose the column for “Room”.')).toBeOnTheScreen();

    selectValue('Room', '1');
    selectValue('Department', '0');

    expect(await submitTwoRooms()).toEqual(['ICU: 1', 'ICU: 2']);
  });

  test('adds nothing while an unused column may be the department', async () => {
    await renderImport('beds.csv', 'Location,Room\n4 North,1\n4 South,2');

    expect(screen.getByText(/^Is one of these columns the department: Location/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
  });

  test('fills empty cells from above when the offer is taken', async () => {
    await renderImport('beds.csv', 'Ward,Room,Bed\nICU,12,A\n,,B');

    await pressButton('Fill empty cells from above');

    expect(await submitTwoRooms()).toEqual(['ICU: 12 A', 'ICU: 12 B']);
  });

  test('joins the column that tells two beds apart to their names', async () => {
    await renderImport('beds.csv', 'Ward,Wing,Room\nICU,East,1\nICU,West,1');

    await pressButton('Add it to the name');

    expect(await submitTwoRooms()).toEqual(['ICU: East 1', 'ICU: West 1']);
  });

  test.each([
    ['how many beds the room has', 'true', 'Room,Beds\n12,2', ['12 1', '12 2']],
    ['the name of one bed', 'false', 'Room,Beds\n12,2\n13,4', ['12 2', '13 4']],
  ])(
    'asks about numbers under "Beds", and reads them as %s',
    async (_meaning, answer, csv, labels) => {
      await renderImport('beds.csv', csv);
      expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();

      selectValue('The bed column holds', answer);

      expect(await submitTwoRooms()).toEqual(labels.map((label) => `Cardiology: ${label}`));
    },
  );

  test('refuses more than 5,000 rows', async () => {
    await renderImport('beds.csv', `Room\n${'1\n'.repeat(5001)}`);

    expect(screen.getByText(/^That is more than 5000 rows/)).toBeOnTheScreen();
  });
});

describe('StaffImportScreen', () => {
  const csv = 'Name,Role,Ward\nAna Li,Porter,Cardiology\nBo Ek,porter,Cardiology';

  async function submitPorters() {
    renderWithProviders(<StaffImportScreen />, { session });
    await chooseFile('staff.csv', csv);
    selectValue('Role “Porter”', 'create');
    await pressButton('Add people (2)');
  }

  test('says that no chain rings a new role', async () => {
    renderWithProviders(<StaffImportScreen />, { session });
    await chooseFile('staff.csv', csv);

    selectValue('Role “Porter”', 'create');

    expect(screen.getByText(/^No alert chain rings a new role yet/)).toBeOnTheScreen();
  });

  test('creates an unknown role once and gives it to each of its rows', async () => {
    mockResponses({ createRole: { roleId: 'porter' }, importStaff: { createdCount: 2 } });

    await submitPorters();

    const assignment = { roleIds: ['porter'], departmentIds: ['department-1'] };
    expect(getRequestInputs('createRole')).toMatchObject([{ name: 'Porter' }]);
    expect(getRequestInputs('importStaff')).toEqual([
      {
        people: [
          { displayName: 'Ana Li', login: 'ali', ...assignment },
          { displayName: 'Bo Ek', login: 'bek', ...assignment },
        ],
      },
    ]);
  });

  test('leads to the slips after an import that leaves rows with problems', async () => {
    mockResponses({ importStaff: { createdCount: 1 } });
    const { onNavigate } = renderWithProviders(<StaffImportScreen />, { session });
    await chooseFile('staff.csv', 'Name,Role,Ward\nAna Li,Nurse,Cardiology\n,Nurse,Cardiology');
    await pressButton('Add people (1)');
    const staffObserver = jest.mocked(subscribeToQuery).mock.lastCall?.[1];
    act(() => staffObserver?.onData([buildStaff({ displayName: 'Ana Li', login: 'ali' })]));

    await pressButton('Sign-in slips');

    expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject({ name: 'AdminSlips' });
  });

  test('keeps the file and the answers after a failure', async () => {
    mockResponses({ createRole: 'unreachable' });

    await submitPorters();

    expect(await screen.findByText(/Can.t reach the server/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add people (2)' })).toBeEnabled();
  });
});

describe('SlipsScreen', () => {
  const slip = { staffId: 'new', token: 'TOKEN', expiresAtMs: Date.UTC(2100, 0) };

  beforeEach(() => {
    stubCollections({
      staff: [
        session.staff,
        buildStaff({ id: 'new', displayName: 'Ana <b>Li', activation: { slipExpiresAt: null } }),
        buildStaff({
          id: 'late',
          displayName: 'Bo Ek',
          activation: { slipExpiresAt: new Date(0) },
        }),
        buildStaff({
          id: 'ready',
          displayName: 'Cy Ott',
          activation: { slipExpiresAt: new Date(slip.expiresAtMs) },
        }),
      ],
    });
    mockResponses({ issueSlips: { slips: [slip] } });
    renderWithProviders(<SlipsScreen />, { session });
  });

  test('can leave out the people whose slip is valid', async () => {
    fireEvent(screen.getByLabelText('Only people who need a slip'), 'valueChange', true);
    await pressButton('Print slips (2)');

    expect(getRequestInputs('issueSlips')).toEqual([
      { staffIds: ['new', 'late'], shouldReplace: false },
    ]);
  });

  test('prints a name as text, with the link of its slip', async () => {
    await pressButton('Print slips (3)');

    await waitFor(() =>
      expect(jest.mocked(printAsync).mock.lastCall?.[0].html).toMatch(/Ana &lt;b&gt;Li[^]*\/TOKEN/),
    );
  });

  test('replaces a lost slip only after a confirmation', async () => {
    await pressButton(/Cy Ott/);
    await pressButton('Replace a lost slip');
    const replacement = { staffIds: ['ready'], shouldReplace: true };
    expect(getRequestInputs('issueSlips')).not.toContainEqual(replacement);

    await pressButton('Replace');

    expect(getRequestInputs('issueSlips')).toContainEqual(replacement);
  });
});
