import { OTHER_TEST_PIN, TEST_PIN } from '../../dev/testLogins';
import { LOCKOUT_SECONDS, MAX_FAILED_ATTEMPTS } from '../../domain/limits';
import { readDocument } from '../../functions/src/core/collections';
import { getCredentialReference } from '../../functions/src/core/credentials';
import type { TestHospital } from '../support/TestHospital';
import { createTestServer } from '../support/testServer';

const server = createTestServer();
let hospital: TestHospital;

beforeEach(async () => {
  hospital = await server.createHospital();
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
