import { TEST_PASSWORD, TEST_PIN } from '../../dev/testLogins';
import { readDocument, readQuery } from '../../functions/src/core/collections';
import { decodeCustomToken } from '../support/customTokens';
import type { TestHospital } from '../support/TestHospital';
import { createTestServer } from '../support/testServer';

const server = createTestServer();
let hospital: TestHospital;

beforeEach(async () => {
  hospital = await server.createHospital();
});

const readDevice = (id: string) => readDocument(hospital.collections.devices.doc(id));

describe('createSharedPost', () => {
  const buildInput = (departmentIds: string[]) =>
    ({ name: 'Front desk', platform: 'web', departmentIds }) as const;

  test("issues a token for the device's own identity, without the creator's", async () => {
    const admin = await hospital.addAdmin();

    const { deviceId, customToken } = await server.sendRequest(
      admin.caller,
      'createSharedPost',
      buildInput([hospital.department.id]),
    );

    const { uid, claims } = decodeCustomToken(customToken);
    expect(uid).toBe(deviceId);
    expect(claims).toEqual({ hospitalId: hospital.id, sharedPost: true });
    expect(await readDevice(deviceId)).toMatchObject({ sharedPost: true, staffId: null });
  });

  test('logs who created the post', async () => {
    const nurse = await hospital.addStaff();

    await server.sendRequest(nurse.caller, 'createSharedPost', buildInput(nurse.departmentIds));

    expect(await hospital.readLogEntries()).toMatchObject([
      { action: 'shared_post_created', actorId: nurse.id, targetLabel: 'Front desk' },
    ]);
  });

  test("refuses a department outside a nurse's own", async () => {
    const nurse = await hospital.addStaff();
    const surgery = await hospital.addDepartment();

    await expect(
      server.sendRequest(nurse.caller, 'createSharedPost', buildInput([surgery.id])),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('lets an administrator choose any department', async () => {
    const admin = await hospital.addAdmin();
    const surgery = await hospital.addDepartment();

    const { deviceId } = await server.sendRequest(
      admin.caller,
      'createSharedPost',
      buildInput([surgery.id]),
    );

    expect(await readDevice(deviceId)).toMatchObject({
      departmentIds: [surgery.id],
      grantedDepartmentIds: [surgery.id],
    });
  });

  test.each([
    [[], 'invalid_request'],
    [['missing'], 'not_found'],
  ])('writes nothing for departmentIds %j', async (departmentIds, code) => {
    const admin = await hospital.addAdmin();

    await expect(
      server.sendRequest(admin.caller, 'createSharedPost', buildInput(departmentIds)),
    ).rejects.toMatchObject({ code });
    expect(await readQuery(hospital.collections.devices)).toEqual([]);
  });

  test("is refused to a shared post, even with an administrator's PIN", async () => {
    const admin = await hospital.addAdmin({ pin: TEST_PIN });
    const post = await hospital.addSharedPost();

    await expect(
      server.sendRequest(post.caller, 'createSharedPost', buildInput(post.departmentIds), {
        staffId: admin.id,
        pin: TEST_PIN,
      }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('leaveSharedPost', () => {
  test('removes the post and logs whose credentials were used', async () => {
    const { id, login } = await hospital.addStaff({ password: TEST_PASSWORD });
    const post = await hospital.addSharedPost();

    await server.sendRequest(post.caller, 'leaveSharedPost', { login, password: TEST_PASSWORD });

    expect(await readDevice(post.id)).toBeUndefined();
    expect(await hospital.readLogEntries()).toMatchObject([
      { action: 'shared_post_removed', actorId: id },
    ]);
  });

  test('keeps the post after a wrong password', async () => {
    const { login } = await hospital.addStaff({ password: TEST_PASSWORD });
    const post = await hospital.addSharedPost();

    await expect(
      server.sendRequest(post.caller, 'leaveSharedPost', { login, password: 'wrong password' }),
    ).rejects.toMatchObject({ code: 'wrong_details' });
    expect(await readDevice(post.id)).toBeDefined();
  });

  test('is refused to staff of another department', async () => {
    const { login } = await hospital.addStaff({ password: TEST_PASSWORD, departmentIds: [] });
    const post = await hospital.addSharedPost();

    await expect(
      server.sendRequest(post.caller, 'leaveSharedPost', { login, password: TEST_PASSWORD }),
    ).rejects.toMatchObject({ code: 'not_post_staff' });
  });
});

describe('revokeDevice', () => {
  test('is refused to staff who are not administrators', async () => {
    const nurse = await hospital.addStaff();
    const post = await hospital.addSharedPost();

    await expect(
      server.sendRequest(nurse.caller, 'revokeDevice', { deviceId: post.id }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("does not reach another hospital's device", async () => {
    const foreignAdmin = await (await server.createHospital()).addAdmin();
    const post = await hospital.addSharedPost();

    await expect(
      server.sendRequest(foreignAdmin.caller, 'revokeDevice', { deviceId: post.id }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test("removes all of a person's devices, ends their shift and releases their call", async () => {
    const admin = await hospital.addAdmin();
    const nurse = await hospital.addStaff();
    await hospital.addDevice({ staffId: nurse.id });
    const call = await hospital.addCall({ status: 'accepted', holderStaffId: nurse.id });

    await server.sendRequest(admin.caller, 'revokeDevice', { deviceId: nurse.token });

    expect(await readQuery(hospital.collections.devices)).toEqual([]);
    expect(await hospital.readStaff(nurse.id)).toMatchObject({ onShift: false, pushTokens: [] });
    expect((await hospital.readCall(call.id)).holderStaffId).toBeNull();
  });
});
