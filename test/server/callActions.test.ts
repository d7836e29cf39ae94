import { range } from 'es-toolkit';
import { TEST_PIN } from '../../dev/testLogins';
import type { Call } from '../../domain/model/call';
import { CallScenario } from '../support/CallScenario';
import type { TestStaff } from '../support/TestHospital';

let scenario: CallScenario;
let nurse: TestStaff;
let colleague: TestStaff;

beforeEach(async () => {
  scenario = await CallScenario.create();
  [nurse, colleague] = await Promise.all([
    scenario.addStaff('nurse'),
    scenario.addStaff('colleague'),
  ]);
});

const changeStatus = (
  staff: TestStaff,
  callId: string,
  status: 'coming' | 'with_patient' | 'resolved' | 'cancelled',
) => scenario.server.sendRequest(staff.caller, 'changeCallStatus', { callId, status });

describe('accept', () => {
  test('of 20 concurrent accepts one succeeds, and the others are told who', async () => {
    const nurses = await Promise.all(range(20).map((index) => scenario.addStaff(`nurse${index}`)));
    const callId = await scenario.createCall();
    const outcomes = await Promise.allSettled(
      nurses.map((member) => scenario.acceptCall(member, callId)),
    );
    const { holderName } = await scenario.hospital.readCall(callId);
    const expectedRejection = {
      reason: { code: 'already_accepted', params: { name: holderName } },
    };
    expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject(
      range(19).map(() => expectedRejection),
    );
  });

  test("the holder's retry succeeds and changes nothing", async () => {
    const callId = await scenario.createCall();
    await scenario.acceptCall(nurse, callId);
    const acceptedCall = await scenario.hospital.readCall(callId);
    scenario.skipToSecond(5);
    await scenario.acceptCall(nurse, callId);
    expect(await scenario.hospital.readCall(callId)).toEqual(acceptedCall);
  });

  test('a cancelled call cannot be accepted', async () => {
    const { id } = await scenario.hospital.addCall({ status: 'cancelled' });
    await expect(scenario.acceptCall(nurse, id)).rejects.toMatchObject({ code: 'call_closed' });
  });

  test('staff of another department can accept only after being alerted', async () => {
    const surgeryNurse = await scenario.addStaff('surgery', { departmentIds: ['surgery'] });
    const callId = await scenario.createCall('emergency');
    await expect(scenario.acceptCall(surgeryNurse, callId)).rejects.toMatchObject({
      code: 'forbidden',
    });
    await scenario.runJobUntilSecond(60);
    await scenario.acceptCall(surgeryNurse, callId);
    expect((await scenario.hospital.readCall(callId)).holderStaffId).toBe('surgery');
  });

  test("another hospital's staff cannot find the call", async () => {
    const otherHospitalNurse = await (await scenario.server.createHospital()).addStaff();
    const callId = await scenario.createCall();
    await expect(scenario.acceptCall(otherHospitalNurse, callId)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('status changes', () => {
  const addHeldCall = async (status: Call['status']) =>
    (await scenario.hospital.addCall({ status, holderStaffId: nurse.id, holderName: 'nurse' })).id;

  test.each([
    ['received', 'coming'],
    ['with_patient', 'coming'],
    ['with_patient', 'cancelled'],
  ] as const)('the holder cannot move a call from %s to %s', async (from, to) => {
    const callId = await addHeldCall(from);
    await expect(changeStatus(nurse, callId, to)).rejects.toMatchObject({ code: 'call_changed' });
  });

  test('a colleague cannot resolve a call whose holder has not arrived', async () => {
    const callId = await addHeldCall('coming');
    await expect(changeStatus(colleague, callId, 'resolved')).rejects.toMatchObject({
      code: 'call_changed',
    });
  });

  test('a colleague can resolve a call that the holder forgot after arriving', async () => {
    const callId = await addHeldCall('with_patient');
    await changeStatus(colleague, callId, 'resolved');
    expect(await scenario.hospital.readCall(callId)).toMatchObject({
      status: 'resolved',
      statusActorId: 'colleague',
    });
  });

  test('cancelling ends a pending urgent alert', async () => {
    const callId = await scenario.createCall();
    await scenario.reportFeelingWorse(callId);
    await scenario.changeStatus(nurse, callId, 'cancelled', 2);
    expect(await scenario.hospital.readCall(callId)).toMatchObject({
      status: 'cancelled',
      nextEscalationAt: null,
    });
  });
});

describe('shared post', () => {
  async function acceptAtPost(callId: string, pin?: string) {
    const post = await scenario.hospital.addSharedPost();
    const departmentIds = [scenario.hospital.department.id, 'surgery'];
    const actor = await scenario.addStaff('actor', { pin: TEST_PIN, departmentIds });
    const sharedPostActor = pin === undefined ? undefined : { staffId: actor.id, pin };
    await scenario.server.sendRequest(post.caller, 'acceptCall', { callId }, sharedPostActor);
  }

  test('the person who enters their PIN becomes the holder', async () => {
    const callId = await scenario.createCall();
    await acceptAtPost(callId, TEST_PIN);
    expect(await scenario.hospital.readCall(callId)).toMatchObject({
      holderStaffId: 'actor',
      statusActorId: 'actor',
    });
  });

  test.each([
    [undefined, 'pin_required'],
    ['1111', 'wrong_pin'],
  ])('the PIN %s is refused with %s', async (pin, code) => {
    await expect(acceptAtPost(await scenario.createCall(), pin)).rejects.toMatchObject({ code });
  });

  test("a post cannot act outside its departments, even in the person's own", async () => {
    const { id } = await scenario.hospital.addCall({ departmentId: 'surgery' });
    await expect(acceptAtPost(id, TEST_PIN)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a board acknowledges a call without a PIN', async () => {
    const post = await scenario.hospital.addSharedPost();
    const callId = await scenario.createCall();
    await scenario.server.sendRequest(post.caller, 'acknowledgeCalls', { callIds: [callId] });
    expect((await scenario.hospital.readCall(callId)).status).toBe('received');
  });

  test('a late acknowledgement does not move an accepted call back', async () => {
    const post = await scenario.hospital.addSharedPost();
    const callId = await scenario.createCall();
    await scenario.acceptCall(nurse, callId);
    await scenario.server.sendRequest(post.caller, 'acknowledgeCalls', { callIds: [callId] });
    expect((await scenario.hospital.readCall(callId)).status).toBe('accepted');
  });
});
