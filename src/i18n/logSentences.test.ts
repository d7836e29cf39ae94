import { LOG_ACTIONS, type LogChange, type LogEntry } from '../../domain/model/logEntry';
import { buildLogEntry } from '../../test/support/documents';
import { addEnglishCatalog } from './englishCatalog';
import { i18n } from './language';
import { describeLogChanges, describeLogEntry } from './logSentences';

addEnglishCatalog();

const describeEntry = (entry: Partial<LogEntry>) => describeLogEntry(i18n.t, buildLogEntry(entry));

test.each(Object.values(LOG_ACTIONS).flat())('%s has a complete sentence', (action) => {
  expect(describeEntry({ action })).toMatch(/^[^{_]+ [^{_]+$/);
});

test('a cancellation without an actor is the patient’s', () => {
  expect(describeEntry({ action: 'call_cancelled', actorName: null })).toBe(
    'The patient in 204 B cancelled the call',
  );
});

test('a hand-over names the colleague', () => {
  const changes = [
    { field: 'status', position: null, before: 'accepted', after: 'received' },
    { field: 'holder', position: null, before: 'Maria Santos', after: 'James Okafor' },
  ];
  expect(describeEntry({ action: 'call_handed_over', changes })).toBe(
    'Maria Santos handed the call from 204 B over to James Okafor',
  );
});

test('a built-in role is named in the reader’s language', () => {
  const entry = { targetId: 'head_nurse', targetLabel: 'head_nurse' };
  expect(describeEntry({ ...entry, action: 'role_updated' })).toBe(
    'Maria Santos edited the role Head nurse',
  );
});

test.each<
  [LogChange['field'], LogChange['position'], LogChange['before'], LogChange['after'], string]
>([
  ['afterSeconds', 2, 60, 30, 'Step 2 · Starts after: 60 s → 30 s'],
  [
    'targets',
    1,
    null,
    ['whole_hospital', 'Porter'],
    'Step 1 · Who is alerted: Whole hospital, Porter',
  ],
  ['stationPhone', null, '4711', null, 'Station phone: 4711 → none'],
  ['active', null, true, false, 'Takes calls: yes → no'],
  ['defaultLang', null, 'en', 'es', 'Default language: English → Español'],
  ['shifts', 7, [], ['07:00–19:00 Maria'], 'Sunday: none → 07:00–19:00 Maria'],
  ['name', null, 'nurse', 'pending', 'Name: nurse → pending'],
])('a change of %s shows its values', (field, position, before, after, expectedLine) => {
  const changes = [{ field, position, before, after }];
  const entry = buildLogEntry({ action: 'hospital_updated', changes });
  expect(describeLogChanges(i18n.t, 'en', entry)).toEqual([expectedLine]);
});
