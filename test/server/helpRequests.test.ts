import { randomUUID } from 'node:crypto';
import type { Operations } from '../../dev/operations';
import type { HelpLevel } from '../../domain/model/helpRequest';
import { readQuery } from '../../functions/src/core/collections';
import { CallScenario } from '../support/CallScenario';
import type { TestStaff } from '../support/TestHospital';

let scenario: CallScenario;
let sender: TestStaff;

beforeEach(async () => {
  scenario = await CallScenario.create();
  sender = await scenario.addStaff('sender');
});

function requestHelp(level: HelpLevel, input: Partial<Operations['requestHelp']['input']> = {}) {
  return scenario.server.sendRequest(sender.caller, 'requestHelp', {
    idempotencyKey: randomUUID(),
    level,
    departmentId: scenario.hospital.department.id,
    callId: null,
    location: 'Corridor',
    ...input,
  });
}

const readHelpRequests = () => readQuery(scenario.hospital.collections.helpRequests);

test.each([
  ['need_help', ['0 s doctor: help', '0 s nurse: help']],
  ['doctor_urgent', ['0 s doctor: help loud', '0 s oncall: help loud']],
  ['critical_all', ['doctor', 'nurse', 'offshift', 'oncall'].map((id) => `0 s ${id}: help loud`)],
] as const)('%s alerts its audience, without the sender', async (level, expectedAlerts) => {
  await Promise.all([
    scenario.addStaff('nurse'),
    scenario.addStaff('offshift', { onShift: false }),
    scenario.addStaff('doctor', { roleIds: ['doctor'] }),
    scenario.addStaff('oncall', { roleIds: ['on_call_doctor'], departmentIds: [] }),
  ]);
  await requestHelp(level);
  expect(scenario.takeAlerts()).toEqual(expectedAlerts);
});

test('a request without a recipient widens by one level', async () => {
  await scenario.addStaff('oncall', { roleIds: ['on_call_doctor'], departmentIds: [] });
  await scenario.addStaff('surgery', { departmentIds: ['surgery'] });
  await requestHelp('need_help');
  expect(scenario.takeAlerts()).toEqual(['0 s oncall: help loud']);
});

test('a sender who is alone in the hospital is told so', async () => {
  await expect(requestHelp('need_help')).rejects.toMatchObject({ code: 'no_help_recipient' });
  expect(await readHelpRequests()).toEqual([]);
});

test("a helper from another department gains access to the request's call", async () => {
  const callId = await scenario.createCall();
  await scenario.addStaff('surgery', { departmentIds: ['surgery'] });
  await requestHelp('critical_all', { callId });
  expect((await scenario.hospital.readCall(callId)).alertedStaffIds).toContain('surgery');
});

test("a request for a department that is not the sender's is refused", async () => {
  const { id: departmentId } = await scenario.hospital.addDepartment();
  await expect(requestHelp('need_help', { departmentId })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

describe('an open request', () => {
  let nurse: TestStaff;
  let request: { helpRequestId: string };

  beforeEach(async () => {
    nurse = await scenario.addStaff('nurse');
    request = await requestHelp('need_help', { idempotencyKey: 'first-request' });
  });

  const answerRequest = (staff: TestStaff) =>
    scenario.server.sendRequest(staff.caller, 'answerHelpRequest', request);
  const closeRequest = (staff: TestStaff) =>
    scenario.server.sendRequest(staff.caller, 'closeHelpRequest', request);

  test('repeats every 60 s until it is answered', async () => {
    await scenario.runJobUntilSecond(130);
    await answerRequest(nurse);
    await scenario.runJobUntilSecond(240);
    expect(scenario.takeAlerts()).toEqual([0, 60, 120].map((second) => `${second} s nurse: help`));
  });

  test('stops repeating when its sender withdraws it', async () => {
    await closeRequest(sender);
    await scenario.runJobUntilSecond(60);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: help']);
  });

  test('rings a colleague who could not go again, and nobody else', async () => {
    await scenario.addStaff('oncall', { roleIds: ['on_call_doctor'], departmentIds: [] });
    await scenario.server.sendRequest(nurse.caller, 'declineHelpRequest', request);
    await scenario.runJobUntilSecond(60);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: help', '60 s nurse: help']);
  });

  test('is not duplicated by a retry', async () => {
    scenario.skipToSecond(5);
    expect(await requestHelp('need_help', { idempotencyKey: 'first-request' })).toEqual(request);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: help']);
  });

  test('cannot be withdrawn by anyone else', async () => {
    await expect(closeRequest(nurse)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('tells a second helper who is coming', async () => {
    await answerRequest(nurse);
    await expect(answerRequest(await scenario.addStaff('second'))).rejects.toMatchObject({
      code: 'already_answered',
      params: { name: 'nurse' },
    });
  });

  test('closes by itself 15 minutes after its answer, and each stage is logged', async () => {
    scenario.skipToSecond(10);
    await answerRequest(nurse);
    scenario.skipToSecond(909);
    await scenario.runJobUntilSecond(910);
    expect(await readHelpRequests()).toMatchObject([{ status: 'closed' }]);
    expect(await scenario.listLogActions()).toEqual([
      'help_requested',
      'help_answered',
      'help_closed',
    ]);
  });
});
