import fc from 'fast-check';
import Papa from 'papaparse';
import { normalizeLabel } from './labels';
import { parsePastedRooms, parseRoomFile, type RoomSource } from './roomTable';

const HEADINGS = { department: 'Abteilung', room: 'Zimmer', bed: 'Bett' };
const ROOMS = [
  ['Cardiology', '201 A'],
  ['Cardiology', '007'],
  ['Pédiatrie', 'Salle de bain, nord'],
];

function parseText(text: string): RoomSource {
  return parseRoomFile(Buffer.from(text), HEADINGS);
}

function getRows(source: RoomSource) {
  if (source.error) throw new Error(`Expected rows, got the error ${source.error.code}`);
  return source.rows;
}

function getCells(source: RoomSource) {
  return getRows(source).map(({ departmentName, label }) => [departmentName, label]);
}

describe('parseRoomFile', () => {
  const nameArbitrary = fc
    .string({ unit: fc.constantFrom(...'0079 ,;"\'éß病房ع-'), minLength: 1, maxLength: 12 })
    .map(normalizeLabel)
    .filter(Boolean);

  test('reads the same rooms however a spreadsheet saves them', () => {
    const formatArbitrary = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
      byteOrderMark: fc.constantFrom('', '\uFEFF'),
      leadingRows: fc.constantFrom([], [['Room list 2027']], [['Rooms, east', ''], [''], ['', '']]),
      header: fc.constantFrom(
        ['Department', 'Room'],
        ['DEPARTMENT', ' room '],
        ['Abteilung', 'Zimmer'],
      ),
      emptyRows: fc.constantFrom([], [['']], [['', '']]),
    });
    const roomsArbitrary = fc.array(fc.tuple(nameArbitrary, nameArbitrary), { minLength: 1 });

    fc.assert(
      fc.property(roomsArbitrary, formatArbitrary, (rooms, format) => {
        const { byteOrderMark, leadingRows, header, emptyRows, ...options } = format;
        const table = [...leadingRows, header, ...rooms.flatMap((room) => [room, ...emptyRows])];
        const text = byteOrderMark + Papa.unparse(table as string[][], options);
        expect(getCells(parseText(text))).toEqual(rooms);
      }),
    );
  });

  test('keeps leading zeros', () => {
    expect(getCells(parseText('Department,Room\nICU,007'))).toEqual([['ICU', '007']]);
  });

  test('finds the columns in any order', () => {
    expect(getCells(parseText('Room;Department\n12;ICU'))).toEqual([['ICU', '12']]);
  });

  test('appends a bed column to the room', () => {
    expect(getCells(parseText('Ward,Room,Bed\nICU,12,A\nICU,Bathroom,'))).toEqual([
      ['ICU', '12 A'],
      ['ICU', 'Bathroom'],
    ]);
  });

  test('keeps a comma in a file of one column', () => {
    expect(getCells(parseText('Room\nBathroom, north'))).toEqual([[null, 'Bathroom, north']]);
  });

  test('numbers rows as the spreadsheet does', () => {
    const rows = getRows(parseText('Title\n\nDepartment,Room\nICU,1\n\nICU,2'));
    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  test('names the columns that it ignores', () => {
    expect(parseText('Department,Room,Floor\nICU,1,2')).toMatchObject({
      ignoredHeadings: ['Floor'],
    });
  });

  test('marks a row that an unquoted comma has split', () => {
    expect(getRows(parseText('Department,Room\nICU,Bathroom, north'))).toMatchObject([
      { hasExtraCells: true },
    ]);
  });

  test.each([
    ['Latin-1', Buffer.from('Department,Room\nPédiatrie,1', 'latin1')],
    ['UTF-16', Buffer.from('\uFEFFDepartment,Room\nICU,1', 'utf16le')],
  ])('refuses %s text', (_encoding, bytes) => {
    expect(parseRoomFile(bytes, HEADINGS).error).toEqual({ code: 'notUtf8' });
  });

  test('refuses a file without a header', () => {
    expect(parseText('ICU,1\nICU,2').error).toEqual({ code: 'noHeader' });
  });

  test('names the row of an unclosed quote', () => {
    expect(parseText('Department,Room\nICU,1\nICU,"2\nICU,3').error).toEqual({
      code: 'unclosedQuote',
      value: '3',
    });
  });

  test.each([
    [5000, null],
    [5001, { code: 'tooManyRows' }],
  ])('with %i rows reports the error %j', (rowCount, expectedError) => {
    expect(parseText(`Room\n${'1\n'.repeat(rowCount)}`).error).toEqual(expectedError);
  });
});

describe('parsePastedRooms', () => {
  test('reads two columns without a header as department and room', () => {
    const text = ROOMS.map((cells) => cells.join('\t')).join('\r\n');
    expect(getCells(parsePastedRooms(text, HEADINGS))).toEqual(ROOMS);
  });

  test('reads one column without a header as rooms', () => {
    expect(getCells(parsePastedRooms('12\t\nBathroom, north\t\n', HEADINGS))).toEqual([
      [null, '12'],
      [null, 'Bathroom, north'],
    ]);
  });

  test('follows a pasted header', () => {
    expect(getCells(parsePastedRooms('Room\tBed\n12\tA', HEADINGS))).toEqual([[null, '12 A']]);
  });
});
