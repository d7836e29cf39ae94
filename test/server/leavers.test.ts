import { randomUUID } from 'node:crypto';
import { SIGNED_OUT_CALLER } from '../../dev/callers';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { readQuery, readRequiredDocument } from '../../functions/src/core/collections';
import { getPostGrants } from '../../functions/src/sharedPosts/postDocuments';
import { getInviteCollection } from '../../functions/src/staff/invites';
import { runBeforeNextCommit } from '../support/beforeNextCommit';
import { getOutcome } from '../support/outcomes';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer } from '../support/testServer';

const server = createTestServer();
let hospital: TestHospital;
let admin: TestStaff;
let leaver: TestStaff;

beforeEach(async () => {
  hospital = await server.createHospital();
  admin = await hospital.addAdmin();
  leaver = await hospital.addAdmin({ displayName: 'Tom Weber' });
});

function createInvite({ caller }: TestStaff) {
  const input = { roleId: 'admin', departmentIds: [], validDays: 7, maxUses: 1 };
  return server.sendRequest(caller, 'createInvite', input);
}

function claimInvite({ token }: { token: string }) {
  const account = { displayName: 'Nina Berg', login: 'nina', password: TEST_PASSWORD };
  const link = { hospitalCode: hospital.document.code, token };
  const input = { ...account, ...link, idempotencyKey: randomUUID(), lang: 'en' } as const;
  return getOutcome(server.sendRequest(SIGNED_OUT_CALLER, 'claimInvite', input));
}

async function createPost({ caller }: TestStaff) {
  const departmentIds = [hospital.department.id];
  const input = { name: 'Desk', departmentIds, platform: 'web' } as const;
  return (await server.sendRequest(caller, 'createSharedPost', input)).deviceId;
}

async function createRecoveryCode({ caller }: TestStaff) {
  return (await server.sendRequest(caller, 'replaceRecoveryCode', {})).recoveryCode;
}

function recoverAdmin(recoveryCode: string) {
  const details = {
    hospitalCode: hospital.document.code,
    login: admin.login,
    password: TEST_PASSWORD,
  };
  const input = { ...details, recoveryCode, idempotencyKey: randomUUID() };
  return getOutcome(server.sendRequest(SIGNED_OUT_CALLER, 'recoverAdmin', input));
}

async function readPostIds() {
  const grants = await readQuery(getPostGrants(hospital.collections));
  return grants.map(({ id }) => id).sort();
}

async function hasRecoveryCode() {
  return (await readRequiredDocument(hospital.collections.hospital)).hasRecoveryCode;
}

function deactivateLeaver(keptPostIds?: string[]) {
  return server.sendRequest(admin.caller, 'deactivateStaff', { staffId: leaver.id, keptPostIds });
}

function demoteLeaver(keptPostIds?: string[]) {
  const { id: staffId, displayName } = leaver;
  const input = { staffId, displayName, roleIds: ['nurse'], departmentIds: [], keptPostIds };
  return server.sendRequest(admin.caller, 'updateStaff', input);
}

describe.each([
  ['deactivation', deactivateLeaver],
  ['demotion', demoteLeaver],
])("an administrator's %s", (_name, removeLeaver) => {
  test("revokes their invites and not a colleague's", async () => {
    const [ownInvite, otherInvite] = [await createInvite(leaver), await createInvite(admin)];
    await removeLeaver();
    expect([await claimInvite(ownInvite), await claimInvite(otherInvite)]).toEqual([
      'invite_invalid',
      'ok',
    ]);
  });

  test('revokes an invite whose creator is unknown', async () => {
    const invite = await createInvite(leaver);
    await getInviteCollection(hospital.collections)
      .doc(invite.inviteId)
      .update({ createdByStaffId: null });
    await removeLeaver();
    expect(await claimInvite(invite)).toBe('invite_invalid');
  });

  test('revokes the recovery code, whoever created it', async () => {
    const recoveryCode = await createRecoveryCode(admin);
    await removeLeaver();
    expect(await recoverAdmin(recoveryCode)).toBe('wrong_recovery_code');
  });

  test('revokes their shared posts, except the kept ones', async () => {
    await createPost(leaver);
    const [keptId, otherId] = [await createPost(leaver), await createPost(admin)];
    await removeLeaver([keptId]);
    expect(await readPostIds()).toEqual([keptId, otherId].sort());
  });

  test.each([
    ['an invite', createInvite],
    ['a shared post', createPost],
    ['a recovery code', createRecoveryCode],
  ])('refuses %s that is being created', async (_kind, createAccess) => {
    runBeforeNextCommit(() => removeLeaver());
    expect(await getOutcome(createAccess(leaver))).toBe('forbidden');
  });

  test('revokes an invite that is created during it', async () => {
    runBeforeNextCommit(() => createInvite(leaver));
    await removeLeaver();
    expect(await readQuery(getInviteCollection(hospital.collections))).toEqual([]);
  });
});

test('the hospital is marked as lacking a recovery code until a new one is created', async () => {
  await createRecoveryCode(admin);
  await deactivateLeaver();
  expect(await hasRecoveryCode()).toBe(false);
  await createRecoveryCode(admin);
  expect(await hasRecoveryCode()).toBe(true);
});

test('the log records all that was revoked', async () => {
  await createRecoveryCode(leaver);
  await createInvite(leaver);
  await createPost(leaver);
  await deactivateLeaver();
  const entries = (await hospital.readLogEntries()).filter(({ actorId }) => actorId === admin.id);
  expect(entries.map(({ action }) => action).sort()).toEqual([
    'invite_revoked',
    'recovery_code_revoked',
    'shared_post_removed',
    'staff_deactivated',
  ]);
});

test("a nurse's deactivation revokes her shared post and leaves the recovery code", async () => {
  leaver = await hospital.addStaff();
  await createPost(leaver);
  const recoveryCode = await createRecoveryCode(admin);
  await deactivateLeaver();
  expect(await readPostIds()).toEqual([]);
  expect(await recoverAdmin(recoveryCode)).toBe('ok');
});

test('a post that was kept at a deactivation survives a later change of roles', async () => {
  const postId = await createPost(leaver);
  await deactivateLeaver([postId]);
  await demoteLeaver();
  expect(await readPostIds()).toEqual([postId]);
});
