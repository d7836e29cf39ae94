import type { TimeRange, Weekday } from '../../domain/model/shift';
import { readQuery } from '../../functions/src/core/collections';
import { getShiftCollection } from '../../functions/src/shifts/scheduleStore';
import { runShiftJob } from '../../functions/src/shifts/shiftJob';
import { runBeforeNextCommit } from '../support/beforeNextCommit';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer, type TestServer } from '../support/testServer';

// The clock starts on Monday 2 March 2026 at 09:00 in London, which is on UTC until 29 March.
const TUESDAY = 2;
const DAY_SHIFT = { start: '08:00', end: '16:00' };

let server: TestServer;
let hospital: TestHospital;
let admin: TestStaff;
let nurse: TestStaff;

beforeEach(async () => {
  server = createTestServer();
  hospital = await server.createHospital();
  admin = await hospital.addAdmin();
  nurse = await hospital.addStaff({ onShift: false });
});

function scheduleNurse(weekdays: Weekday[], ...ranges: TimeRange[]) {
  return server.sendRequest(admin.caller, 'saveSchedule', {
    departmentId: hospital.department.id,
    weekdays,
    slots: ranges.map((range) => ({ ...range, staffIds: [nurse.id] })),
  });
}

/** Resolves to whether the nurse is on shift after the run. */
async function runJobAt(utcTime: string): Promise<boolean> {
  server.clock.setTime(new Date(`2026-${utcTime}Z`));
  await runShiftJob(server.dependencies);
  return (await hospital.readStaff(nurse.id)).onShift;
}

const setShift = (onShift: boolean) => server.sendRequest(nurse.caller, 'setShift', { onShift });
const readShifts = () => readQuery(getShiftCollection(hospital.collections));

describe('the shift job', () => {
  test('a weekly 08:00 shift starts at 08:00 local time after the clocks change', async () => {
    await scheduleNurse([TUESDAY], DAY_SHIFT);
    await runJobAt('03-24T17:00');

    expect(await runJobAt('03-31T06:59')).toBe(false);
    expect(await runJobAt('03-31T07:00')).toBe(true);
  });

  test('ends an overnight shift on the next day', async () => {
    await scheduleNurse([TUESDAY], { start: '22:00', end: '06:00' });
    await runJobAt('03-03T22:00');

    expect(await runJobAt('03-04T05:59')).toBe(true);
    expect(await runJobAt('03-04T06:00')).toBe(false);
  });

  test('concurrent runs send one reminder and log one start', async () => {
    await scheduleNurse([TUESDAY], DAY_SHIFT);
    await Promise.all([runJobAt('03-03T08:00'), runJobAt('03-03T08:00')]);
    await runJobAt('03-03T08:01');

    expect(server.pushSender.drainDeliveries()).toMatchObject([
      { kind: 'shift_start', token: nurse.token },
    ]);
    const entries = await hospital.readLogEntries();
    expect(entries.filter(({ action }) => action === 'shift_started')).toHaveLength(1);
  });

  test('returns a held call to the pool at the end of a shift', async () => {
    await scheduleNurse([TUESDAY], DAY_SHIFT);
    await runJobAt('03-03T15:59');
    const call = await hospital.addCall({ status: 'accepted', holderStaffId: nurse.id });

    await runJobAt('03-03T16:00');

    expect(await hospital.readCall(call.id)).toMatchObject({
      status: 'received',
      holderStaffId: null,
    });
  });

  test('keeps a held call between back-to-back shifts', async () => {
    await scheduleNurse([TUESDAY], DAY_SHIFT, { start: '16:00', end: '20:00' });
    await runJobAt('03-03T15:59');
    const call = await hospital.addCall({ status: 'accepted', holderStaffId: nurse.id });

    expect(await runJobAt('03-03T16:00')).toBe(true);
    expect(await hospital.readCall(call.id)).toMatchObject({ holderStaffId: nurse.id });
  });

  test('leaves a manual switch alone until the next boundary', async () => {
    await scheduleNurse([2, 3], DAY_SHIFT);
    await runJobAt('03-03T08:00');
    await setShift(false);

    expect(await runJobAt('03-03T12:00')).toBe(false);
    expect(await runJobAt('03-04T08:00')).toBe(true);
  });

  test('starts a shift that began during downtime', async () => {
    await scheduleNurse([TUESDAY], DAY_SHIFT);

    expect(await runJobAt('03-17T11:00')).toBe(true);
  });

  test('sends no reminder for a shift that was over before the downtime ended', async () => {
    await scheduleNurse([TUESDAY], DAY_SHIFT);

    expect(await runJobAt('03-03T18:00')).toBe(false);
    expect(server.pushSender.drainDeliveries()).toEqual([]);
  });

  test('does not undo a manual switch made during downtime', async () => {
    await scheduleNurse([TUESDAY], DAY_SHIFT);
    server.clock.setTime(new Date('2026-03-03T17:00Z'));
    await setShift(true);

    expect(await runJobAt('03-03T18:00')).toBe(true);
  });

  test('does not undo a manual switch made during its run', async () => {
    await scheduleNurse([TUESDAY], DAY_SHIFT);
    runBeforeNextCommit(() => setShift(false));

    expect(await runJobAt('03-03T08:00')).toBe(false);
  });

  test('does not start a shift without a device that may notify', async () => {
    await hospital.collections.devices.doc(nurse.token).update({ notificationsGranted: false });
    await scheduleNurse([TUESDAY], DAY_SHIFT);

    expect(await runJobAt('03-03T08:00')).toBe(false);
  });

  test('starts a running shift once a device may notify', async () => {
    const device = hospital.collections.devices.doc(nurse.token);
    await device.update({ notificationsGranted: false });
    await scheduleNurse([TUESDAY], DAY_SHIFT);
    await runJobAt('03-03T08:00');

    await device.update({ notificationsGranted: true });

    expect(await runJobAt('03-03T08:03')).toBe(true);
  });

  test('neither starts nor reminds a deactivated person', async () => {
    await scheduleNurse([TUESDAY], DAY_SHIFT);
    await hospital.collections.staff.doc(nurse.id).update({ status: 'disabled' });

    expect(await runJobAt('03-03T08:00')).toBe(false);
    expect(server.pushSender.drainDeliveries()).toEqual([]);
  });

  test('drops the shifts of someone who has left the department', async () => {
    await scheduleNurse([TUESDAY], DAY_SHIFT);
    await hospital.collections.staff.doc(nurse.id).update({ departmentIds: [] });

    expect(await runJobAt('03-03T08:00')).toBe(false);
    expect(await readShifts()).toEqual([]);
  });

  test('follows a change of time zone', async () => {
    await scheduleNurse([TUESDAY], DAY_SHIFT);
    await server.sendRequest(admin.caller, 'updateHospital', {
      name: hospital.document.name,
      defaultLang: 'en',
      timeZone: 'Europe/Berlin',
      stationPhone: '',
    });

    expect(await runJobAt('03-03T07:00')).toBe(true);
  });
});

