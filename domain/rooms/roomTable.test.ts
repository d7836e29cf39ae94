import fc from 'fast-check';
import Papa from 'papaparse';
import { createWorkbook, guessTable, readCsv } from '../../test/support/tables';
import { readTableFile } from '../tables/readTable';
import { createImportPreview } from './importPreview';
import { normalizeLabel } from './labels';
import {
  canFillDown,
  createRoomFields,
  findDistinguishingColumn,
  readRoomRows,
  type RoomRow,
} from './roomTable';

const FIELDS = createRoomFields({
  department: 'Fachbereich',
  room: 'Zimmer',
  bed: 'Bett',
  prefix: 'Vor den Namen setzen',
});
const MERGED_CSV = 'Ward,Room,Bed\nICU,12,A\n,,B\n,13,A\nSurgery,21,A';
const WINGS_CSV = 'No,Department,Wing,Room\n1,Surgery,East,1\n2,Surgery,West,1\n3,Surgery,West,2';

const readTable = async (csv: string) => guessTable(await readCsv(csv), FIELDS);
const formatRows = (rows: RoomRow[]) => rows.map((row) => `${row.departmentName}: ${row.label}`);

async function readRows(csv: string, shouldFillDown: boolean | null = null) {
  const { table, mapping } = await readTable(csv);
  return readRoomRows(table, mapping, shouldFillDown);
}

async function listProblems(csv: string) {
  const { errorRows } = createImportPreview(await readRows(csv), '', {
    departments: [],
    rooms: [],
  });
  return errorRows.map(({ rowNumber, status }) => `${rowNumber} ${status}`);
}

test('reads the same rooms however a spreadsheet saves them', async () => {
  const nameArbitrary = fc
    .string({ unit: fc.constantFrom(...'0079 ,;"\'éß病房ع-'), minLength: 1, maxLength: 9 })
    .map(normalizeLabel)
    .filter(Boolean);
  const formatArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    byteOrderMark: fc.constantFrom('', '\uFEFF'),
    leadingRows: fc.constantFrom([], [['Room list 2027']], [['Rooms, east', ''], [''], ['', '']]),
    header: fc.constantFrom(
      ['Department', 'Room'],
      ['DEPARTMENT', ' room '],
      ['Fachbereich', 'Zimmer'],
    ),
    emptyRows: fc.constantFrom([], [['']], [['', '']]),
  });
  const roomsArbitrary = fc.array(fc.tuple(nameArbitrary, nameArbitrary), { minLength: 1 });

  await fc.assert(
    fc.asyncProperty(roomsArbitrary, formatArbitrary, async (rooms, format) => {
      const { byteOrderMark, leadingRows, header, emptyRows, ...options } = format;
      const records = [...leadingRows, header, ...rooms.flatMap((room) => [room, ...emptyRows])];
      const rows = await readRows(byteOrderMark + Papa.unparse(records as string[][], options));
      expect(rows.map((row) => [row.departmentName, row.label])).toEqual(rooms);
    }),
  );
});

test.each([
  ['columns in any order', 'Room;Department\n12;ICU', ['ICU: 12']],
  ['plural headings', 'Departments,Rooms,Beds\nICU,12,A', ['ICU: 12 A']],
  ['a heading with a line break', 'Ward;"Room\nnumber";Notes (a, b, c, d)\nICU;12;', ['ICU: 12']],
  [
    'a nurse unit as the department',
    'SITE|NURSE_UNIT|ROOM|BED_TYPE\nX|4 West|4-01|Shared',
    ['4 West: 4-01'],
  ],
  ['Department in preference to Unit', 'Unit,Department,Room\nTower,ICU,12', ['ICU: 12']],
  ['a name in preference to a code', 'Ward code,Ward name,Room\nW7,ICU,12', ['ICU: 12']],
  [
    'beds without a room',
    'Ward,Room,Bed\nDay,,1\nDay,Side room,\nDay,,2',
    ['Day: 1', 'Day: Side room', 'Day: 2'],
  ],
  ['a header that each page repeats', 'Ward,Room\nICU,1\nWard,Room\nICU,2', ['ICU: 1', 'ICU: 2']],
])('reads %s', async (_description, csv, expectedRooms) => {
  expect(formatRows(await readRows(csv))).toEqual(expectedRooms);
});

