import { subDays } from 'date-fns/subDays';
import fc from 'fast-check';
import { createPatientCaller } from '../../dev/callers';
import { DEMO_HOSPITAL_ID } from '../../dev/seed/demoData';
import { getLocalDay } from '../../domain/calendarDays';
import { handleCallWritten } from '../../functions/src/calls/statusLog';
import {
  getHospitalCollections,
  readQuery,
  readRequiredDocument,
} from '../../functions/src/core/collections';
import { MIGRATIONS } from '../../functions/src/migrations/migrations';
import { countClosedCalls } from '../../functions/src/reports/countClosed';
import { getReportCollections } from '../../functions/src/reports/periodTotals';
import { runTotalsJob } from '../../functions/src/reports/totalsJob';
import { runPurgeJob } from '../../functions/src/retention/purgeJob';
import { runBeforeNextCommit } from '../support/beforeNextCommit';
import { CallScenario } from '../support/CallScenario';
import { completeMigrations, createFixtureServer } from '../support/dataFixtures';
import { expectLog } from '../support/expectLog';
import { measureFirestoreUsage } from '../support/firestoreUsage';
import { createCallsArbitrary, expectExactFigures, listExactWaits } from '../support/randomCalls';
import { readSummary } from '../support/reportTotals';
import { TEST_START_TIME } from '../support/TestClock';
import type { TestStaff } from '../support/TestHospital';
import { createTestServer } from '../support/testServer';

const YEAR = { firstDay: '2026-01-01', lastDay: '2026-12-31' };
const SECONDS_PER_DAY = 86_400;

test('overlapping jobs, replayed triggers and a purge give the exact totals', async () => {
  // It starts and ends inside a month, so it adds daily and monthly totals.
  const range = { firstDay: '2026-09-25', lastDay: '2026-11-20' };
  const property = fc.asyncProperty(createCallsArbitrary(40), async (randomCalls) => {
    const { dependencies, clock, createHospital } = createTestServer();
    const hospital = await createHospital();
    const calls = await Promise.all(
      randomCalls.map((call) => hospital.addCall({ ...call, hospitalId: hospital.id })),
    );
    clock.setTime(new Date('2026-12-01'));
    const runEverything = () =>
      Promise.all([
        runTotalsJob(dependencies),
        runTotalsJob(dependencies),
        runPurgeJob(dependencies),
        ...calls.slice(0, 5).map((call) => handleCallWritten(dependencies, undefined, call)),
      ]);
    await runEverything();
    await runEverything();

    for (const departmentId of [null, 'surgery']) {
      const waits = calls
        .filter((call) => departmentId === null || call.departmentId === departmentId)
        .flatMap(listExactWaits)
        .filter(({ start }) => {
          const day = getLocalDay(start, hospital.document.timeZone);
          return day >= range.firstDay && day <= range.lastDay;
        });
      expectExactFigures(await readSummary(hospital.collections, range, departmentId), waits);
    }
  });
  await fc.assert(property, { numRuns: 3, endOnFailure: true });
});

