import type { ShiftSlot } from '../../domain/model/shift';
import { getDaySlots } from '../../domain/shifts/schedule';
import { readQuery } from '../../functions/src/core/collections';
import { runPurgeJob } from '../../functions/src/retention/purgeJob';
import {
  getRosterCodes,
  getScheduleDays,
  getShiftCollection,
} from '../../functions/src/shifts/scheduleStore';
import { runShiftJob } from '../../functions/src/shifts/shiftJob';
import { runBeforeNextCommit } from '../support/beforeNextCommit';
import { getOutcome } from '../support/outcomes';
import { DAY_TIMES, NIGHT_TIMES } from '../support/schedules';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer, type TestServer } from '../support/testServer';

// The clock starts on Monday 2 March 2026 at 09:00 in London, which is on UTC until 29 March.
const TODAY = '2026-03-02';
const NEXT_MONDAY = '2026-03-09';

let server: TestServer;
let hospital: TestHospital;
let departmentId: string;
let admin: TestStaff;
let nurse: TestStaff;
let colleague: TestStaff;

beforeEach(async () => {
  server = createTestServer();
  hospital = await server.createHospital();
  departmentId = hospital.department.id;
  [admin, nurse, colleague] = await Promise.all([
    hospital.addAdmin(),
    hospital.addStaff({ onShift: false }),
    hospital.addStaff({ onShift: false, displayName: 'Ewa Nowak' }),
  ]);
});

function buildSlots(staff: TestStaff[], times = DAY_TIMES): ShiftSlot[] {
  return [{ ...times, staffIds: staff.map(({ id }) => id).sort() }];
}

const saveMondays = (slots: ShiftSlot[], expected = {}) =>
  server.sendRequest(admin.caller, 'saveSchedule', {
    departmentId,
    weekdays: [1],
    slots,
    expected,
  });
const saveDay = (day: string, slots: ShiftSlot[] | null, expected = {}) =>
  server.sendRequest(admin.caller, 'saveScheduleDay', { departmentId, day, slots, expected });
const importRoster = (slotsByDay: Record<string, ShiftSlot[]>, expected = {}) =>
  server.sendRequest(admin.caller, 'importRoster', {
    departmentId,
    slotsByDay,
    codes: [],
    expected,
  });
const setShift = (onShift: boolean, departmentIds?: string[]) =>
  server.sendRequest(nurse.caller, 'setShift', { onShift, departmentIds });
const isOnShift = async ({ id }: TestStaff) => (await hospital.readStaff(id)).onShift;

async function readDaySlots(day: string) {
  const weeklyShifts = await readQuery(getShiftCollection(hospital.collections));
  const days = await readQuery(getScheduleDays(hospital.collections));
  return getDaySlots({ weeklyShifts, days }, day);
}

/** Resolves to whether the nurse is on shift after the run. */
async function runJobAt(utcTime: string): Promise<boolean> {
  server.clock.setTime(new Date(`2026-${utcTime}Z`));
  await runShiftJob(server.dependencies);
  return isOnShift(nurse);
}

describe('an edit of a running shift', () => {
  beforeEach(() => saveMondays(buildSlots([nurse])));

  test('takes a removed nurse off shift at once, and puts her substitute on', async () => {
    await saveDay(TODAY, buildSlots([colleague]));

    expect([await isOnShift(nurse), await isOnShift(colleague)]).toEqual([false, true]);
  });

  test('that ends it early takes the nurse off shift at once', async () => {
    await saveMondays(buildSlots([nurse], { start: '07:00', end: '08:30' }));

    expect(await isOnShift(nurse)).toBe(false);
  });

  test('that moves its end is followed by the job', async () => {
    await saveDay(TODAY, buildSlots([nurse], { start: '07:00', end: '12:00' }));

    expect([await runJobAt('03-02T11:59'), await runJobAt('03-02T12:00')]).toEqual([true, false]);
  });

  test('does not bring back a nurse who switched off', async () => {
    await setShift(false);
    server.clock.advanceSeconds(60);
    await saveMondays(buildSlots([nurse], { start: '07:00', end: '20:00' }));

    expect(await runJobAt('03-02T09:05')).toBe(false);
  });

  test('leaves on shift a nurse who switched on herself', async () => {
    await setShift(false);
    await setShift(true);
    await saveMondays([]);

    expect(await runJobAt('03-02T09:05')).toBe(true);
  });

  test('just after its end still ends it', async () => {
    server.clock.setTime(new Date('2026-03-02T19:00:20Z'));
    await saveMondays([]);

    expect(await isOnShift(nurse)).toBe(false);
  });

  test('made while the job runs is not lost', async () => {
    runBeforeNextCommit(() =>
      saveDay(TODAY, buildSlots([nurse], { start: '07:00', end: '21:00' })),
    );

    expect([await runJobAt('03-02T19:00'), await runJobAt('03-02T21:00')]).toEqual([true, false]);
  });
});

