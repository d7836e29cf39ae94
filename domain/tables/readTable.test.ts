import { range } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { SheetData } from 'write-excel-file/universal-single-thread';
import { createWorkbook, getSheets, guessTable, readCsv } from '../../test/support/tables';
import { readPastedTable, readTableFile } from './readTable';
import type { TableSource } from './sheet';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

function getCells(source: TableSource) {
  return getSheets(source)[0]?.rows.map(({ cells }) => cells);
}

async function readSheetData(data: SheetData) {
  return readTableFile('table.xlsx', await createWorkbook({ List: data }));
}

async function readEditedWorkbook(editSheetXml: (xml: string) => string) {
  const parts = unzipSync(await createWorkbook({ List: [['Room'], ['1']] }));
  parts[SHEET_PATH] = strToU8(editSheetXml(strFromU8(parts[SHEET_PATH]!)));
  return readTableFile('table.xlsx', zipSync(parts));
}

describe('delimited text', () => {
  test('finds the delimiter below a title that contains another', async () => {
    const source = await readCsv('Staff, Ward 5\nJune, 2027\nName;Role;Ward\nByrne, Aoife;Nurse;5');
    expect(getCells(source)?.at(-1)).toEqual(['Byrne, Aoife', 'Nurse', '5']);
  });

  test('keeps a comma in a file of one column', async () => {
    expect(getCells(await readCsv('Room\nBathroom, north'))).toEqual([
      ['Room'],
      ['Bathroom, north'],
    ]);
  });

  test('numbers rows as the spreadsheet does', async () => {
    const [sheet] = getSheets(await readCsv('Title\n\nA,"B\nb"\n1,2\n\n3,4'));
    expect(sheet?.rows.map((row) => row.rowNumber)).toEqual([1, 3, 4, 6]);
  });

  test.each([
    ['Latin-1', Buffer.from('Department,Room\nPédiatrie,1', 'latin1')],
    ['UTF-16', Buffer.from('\uFEFFDepartment,Room\nICU,1', 'utf16le')],
    ['UTF-16 without a byte order mark', Buffer.from('Department,Room\nICU,1', 'utf16le')],
  ])('refuses %s', async (_encoding, bytes) => {
    expect((await readTableFile('table.csv', bytes)).error).toEqual({ code: 'notUtf8' });
  });

  test('names the row of an unclosed quote', async () => {
    const { error } = await readCsv('Department,Room\nICU,1\nICU,"2\nICU,3');
    expect(error).toEqual({ code: 'unclosedQuote', value: 3 });
  });

  test.each([
    ['4.9 MB of blank lines', '\n'.repeat(4_900_000)],
    ['more than 5 MB', 'x'.repeat(5_000_001)],
    ['401 columns', `${range(401).join()}\n`.repeat(2)],
  ])('refuses %s as too large', async (_description, text) => {
    expect((await readCsv(text)).error).toEqual({ code: 'tooLarge' });
  });

  test('reports a file without values', async () => {
    expect((await readCsv(',,\n,,\n')).error).toEqual({ code: 'noRows' });
  });
});

describe('pasted cells', () => {
  const fields = [
    { name: 'room', label: 'Room', headings: [] },
    { name: 'bed', label: 'Bed', headings: [] },
  ];

  test('keeps the commas of a single column', () => {
    expect(getCells(readPastedTable('12, left\n12, right', fields))).toEqual([
      ['12, left'],
      ['12, right'],
    ]);
  });

  test('splits at commas that separate known headings', () => {
    expect(getCells(readPastedTable('Room,Bed\n12,A', fields))?.[1]).toEqual(['12', 'A']);
  });

  test('splits a grid whose only known heading is followed by day numbers', () => {
    const source = readPastedTable('February 2027\nRoom,1,2\n12,D,N', fields);
    expect(getCells(source)?.[2]).toEqual(['12', 'D', 'N']);
  });
});

describe('totals rows', () => {
  const fields = [{ name: 'room', label: 'Room', headings: [] }];
  const countRows = async (lastLine: string) =>
    guessTable(await readCsv(`Ward;Room\nICU;1\n${lastLine}`), fields).table.rows.length;

  test.each(['Total;1', ';TOTAL BEDS: 1', 'Grand Total;1', 'Итого;1'])('omits %s', async (line) => {
    expect(await countRows(line)).toBe(1);
  });

  test('keeps a department whose name starts with Total', async () => {
    expect(await countRows('Total Joint Unit;1')).toBe(2);
  });
});

