import { DEFAULT_CHAINS } from '../../domain/model/chain';
import { processDueWork } from '../../functions/src/escalation/escalationJob';
import { CallScenario } from '../support/CallScenario';
import { expectLog } from '../support/expectLog';
import type { TestStaff } from '../support/TestHospital';

let scenario: CallScenario;

beforeEach(async () => {
  scenario = await CallScenario.create();
});

async function addFullStaff() {
  const otherDepartment = await scenario.hospital.addDepartment({ name: 'Surgery' });
  const otherDepartmentOptions = { departmentIds: [otherDepartment.id] };
  const [nurse] = await Promise.all([
    scenario.addStaff('nurse'),
    scenario.addStaff('head', { roleIds: ['head_nurse'] }),
    scenario.addStaff('oncall', { roleIds: ['on_call_doctor'], ...otherDepartmentOptions }),
    scenario.addStaff('offshift', { onShift: false }),
    scenario.addStaff('surgery', otherDepartmentOptions),
    scenario.addStaff('disabled', { status: 'disabled' }),
    scenario.addStaff('applicant', { status: 'pending' }),
  ]);
  return nurse;
}

describe('default chains', () => {
  test('acceptance 5: a regular call gets louder at 90 s, reaches the head nurse at 180 s and repeats every 60 s', async () => {
    await addFullStaff();
    await scenario.createCall('regular');
    await scenario.runJobUntilSecond(300);
    expect(scenario.takeAlerts()).toEqual([
      '0 s nurse: regular',
      '90 s nurse: regular loud',
      '180 s head: regular loud',
      '180 s oncall: regular loud',
      '240 s head: regular loud',
      '240 s nurse: regular loud',
      '240 s oncall: regular loud',
      '300 s head: regular loud',
      '300 s nurse: regular loud',
      '300 s oncall: regular loud',
    ]);
  });

  test('acceptance 6: an emergency unaccepted for 60 s reaches every active staff member', async () => {
    await addFullStaff();
    await scenario.createCall('emergency');
    await scenario.runJobUntilSecond(119);
    expect(scenario.takeAlerts()).toEqual([
      '0 s head: emergency loud',
      '0 s nurse: emergency loud',
      '0 s oncall: emergency loud',
      '60 s head: emergency loud',
      '60 s nurse: emergency loud',
      '60 s offshift: emergency loud',
      '60 s oncall: emergency loud',
      '60 s surgery: emergency loud',
    ]);
  });

  test('an accept at 89 s prevents the 90 s alert', async () => {
    const nurse = await addFullStaff();
    const callId = await scenario.createCall();
    await scenario.runJobUntilSecond(89);
    await scenario.acceptCall(nurse, callId);
    await scenario.runJobUntilSecond(240);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: regular']);
  });

  test('a call that the patient cancels by a direct write stops escalating', async () => {
    await scenario.addStaff('nurse');
    const callId = await scenario.createCall();
    await scenario.hospital.collections.calls.doc(callId).update({ status: 'cancelled' });
    await scenario.runJobUntilSecond(90);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: regular']);
    expect((await scenario.hospital.readCall(callId)).nextEscalationAt).toBeNull();
  });

  test('a chain edit does not change a call that is already open', async () => {
    await scenario.addStaff('nurse');
    await scenario.createCall();
    const editedSteps = DEFAULT_CHAINS.regular.map((step) => ({
      ...step,
      afterSeconds: step.afterSeconds / 3,
    }));
    await scenario.hospital.setChain('regular', editedSteps);
    await scenario.runJobUntilSecond(90);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: regular', '90 s nurse: regular loud']);
  });
});

