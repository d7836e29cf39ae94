import fc from 'fast-check';
import Papa from 'papaparse';
import { buildDepartment, buildLogEntry } from '../../../test/support/documents';
import { addEnglishCatalog } from '../../i18n/englishCatalog';
import { i18n } from '../../i18n/language';
import { formatLogCsvHeader, formatLogCsvRows } from './logCsv';

addEnglishCatalog();

const context = { t: i18n.t, language: 'en' as const, departments: [buildDepartment()] };
const PERSON_COLUMN = 4;

function exportPerson(actorName: string): string | undefined {
  const text = formatLogCsvRows(context, [buildLogEntry({ actorName })]);
  return Papa.parse<string[]>(text, { delimiter: ',', newline: '\r\n' }).data[0]?.[PERSON_COLUMN];
}

test('the file starts with a byte order mark', () => {
  expect(formatLogCsvHeader(context)).toMatch(/^\uFEFF"Time/);
});

test('a row holds the local time, the sentence and the names', () => {
  expect(formatLogCsvRows(context, [buildLogEntry({ at: new Date(2026, 2, 2, 9, 5) })])).toBe(
    '"2026-03-02 09:05:00","Call progress","Maria Santos accepted the call from 204 B","",' +
      '"Maria Santos","Cardiology","call-1"\r\n',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '\t1', '=1\n+1'])(
  'the formula-like text %j stays text',
  (text) => {
    expect(exportPerson(text)).toBe(`'${text}`);
  },
);

test('any other name survives a round trip', () => {
  const character = fc.constantFrom('"', ',', ';', '\n', '\r\n', 'é', '张', ' ', '=');
  fc.assert(
    fc.property(fc.string({ unit: character }), (text) => {
      expect(exportPerson(`A${text}`)).toBe(`A${text}`);
    }),
  );
});
