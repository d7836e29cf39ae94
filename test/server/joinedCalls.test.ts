import { createPatientCaller } from '../../dev/callers';
import { groupCalls, listReasons } from '../../domain/calls/callCards';
import { isCallOpen } from '../../domain/calls/status';
import type { ReasonKey } from '../../domain/model/call';
import { handleCallWritten } from '../../functions/src/calls/statusLog';
import { getChatCollections } from '../../functions/src/chat/chatCollections';
import { readQuery } from '../../functions/src/core/collections';
import { CallScenario } from '../support/CallScenario';
import type { TestStaff } from '../support/TestHospital';

const relative = createPatientCaller();

let scenario: CallScenario;
let nurse: TestStaff;
let colleague: TestStaff;
let callId: string;

beforeEach(async () => {
  scenario = await CallScenario.create();
  [nurse, colleague] = await Promise.all([
    scenario.addStaff('nurse'),
    scenario.addStaff('colleague'),
  ]);
  callId = await scenario.createCall();
  scenario.takeAlerts();
});

const readCall = (id = callId) => scenario.hospital.readCall(id);
const readCalls = () => readQuery(scenario.hospital.collections.calls);
const readCards = async () => groupCalls((await readCalls()).filter(isCallOpen));

function sendReason(reasonKey: ReasonKey | null, text: string | null, patient = scenario.patient) {
  const input = { ...scenario.buildCallInput(), reasonKey, text };
  return scenario.server.sendRequest(patient, 'createCall', input);
}

describe('a further reason from the same phone', () => {
  test('joins the call and replaces no earlier reason', async () => {
    await sendReason('drip', null);
    await sendReason(null, 'My drip has come out');
    expect(listReasons(await readCall()).map(({ reasonKey, text }) => reasonKey ?? text)).toEqual([
      'water',
      'drip',
      'My drip has come out',
    ]);
  });

  test('puts its text in the chat, as an unread message', async () => {
    await sendReason(null, 'My drip has come out');
    const { messages } = getChatCollections(scenario.hospital.collections.calls.doc(callId));
    const { addedReasons, patientMessageCount } = await readCall();
    expect(await readQuery(messages)).toMatchObject([
      { id: addedReasons[0]?.messageId, senderKind: 'patient', text: 'My drip has come out' },
    ]);
    expect(patientMessageCount).toBe(1);
  });

  test('rings the recipients of a waiting call again, and does not postpone its next step', async () => {
    scenario.skipToSecond(30);
    await sendReason('pain', null);
    await scenario.runJobUntilSecond(90);
    expect(scenario.takeAlerts()).toEqual([
      '30 s colleague: regular',
      '30 s nurse: regular',
      '90 s colleague: regular loud',
      '90 s nurse: regular loud',
    ]);
  });

  test('alerts only the holder of an accepted call', async () => {
    await scenario.acceptCall(nurse, callId);
    await sendReason('pain', null);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: called_again']);
  });

  test('refuses a Resolve that was made without seeing it', async () => {
    await scenario.acceptCall(nurse, callId);
    await sendReason('pain', null);
    await expect(scenario.changeStatus(nurse, callId, 'resolved', 1)).rejects.toMatchObject({
      code: 'request_unseen',
    });
  });

  test('changes nothing if the phone has already sent that reason', async () => {
    expect(await sendReason('water', null)).toMatchObject({ callId, requestCount: 1 });
    expect(scenario.takeAlerts()).toEqual([]);
  });

  test('is kept when it comes with an emergency', async () => {
    const input = { ...scenario.buildCallInput('emergency'), text: 'I fell' };
    await scenario.server.sendRequest(scenario.patient, 'createCall', input);
    expect(await readCall()).toMatchObject({
      type: 'emergency',
      addedReasons: [{ text: 'I fell' }],
    });
  });
});

