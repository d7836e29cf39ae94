import { randomUUID } from 'node:crypto';
import { createStaffCaller, SIGNED_OUT_CALLER } from '../../dev/callers';
import { DEMO_HOSPITAL_CODE, DEMO_HOSPITAL_ID, DEMO_PASSWORD } from '../../dev/seed/demoData';
import { parseTotals } from '../../domain/model/report';
import { summarizeTotals } from '../../domain/reports/summary';
import { getStaffId } from '../../functions/src/accounts/initialDocuments';
import { getOutbox } from '../../functions/src/alerts/outbox';
import { deleteQueryResults } from '../../functions/src/core/bulkWrites';
import {
  getHospitalCollections,
  readQuery,
  readRequiredDocument,
  type HospitalCollections,
} from '../../functions/src/core/collections';
import { createCredential, getCredentialReference } from '../../functions/src/core/credentials';
import { processDueWork } from '../../functions/src/escalation/escalationJob';
import { MIGRATIONS } from '../../functions/src/migrations/migrations';
import {
  deleteHospital,
  findHospital,
  resumeHospital,
} from '../../functions/src/operator/hospitals';
import { prepareRestore } from '../../functions/src/operator/prepareRestore';
import { getReportCollections } from '../../functions/src/reports/periodTotals';
import { runTotalsJob } from '../../functions/src/reports/totalsJob';
import { runShiftJob } from '../../functions/src/shifts/shiftJob';
import { completeMigrations, createFixtureServer } from '../support/dataFixtures';
import { buildAlert, buildHelpRequest } from '../support/documents';
import { getOutcome } from '../support/outcomes';
import { readRawDocuments, writeRawDocuments } from '../support/rawDocuments';
import type { TestServer } from '../support/testServer';

const BACKUP_AGE_SECONDS = 2 * 86_400;
const NURSE_ID = getStaffId(DEMO_HOSPITAL_ID, 'maria');
const createCaller = (id: string, signInVersion = 0) =>
  createStaffCaller({ id, hospitalId: DEMO_HOSPITAL_ID, signInVersion });

let backup: TestServer;
let live: TestServer;
let collections: HospitalCollections;
let adminId: string;

beforeEach(async () => {
  [backup, live] = await Promise.all([createFixtureServer(1), createFixtureServer(1)]);
  collections = getHospitalCollections(live.database, DEMO_HOSPITAL_ID);
  adminId = String((await readQuery(collections.staff.where('isAdmin', '==', true)))[0]?.id);
  live.clock.advanceSeconds(BACKUP_AGE_SECONDS);
});

async function takeBackup() {
  await writeRawDocuments(backup.projectId, await readRawDocuments(live.projectId));
}

/** Like Firestore's import, the last step overwrites documents and deletes none. */
async function restoreBackup() {
  const reports = await prepareRestore(backup.database, live.database, live.clock.getCurrentTime());
  await writeRawDocuments(live.projectId, await readRawDocuments(backup.projectId));
  return reports;
}

const loseCollection = (collectionId: string) =>
  live.database.recursiveDelete(collections.hospital.collection(collectionId));

const signInNurse = (password = DEMO_PASSWORD) =>
  live.sendRequest(SIGNED_OUT_CALLER, 'signIn', {
    hospitalCode: DEMO_HOSPITAL_CODE,
    login: 'maria',
    password,
  });

const sendNurseRequest = (signInVersion = 0) =>
  live.sendRequest(createCaller(NURSE_ID, signInVersion), 'setShift', { onShift: false });

const readWaitingCalls = () => readQuery(collections.calls.where('status', '==', 'sent'));

