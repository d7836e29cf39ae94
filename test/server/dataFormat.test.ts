// Every release must keep working on the data of each earlier format.
import { cloneDeepWith, range } from 'es-toolkit';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import { createSharedPostCaller, createStaffCaller, SIGNED_OUT_CALLER } from '../../dev/callers';
import {
  DEMO_HOSPITAL_CODE,
  DEMO_HOSPITAL_ID,
  DEMO_PASSWORD,
  DEMO_PIN,
} from '../../dev/seed/demoData';
import { alertSchema } from '../../domain/model/alert';
import { DATA_FORMAT_VERSION } from '../../domain/model/hospital';
import { messageSchema } from '../../domain/model/message';
import { noticeSchema } from '../../domain/model/notice';
import { getStaffId } from '../../functions/src/accounts/initialDocuments';
import { getBedsideDevices } from '../../functions/src/bedside/deviceDocuments';
import { getBedsideGrants } from '../../functions/src/bedside/grants';
import { getCallRequests } from '../../functions/src/calls/callRequests';
import { getRoomActivities } from '../../functions/src/calls/roomActivities';
import { getRefusedCalls } from '../../functions/src/calls/refusedCalls';
import {
  getCollectionGroup,
  getHospitalCollections,
  getRootCollections,
  readQuery,
  readRequiredDocument,
} from '../../functions/src/core/collections';
import { revisionSchema } from '../../functions/src/core/configurationTransaction';
import { getCredentialCollection } from '../../functions/src/core/credentials';
import { counterSchema } from '../../functions/src/core/rateLimit';
import { processDueWork } from '../../functions/src/escalation/escalationJob';
import { getHelpSenders } from '../../functions/src/help/requestHelp';
import { MIGRATIONS } from '../../functions/src/migrations/migrations';
import { getReportCollections } from '../../functions/src/reports/periodTotals';
import { runPurgeJob } from '../../functions/src/retention/purgeJob';
import { getPostGrants } from '../../functions/src/sharedPosts/postDocuments';
import {
  getRosterCodes,
  getScheduleDays,
  getShiftCollection,
} from '../../functions/src/shifts/scheduleStore';
import { runShiftJob } from '../../functions/src/shifts/shiftJob';
import { getInviteCollection } from '../../functions/src/staff/invites';
import { getSlipCollection } from '../../functions/src/staff/slips';
import { completeMigrations, createFixtureServer } from '../support/dataFixtures';
import { readRawDocuments } from '../support/rawDocuments';
import type { TestServer } from '../support/testServer';

const NURSE_ID = getStaffId(DEMO_HOSPITAL_ID, 'maria');

/** Calls continue during a migration, so an older format must also work before it. */
const FIXTURE_STATES = [
  ...range(1, DATA_FORMAT_VERSION).map((version) => ({ version, isMigrated: false })),
  ...range(1, DATA_FORMAT_VERSION + 1).map((version) => ({ version, isMigrated: true })),
];

function listParsingQueries({ database }: TestServer): Query<unknown>[] {
  const collections = getHospitalCollections(database, DEMO_HOSPITAL_ID);
  const { hospital, ...sharedCollections } = collections;
  const { callRecords, periodTotals, totalsStatus } = getReportCollections(collections);
  return [
    callRecords,
    periodTotals,
    totalsStatus.parent,
    ...Object.values(getRootCollections(database)),
    ...Object.values(sharedCollections),
    getBedsideDevices(collections),
    getBedsideGrants(collections),
    getCallRequests(collections),
    getCredentialCollection(collections),
    getHelpSenders(collections),
    getInviteCollection(collections),
    getPostGrants(collections),
    getRefusedCalls(collections),
    getRoomActivities(collections),
    getRosterCodes(collections),
    getScheduleDays(collections),
    getShiftCollection(collections),
    getSlipCollection(collections),
    getCollectionGroup(database, 'alerts', alertSchema),
    getCollectionGroup(database, 'departmentNotices', noticeSchema),
    getCollectionGroup(database, 'messages', messageSchema),
    getCollectionGroup(database, 'notices', noticeSchema),
    getCollectionGroup(database, 'rateLimits', counterSchema),
    getCollectionGroup(database, 'revisions', revisionSchema),
  ];
}

test.each(range(1, DATA_FORMAT_VERSION + 1))(
  'every migrated document of data format %i parses with no field lost',
  async (version) => {
    const server = await createFixtureServer(version);
    await completeMigrations(server, MIGRATIONS);
    const results = await Promise.all(listParsingQueries(server).map((query) => query.get()));
    const snapshots = results.flatMap(({ docs }) => docs);

    const storedPaths = (await readRawDocuments(server.projectId)).map(({ path }) => path);
    expect(snapshots.map(({ ref }) => ref.path).sort()).toEqual(storedPaths.sort());
    for (const snapshot of snapshots) {
      const storedData = (await server.database.doc(snapshot.ref.path).get()).data();
      expect(snapshot.data()).toMatchObject(
        cloneDeepWith(storedData ?? {}, (value) =>
          value instanceof Timestamp ? value.toDate() : undefined,
        ),
      );
    }
  },
);

describe.each(FIXTURE_STATES)(
  'data format $version, migrated: $isMigrated',
  ({ version, isMigrated }) => {
    async function openFixture() {
      const server = await createFixtureServer(version);
      if (isMigrated) await completeMigrations(server, MIGRATIONS);
      const collections = getHospitalCollections(server.database, DEMO_HOSPITAL_ID);
      const [openCall] = await readQuery(collections.calls.where('status', '==', 'sent'));
      if (openCall === undefined)
        throw new Error(`Fixture ${version} has no call with status "sent"`);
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

    test('an open help request repeats and takes its answer', async () => {
      const { server, collections } = await openFixture();
      const [request] = await readQuery(collections.helpRequests);
      const helpRequestId = String(request?.id);
      server.clock.advanceSeconds(60);
      await processDueWork(server.dependencies);
      const caller = createStaffCaller({ id: NURSE_ID, hospitalId: DEMO_HOSPITAL_ID });
      await server.sendRequest(caller, 'answerHelpRequest', { helpRequestId });
      expect(server.pushSender.deliveries).toContainEqual(
        expect.objectContaining({ helpRequestId }),
      );
      expect(await readQuery(collections.helpRequests)).toMatchObject([
        { status: 'answered', responders: [{ name: 'Maria Santos' }] },
      ]);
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
  },
);