test('reads a workbook with a title, merged cells and leading zeros', async () => {
  const bytes = await createWorkbook({
    Beds: [
      ['Beds in use'],
      ['Department', 'Room', 'Bed'],
      [{ value: 'ICU', rowSpan: 2 }, 12, 'A'],
      [null, 12, 'B'],
      ['Pédiatrie', '007'],
    ],
  });
  const { table, mapping } = guessTable(await readTableFile('beds.xlsx', bytes), FIELDS);

  expect(formatRows(readRoomRows(table, mapping, null))).toEqual([
    'ICU: 12 A',
    'ICU: 12 B',
    'Pédiatrie: 007',
  ]);
});

describe('empty cells below a value', () => {
  test('are filled on request', async () => {
    expect(formatRows(await readRows(MERGED_CSV, true))).toEqual([
      'ICU: 12 A',
      'ICU: 12 B',
      'ICU: 13 A',
      'Surgery: 21 A',
    ]);
  });

  test('are a problem until the user has answered', async () => {
    expect(await listProblems('Ward,Room,Bed\nICU,12,A\nICU,,B')).toEqual(['3 missingRoom']);
  });

  test('stay empty on request', async () => {
    const rows = await readRows('Ward,Room,Bed\nICU,12,A\nICU,,7', false);
    expect(formatRows(rows)).toEqual(['ICU: 12 A', 'ICU: 7']);
  });

  test('take the department from a row that holds nothing else', async () => {
    expect(formatRows(await readRows('Ward,Room\nICU,\n,12', true))).toEqual(['ICU: 12']);
  });

  test('are not offered the room of another department', async () => {
    const { table, mapping } = await readTable('Ward,Room,Bed\nICU,12,A\nRecovery,,1');
    expect(canFillDown(table, mapping)).toBe(false);
  });
});

describe('rows that would get one name', () => {
  test('are problems', async () => {
    expect(await listProblems(WINGS_CSV)).toEqual(['2 sameName', '3 sameName']);
  });

  test('are told apart by the wing, not by the serial number', async () => {
    const { table, mapping } = await readTable(WINGS_CSV);
    const prefix = findDistinguishingColumn(table, mapping, readRoomRows(table, mapping, null));

    expect(formatRows(readRoomRows(table, { ...mapping, prefix }, null))).toEqual([
      'Surgery: East 1',
      'Surgery: West 1',
      'Surgery: West 2',
    ]);
  });
});

test('a row that an unquoted comma has split is a problem', async () => {
  expect(await listProblems('Department,Room\nICU,1\nICU,Bathroom, north')).toEqual([
    '3 extraCells',
  ]);
});

test('a room that a spreadsheet turned into a date is a problem', async () => {
  expect(await listProblems('Department,Room\nICU,2027-04-11')).toEqual(['2 dateValue']);
});

describe('a note in the room column', () => {
  async function listNotes(csv: string) {
    return (await readRows(csv)).filter((row) => row.isLikelyNote).map(({ label }) => label);
  }

  test.each([
    '* Isolation',
    'Note: closed',
    '注：装修中',
    'Total ICU',
    '3 beds',
    'Updated 3 January 2027',
    'Wegen Umbau geschlossen',
  ])('is recognized in "%s"', async (note) => {
    expect(await listNotes(`Room\n201\n202\n203\n${note}`)).toEqual([note]);
  });

  test('is recognized by the empty row above it', async () => {
    expect(await listNotes('Room\n201\n202\n\nEast wing\n\n301')).toEqual(['East wing']);
  });

  test('is a problem, also beside a department', async () => {
    expect(await listProblems('Ward,Room\nICU,1\nICU,Subtotal ICU')).toEqual(['3 note']);
  });

  test.each([
    'Room\n201\n202\n#203\n204 Bathroom\nSide room',
    'Room\nOak\nElm\n\nBirch',
    'Room\nBay 1 bed A\nBay 1 bed B\nBay 1 shower room east',
    'Ward,Room\nICU,1\nICU,2\nICU,Family room by the lift',
    'Ward,Room\nTotal Joint Unit,1',
  ])('is not found in %j', async (csv) => {
    expect(await listNotes(csv)).toEqual([]);
  });
});