describe('saveSchedule', () => {
  test('a shift that is already running starts at the next run', async () => {
    await scheduleNurse([1], DAY_SHIFT);

    expect(await runJobAt('03-02T09:01')).toBe(true);
  });

  test('editing a day does not restart its unchanged shifts', async () => {
    await scheduleNurse([1], DAY_SHIFT);
    await runJobAt('03-02T09:01');
    await setShift(false);
    await scheduleNurse([1], DAY_SHIFT, { start: '20:00', end: '22:00' });

    expect(await runJobAt('03-02T09:02')).toBe(false);
  });

  test('replaces the given days and leaves the others', async () => {
    await scheduleNurse([1, 2], DAY_SHIFT);
    await scheduleNurse([2, 3], { start: '10:00', end: '18:00' });

    const starts = (await readShifts()).map(({ weekday, start }) => `${weekday} ${start}`);
    expect(starts.sort()).toEqual(['1 08:00', '2 10:00', '3 10:00']);
  });

  test('logs the old and new shifts of the day', async () => {
    await scheduleNurse([TUESDAY], DAY_SHIFT);
    server.clock.advanceSeconds(1);
    await scheduleNurse([TUESDAY], { start: '09:00', end: '17:00' });

    expect((await hospital.readLogEntries()).at(-1)?.changes).toEqual([
      {
        field: 'shifts',
        position: TUESDAY,
        before: ['08:00–16:00 Maria Santos'],
        after: ['09:00–17:00 Maria Santos'],
      },
    ]);
  });

  test('refuses a person from another department', async () => {
    await hospital.collections.staff.doc(nurse.id).update({ departmentIds: [] });

    await expect(scheduleNurse([TUESDAY], DAY_SHIFT)).rejects.toMatchObject({
      code: 'staff_not_in_department',
      params: { name: 'Maria Santos' },
    });
  });
});
