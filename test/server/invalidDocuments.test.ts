import { createPatientCaller } from '../../dev/callers';
import { readQuery } from '../../functions/src/core/collections';
import { CallScenario } from '../support/CallScenario';
import { expectLog } from '../support/expectLog';

let scenario: CallScenario;

beforeEach(async () => {
  scenario = await CallScenario.create();
  await scenario.addStaff('nurse');
});

async function corruptField(path: string, field: string) {
  await scenario.server.database
    .doc(`hospitals/${scenario.hospital.id}/${path}`)
    .update({ [field]: { isCorrupt: true } });
}

test('an invalid staff document is reported, and the colleagues are alerted', async () => {
  await scenario.addStaff('invalid');
  await corruptField('staff/invalid', 'pushTokens');
  expectLog(/has invalid fields: pushTokens/);
  await scenario.createCall('emergency');
  expect(scenario.takeAlerts()).toEqual(['0 s nurse: emergency loud']);
});

test('an invalid device is reported, and the call alerts its owner', async () => {
  await corruptField('devices/nurse-device', 'lastSeen');
  expectLog(/has invalid fields: lastSeen/);
  await scenario.createCall('emergency');
  expect(scenario.takeAlerts()).toEqual(['0 s nurse: emergency loud']);
});

test('an invalid chain step is reported, and the call uses the default chain', async () => {
  await scenario.addStaff('offshift', { onShift: false });
  await corruptField('chainSteps/emergency_0', 'targets');
  expectLog(/has invalid fields: targets/);
  await scenario.createCall('emergency');
  expect(scenario.takeAlerts()).toEqual(['0 s nurse: emergency loud']);
});

test('an invalid call is reported, and another call escalates', async () => {
  const { roomCode } = await scenario.hospital.addRoom();
  const { callId: invalidCallId } = await scenario.server.sendRequest(
    createPatientCaller(),
    'createCall',
    { ...scenario.buildCallInput(), roomCode },
  );
  await scenario.createCall('regular');
  await corruptField(`calls/${invalidCallId}`, 'chain');
  expectLog(/has invalid fields: chain/);
  scenario.takeAlerts();
  await scenario.runJobUntilSecond(90);
  expect(scenario.takeAlerts()).toEqual(['90 s nurse: regular loud']);
});

test('a call can be accepted although the alert settings are invalid', async () => {
  const colleague = await scenario.addStaff('colleague');
  const callId = await scenario.createCall();
  await scenario.server.database
    .doc(`hospitals/${scenario.hospital.id}`)
    .update({ alertSettings: { isCorrupt: true } });
  await scenario.acceptCall(colleague, callId);
  expect(await scenario.hospital.readCall(callId)).toMatchObject({ holderStaffId: 'colleague' });
});

test('a query that a check depends on rejects if one match is invalid', async () => {
  await corruptField('staff/nurse', 'isAdmin');
  await expect(readQuery(scenario.hospital.collections.staff)).rejects.toThrow(
    'staff/nurse has invalid fields: isAdmin',
  );
});
