import { OTHER_TEST_PIN, TEST_PASSWORD, TEST_PIN } from '../../dev/testLogins';
import { LOCKOUT_SECONDS, MAX_FAILED_ATTEMPTS } from '../../domain/limits';
import { readDocument, readQuery } from '../../functions/src/core/collections';
import { getCredentialReference } from '../../functions/src/core/credentials';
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

describe('an action at a shared post', () => {
  async function setUpPost() {
    const nurse = await hospital.addStaff({ pin: TEST_PIN });
    const post = await hospital.addSharedPost();
    const call = await hospital.addCall();
    const acceptCall = (pin: string, { staffId = nurse.id, callId = call.id } = {}) =>
      server.sendRequest(post.caller, 'acceptCall', { callId }, { staffId, pin });
    return { nurse, post, call, acceptCall };
  }

  async function lockPin(acceptCall: (pin: string) => Promise<unknown>) {
    await Promise.allSettled(Array.from({ length: MAX_FAILED_ATTEMPTS }, () => acceptCall('0000')));
  }

  test('is recorded for the person who entered the PIN', async () => {
    const { nurse, call, acceptCall } = await setUpPost();

    await acceptCall(TEST_PIN);

    expect(await hospital.readCall(call.id)).toMatchObject({
      holderStaffId: nurse.id,
      statusActorId: nurse.id,
    });
  });

  test('is refused without a PIN', async () => {
    const { post, call } = await setUpPost();

    await expect(
      server.sendRequest(post.caller, 'acceptCall', { callId: call.id }),
    ).rejects.toMatchObject({ code: 'pin_required' });
  });

  test('is refused with a wrong PIN', async () => {
    const { call, acceptCall } = await setUpPost();

    await expect(acceptCall('0000')).rejects.toMatchObject({ code: 'wrong_pin' });
    expect((await hospital.readCall(call.id)).status).toBe('sent');
  });

  test('is refused with the right PIN after five wrong ones', async () => {
    const { acceptCall } = await setUpPost();
    await lockPin(acceptCall);

    await expect(acceptCall(TEST_PIN)).rejects.toMatchObject({ code: 'pin_locked' });
  });

  test('says at the fifth wrong PIN that it is locked, and logs it', async () => {
    const { nurse, acceptCall } = await setUpPost();
    await Promise.allSettled(
      Array.from({ length: MAX_FAILED_ATTEMPTS - 1 }, () => acceptCall('0000')),
    );

    await expect(acceptCall('0000')).rejects.toMatchObject({ code: 'pin_locked' });
    expect(await hospital.readLogEntries()).toMatchObject([
      { action: 'pin_locked', targetId: nurse.id },
    ]);
  });

  test('works again when the lockout has ended', async () => {
    const { acceptCall } = await setUpPost();
    await lockPin(acceptCall);

    server.clock.advanceSeconds(LOCKOUT_SECONDS);

    await expect(acceptCall(TEST_PIN)).resolves.toBeNull();
  });

  test('works at once with a new PIN that was set during a lockout', async () => {
    const { nurse, acceptCall } = await setUpPost();
    await lockPin(acceptCall);

    await server.sendRequest(nurse.caller, 'setPin', { pin: OTHER_TEST_PIN });

    await expect(acceptCall(OTHER_TEST_PIN)).resolves.toBeNull();
  });

  test("is refused outside the post's departments, even for staff who work there", async () => {
    const { acceptCall } = await setUpPost();
    const surgery = await hospital.addDepartment();
    const departmentIds = [hospital.department.id, surgery.id];
    const multiDepartmentNurse = await hospital.addStaff({ pin: TEST_PIN, departmentIds });
    const surgeryCall = await hospital.addCall({ departmentId: surgery.id });

    await expect(
      acceptCall(TEST_PIN, { staffId: multiDepartmentNurse.id, callId: surgeryCall.id }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('is refused for a deactivated person', async () => {
    const { acceptCall } = await setUpPost();
    const formerNurse = await hospital.addStaff({ pin: TEST_PIN, status: 'disabled' });

    await expect(acceptCall(TEST_PIN, { staffId: formerNurse.id })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('is refused once the post is revoked', async () => {
    const { post, acceptCall } = await setUpPost();
    const admin = await hospital.addAdmin();

    await server.sendRequest(admin.caller, 'revokeDevice', { deviceId: post.id });

    await expect(acceptCall(TEST_PIN)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('setPin', () => {
  test('stores a hash and marks the person as having a PIN', async () => {
    const nurse = await hospital.addStaff();

    await server.sendRequest(nurse.caller, 'setPin', { pin: TEST_PIN });

    const reference = getCredentialReference(hospital.collections, 'pin', nurse.id);
    expect(Object.values((await readDocument(reference)) ?? { TEST_PIN })).not.toContain(TEST_PIN);
    expect((await hospital.readStaff(nurse.id)).hasPin).toBe(true);
  });

  test.each(['123', '12345', '12a4'])('refuses "%s"', async (pin) => {
    const nurse = await hospital.addStaff();

    await expect(server.sendRequest(nurse.caller, 'setPin', { pin })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  test('is refused at a shared post', async () => {
    const nurse = await hospital.addStaff({ pin: TEST_PIN });
    const post = await hospital.addSharedPost();

    await expect(
      server.sendRequest(
        post.caller,
        'setPin',
        { pin: OTHER_TEST_PIN },
        { staffId: nurse.id, pin: TEST_PIN },
      ),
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