describe('a second phone at the bed', () => {
  const joinCall = (type: 'regular' | 'emergency' = 'regular') =>
    scenario.createCall(type, relative);

  test('makes one card that has called twice', async () => {
    const secondId = await joinCall();
    expect(await readCards()).toMatchObject([
      { requestCount: 2, calls: [{ id: callId }, { id: secondId }] },
    ]);
  });

  test('makes one card when both phones call at the same moment', async () => {
    await scenario.cancelOwnCall(callId);
    await Promise.all([scenario.createCall(), joinCall()]);
    expect(await readCards()).toMatchObject([{ requestCount: 2 }]);
  });

  test("stores nothing of one phone's text or session in the other's call", async () => {
    await sendReason(null, 'First secret');
    const { callId: secondId } = await sendReason(null, 'Second secret', relative);
    const [firstJson, secondJson] = [await readCall(), await readCall(secondId)].map((call) =>
      JSON.stringify(call),
    );
    expect(firstJson).not.toMatch(new RegExp(`Second secret|${relative.uid}`));
    expect(secondJson).not.toMatch(new RegExp(`First secret|${scenario.patient.uid}`));
  });

  test('escalates once for both', async () => {
    await joinCall();
    scenario.takeAlerts();
    await scenario.runJobUntilSecond(90);
    expect(scenario.takeAlerts()).toEqual([
      '90 s colleague: regular loud',
      '90 s nurse: regular loud',
    ]);
  });

  test('raises the card to its emergency', async () => {
    await joinCall('emergency');
    expect(await readCards()).toMatchObject([{ id: callId, type: 'emergency' }]);
    expect(scenario.takeAlerts()).toEqual([
      '0 s colleague: emergency loud',
      '0 s nurse: emergency loud',
    ]);
  });

  test('cannot bring a second nurse', async () => {
    const secondId = await joinCall();
    await scenario.acceptCall(nurse, callId);
    await expect(scenario.acceptCall(colleague, secondId)).rejects.toMatchObject({
      code: 'already_accepted',
      params: { name: 'nurse' },
    });
  });

  test('sees the nurse who already holds the call', async () => {
    await scenario.acceptCall(nurse, callId);
    expect(await readCall(await joinCall())).toMatchObject({
      status: 'accepted',
      holderName: 'nurse',
    });
  });

  test('is covered by one Accept, arrival and Resolve', async () => {
    const secondId = await joinCall();
    await scenario.acceptCall(nurse, secondId);
    await scenario.changeStatus(nurse, callId, 'with_patient');
    await scenario.changeStatus(nurse, secondId, 'resolved', 2);
    expect(await readCalls()).toMatchObject([{ status: 'resolved' }, { status: 'resolved' }]);
  });

  test('logs one acceptance, also after the trigger has run for both calls', async () => {
    await joinCall();
    const waitingCalls = await readCalls();
    await scenario.acceptCall(nurse, callId);
    for (const call of waitingCalls) {
      await handleCallWritten(scenario.server.dependencies, call, await readCall(call.id));
    }
    const actions = await scenario.listLogActions();
    expect(actions.sort()).toEqual(['call_accepted', 'call_called_again', 'call_sent']);
  });

  test('returns to the pool with one alert when the holder goes off shift', async () => {
    await joinCall();
    await scenario.acceptCall(nurse, callId);
    scenario.takeAlerts();
    await scenario.server.sendRequest(nurse.caller, 'setShift', { onShift: false });
    expect(scenario.takeAlerts()).toEqual(['0 s colleague: regular']);
  });

  describe('after the first phone has cancelled', () => {
    let secondId: string;

    beforeEach(async () => {
      secondId = await joinCall();
      await scenario.cancelOwnCall(callId, 2);
      scenario.takeAlerts();
    });

    test('keeps escalating on schedule', async () => {
      await scenario.runJobUntilSecond(90);
      expect(scenario.takeAlerts()).toEqual([
        '90 s colleague: regular loud',
        '90 s nurse: regular loud',
      ]);
    });

    test("is accepted from the first phone's alert, whose call stays cancelled", async () => {
      await scenario.acceptCall(nurse, callId);
      expect((await readCall(secondId)).status).toBe('accepted');
      expect((await readCall()).status).toBe('cancelled');
    });

    test('gets no urgent alert from the phone that left', async () => {
      await expect(scenario.reportFeelingWorse(callId)).rejects.toMatchObject({
        code: 'call_closed',
      });
    });
  });

  test('tells staff of a cancelled emergency only when both phones have cancelled', async () => {
    const secondId = await joinCall('emergency');
    scenario.takeAlerts();
    await scenario.cancelOwnCall(secondId, 2, relative);
    expect(scenario.takeAlerts()).toEqual([]);
    await scenario.cancelOwnCall(callId, 2);
    expect(scenario.takeAlerts()).toEqual([
      '0 s colleague: emergency_cancelled',
      '0 s nurse: emergency_cancelled',
    ]);
  });

  describe('with a request for help about the first call', () => {
    let secondId: string;

    function requestHelp(level: 'need_help' | 'critical_all') {
      const input = {
        idempotencyKey: 'help-key',
        level,
        departmentId: null,
        callId,
        location: null,
      };
      return scenario.server.sendRequest(nurse.caller, 'requestHelp', input);
    }

    beforeEach(async () => {
      secondId = await joinCall();
      await scenario.acceptCall(nurse, callId);
    });

    test('is readable by a helper from another department', async () => {
      await scenario.addStaff('surgery', { departmentIds: ['surgery'] });
      await requestHelp('critical_all');
      expect((await readCall(secondId)).alertedStaffIds).toContain('surgery');
    });

    test('keeps that request ringing when the first phone cancels', async () => {
      await requestHelp('need_help');
      await scenario.cancelOwnCall(callId, 2);
      await scenario.runJobUntilSecond(60);
      expect(scenario.takeAlerts()).toContain('60 s colleague: help');
    });
  });

  test('starts a new call instead of joining one whose Resolve was forgotten', async () => {
    await scenario.acceptCall(nurse, callId);
    await scenario.changeStatus(nurse, callId, 'with_patient');
    const secondId = await joinCall();
    expect(await readCards()).toMatchObject([{ id: secondId, status: 'sent', requestCount: 1 }]);
  });
});

test('a room with an open call cannot move to another department', async () => {
  const { hospital, server } = scenario;
  const [admin, surgery] = await Promise.all([
    hospital.addAdmin(),
    hospital.addDepartment({ name: 'Surgery' }),
  ]);
  const { id: roomId, label } = hospital.room;
  await expect(
    server.sendRequest(admin.caller, 'updateRoom', {
      roomId,
      label,
      departmentId: surgery.id,
      active: true,
    }),
  ).rejects.toMatchObject({ code: 'has_open_calls' });
});
