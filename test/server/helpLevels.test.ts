import { randomUUID } from 'node:crypto';
import type { Operations } from '../../dev/operations';
import { TEST_PIN } from '../../dev/testLogins';
import { isHelpRequestRinging } from '../../domain/help/helpState';
import type { HelpLevel } from '../../domain/model/helpRequest';
import { handleCallWritten } from '../../functions/src/calls/statusLog';
import { readQuery, readRequiredDocument } from '../../functions/src/core/collections';
import { CallScenario } from '../support/CallScenario';
import type { TestSharedPost, TestStaff } from '../support/TestHospital';

let scenario: CallScenario;
let sender: TestStaff;
let nurse: TestStaff;

beforeEach(async () => {
  scenario = await CallScenario.create();
  [sender, nurse] = await Promise.all([scenario.addStaff('sender'), scenario.addStaff('nurse')]);
});

type HelpInput = Partial<Operations['requestHelp']['input']>;
type RequestId = { helpRequestId: string };

function requestHelp(
  level: HelpLevel,
  input: HelpInput = {},
  { caller }: TestStaff | TestSharedPost = sender,
) {
  return scenario.server.sendRequest(caller, 'requestHelp', {
    idempotencyKey: randomUUID(),
    level,
    departmentId: scenario.hospital.department.id,
    callId: null,
    location: null,
    ...input,
  });
}

const answerRequest = ({ caller }: TestStaff, request: RequestId) =>
  scenario.server.sendRequest(caller, 'answerHelpRequest', request);
const declineRequest = ({ caller }: TestStaff, request: RequestId) =>
  scenario.server.sendRequest(caller, 'declineHelpRequest', request);
const reportEnoughHelp = ({ caller }: TestStaff, request: RequestId) =>
  scenario.server.sendRequest(caller, 'reportEnoughHelp', request);
const readRequests = () => readQuery(scenario.hospital.collections.helpRequests);
const readRequest = ({ helpRequestId }: RequestId) =>
  readRequiredDocument(scenario.hospital.collections.helpRequests.doc(helpRequestId));
const addDoctor = (id = 'doctor', options = {}) =>
  scenario.addStaff(id, { roleIds: ['doctor'], ...options });

