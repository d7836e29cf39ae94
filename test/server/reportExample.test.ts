// Six calls around 25 October 2026, which has 25 hours in London, made through the real operations.
import { addSeconds } from 'date-fns/addSeconds';
import { createPatientCaller } from '../../dev/callers';
import { getLocalDay } from '../../domain/calendarDays';
import { readQuery } from '../../functions/src/core/collections';
import { getReportCollections } from '../../functions/src/reports/periodTotals';
import { runTotalsJob } from '../../functions/src/reports/totalsJob';
import { CallScenario } from '../support/CallScenario';
import { readSummary } from '../support/reportTotals';
import type { TestStaff } from '../support/TestHospital';

let scenario: CallScenario;
let maria: TestStaff;
let james: TestStaff;
let callTime: Date;

function startCall(localTime: string): Promise<string> {
  callTime = new Date(localTime);
  scenario.server.clock.setTime(callTime);
  return scenario.createCall();
}

/** Also runs the job, so that it sees every intermediate state. */
async function runAtSecond<Result>(second: number, action: () => Promise<Result>) {
  scenario.server.clock.setTime(addSeconds(callTime, second));
  const result = await action();
  await runTotalsJob(scenario.server.dependencies);
  return result;
}

async function visitAtSecond(second: number, nurse: TestStaff, callId: string, requestCount = 1) {
  await runAtSecond(second, () => scenario.changeStatus(nurse, callId, 'with_patient'));
  await runAtSecond(second + 60, () =>
    scenario.changeStatus(nurse, callId, 'resolved', requestCount),
  );
}

async function playCallAcrossMidnight() {
  const callId = await startCall('2026-10-24T23:58+01:00');
  await runAtSecond(60, () => scenario.acceptCall(maria, callId));
  await visitAtSecond(240, maria, callId);
}

async function playHandOver() {
  const callId = await startCall('2026-10-25T01:30+01:00');
  const handOver = { callId, colleagueId: james.id };
  await runAtSecond(10, () => scenario.acceptCall(maria, callId));
  await runAtSecond(20, () => scenario.server.sendRequest(maria.caller, 'handOverCall', handOver));
  await runAtSecond(100, () => scenario.acceptCall(james, callId));
  await visitAtSecond(400, james, callId);
}

async function playTwoPhones() {
  const firstId = await startCall('2026-10-25T01:30+00:00');
  const relative = createPatientCaller('relative');
  const secondId = await runAtSecond(5, () => scenario.createCall('regular', relative));
  await runAtSecond(8, () => scenario.cancelOwnCall(firstId, 2));
  await runAtSecond(14, () => scenario.acceptCall(maria, secondId));
  await visitAtSecond(120, maria, secondId, 2);
}

async function playUpgrade() {
  const callId = await startCall('2026-10-25T10:00+00:00');
  await runAtSecond(100, () => scenario.createCall('emergency'));
  await runAtSecond(112, () => scenario.acceptCall(james, callId));
  await visitAtSecond(190, james, callId, 2);
}

async function playCancellation() {
  const callId = await startCall('2026-10-25T12:00+00:00');
  await runAtSecond(5, () => scenario.acceptCall(maria, callId));
  await runAtSecond(30, () => scenario.cancelOwnCall(callId));
}

async function playUnmarkedArrival() {
  const callId = await startCall('2026-10-25T23:30+00:00');
  await runAtSecond(18, () => scenario.acceptCall(maria, callId));
  await runAtSecond(200, () => scenario.changeStatus(maria, callId, 'resolved'));
}

async function playExample() {
  scenario = await CallScenario.create();
  [maria, james] = await Promise.all([scenario.addStaff('maria'), scenario.addStaff('james')]);
  await playCallAcrossMidnight();
  await playHandOver();
  await playTwoPhones();
  await playUpgrade();
  await playCancellation();
  await playUnmarkedArrival();
}

function readDay(day: string) {
  const { collections, department } = scenario.hospital;
  return readSummary(collections, { firstDay: day, lastDay: day }, department.id);
}

/** Percentiles come from a histogram, which is exact up to 20 s and then within 2.5%. */
function expectSeconds(actual: number | null, expected: number) {
  expect(Math.abs((actual ?? Infinity) - expected)).toBeLessThanOrEqual(0.025 * expected);
}

test('the history and the totals equal the arithmetic of the worked example', async () => {
  await playExample();

  const { callRecords } = getReportCollections(scenario.hospital.collections);
  const rows = (await readQuery(callRecords.orderBy('calledAt'))).map((record) => [
    getLocalDay(record.calledAt, 'Europe/London'),
    record.type,
    record.acceptSeconds,
    record.arriveSeconds,
    record.acceptedByName,
    record.arrivedByName,
  ]);
  expect(rows).toEqual([
    ['2026-10-24', 'regular', 60, 240, 'maria', 'maria'], // Across midnight
    ['2026-10-25', 'regular', 10, 400, 'maria', 'james'], // Handed over
    ['2026-10-25', 'regular', 14, 120, 'maria', 'maria'], // Two phones
    ['2026-10-25', 'regular', 112, 190, 'james', 'james'], // Upgraded after 100 s
    ['2026-10-25', 'emergency', 112 - 100, 190 - 100, 'james', 'james'], // Its urgent alert
    ['2026-10-25', 'regular', 5, null, 'maria', null], // Cancelled
    ['2026-10-25', 'regular', 18, null, 'maria', null], // Unmarked, in the 25th hour
  ]);

  const longDay = await readDay('2026-10-25');
  expect(longDay).toMatchObject({
    callCount: 6,
    cancelledCount: 1,
    unmarkedCount: 1,
    arrivalShare: 4 / (6 - 1),
    // 400 s against 300 s, and 90 s against 60 s.
    overTargetShare: 2 / 4,
    day: { callCount: 3 },
    night: { callCount: 3 },
    callCountByHour: Object.assign(Array(24).fill(0), { 1: 2, 10: 2, 12: 1, 23: 1 }),
  });
  // Acceptances without the cancelled call: 10, 12, 14, 18, 112. The 3rd and the 5th of 5.
  expectSeconds(longDay.acceptMedianSeconds, 14);
  expectSeconds(longDay.acceptP90Seconds, 112);
  // Arrivals: 90, 120, 190, 400. The 2nd and the 4th of 4.
  expectSeconds(longDay.arriveMedianSeconds, 120);
  expectSeconds(longDay.arriveP90Seconds, 400);

  expect(await readDay('2026-10-24')).toMatchObject({ callCount: 1 });
  expect(await readDay('2026-10-26')).toMatchObject({ callCount: 0 });
});
