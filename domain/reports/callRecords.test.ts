import { addSeconds } from 'date-fns/addSeconds';
import { buildClosedCall, type ClosedCallOptions } from '../../test/support/closedCalls';
import { buildHospital } from '../../test/support/documents';
import { buildEvent } from '../model/callEvent';
import { buildCallRecords } from './callRecords';

const createdAt = new Date('2026-03-02T12:00:00Z');
const NURSE = { id: 'nurse', displayName: 'Maria Santos' };

function buildRecords(options: Partial<ClosedCallOptions>) {
  return buildCallRecords([buildClosedCall({ createdAt, ...options })], buildHospital());
}

test.each([
  ['regular', 300, false],
  ['regular', 301, true],
  ['emergency', 60, false],
  ['emergency', 61, true],
] as const)('%s, reached in %d s, is over target: %s', (type, arriveSeconds, isOverTarget) => {
  expect(buildRecords({ type, arriveSeconds })).toMatchObject([{ isOverTarget }]);
});

test.each([
  ['cancelled within the target', { status: 'cancelled', acceptSeconds: 10 }, 300, false],
  ['cancelled after the target', { status: 'cancelled', acceptSeconds: 10 }, 301, true],
  ['accepted within the target and resolved late', { acceptSeconds: 300 }, 900, false],
  ['accepted after the target', { acceptSeconds: 301 }, 900, true],
  ['never accepted and resolved after the target', {}, 301, true],
] as const)('a call without an arrival, %s', (_name, options, closeSeconds, isOverTarget) => {
  const statusChangedAt = addSeconds(createdAt, closeSeconds);
  expect(buildRecords({ ...options, statusChangedAt })).toMatchObject([{ isOverTarget }]);
});

test('a call-point test has no record', () => {
  expect(buildRecords({ tester: NURSE })).toEqual([]);
});

test('a call entered from the room has a record only for its urgent alert', () => {
  const events = [buildEvent('upgraded', null, addSeconds(createdAt, 10))];
  expect(buildRecords({ enteredBy: { ...NURSE, isInRoom: true }, events })).toMatchObject([
    { isUrgentAlert: true },
  ]);
});

test('a call entered from elsewhere has a record', () => {
  expect(buildRecords({ enteredBy: { ...NURSE, isInRoom: false } })).toHaveLength(1);
});

test('an arrival before an urgent alert does not answer it', () => {
  const events = [buildEvent('felt_worse', null, addSeconds(createdAt, 100))];
  expect(buildRecords({ type: 'urgent_worse', events, arriveSeconds: 50 })).toMatchObject([
    { arriveSeconds: 50 },
    { arriveSeconds: null },
  ]);
});

describe('an urgent alert keeps the type of its call:', () => {
  test.each([
    ['a regular one from a switch, without a reason', 'regular', null],
    ['an emergency that replaced an unsent regular call', 'emergency', 'water'],
  ] as const)('%s', (_name, type, reasonKey) => {
    const events = [buildEvent('felt_worse', null, addSeconds(createdAt, 100))];
    const records = buildRecords({ initialType: type, type: 'urgent_worse', reasonKey, events });
    expect(records).toMatchObject([{ type }, { type: 'emergency' }]);
  });
});

test('a record holds none of the patient’s words', () => {
  const records = buildRecords({ reasonKey: 'other', text: 'My catheter leaks' });
  expect(JSON.stringify(records)).not.toContain('catheter');
});
