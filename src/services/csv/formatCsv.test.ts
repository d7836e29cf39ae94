import fc from 'fast-check';
import Papa from 'papaparse';
import { formatCsvFile, formatCsvRows } from './formatCsv';

function exportCell(text: string): string | undefined {
  const csv = formatCsvRows([[text]]);
  return Papa.parse<string[]>(csv, { delimiter: ',', newline: '\r\n' }).data[0]?.[0];
}

test('a file starts with a byte order mark', () => {
  expect(formatCsvFile([['Time', 'Bed']])).toBe('\uFEFF"Time","Bed"\r\n');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '\t1', '=1\n+1'])(
  'the formula-like text %j stays text',
  (text) => {
    expect(exportCell(text)).toBe(`'${text}`);
  },
);

test('any other text survives a round trip', () => {
  const character = fc.constantFrom('"', ',', ';', '\n', '\r\n', 'é', '张', ' ', '=');
  fc.assert(
    fc.property(fc.string({ unit: character }), (text) => {
      expect(exportCell(`A${text}`)).toBe(`A${text}`);
    }),
  );
});
