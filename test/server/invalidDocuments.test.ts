import * as logger from 'firebase-functions/logger';
import { readQuery } from '../../functions/src/core/collections';
import { createPatientCaller } from '../support/callers';
import { CallScenario } from '../support/CallScenario';

jest.mock('firebase-functions/logger');

let scenario: CallScenario;

beforeEach(async () => {
  jest.clearAllMocks();
  scenario = await CallScenario.create();
  await scenario.addStaff('nurse');
});

async function corruptField(path: string, field: string) {
  await scenario.server.database
    .doc(`hospitals/${scenario.hospital.id}/${path}`)
    .update({ [field]: { isCorrupt: true } });
}

function expectReport(path: string, field: string) {
  const reports = jest.mocked(logger.error).mock.calls.map(String);
  expect(reports).toContainEqual(expect.stringContaining(`${path} has invalid fields: ${field}`));
}

test('an invalid staff document is reported, and the colleagues are alerted', async () => {
  await scenario.addStaff('invalid');
  await corruptField('staff/invalid', 'pushTokens');
  await scenario.createCall('emergency');
  expect(scenario.takeAlerts()).toEqual(['0 s nurse: emergency loud']);
  expectReport('staff/invalid', 'pushTokens');
});

test('an invalid device is reported, and the call alerts its owner', async () => {
  await corruptField('devices/nurse-device', 'lastSeen');
  await scenario.createCall('emergency');
  expect(scenario.takeAlerts()).toEqual(['0 s nurse: emergency loud']);
  expectReport('devices/nurse-device', 'lastSeen');
});

test('an invalid chain step is reported, and the call uses the default chain', async () => {
  await scenario.addStaff('head', { roleIds: ['head_nurse'] });
  await corruptField('chainSteps/emergency_0', 'targets');
  await scenario.addStaff('elsewhere', { departmentIds: [] });
  await scenario.createCall('emergency');
  expect(scenario.takeAlerts()).toEqual(['0 s head: emergency loud', '0 s nurse: emergency loud']);
  expectReport('chainSteps/emergency_0', 'targets');
});

test('an invalid call is reported, and another call escalates', async () => {
  const invalidCallId = await scenario.createCall('regular', createPatientCaller());
  await scenario.createCall('regular');
  await corruptField(`calls/${invalidCallId}`, 'chain');
  scenario.takeAlerts();
  await scenario.runJobUntilSecond(90);
  expect(scenario.takeAlerts()).toEqual(['90 s nurse: regular loud']);
  expectReport(`calls/${invalidCallId}`, 'chain');
});

test('a query that a check depends on rejects if one match is invalid', async () => {
  await corruptField('staff/nurse', 'isAdmin');
  await expect(readQuery(scenario.hospital.collections.staff)).rejects.toThrow(
    'staff/nurse has invalid fields: isAdmin',
  );
});