test('a scheduled start and end are logged with the person and the department', async () => {
  await saveMondays(buildSlots([nurse]));
  await runJobAt('03-02T19:00');

  const entries = await hospital.readLogEntries();
  expect(entries.filter(({ targetId }) => targetId === nurse.id)).toMatchObject([
    { action: 'shift_started', departmentId },
    { action: 'shift_ended', departmentId },
  ]);
});

describe('a dated shift', () => {
  test('leaves the same weekday of other weeks alone', async () => {
    await saveMondays(buildSlots([nurse]));
    await saveDay(NEXT_MONDAY, buildSlots([colleague]));

    expect([await runJobAt('03-09T07:00'), await runJobAt('03-16T07:00')]).toEqual([false, true]);
  });

  test('still follows a weekly change of other people', async () => {
    await saveMondays(buildSlots([nurse, colleague]));
    await saveDay(NEXT_MONDAY, buildSlots([colleague]));
    await saveMondays(buildSlots([nurse]));

    expect(await readDaySlots(NEXT_MONDAY)).toEqual([]);
  });

  test('can return to the weekly shifts', async () => {
    await saveMondays(buildSlots([nurse]));
    await importRoster({ [NEXT_MONDAY]: buildSlots([colleague]) });
    await saveDay(NEXT_MONDAY, null);

    expect(await readDaySlots(NEXT_MONDAY)).toEqual(buildSlots([nurse]));
  });

  test('weeks ahead, over a clock change, starts and ends at its local times', async () => {
    await importRoster({ '2026-03-28': buildSlots([nurse], NIGHT_TIMES) });
    const times = ['03-02T09:01', '03-28T18:59', '03-28T19:00', '03-29T05:59', '03-29T06:00'];
    const states = [];
    for (const time of times) states.push(await runJobAt(time));

    expect(states).toEqual([false, false, true, true, false]);
  });

  test('starts once a person without a device registers one', async () => {
    const newcomer = await hospital.addStaff({ onShift: false, device: 'none' });
    await saveDay(TODAY, buildSlots([newcomer]));
    await runJobAt('03-02T10:00');
    await server.sendRequest(newcomer.caller, 'registerDevice', {
      previousToken: null,
      platform: 'android',
      notificationsGranted: true,
    });
    await runJobAt('03-02T10:01');

    expect(await isOnShift(newcomer)).toBe(true);
  });

  test('starts for a nurse who left the department and returned', async () => {
    const setDepartments = (departmentIds: string[]) =>
      server.sendRequest(admin.caller, 'updateStaff', { staffId: nurse.id, departmentIds });
    await importRoster({ '2026-03-04': buildSlots([nurse]) });
    await setDepartments([]);
    await runJobAt('03-02T09:01');
    await setDepartments([departmentId]);

    expect(await runJobAt('03-04T07:00')).toBe(true);
  });

  test('is purged with the log of its date', async () => {
    await importRoster({ [TODAY]: buildSlots([nurse]), [NEXT_MONDAY]: buildSlots([nurse]) });
    server.clock.setTime(new Date('2027-03-05T12:00Z'));
    await runPurgeJob(server.dependencies);

    expect(await readQuery(getScheduleDays(hospital.collections))).toMatchObject([
      { day: NEXT_MONDAY },
    ]);
  });

  test('is deleted with its department', async () => {
    await importRoster({ [NEXT_MONDAY]: buildSlots([nurse]) });
    await server.sendRequest(admin.caller, 'deleteDepartment', { departmentId });

    expect(await readQuery(getScheduleDays(hospital.collections))).toEqual([]);
    expect(await readQuery(getRosterCodes(hospital.collections))).toEqual([]);
  });
});