describe('workbooks', () => {
  test.each(['hidden', 'veryHidden'])('omits a sheet whose state is %s', async (state) => {
    const parts = unzipSync(await createWorkbook({ Old: [['Room']], Current: [['Room']] }));
    const xml = strFromU8(parts['xl/workbook.xml']!);
    parts['xl/workbook.xml'] = strToU8(xml.replace('name="Old"', `$& state="${state}"`));
    const sheets = getSheets(await readTableFile('table.xlsx', zipSync(parts)));
    expect(sheets.map(({ name }) => name)).toEqual(['Current']);
  });

  test('lists the sheets that have values', async () => {
    const bytes = await createWorkbook({ Notes: [['Read me']], Empty: [], Beds: [['Room']] });
    const sheets = getSheets(await readTableFile('Beds.XLSX', bytes));
    expect(sheets.map(({ name }) => name)).toEqual(['Notes', 'Beds']);
  });

  test.each([
    ['text with leading zeros', '007', '007'],
    ['a number', 201, '201'],
    ['a sum with a rounding error', 0.1 + 0.2, '0.3'],
    ['a number formatted with leading zeros', { value: 7, format: '000' }, '007'],
    ['a number formatted with trailing zeros', { value: 1.1, format: '0.00' }, '1.10'],
    ['a date', { value: new Date('2027-03-27T00:00Z'), format: 'dd/mm/yyyy' }, '2027-03-27'],
    ['a time', { value: 19 / 24, format: 'hh:mm' }, '19:00'],
    [
      'a date with a time',
      { value: new Date('2027-03-27T07:10Z'), format: 'dd/mm/yyyy hh:mm' },
      '2027-03-27 07:10',
    ],
  ])('reads %s', async (_description, cell, expectedText) => {
    expect(getCells(await readSheetData([[cell]]))).toEqual([[expectedText]]);
  });

  test('repeats a merged cell in each of its rows', async () => {
    const source = await readSheetData([
      [{ value: 'ICU', rowSpan: 2 }, 1],
      [null, 2],
      [null, 3],
    ]);
    expect(getCells(source)?.map(([department]) => department)).toEqual(['ICU', 'ICU', '']);
  });

  test('reads a sheet above 512 kB without a Worker, which Hermes lacks', async () => {
    const bytes = await createWorkbook({
      List: range(5000).map((index) => ['ICU', index, 'A', 'Shared']),
    });
    expect(unzipSync(bytes)[SHEET_PATH]?.length).toBeGreaterThan(2 ** 19);

    await jest.isolateModulesAsync(async () => {
      // The build that phones get. In Node it fails as they would if it starts a Worker.
      jest.doMock('fflate', () => jest.requireActual('fflate/browser'));
      const { readWorkbook } = jest.requireActual('./workbook');
      expect(getCells(await readWorkbook(bytes))).toHaveLength(5000);
    });
  });

  test('refuses a small file that unpacks to more than 20 MB', async () => {
    const source = await readEditedWorkbook((xml) => xml + ' '.repeat(20_000_000));
    expect(source.error).toEqual({ code: 'tooLarge' });
  });

  test('refuses a sheet with a value in its very last cell', async () => {
    const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    const source = await readEditedWorkbook((xml) => xml.replace('</sheetData>', `${lastRow}$&`));
    expect(source.error).toEqual({ code: 'tooLarge' });
  });

  test('reads a sheet whose distant cells are only formatted', async () => {
    const lastRow = '<row r="90000"><c r="XFD90000" s="0"/></row>';
    const source = await readEditedWorkbook((xml) => xml.replace('</sheetData>', `${lastRow}$&`));
    expect(getCells(source)).toEqual([['Room'], ['1']]);
  });

  test.each([
    ['table.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['table.xlsx', zipSync({ 'content.xml': strToU8('<document/>') })],
  ])('refuses a %s that is no workbook', async (fileName, bytes) => {
    expect((await readTableFile(fileName, bytes)).error).toEqual({ code: 'unreadableWorkbook' });
  });
});