describe('Critical', () => {
  let doctor: TestStaff;
  let request: RequestId;

  beforeEach(async () => {
    doctor = await addDoctor();
    request = await requestHelp('critical_all');
    scenario.takeAlerts();
  });

  test("keeps ringing the doctor after a care assistant's answer", async () => {
    await answerRequest(nurse, request);
    await scenario.runJobUntilSecond(60);
    expect(scenario.takeAlerts()).toEqual(['60 s doctor: help loud']);
  });

  test('lists everyone who answers at the same moment, with their roles', async () => {
    await Promise.all([answerRequest(nurse, request), answerRequest(doctor, request)]);
    const { responders } = await readRequest(request);
    expect(responders.map(({ name, roleIds }) => `${name}: ${roleIds.join()}`).sort()).toEqual([
      'doctor: doctor',
      'nurse: nurse',
    ]);
  });

  test('stops ringing 2 minutes after a doctor answered', async () => {
    scenario.skipToSecond(30);
    await answerRequest(doctor, request);
    await scenario.runJobUntilSecond(149);
    expect(isHelpRequestRinging(await readRequest(request), nurse.id)).toBe(true);
    await scenario.runJobUntilSecond(150);
    expect(isHelpRequestRinging(await readRequest(request), nurse.id)).toBe(false);
  });

  test('does not ring again for a person who cannot go', async () => {
    await declineRequest(nurse, request);
    await scenario.runJobUntilSecond(60);
    expect(scenario.takeAlerts()).toEqual(['60 s doctor: help loud']);
  });

  test('stops ringing when a responder says "Enough help"', async () => {
    await answerRequest(nurse, request);
    await reportEnoughHelp(nurse, request);
    await scenario.runJobUntilSecond(120);
    expect(scenario.takeAlerts()).toEqual([]);
  });

  test('cannot be ended by a person who is not there', async () => {
    await expect(reportEnoughHelp(nurse, request)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('takes a late answer after "Enough help" without ringing again', async () => {
    await reportEnoughHelp(sender, request);
    await answerRequest(doctor, request);
    expect(await readRequests()).toMatchObject([
      { status: 'answered', responders: [{ name: 'doctor' }] },
    ]);
  });

  test('is not lowered by a tap on "Need help"', async () => {
    await requestHelp('need_help');
    expect(await readRequests()).toMatchObject([{ level: 'critical_all' }]);
  });

  describe('with its bed picked afterwards', () => {
    const setLocation = ({ caller }: TestStaff, departmentId = scenario.hospital.department.id) =>
      scenario.server.sendRequest(caller, 'setHelpLocation', {
        ...request,
        departmentId,
        location: '505 A',
      });

    test('names the bed and its department', async () => {
      const { id } = await scenario.hospital.addDepartment({ name: 'Surgery' });
      await setLocation(sender, id);
      expect(await readRequests()).toMatchObject([
        { roomLabel: '505 A', departmentId: id, departmentName: 'Surgery' },
      ]);
    });

    test('takes no bed from a person who is not there', async () => {
      await expect(setLocation(nurse)).rejects.toMatchObject({ code: 'forbidden' });
    });
  });
});

describe('Critical without a known department', () => {
  test("names all of the sender's departments", async () => {
    const { id } = await scenario.hospital.addDepartment({ name: 'Surgery' });
    const departmentIds = [scenario.hospital.department.id, id];
    const floater = await scenario.addStaff('floater', { departmentIds });
    await requestHelp('critical_all', { departmentId: null }, floater);
    expect(await readRequests()).toMatchObject([{ departmentName: 'Cardiology / Surgery' }]);
  });

  test('rings the hospital for a sender who has none', async () => {
    const porter = await scenario.addStaff('porter', { departmentIds: [] });
    await requestHelp('critical_all', { departmentId: null }, porter);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: help loud', '0 s sender: help loud']);
  });
});

describe('a shared post', () => {
  let post: TestSharedPost;

  beforeEach(async () => {
    post = await scenario.hospital.addSharedPost();
  });

  test('sends Critical without a PIN', async () => {
    await requestHelp('critical_all', {}, post);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: help loud', '0 s sender: help loud']);
  });

  test('needs a PIN for the lower levels', async () => {
    await expect(requestHelp('need_help', {}, post)).rejects.toMatchObject({
      code: 'pin_required',
    });
  });

  test('names the sender afterwards, whose phone then stops ringing', async () => {
    const { id: staffId } = await scenario.addStaff('maria', { pin: TEST_PIN });
    const request = await requestHelp('critical_all', {}, post);
    const actor = { staffId, pin: TEST_PIN };
    await scenario.server.sendRequest(post.caller, 'identifyHelpSender', request, actor);
    const storedRequest = await readRequest(request);
    expect(storedRequest.fromStaffName).toBe('maria');
    expect(isHelpRequestRinging(storedRequest, staffId)).toBe(false);
  });

  test("cannot put its user's name on a colleague's request", async () => {
    const { id: staffId } = await scenario.addStaff('maria', { pin: TEST_PIN });
    const request = await requestHelp('critical_all');
    const actor = { staffId, pin: TEST_PIN };
    await expect(
      scenario.server.sendRequest(post.caller, 'identifyHelpSender', request, actor),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('cannot name a department that it does not serve', async () => {
    const { id: departmentId } = await scenario.hospital.addDepartment();
    await expect(requestHelp('critical_all', { departmentId }, post)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('"Doctor urgently"', () => {
  test("widens at once when the only doctor's phone is offline, although a board is online", async () => {
    await Promise.all([
      addDoctor('doctor', { device: 'offline' }),
      scenario.hospital.addSharedPost(),
    ]);
    await requestHelp('doctor_urgent');
    expect(scenario.takeAlerts()).toEqual(['0 s doctor: help loud', '0 s nurse: help loud']);
  });

  test("widens to the hospital's doctors after 60 s, and to everyone after 120 s", async () => {
    await Promise.all([addDoctor(), addDoctor('surgeon', { departmentIds: ['surgery'] })]);
    await requestHelp('doctor_urgent');
    await scenario.runJobUntilSecond(120);
    expect(scenario.takeAlerts()).toEqual([
      '0 s doctor: help loud',
      ...['doctor', 'surgeon'].map((id) => `60 s ${id}: help loud`),
      ...['doctor', 'nurse', 'surgeon'].map((id) => `120 s ${id}: help loud`),
    ]);
  });

  test('widens at once when the last alerted doctor cannot go', async () => {
    const doctor = await addDoctor();
    await addDoctor('surgeon', { departmentIds: ['surgery'] });
    const request = await requestHelp('doctor_urgent');
    scenario.skipToSecond(10);
    await declineRequest(doctor, request);
    expect(scenario.takeAlerts()).toEqual(['0 s doctor: help loud', '10 s surgeon: help loud']);
  });

  test("stays open after a nurse's answer, and ends with a doctor's", async () => {
    const doctor = await addDoctor();
    const request = await requestHelp('doctor_urgent');
    await answerRequest(nurse, request);
    expect(await readRequests()).toMatchObject([{ status: 'open' }]);
    await answerRequest(doctor, request);
    expect(await readRequests()).toMatchObject([{ status: 'answered' }]);
  });
});

describe('a second tap', () => {
  test('repeats the one request', async () => {
    await requestHelp('need_help');
    scenario.skipToSecond(5);
    await requestHelp('need_help');
    expect(await readRequests()).toHaveLength(1);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: help', '5 s nurse: help']);
  });

  test('at the same moment makes no second request', async () => {
    await Promise.all([requestHelp('need_help'), requestHelp('need_help')]);
    expect(await readRequests()).toHaveLength(1);
  });

  test('on a higher level raises the request and rings its responder again', async () => {
    await answerRequest(nurse, await requestHelp('need_help'));
    scenario.skipToSecond(5);
    await requestHelp('critical_all');
    expect(await readRequests()).toMatchObject([{ level: 'critical_all', status: 'open' }]);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: help', '5 s nurse: help loud']);
  });

  test('for another bed is another request', async () => {
    await requestHelp('need_help', { location: '501 A' });
    await requestHelp('need_help', { location: '502 A' });
    expect(await readRequests()).toHaveLength(2);
  });
});

describe('when its call is resolved', () => {
  let callId: string;

  beforeEach(async () => {
    callId = await scenario.createCall();
    await scenario.acceptCall(sender, callId);
  });

  const resolveCall = () =>
    scenario.server.sendRequest(sender.caller, 'changeCallStatus', { callId, status: 'resolved' });

  /** As the holder's phone does. Returns the call as it was. */
  async function resolveByDirectWrite() {
    const before = await scenario.hospital.readCall(callId);
    await scenario.hospital.collections.calls.doc(callId).update({ status: 'resolved' });
    return before;
  }

  test('"Need help" closes', async () => {
    await requestHelp('need_help', { callId });
    await resolveCall();
    expect(await readRequests()).toMatchObject([{ status: 'closed' }]);
  });

  test('by a direct write, "Need help" closes with the trigger', async () => {
    await requestHelp('need_help', { callId });
    const before = await resolveByDirectWrite();
    const after = await scenario.hospital.readCall(callId);
    await handleCallWritten(scenario.server.dependencies, before, after);
    expect(await readRequests()).toMatchObject([{ status: 'closed' }]);
  });

  test('and the trigger is late, "Need help" does not ring again', async () => {
    await requestHelp('need_help', { callId });
    await resolveByDirectWrite();
    scenario.takeAlerts();
    await scenario.runJobUntilSecond(60);
    expect(scenario.takeAlerts()).toEqual([]);
  });

  test('Critical stays open', async () => {
    await requestHelp('critical_all', { callId });
    await resolveCall();
    expect(await readRequests()).toMatchObject([{ status: 'open' }]);
  });
});

describe('after 10 requests in a minute', () => {
  beforeEach(async () => {
    for (let count = 0; count < 10; count += 1) await requestHelp('need_help');
    scenario.takeAlerts();
  });

  test('another is refused', async () => {
    await expect(requestHelp('need_help')).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('a first Critical still rings', async () => {
    await requestHelp('critical_all');
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: help loud']);
  });
});

test('the list of beds holds the active rooms in order, without their codes', async () => {
  const { id: departmentId } = await scenario.hospital.addDepartment();
  await Promise.all([
    scenario.hospital.addRoom({ id: 'ten', label: 'Bed 10', departmentId }),
    scenario.hospital.addRoom({ id: 'two', label: 'Bed 2', departmentId }),
    scenario.hospital.addRoom({ label: 'Bed 3', departmentId, active: false }),
  ]);
  expect(await scenario.server.sendRequest(nurse.caller, 'listBeds', { departmentId })).toEqual({
    beds: [
      { id: 'two', label: 'Bed 2' },
      { id: 'ten', label: 'Bed 10' },
    ],
  });
});
