import { buildDepartment, buildLogEntry } from '../../../test/support/documents';
import { addEnglishCatalog } from '../../i18n/englishCatalog';
import { i18n } from '../../i18n/language';
import { buildLogLayout } from './logCsv';

addEnglishCatalog();

const layout = buildLogLayout(i18n.t, 'en', 'Asia/Tokyo', [buildDepartment()]);

test('the time column names the hospital’s time zone', () => {
  expect(layout.headings[0]).toBe('Time (Asia/Tokyo)');
});

test('a row holds the hospital’s time, the sentence and the names', () => {
  expect(layout.buildRow(buildLogEntry({ at: new Date('2026-03-02T16:05:00Z') }))).toEqual([
    '2026-03-03 01:05:00',
    'Call progress',
    'Maria Santos accepted the call from 204 B',
    '',
    'Maria Santos',
    'Cardiology',
    'call-1',
  ]);
});
