import { handleCallWritten } from '../../functions/src/calls/statusLog';
import { CallScenario } from '../support/CallScenario';
import { createHelpScenario, type HelpScenario } from '../support/helpScenario';

let scenario: CallScenario;
let help: HelpScenario;

beforeEach(async () => {
  scenario = await CallScenario.create();
  help = await createHelpScenario(scenario);
});

describe('"Doctor urgently"', () => {
  test("widens at once when the only doctor's phone is offline, although a board is online", async () => {
    await Promise.all([
      help.addDoctor('doctor', { device: 'offline' }),
      scenario.hospital.addSharedPost(),
    ]);
    await help.requestHelp('doctor_urgent');
    expect(scenario.takeAlerts()).toEqual(['0 s doctor: help loud', '0 s nurse: help loud']);
  });

  test("widens to the hospital's doctors after 60 s, and to everyone after 120 s", async () => {
    await Promise.all([
      help.addDoctor(),
      help.addDoctor('surgeon', { departmentIds: ['surgery'] }),
    ]);
    await help.requestHelp('doctor_urgent');
    await scenario.runJobUntilSecond(120);
    expect(scenario.takeAlerts()).toEqual([
      '0 s doctor: help loud',
      ...['doctor', 'surgeon'].map((id) => `60 s ${id}: help loud`),
      ...['doctor', 'nurse', 'surgeon'].map((id) => `120 s ${id}: help loud`),
    ]);
  });

  test('widens at once when the last alerted doctor cannot go', async () => {
    const doctor = await help.addDoctor();
    await help.addDoctor('surgeon', { departmentIds: ['surgery'] });
    const request = await help.requestHelp('doctor_urgent');
    scenario.skipToSecond(10);
    await help.declineRequest(doctor, request);
    expect(scenario.takeAlerts()).toEqual(['0 s doctor: help loud', '10 s surgeon: help loud']);
  });

  test("stays open after a nurse's answer, and ends with a doctor's", async () => {
    const doctor = await help.addDoctor();
    const request = await help.requestHelp('doctor_urgent');
    await help.answerRequest(help.nurse, request);
    expect(await help.readRequests()).toMatchObject([{ status: 'open' }]);
    await help.answerRequest(doctor, request);
    expect(await help.readRequests()).toMatchObject([{ status: 'answered' }]);
  });
});

describe('a second tap', () => {
  test('repeats the one request', async () => {
    await help.requestHelp('need_help');
    scenario.skipToSecond(5);
    await help.requestHelp('need_help');
    expect(await help.readRequests()).toHaveLength(1);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: help', '5 s nurse: help']);
  });

  test('at the same moment makes no second request', async () => {
    await Promise.all([help.requestHelp('need_help'), help.requestHelp('need_help')]);
    expect(await help.readRequests()).toHaveLength(1);
  });

  test('on a higher level raises the request and rings its responder again', async () => {
    await help.answerRequest(help.nurse, await help.requestHelp('need_help'));
    scenario.skipToSecond(5);
    await help.requestHelp('critical_all');
    expect(await help.readRequests()).toMatchObject([{ level: 'critical_all', status: 'open' }]);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: help', '5 s nurse: help loud']);
  });

  test('for another bed is another request', async () => {
    await help.requestHelp('need_help', { location: '501 A' });
    await help.requestHelp('need_help', { location: '502 A' });
    expect(await help.readRequests()).toHaveLength(2);
  });
});

describe('when its call is resolved', () => {
  let callId: string;

  beforeEach(async () => {
    callId = await scenario.createCall();
    await scenario.acceptCall(help.sender, callId);
  });

  const resolveCall = () =>
    scenario.server.sendRequest(help.sender.caller, 'changeCallStatus', {
      callId,
      status: 'resolved',
    });

  /** As the holder's phone does. Returns the call as it was. */
  async function resolveByDirectWrite() {
    const before = await scenario.hospital.readCall(callId);
    await scenario.hospital.collections.calls.doc(callId).update({ status: 'resolved' });
    return before;
  }

  test('"Need help" closes', async () => {
    await help.requestHelp('need_help', { callId });
    await resolveCall();
    expect(await help.readRequests()).toMatchObject([{ status: 'closed' }]);
  });

  test('by a direct write, "Need help" closes with the trigger', async () => {
    await help.requestHelp('need_help', { callId });
    const before = await resolveByDirectWrite();
    const after = await scenario.hospital.readCall(callId);
    await handleCallWritten(scenario.server.dependencies, before, after);
    expect(await help.readRequests()).toMatchObject([{ status: 'closed' }]);
  });

  test('and the trigger is late, "Need help" does not ring again', async () => {
    await help.requestHelp('need_help', { callId });
    await resolveByDirectWrite();
    scenario.takeAlerts();
    await scenario.runJobUntilSecond(60);
    expect(scenario.takeAlerts()).toEqual([]);
  });

  test('Critical stays open', async () => {
    await help.requestHelp('critical_all', { callId });
    await resolveCall();
    expect(await help.readRequests()).toMatchObject([{ status: 'open' }]);
  });
});

describe('after 10 requests in a minute', () => {
  beforeEach(async () => {
    for (let count = 0; count < 10; count += 1) await help.requestHelp('need_help');
    scenario.takeAlerts();
  });

  test('another is refused', async () => {
    await expect(help.requestHelp('need_help')).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('a first Critical still rings', async () => {
    await help.requestHelp('critical_all');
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
  expect(
    await scenario.server.sendRequest(help.nurse.caller, 'listBeds', { departmentId }),
  ).toEqual({
    beds: [
      { id: 'two', label: 'Bed 2' },
      { id: 'ten', label: 'Bed 10' },
    ],
  });
});
