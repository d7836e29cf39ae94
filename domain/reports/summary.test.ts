import fc from 'fast-check';
import { buildClosedCall } from '../../test/support/closedCalls';
import { buildHospital } from '../../test/support/documents';
import {
  createCallsArbitrary,
  expectExactFigures,
  listExactWaits,
} from '../../test/support/randomCalls';
import type { Call } from '../model/call';
import { buildCallRecords } from './callRecords';
import { summarizeTotals } from './summary';
import { buildRecordTotals } from './totals';

const hospital = buildHospital();
const NOON = new Date('2026-03-02T12:00:00Z');

function listTotals(calls: Call[]) {
  return calls
    .flatMap((call) => buildCallRecords([call], hospital))
    .map((record) => buildRecordTotals(record, hospital.timeZone));
}

test('the figures of any calls match an exact calculation', () => {
  fc.assert(
    fc.property(createCallsArbitrary(60), (calls) => {
      expectExactFigures(summarizeTotals(listTotals(calls)), calls.flatMap(listExactWaits));
    }),
  );
});

test('a figure without calls is null, not zero', () => {
  expect(summarizeTotals([])).toMatchObject({
    callCount: 0,
    arriveMedianSeconds: null,
    overTargetShare: null,
    arrivalShare: null,
    alertsPerNurseHour: null,
  });
});

test('a call that was given up after its target is over target, and adds no time to arrive', () => {
  const totals = listTotals([
    buildClosedCall({ createdAt: NOON, arriveSeconds: 15 }),
    buildClosedCall({ createdAt: NOON, status: 'cancelled', acceptSeconds: 2400 }),
    buildClosedCall({ createdAt: NOON, status: 'cancelled', acceptSeconds: 5 }),
  ]);
  expect(summarizeTotals(totals)).toMatchObject({
    overTargetShare: 1 / 2,
    overTargetWithoutArrivalCount: 1,
    arriveP90Seconds: 15,
  });
});

test('a type selects only its calls', () => {
  const totals = listTotals([
    buildClosedCall({ createdAt: NOON, arriveSeconds: 200 }),
    buildClosedCall({ createdAt: NOON, type: 'emergency', arriveSeconds: 15 }),
  ]);
  expect(summarizeTotals(totals, 'emergency')).toMatchObject({
    callCount: 1,
    arriveMedianSeconds: 15,
    reasons: [{ reason: 'emergency', callCount: 1 }],
  });
});

test.each([
  ['06:59', 'night'],
  ['07:00', 'day'],
  ['18:59', 'day'],
  ['19:00', 'night'],
] as const)('a call at %s in summer time belongs to the %s', (time, dayPart) => {
  const call = buildClosedCall({ createdAt: new Date(`2026-07-01T${time}+01:00`) });
  expect(summarizeTotals(listTotals([call]))[dayPart].callCount).toBe(1);
});