describe('importRoster', () => {
  test('replaces the listed dates and no other', async () => {
    await saveMondays(buildSlots([nurse]));
    await importRoster({ [NEXT_MONDAY]: buildSlots([colleague], NIGHT_TIMES) });

    expect(await readDaySlots(NEXT_MONDAY)).toEqual(buildSlots([colleague], NIGHT_TIMES));
    expect(await readDaySlots('2026-03-16')).toEqual(buildSlots([nurse]));
  });

  test('remembers codes across imports, with the newer meaning', async () => {
    const slotsByDay = { [NEXT_MONDAY]: [] };
    const leave = { code: 'al', times: null };
    for (const codes of [
      [{ code: 'd', times: NIGHT_TIMES }, leave],
      [{ code: 'd', times: DAY_TIMES }],
    ]) {
      await server.sendRequest(admin.caller, 'importRoster', { departmentId, slotsByDay, codes });
    }

    expect(await readQuery(getRosterCodes(hospital.collections))).toMatchObject([
      { codes: [{ code: 'd', times: DAY_TIMES }, leave] },
    ]);
  });
});

describe('two editors', () => {
  test.each([
    ['a weekday', '1', saveMondays],
    [
      'a date',
      NEXT_MONDAY,
      (slots: ShiftSlot[], expected: object) => saveDay(NEXT_MONDAY, slots, expected),
    ],
    [
      'a roster',
      NEXT_MONDAY,
      (slots: ShiftSlot[], expected: object) => importRoster({ [NEXT_MONDAY]: slots }, expected),
    ],
  ])('of %s: the later save is refused with the newer shifts', async (_name, key, save) => {
    await save(buildSlots([nurse]), { [key]: [] });

    await expect(save(buildSlots([colleague]), { [key]: [] })).rejects.toMatchObject({
      code: 'edit_conflict',
      currentValues: { [key]: buildSlots([nurse]) },
    });
    expect(await readDaySlots(NEXT_MONDAY)).toEqual(buildSlots([nurse]));
  });

  test('a repeated save succeeds and is logged once', async () => {
    await saveDay(NEXT_MONDAY, buildSlots([nurse]), { [NEXT_MONDAY]: [] });
    await saveDay(NEXT_MONDAY, buildSlots([nurse]), { [NEXT_MONDAY]: [] });

    expect(await hospital.readLogEntries()).toMatchObject([{ action: 'schedule_day_updated' }]);
  });
});

test.each(['saveSchedule', 'saveScheduleDay', 'importRoster', 'endStaffShift'] as const)(
  '%s serves the department’s head nurse, and neither another head nurse nor a nurse',
  async (operation) => {
    const slots = buildSlots([nurse]);
    const input = {
      saveSchedule: { departmentId, weekdays: [2 as const], slots },
      saveScheduleDay: { departmentId, day: NEXT_MONDAY, slots },
      importRoster: { departmentId, slotsByDay: { [NEXT_MONDAY]: slots }, codes: [] },
      endStaffShift: { departmentId, staffId: nurse.id },
    }[operation];
    const headNurse = await hospital.addStaff({ roleIds: ['head_nurse'] });
    const otherHeadNurse = await hospital.addStaff({
      roleIds: ['head_nurse'],
      departmentIds: ['other'],
    });

    const outcomes = [];
    for (const { caller } of [otherHeadNurse, nurse, headNurse]) {
      outcomes.push(await getOutcome(server.sendRequest(caller, operation, input)));
    }
    expect(outcomes).toEqual(['forbidden', 'forbidden', 'ok']);
  },
);
