import { randomUUID } from 'node:crypto';
import { subSeconds } from 'date-fns/subSeconds';
import { getLocalHour } from '../../domain/calendarDays';
import { findAssignedStaff, splitRoomsEvenly } from '../../domain/careTeams/assignments';
import type { ReasonKey } from '../../domain/model/call';
import { WEEKDAYS } from '../../domain/model/shift';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { createPatientCaller } from '../callers';
import { createRequestSender } from '../operations';
import { addSimulatedPhones, SIMULATED_PATIENT_PREFIX } from '../simulatedStaff';
import { ADMIN_CALLER, createDemoStaffCaller } from './demoCallers';
import { FIRST_TEAM_NURSES, FURTHER_ROOMS, SECOND_TEAM_NURSES } from './demoData';
import { createDemoRooms, createDemoStaff } from './seedDemoHospital';
import { seedHistory } from './seedHistory';
import { readWards, type Ward } from './wards';

const DAY_SHIFT = { start: '07:00', end: '19:00' };
const NIGHT_SHIFT = { start: '19:00', end: '07:00' };

/** None is at one of Maria's beds, so that her phone first rings for the newcomer's own call. */
const OPEN_CALLS: { label: string; reasonKey: ReasonKey; ageSeconds: number; isHeld: boolean }[] = [
  { label: '205 B', reasonKey: 'help_moving', ageSeconds: 260, isHeld: true },
  { label: '302', reasonKey: 'pain', ageSeconds: 140, isHeld: true },
  { label: '208 A', reasonKey: 'water', ageSeconds: 0, isHeld: false },
];

/** Schedules the nurses on shift for the shift that runs now, and gives them the beds. */
async function organizeWard(dependencies: ServerDependencies, ward: Ward): Promise<void> {
  const sendRequest = createRequestSender(dependencies);
  const departmentId = ward.department.id;
  const listNurseIds = (onShift: boolean) =>
    ward.nurses.filter((nurse) => nurse.onShift === onShift).map(({ id }) => id);
  const hour = getLocalHour(dependencies.getCurrentTime(), ward.hospital.timeZone);
  const isDay = hour >= 7 && hour < 19;
  const roomIds = ward.rooms.map(({ id }) => id);

  await sendRequest(ADMIN_CALLER, 'saveAssignments', {
    departmentId,
    assignments: splitRoomsEvenly(roomIds, listNurseIds(true)),
  });
  await sendRequest(ADMIN_CALLER, 'applyChainPreset', {
    departmentId,
    preset: 'assigned_nurse_first',
  });
  await sendRequest(ADMIN_CALLER, 'saveSchedule', {
    departmentId,
    weekdays: [...WEEKDAYS],
    slots: [
      { ...DAY_SHIFT, staffIds: listNurseIds(isDay) },
      { ...NIGHT_SHIFT, staffIds: listNurseIds(!isDay) },
    ],
  });
}

async function openCalls(dependencies: ServerDependencies, { rooms, nurses }: Ward): Promise<void> {
  const createSenderAt = (secondsAgo: number) =>
    createRequestSender({
      ...dependencies,
      getCurrentTime: () => subSeconds(dependencies.getCurrentTime(), secondsAgo),
    });

  for (const { label, reasonKey, ageSeconds, isHeld } of OPEN_CALLS) {
    const room = rooms.find((candidate) => candidate.label === label);
    if (room === undefined) continue;
    const patient = createPatientCaller(`${SIMULATED_PATIENT_PREFIX}${room.id}`);
    const { callId } = await createSenderAt(ageSeconds)(patient, 'createCall', {
      roomCode: room.roomCode,
      idempotencyKey: randomUUID(),
      type: 'regular',
      reasonKey,
      text: null,
      lang: 'en',
    });
    const nurse = findAssignedStaff(nurses, { departmentId: room.departmentId, roomId: room.id });
    if (!isHeld || !nurse) continue;
    const nurseCaller = createDemoStaffCaller(nurse.id);
    await createSenderAt(ageSeconds / 2)(nurseCaller, 'arriveAtCall', { callId });
  }
}

/** Turns a new demo hospital into one in daily use. */
export async function seedWardActivity(dependencies: ServerDependencies): Promise<void> {
  await createDemoRooms(dependencies, FURTHER_ROOMS);
  await createDemoStaff(dependencies, FIRST_TEAM_NURSES, true);
  await createDemoStaff(dependencies, SECOND_TEAM_NURSES, false);
  await createRequestSender(dependencies)(ADMIN_CALLER, 'recordSheetsPrinted', {});
  await addSimulatedPhones(dependencies);
  for (const ward of await readWards(dependencies)) {
    await organizeWard(dependencies, ward);
    await seedHistory(dependencies, ward);
  }
  for (const ward of await readWards(dependencies)) await openCalls(dependencies, ward);
}