describe('alerts', () => {
  test("the backup's open call, help request, send and past shifts ring nobody", async () => {
    const dueAt = backup.clock.getCurrentTime();
    const [nurse, [department]] = await Promise.all([
      readRequiredDocument(collections.staff.doc(NURSE_ID)),
      readQuery(collections.departments),
    ]);
    const helpRequest = buildHelpRequest({
      hospitalId: DEMO_HOSPITAL_ID,
      departmentId: department?.id,
      level: 'critical_all',
      nextEscalationAt: dueAt,
    });
    const { helpRequests } = getHospitalCollections(backup.database, DEMO_HOSPITAL_ID);
    await helpRequests.doc(helpRequest.id).set(helpRequest);
    await getOutbox(backup.database)
      .doc('send')
      .set({
        id: 'send',
        hospitalId: DEMO_HOSPITAL_ID,
        departmentId: null,
        payload: buildAlert(),
        destinations: nurse.pushTokens.map((token) => ({ token, lang: 'en' })),
        failedAttemptCount: 0,
        nextAttemptAt: dueAt,
      });
    await Promise.all(['calls', 'helpRequests', 'shifts'].map(loseCollection));

    await restoreBackup();
    await runShiftJob(live.dependencies);
    await processDueWork(live.dependencies);

    expect(nurse.pushTokens).not.toEqual([]);
    expect(live.pushSender.deliveries).toEqual([]);
  });

  test('a lost call returns to the history as cancelled', async () => {
    const [call] = await readWaitingCalls();
    await loseCollection('calls');
    await restoreBackup();
    expect((await readRequiredDocument(collections.calls.doc(String(call?.id)))).status).toBe(
      'cancelled',
    );
  });

  test('a call that is still open in the live database stays open', async () => {
    const calls = await readWaitingCalls();
    await restoreBackup();
    expect(await readWaitingCalls()).toEqual(calls);
  });
});

