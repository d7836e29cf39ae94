// Every release must keep working on the data of each earlier format.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { range } from 'es-toolkit';
import {
  DEMO_HOSPITAL_CODE,
  DEMO_HOSPITAL_ID,
  DEMO_PASSWORD,
  DEMO_PIN,
} from '../../dev/seed/demoData';
import { DATA_FORMAT_VERSION } from '../../domain/model/hospital';
import { getStaffId } from '../../functions/src/accounts/initialDocuments';
import {
  getHospitalCollections,
  readQuery,
  readRequiredDocument,
} from '../../functions/src/core/collections';
import { processDueWork } from '../../functions/src/escalation/escalationJob';
import { runPurgeJob } from '../../functions/src/retention/purgeJob';
import { runShiftJob } from '../../functions/src/shifts/shiftJob';
import { createSharedPostCaller, createStaffCaller, SIGNED_OUT_CALLER } from '../support/callers';
import { writeRawDocuments, type RawDocument } from '../support/rawDocuments';
import { createTestServer } from '../support/testServer';

const NURSE_ID = getStaffId(DEMO_HOSPITAL_ID, 'maria');

describe.each(range(1, DATA_FORMAT_VERSION + 1))('data format %i', (version) => {
  async function openFixture() {
    const fixturePath = path.join(__dirname, '..', 'fixtures', `dataFormat${version}.jsonl`);
    const lines = readFileSync(fixturePath, 'utf8').trim().split('\n');
    const server = createTestServer();
    await writeRawDocuments(
      server.projectId,
      lines.map((line) => JSON.parse(line) as RawDocument),
    );
    const collections = getHospitalCollections(server.database, DEMO_HOSPITAL_ID);
    const [openCall] = await readQuery(collections.calls.where('status', '==', 'sent'));
    if (openCall === undefined) throw new Error(`${fixturePath} has no call with status "sent"`);
    return { server, collections, openCall };
  }

  test('a stored password signs in', async () => {
    const { server } = await openFixture();
    const input = { hospitalCode: DEMO_HOSPITAL_CODE, login: 'maria', password: DEMO_PASSWORD };
    expect(await server.sendRequest(SIGNED_OUT_CALLER, 'signIn', input)).toEqual({
      customToken: expect.any(String),
    });
  });

  test('an existing sign-in accepts a waiting call', async () => {
    const { server, openCall } = await openFixture();
    const caller = createStaffCaller({ id: NURSE_ID, hospitalId: DEMO_HOSPITAL_ID });
    expect(await server.sendRequest(caller, 'acceptCall', { callId: openCall.id })).toBeNull();
  });

  test('a printed room code opens its room', async () => {
    const { server, collections, openCall } = await openFixture();
    const { roomCode } = await readRequiredDocument(collections.rooms.doc(openCall.roomId));
    expect(await server.sendRequest(SIGNED_OUT_CALLER, 'getRoom', { roomCode })).toMatchObject({
      hospitalName: 'Riverside Hospital',
      roomLabel: '201 A',
    });
  });

  test('a waiting call continues its escalation', async () => {
    const { server, openCall } = await openFixture();
    server.clock.advanceSeconds(90);
    await processDueWork(server.dependencies);
    expect(server.pushSender.deliveries).toContainEqual(
      expect.objectContaining({ callId: openCall.id, loud: true }),
    );
  });

  test('a shared post accepts a waiting call with a stored PIN', async () => {
    const { server, collections, openCall } = await openFixture();
    const [post] = await readQuery(collections.devices.where('sharedPost', '==', true));
    const actor = { staffId: NURSE_ID, pin: DEMO_PIN };
    const caller = createSharedPostCaller({ id: String(post?.id), hospitalId: DEMO_HOSPITAL_ID });
    await server.sendRequest(caller, 'acceptCall', { callId: openCall.id }, actor);
    const call = await readRequiredDocument(collections.calls.doc(openCall.id));
    expect(call.holderName).toBe('Maria Santos');
  });

  test('a scheduled shift ends', async () => {
    const { server, collections } = await openFixture();
    server.clock.setTime(new Date('2026-03-02T15:00:00Z'));
    await runShiftJob(server.dependencies);
    expect((await readRequiredDocument(collections.staff.doc(NURSE_ID))).onShift).toBe(false);
  });

  test('the purge removes the closed call and keeps the open one', async () => {
    const { server, collections, openCall } = await openFixture();
    server.clock.advanceSeconds(31 * 24 * 3600);
    await runPurgeJob(server.dependencies);
    expect((await readQuery(collections.calls)).map(({ id }) => id)).toEqual([openCall.id]);
  });
});
