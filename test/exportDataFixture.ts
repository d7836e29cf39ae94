// Writes the fixture of the current data format, from data that the real operations create.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createPatientCaller, createStaffCaller } from '../dev/callers';
import { DEMO_ADMIN, DEMO_HOSPITAL_ID } from '../dev/seed/demoData';
import { seedDemoHospital } from '../dev/seed/seedDemoHospital';
import { ROOM_CALL_WINDOW_SECONDS } from '../domain/limits';
import { DATA_FORMAT_VERSION } from '../domain/model/hospital';
import { getStaffId } from '../functions/src/accounts/initialDocuments';
import { getHospitalCollections, readQuery } from '../functions/src/core/collections';
import { runTotalsJob } from '../functions/src/reports/totalsJob';
import { runScript } from '../scripts/lib/runScript';
import { bindBedsideDevice } from './support/bedside';
import { readRawDocuments } from './support/rawDocuments';
import {
  closeTestServers,
  createServerWithRealSender,
  type TestServer,
} from './support/testServer';

const hospitalId = DEMO_HOSPITAL_ID;

function getCaller(login: string) {
  return createStaffCaller({ id: getStaffId(hospitalId, login), hospitalId });
}

/** Leaves a resolved call from two phones with a message, a waiting call, and a refused request. */
async function addCalls({ sendRequest, clock }: TestServer, roomCode: string): Promise<void> {
  const createCall = (patientId: string, text: string | null = null) =>
    sendRequest(createPatientCaller(patientId), 'createCall', {
      roomCode,
      idempotencyKey: randomUUID(),
      type: 'regular',
      reasonKey: text === null ? 'water' : 'other',
      text,
      lang: 'en',
    });
  const nurse = getCaller('maria');
  await sendRequest(nurse, 'registerDevice', {
    previousToken: null,
    platform: 'android',
    notificationsGranted: true,
  });
  clock.advanceSeconds(-ROOM_CALL_WINDOW_SECONDS);
  const { callId } = await createCall('patient-1');
  await sendRequest(nurse, 'acceptCall', { callId });
  await sendRequest(nurse, 'sendMessage', {
    hospitalId,
    callId,
    messageId: randomUUID(),
    lang: 'en',
    content: { kind: 'text', text: 'On my way' },
  });
  await createCall('relative-1');
  await createCall('patient-1', 'My drip has come out');
  await sendRequest(nurse, 'changeCallStatus', { callId, status: 'resolved', seenRequestCount: 3 });
  await assert.rejects(createCall('patient-2'), { code: 'call_limit_reached' });
  clock.advanceSeconds(ROOM_CALL_WINDOW_SECONDS);
  await createCall('patient-2');
}

async function addWardData({ sendRequest }: TestServer, departmentId: string): Promise<void> {
  const admin = getCaller(DEMO_ADMIN.login);
  const departmentIds = [departmentId];
  await sendRequest(admin, 'createInvite', {
    roleId: 'nurse',
    departmentIds,
    validDays: 7,
    maxUses: 5,
  });
  const person = { displayName: 'Aoife Byrne', login: 'abyrne', roleIds: ['nurse'], departmentIds };
  await sendRequest(admin, 'importStaff', { people: [person] });
  const staffIds = [getStaffId(DEMO_HOSPITAL_ID, person.login)];
  await sendRequest(admin, 'issueSlips', { staffIds, shouldReplace: false });
  await sendRequest(admin, 'createSharedPost', { name: 'Desk', departmentIds, platform: 'web' });
  await sendRequest(admin, 'postNotice', {
    idempotencyKey: randomUUID(),
    departmentId,
    title: 'Linen',
    body: 'Delivery at ten.',
  });
  await sendRequest(admin, 'postNotice', {
    idempotencyKey: randomUUID(),
    title: 'Fire drill',
    body: 'Tuesday at ten.',
  });
  await sendRequest(admin, 'saveSchedule', {
    departmentId,
    weekdays: [1],
    slots: [{ start: '07:00', end: '15:00', staffIds: [getStaffId(hospitalId, 'maria')] }],
  });
  const night = { start: '19:00', end: '07:00' };
  await sendRequest(admin, 'importRoster', {
    departmentId,
    slotsByDay: { '2026-03-04': [{ ...night, staffIds: [getStaffId(hospitalId, 'james')] }] },
    codes: [{ code: 'n', times: night }],
  });
  await sendRequest(getCaller('james'), 'requestHelp', {
    idempotencyKey: randomUUID(),
    level: 'need_help',
    departmentId,
    callId: null,
    location: 'Corridor',
  });
}

runScript(async () => {
  const server = createServerWithRealSender();
  await seedDemoHospital(server.dependencies);
  const collections = getHospitalCollections(server.database, hospitalId);
  await collections.hospital.update({ timeZone: 'Europe/London' });
  const [room] = await readQuery(collections.rooms.orderBy('label').limit(1));
  if (room === undefined) throw new Error('The demo hospital has no room');
  await addCalls(server, room.roomCode);
  await addWardData(server, room.departmentId);
  await bindBedsideDevice(server, getCaller(DEMO_ADMIN.login), room);
  await runTotalsJob(server.dependencies);

  const lines = (await readRawDocuments(server.projectId)).map((item) => JSON.stringify(item));
  const fixturePath = path.join(__dirname, 'fixtures', `dataFormat${DATA_FORMAT_VERSION}.jsonl`);
  // A released fixture must never change, so this refuses to overwrite one.
  await writeFile(fixturePath, `${lines.join('\n')}\n`, { flag: 'wx' });
  await closeTestServers();
  console.log(`Wrote ${lines.length} documents to ${fixturePath}`);
});