describe('access', () => {
  test('a sign-in that the live database still holds keeps working', async () => {
    await restoreBackup();
    expect(await sendNurseRequest()).toBeNull();
  });

  test('an account that was deactivated after the backup stays deactivated', async () => {
    await collections.staff.doc(NURSE_ID).update({ status: 'disabled', signInVersion: 1 });
    await restoreBackup();
    await expect(signInNurse()).rejects.toMatchObject({ code: 'account_disabled' });
  });

  test('a password and sign-in that were ended after the backup stay ended', async () => {
    const input = { staffId: NURSE_ID, password: 'a newer password' };
    await live.sendRequest(createCaller(adminId), 'resetPassword', input);
    await collections.staff.doc(NURSE_ID).update({ signInVersion: 1 });
    await restoreBackup();
    await expect(signInNurse()).rejects.toMatchObject({ code: 'wrong_details' });
    await expect(sendNurseRequest()).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a lost account returns with its password and without any earlier sign-in', async () => {
    await Promise.all(['staff', 'credentials'].map(loseCollection));
    const [report] = await restoreBackup();
    await expect(sendNurseRequest(5)).rejects.toMatchObject({ code: 'forbidden' });
    expect(await signInNurse()).toMatchObject({ customToken: expect.any(String) });
    expect(report?.restoredLogins).toContain('maria');
  });

  test('a lost account returns without the sign-in that changed its password', async () => {
    await backup.database
      .doc(collections.staff.doc(NURSE_ID).path)
      .update({ keptSignInId: 'kept' });
    await loseCollection('staff');
    await restoreBackup();
    const caller = { ...createCaller(NURSE_ID), signInId: 'kept' };
    await expect(live.sendRequest(caller, 'setShift', { onShift: false })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test.each(['devices', 'invites'])('revoked %s do not return', async (collectionId) => {
    const listDocuments = () => collections.hospital.collection(collectionId).listDocuments();
    expect(await listDocuments()).not.toEqual([]);
    await loseCollection(collectionId);
    await restoreBackup();
    expect(await listDocuments()).toEqual([]);
  });

  test('a revoked recovery code does not return', async () => {
    const { path } = getCredentialReference(collections, 'recovery', DEMO_HOSPITAL_ID);
    await backup.database.doc(path).set(await createCredential('a revoked code'));
    await restoreBackup();
    expect((await live.database.doc(path).get()).exists).toBe(false);
  });

  test('a room code that was replaced after the backup stays replaced and untested', async () => {
    const [oldRoom] = await readQuery(collections.rooms.limit(1));
    const roomId = String(oldRoom?.id);
    const lastTest = { at: backup.clock.getCurrentTime(), testerName: 'Maria Santos' };
    await collections.rooms.doc(roomId).update({ lastTest });
    await takeBackup();
    await live.sendRequest(createCaller(adminId), 'replaceRoomCode', { roomId });
    const newRoom = await readRequiredDocument(collections.rooms.doc(roomId));
    await restoreBackup();
    expect(await readRequiredDocument(collections.rooms.doc(roomId))).toEqual(newRoom);
    await expect(
      live.sendRequest(SIGNED_OUT_CALLER, 'getRoom', { roomCode: String(oldRoom?.roomCode) }),
    ).rejects.toMatchObject({ code: 'room_not_found' });
  });
});

describe('a sign-in slip in the backup', () => {
  let token: string;

  beforeEach(async () => {
    const admin = createCaller(adminId);
    const person = {
      displayName: 'Aoife Byrne',
      login: 'abyrne',
      roleIds: ['nurse'],
      departmentIds: [],
    };
    await live.sendRequest(admin, 'importStaff', { people: [person] });
    const input = { staffIds: [getStaffId(DEMO_HOSPITAL_ID, person.login)], shouldReplace: false };
    token = String((await live.sendRequest(admin, 'issueSlips', input)).slips[0]?.token);
    await takeBackup();
  });

  const claimSlip = () =>
    getOutcome(
      live.sendRequest(SIGNED_OUT_CALLER, 'claimSlip', {
        hospitalCode: DEMO_HOSPITAL_CODE,
        token,
        password: DEMO_PASSWORD,
        lang: 'en',
        idempotencyKey: randomUUID(),
      }),
    );

  test('keeps working if the live database still holds it', async () => {
    await restoreBackup();
    expect(await claimSlip()).toBe('ok');
  });

  test.each(['slips', 'staff'])('is void if the live %s were lost', async (collectionId) => {
    await loseCollection(collectionId);
    await restoreBackup();
    expect(await claimSlip()).toBe('invite_invalid');
  });
});

describe('report totals', () => {
  async function countCalls() {
    await runTotalsJob(live.dependencies);
    const { periodTotals } = getReportCollections(collections);
    const totals = await readQuery(periodTotals.where('departmentId', '==', null));
    const monthTotals = totals.filter(({ period }) => /^\d{4}-\d\d$/.test(period));
    return summarizeTotals(monthTotals.map(parseTotals)).callCount;
  }

  beforeEach(() => completeMigrations(live, MIGRATIONS));

  test('keep a call that closed after the backup', async () => {
    const backupCallCount = await countCalls();
    await takeBackup();
    const [call] = await readWaitingCalls();
    await collections.calls.doc(String(call?.id)).update({ status: 'cancelled' });
    await countCalls();

    await restoreBackup();
    expect(await countCalls()).toBe(backupCallCount + 1);
  });

  test('count a call once that the backup holds from before the upgrade', async () => {
    const callCount = await countCalls();

    await restoreBackup();
    await completeMigrations(live, MIGRATIONS);
    expect(callCount).toBeGreaterThan(0);
    expect(await countCalls()).toBe(callCount);
  });

  describe('of a backup', () => {
    const readGaps = () => readQuery(getReportCollections(collections).totalsGaps);
    const deleteTotals = () => deleteQueryResults(getReportCollections(collections).periodTotals);
    let backupCallCount: number;

    beforeEach(async () => {
      backupCallCount = await countCalls();
      await takeBackup();
      live.clock.advanceSeconds(BACKUP_AGE_SECONDS);
    });

    test('leave no gap if the live ones are intact', async () => {
      await restoreBackup();
      expect(await readGaps()).toEqual([]);
    });

    test('mark the days since as a gap if the live ones are lost', async () => {
      await deleteTotals();
      await restoreBackup();
      expect(await readGaps()).toMatchObject([
        { lastDay: live.clock.getCurrentTime().toISOString().slice(0, 10) },
      ]);
    });

    test('replace lost ones that the job has started again', async () => {
      await deleteTotals();
      live.clock.advanceSeconds(3600);
      await countCalls();
      await restoreBackup();
      expect(await countCalls()).toBe(backupCallCount);
    });

    test('do not count a lost call that was open as a wait of days', async () => {
      await deleteQueryResults(collections.calls);
      await restoreBackup();
      expect(await countCalls()).toBe(backupCallCount);
    });
  });
});

describe('the hospital', () => {
  test('stays suspended', async () => {
    await collections.hospital.update({ isSuspended: true });
    await restoreBackup();
    await expect(signInNurse()).rejects.toMatchObject({ code: 'hospital_suspended' });
  });

  test('that was lost whole returns suspended, and works once it is resumed', async () => {
    const hospital = await findHospital(live.database, DEMO_HOSPITAL_CODE);
    const rooms = await readQuery(collections.rooms);
    await deleteHospital(live.dependencies, hospital);
    await restoreBackup();
    await expect(signInNurse()).rejects.toMatchObject({ code: 'hospital_suspended' });

    await resumeHospital(live.dependencies, hospital);
    expect(await signInNurse()).toMatchObject({ customToken: expect.any(String) });
    expect(await readQuery(collections.rooms)).toEqual(rooms);
  });
});