describe('recipients', () => {
  test('the head nurse is alerted at once when no nurse is on shift', async () => {
    await scenario.addStaff('head', { roleIds: ['head_nurse'] });
    await scenario.addStaff('offshift', { onShift: false });
    await scenario.createCall();
    await scenario.runJobUntilSecond(60);
    expect(scenario.takeAlerts()).toEqual(['0 s head: regular loud', '60 s head: regular loud']);
  });

  test('a step whose recipients are offline alerts them and the next step at once', async () => {
    await scenario.addStaff('nurse', { device: 'offline' });
    await scenario.addStaff('head', { roleIds: ['head_nurse'] });
    await scenario.createCall();
    expect(scenario.takeAlerts()).toEqual(['0 s head: regular loud', '0 s nurse: regular loud']);
  });

  test("the department's online board keeps the chain on schedule", async () => {
    await scenario.addStaff('nurse', { device: 'offline' });
    await scenario.addStaff('head', { roleIds: ['head_nurse'] });
    await scenario.hospital.addSharedPost();
    await scenario.createCall();
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: regular']);
  });

  test("with nobody on shift, the department's staff are alerted unless they opted out", async () => {
    await scenario.addStaff('offshift', { onShift: false });
    await scenario.addStaff('optedout', { onShift: false, alertWhenOffShift: false });
    await scenario.addStaff('surgery', { departmentIds: ['surgery'] });
    await scenario.createCall();
    expect(scenario.takeAlerts()).toEqual(['0 s offshift: regular loud']);
  });

  test('a department without staff alerts the hospital', async () => {
    await scenario.addStaff('surgery', { departmentIds: ['surgery'] });
    await scenario.createCall();
    expect(scenario.takeAlerts()).toEqual(['0 s surgery: regular loud']);
  });

  test("a chain that reaches nobody alerts the department's other staff", async () => {
    await scenario.addStaff('porter', { roleIds: ['other'] });
    await scenario.createCall();
    expect(scenario.takeAlerts()).toEqual(['0 s porter: regular loud']);
  });

  test('a last step that reaches nobody alerts the earlier steps again', async () => {
    await scenario.addStaff('nurse');
    await scenario.addStaff('offshift', { onShift: false });
    await scenario.createCall();
    await scenario.runJobUntilSecond(179);
    scenario.takeAlerts();
    await scenario.runJobUntilSecond(180);
    expect(scenario.takeAlerts()).toEqual(['180 s nurse: regular loud']);
  });

  test('a call without any recipient repeats and reaches someone who joins later', async () => {
    await scenario.createCall();
    await scenario.runJobUntilSecond(90);
    await scenario.addStaff('nurse');
    await scenario.runJobUntilSecond(120);
    expect(scenario.takeAlerts()).toEqual(['120 s nurse: regular loud']);
  });

  test('a role that receives emergencies joins the first step in its own departments', async () => {
    const role = await scenario.hospital.addRole({ receivesEmergency: true });
    await scenario.addStaff('team', { roleIds: [role.id] });
    await scenario.addStaff('surgery', { roleIds: [role.id], departmentIds: ['surgery'] });
    await scenario.createCall('emergency');
    expect(scenario.takeAlerts()).toEqual(['0 s team: emergency loud']);
  });

  test("each alert carries its recipient's language", async () => {
    await scenario.addStaff('ana', { lang: 'es' });
    await scenario.addStaff('ben', { lang: 'de' });
    await scenario.createCall();
    const languages = scenario.server.pushSender.deliveries.map(({ token, lang }) => [token, lang]);
    expect(Object.fromEntries(languages)).toEqual({ 'ana-device': 'es', 'ben-device': 'de' });
  });
});

describe('the end of a shift while a call rings', () => {
  function endShiftAtSecond(second: number, { caller }: TestStaff) {
    scenario.skipToSecond(second);
    scenario.takeAlerts();
    return scenario.server.sendRequest(caller, 'setShift', { onShift: false });
  }

  test("of the last nurse starts the head nurse's step at once", async () => {
    const nurse = await addFullStaff();
    await scenario.createCall('regular');
    await endShiftAtSecond(10, nurse);
    expect(scenario.takeAlerts()).toEqual(['10 s head: regular loud', '10 s oncall: regular loud']);
  });

  test('of one of two nurses keeps the chain on schedule', async () => {
    const nurse = await addFullStaff();
    await scenario.addStaff('colleague');
    await scenario.createCall('regular');
    await endShiftAtSecond(10, nurse);
    await scenario.runJobUntilSecond(90);
    expect(scenario.takeAlerts()).toEqual(['90 s colleague: regular loud']);
  });

  test('rings the nurse who has come on shift since', async () => {
    const nurse = await addFullStaff();
    await scenario.createCall('regular');
    await scenario.addStaff('successor');
    await endShiftAtSecond(10, nurse);
    expect(scenario.takeAlerts()).toEqual(['10 s successor: regular']);
  });

  test("of an emergency's only recipient alerts the hospital at once", async () => {
    const nurse = await scenario.addStaff('nurse');
    await scenario.addStaff('elsewhere', { departmentIds: [] });
    await scenario.createCall('emergency');
    await endShiftAtSecond(10, nurse);
    expect(scenario.takeAlerts()).toEqual(['10 s elsewhere: emergency loud']);
  });
});

describe('job faults', () => {
  test('after an outage from 50 s to 200 s each overdue recipient gets one alert', async () => {
    await addFullStaff();
    await scenario.createCall();
    await scenario.runJobUntilSecond(50);
    scenario.skipToSecond(200);
    await processDueWork(scenario.server.dependencies);
    await scenario.runJobUntilSecond(239);
    expect(scenario.takeAlerts()).toEqual([
      '0 s nurse: regular',
      '200 s head: regular loud',
      '200 s nurse: regular loud',
      '200 s oncall: regular loud',
    ]);
  });

  test('two runs that process the same step send one alert and write one log entry', async () => {
    await scenario.addStaff('nurse');
    await scenario.createCall();
    scenario.skipToSecond(90);
    const { dependencies, pushSender } = scenario.server;
    await Promise.all([processDueWork(dependencies), processDueWork(dependencies)]);
    expect(pushSender.attempts.map(({ payload }) => payload.loud)).toEqual([false, true]);
    expect(await scenario.listLogActions()).toEqual(['call_sent', 'call_escalated']);
  });

  test('a call whose processing fails does not block the others', async () => {
    expectLog(/The escalation job failed on document/);
    await scenario.addStaff('nurse');
    const dueAt = scenario.server.clock.getCurrentTime();
    const { id } = await scenario.hospital.addCall({ chainDueAt: dueAt, nextEscalationAt: dueAt });
    await scenario.hospital.collections.calls.doc(id).update('id', 'missing');
    await scenario.createCall();
    scenario.skipToSecond(89);
    await scenario.runJobUntilSecond(90);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: regular', '90 s nurse: regular loud']);
  });
});
