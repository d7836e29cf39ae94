// What the server stores so that the rules need not read a device.
import { delay } from 'es-toolkit';
import { DEMO_ADMIN, DEMO_HOSPITAL_ID } from '../../dev/seed/demoData';
import { getStaffId } from '../../functions/src/accounts/initialDocuments';
import { getHospitalCollections, readQuery } from '../../functions/src/core/collections';
import { MIGRATIONS } from '../../functions/src/migrations/migrations';
import { getPostGrants } from '../../functions/src/sharedPosts/postDocuments';
import { getInviteCollection } from '../../functions/src/staff/invites';
import { createFixtureServer, runMigrations } from '../support/dataFixtures';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer } from '../support/testServer';

const server = createTestServer();
let hospital: TestHospital;
let admin: TestStaff;

beforeEach(async () => {
  hospital = await server.createHospital();
  admin = await hospital.addAdmin();
});

const readGrants = () => readQuery(getPostGrants(hospital.collections));

describe("a shared post's grant", () => {
  test('is created with the post', async () => {
    const departmentIds = [hospital.department.id];
    const input = { name: 'Desk', departmentIds, platform: 'web' } as const;
    const { deviceId } = await server.sendRequest(admin.caller, 'createSharedPost', input);
    expect(await readGrants()).toEqual([{ id: deviceId, grantedDepartmentIds: departmentIds }]);
  });

  test('is deleted with the post', async () => {
    const post = await hospital.addSharedPost();
    await server.sendRequest(admin.caller, 'revokeDevice', { deviceId: post.id });
    expect(await readGrants()).toEqual([]);
  });

  test('loses a deleted department', async () => {
    const { id: departmentId } = await hospital.addDepartment();
    await hospital.addSharedPost({ departmentIds: [hospital.department.id, departmentId] });
    await server.sendRequest(admin.caller, 'deleteDepartment', { departmentId });
    expect(await readGrants()).toMatchObject([{ grantedDepartmentIds: [hospital.department.id] }]);
  });
});

test('removing a shared post revokes its refresh token', async () => {
  const post = await hospital.addSharedPost();
  const { auth } = server.dependencies;
  const { tokensValidAfterTime } = await auth.createUser({ uid: post.id });
  // Firebase Auth stores this time in whole seconds.
  await delay(1000);
  await server.sendRequest(admin.caller, 'revokeDevice', { deviceId: post.id });
  expect((await auth.getUser(post.id)).tokensValidAfterTime).not.toBe(tokensValidAfterTime);
});

describe("a personal device holds its owner's departments", () => {
  test('from its registration', async () => {
    const input = { previousToken: null, platform: 'ios', notificationsGranted: true } as const;
    await server.sendRequest(admin.caller, 'registerDevice', input);
    expect(await readQuery(hospital.collections.devices)).toMatchObject([
      { ownerDepartmentIds: [hospital.department.id] },
    ]);
  });

  test('after they change', async () => {
    const { id: staffId, displayName, roleIds } = await hospital.addStaff();
    const departmentIds = [(await hospital.addDepartment()).id];
    const input = { staffId, displayName, roleIds, departmentIds };
    await server.sendRequest(admin.caller, 'updateStaff', input);
    expect(await readQuery(hospital.collections.devices)).toMatchObject([
      { ownerDepartmentIds: departmentIds },
    ]);
  });
});

describe('the migration from data format 1', () => {
  const creatorId = getStaffId(DEMO_HOSPITAL_ID, DEMO_ADMIN.login);

  async function migrateFixture(creatorChanges = {}) {
    const fixtureServer = await createFixtureServer(1);
    const collections = getHospitalCollections(fixtureServer.database, DEMO_HOSPITAL_ID);
    await collections.staff.doc(creatorId).update({ id: creatorId, ...creatorChanges });
    await runMigrations(fixtureServer, MIGRATIONS);
    const [post] = await readQuery(collections.devices.where('sharedPost', '==', true));
    const [phone] = await readQuery(collections.devices.where('sharedPost', '==', false));
    const [invite] = await readQuery(getInviteCollection(collections));
    return { collections, post, phone, invite };
  }

  test('finds the creators of posts and invites in the log', async () => {
    const { post, invite } = await migrateFixture();
    expect([post?.createdByStaffId, invite?.createdByStaffId]).toEqual([creatorId, creatorId]);
  });

  test("creates each post's grant", async () => {
    const { collections, post } = await migrateFixture();
    expect(await readQuery(getPostGrants(collections))).toEqual([
      { id: post?.id, grantedDepartmentIds: post?.departmentIds },
    ]);
  });

  test("copies the owner's departments to a phone", async () => {
    const { post, phone } = await migrateFixture();
    expect(phone?.ownerDepartmentIds).toEqual(post?.departmentIds);
  });

  test.each([
    ['keeps the invite of an administrator', {}, '2026-03-09T09:00:00Z'],
    ['ends the invite of a deactivated creator', { status: 'disabled' }, '2026-03-02T09:00:00Z'],
    ['ends the invite of a demoted creator', { isAdmin: false }, '2026-03-02T09:00:00Z'],
  ])('%s', async (_name, creatorChanges, expiresAt) => {
    const { invite } = await migrateFixture(creatorChanges);
    expect(invite?.expiresAt).toEqual(new Date(expiresAt));
  });
});