describe('in a ward', () => {
  let scenario: CallScenario;
  let nurse: TestStaff;

  beforeEach(async () => {
    scenario = await CallScenario.create();
    nurse = await scenario.addStaff('nurse');
  });

  const runJob = () => runTotalsJob(scenario.server.dependencies);
  const readYear = (departmentId?: string) =>
    readSummary(scenario.hospital.collections, YEAR, departmentId);
  const getReports = () => getReportCollections(scenario.hospital.collections);

  async function playResolvedCall(): Promise<string> {
    const callId = await scenario.createCall();
    await scenario.acceptCall(nurse, callId);
    await scenario.changeStatus(nurse, callId, 'resolved');
    return callId;
  }

  async function purgeOnDay(day: number): Promise<void> {
    scenario.skipToSecond(day * SECONDS_PER_DAY);
    await runPurgeJob(scenario.server.dependencies);
  }

  test('a call that two people close at once counts once', async () => {
    const callId = await scenario.createCall();
    await scenario.acceptCall(nurse, callId);
    await Promise.allSettled([
      scenario.changeStatus(nurse, callId, 'resolved'),
      scenario.cancelOwnCall(callId),
      runJob(),
    ]);
    await runJob();
    expect(await readYear()).toMatchObject({ callCount: 1 });
  });

  test('a run that another overtakes before its commit adds nothing', async () => {
    const { collections, document } = scenario.hospital;
    const callId = await playResolvedCall();
    runBeforeNextCommit(runJob);
    await countClosedCalls(collections, document, [callId], scenario.server.clock.getCurrentTime());
    expect(await readYear()).toMatchObject({ callCount: 1 });
  });

  test('two phones that close together count once', async () => {
    const callId = await scenario.createCall();
    await scenario.createCall('regular', createPatientCaller('relative'));
    await scenario.acceptCall(nurse, callId);
    await scenario.changeStatus(nurse, callId, 'resolved', 2);
    await runJob();
    await purgeOnDay(31);
    expect(await readYear()).toMatchObject({ callCount: 1 });
  });

  test('the purge counts a call and a help request that the job has not', async () => {
    await playResolvedCall();
    await scenario.hospital.addHelpRequest({ status: 'closed' });
    await purgeOnDay(31);
    expect(await readYear()).toMatchObject({ callCount: 1, helpCount: 1 });
  });

  test('the purge deletes the history and changes no total', async () => {
    await playResolvedCall();
    await runJob();
    const totals = await readQuery(getReports().periodTotals);
    await purgeOnDay(31);
    expect(await readQuery(getReports().callRecords)).toEqual([]);
    expect(await readQuery(getReports().periodTotals)).toEqual(totals);
  });

  test('while counting fails, calls ring and resolve, and the purge keeps them', async () => {
    expectLog(/The totals job failed/);
    expectLog(/The purge failed/);
    await getReports().periodTotals.withConverter(null).doc('hospital_2026-03').set({});
    await playResolvedCall();
    await runJob();
    const callId = await playResolvedCall();
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: regular', '0 s nurse: regular']);
    await purgeOnDay(31);
    expect(await scenario.hospital.readCall(callId)).toMatchObject({ status: 'resolved' });
  });

  test('an alert and a Resolve write no total', async () => {
    await playResolvedCall();
    expect(await readQuery(getReports().periodTotals)).toEqual([]);
  });

  test('the job writes nothing while a call is open', async () => {
    await runJob();
    await scenario.createCall();
    expect(await measureFirestoreUsage(runJob)).toMatchObject({ writeCount: 0 });
  });

  test('an invalid call is logged and does not hold up the others', async () => {
    expectLog(/calls\/invalid has invalid fields/);
    const invalidCall = scenario.hospital.collections.calls.withConverter(null).doc('invalid');
    await invalidCall.set({ status: 'resolved', isCounted: false });
    await playResolvedCall();
    await runJob();
    expect(await readYear()).toMatchObject({ callCount: 1 });
  });

  test('the day of an invalid call is recorded as incomplete', async () => {
    expectLog(/calls\/invalid has invalid fields/);
    const invalidCall = scenario.hospital.collections.calls.withConverter(null).doc('invalid');
    const createdAt = new Date('2026-02-20T12:00:00Z');
    await invalidCall.set({ status: 'resolved', isCounted: false, createdAt });
    await runJob();
    expect(await readQuery(getReports().totalsGaps)).toMatchObject([
      { firstDay: '2026-02-20', lastDay: '2026-02-20' },
    ]);
  });

  test('a help request counts once it is closed, at its level', async () => {
    await scenario.hospital.addHelpRequest({ status: 'closed', level: 'critical_all' });
    await scenario.hospital.addHelpRequest({ status: 'open' });
    await runJob();
    await runJob();
    const { helpCountByLevel } = await readYear(scenario.hospital.department.id);
    expect(helpCountByLevel).toEqual({ critical_all: 1 });
  });

  test('alerts are divided by the hours that nurses were on shift', async () => {
    await scenario.addStaff('colleague');
    await scenario.addStaff('doctor', { roleIds: ['on_call_doctor'] });
    await scenario.addStaff('resting', { onShift: false });
    await runJob();
    await scenario.cancelOwnCall(await scenario.createCall('emergency'));
    scenario.skipToSecond(30 * 60);
    await Promise.all([runJob(), runJob()]);
    // The call rang two nurses, who were each on shift for half an hour.
    expect(await readYear()).toMatchObject({ alertsPerNurseHour: 2 / (2 * 0.5) });
  });

  test('hours that an outage lost do not raise the alerts per hour', async () => {
    await runJob();
    for (const hour of [0.5, 1.5, 2.5]) {
      scenario.skipToSecond(hour * 3600);
      await playResolvedCall();
    }
    scenario.skipToSecond(3 * 3600);
    await runJob();
    expect(await readYear()).toMatchObject({ callCount: 3, alertsPerNurseHour: 1 });
  });

  test('a deleted department loses its totals, and the hospital keeps its calls', async () => {
    const { hospital, server } = scenario;
    const departmentId = hospital.department.id;
    await playResolvedCall();
    await runJob();
    await server.sendRequest((await hospital.addAdmin()).caller, 'deleteDepartment', {
      departmentId,
    });
    expect(await readYear(departmentId)).toMatchObject({ callCount: 0 });
    expect(await readYear()).toMatchObject({ callCount: 1 });
  });

  test.each([
    ['the oldest stored call', 10, 10],
    ['the start of the retention period, if a call is older', 45, 30],
  ])('the totals are complete from %s', async (_title, callAgeDays, expectedAgeDays) => {
    await scenario.hospital.addCall({ createdAt: subDays(TEST_START_TIME, callAgeDays) });
    await runJob();
    const { completeFrom } = await readRequiredDocument(getReports().totalsStatus);
    expect(completeFrom).toEqual(subDays(TEST_START_TIME, expectedAgeDays));
  });
});

test('the upgrade counts each closed call of data format 1 once', async () => {
  const server = await createFixtureServer(1);
  const collections = getHospitalCollections(server.database, DEMO_HOSPITAL_ID);
  const closedCalls = await readQuery(collections.calls.where('status', '==', 'resolved'));

  await runTotalsJob(server.dependencies);
  await completeMigrations(server, MIGRATIONS);
  await runTotalsJob(server.dependencies);
  await runTotalsJob(server.dependencies);

  expect(closedCalls).toHaveLength(1);
  expect(await readSummary(collections, YEAR)).toMatchObject({
    callCount: 1,
    acceptMedianSeconds: expect.any(Number),
    alertsPerNurseHour: null,
  });
});
