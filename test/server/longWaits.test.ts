import { CallScenario } from '../support/CallScenario';

const HOUR_SECONDS = 3600;

let scenario: CallScenario;

beforeEach(async () => {
  scenario = await CallScenario.create();
  await scenario.addStaff('offshift', { onShift: false });
});

async function leaveEmergencyForAnHour(): Promise<string> {
  const callId = await scenario.createCall('emergency');
  await scenario.runJobAtSecond(HOUR_SECONDS);
  scenario.takeAlerts();
  return callId;
}

test('after an hour, an emergency repeats only to people on shift', async () => {
  await scenario.addStaff('nurse');
  await leaveEmergencyForAnHour();
  await scenario.runJobAtSecond(3660);
  await scenario.runJobAtSecond(7200);
  expect(scenario.takeAlerts()).toEqual([
    '3660 s nurse: emergency loud',
    '7200 s nurse: emergency loud',
  ]);
});

test('with nobody on shift, it repeats to everyone every 15 minutes', async () => {
  await leaveEmergencyForAnHour();
  for (const second of [3660, 4440, 4500, 4560, 5400]) await scenario.runJobAtSecond(second);
  expect(scenario.takeAlerts()).toEqual([
    '4500 s offshift: emergency loud',
    '5400 s offshift: emergency loud',
  ]);
});

test('a shift whose phones are all offline counts as nobody', async () => {
  await scenario.addStaff('nurse', { device: 'offline' });
  await leaveEmergencyForAnHour();
  await scenario.runJobAtSecond(4500);
  expect(scenario.takeAlerts()).toContain('4500 s offshift: emergency loud');
});

test('someone who comes on shift is rung by the next repeat', async () => {
  await leaveEmergencyForAnHour();
  await scenario.runJobAtSecond(3660);
  await scenario.addStaff('nurse');
  await scenario.runJobAtSecond(3720);
  expect(scenario.takeAlerts()).toEqual(['3720 s nurse: emergency loud']);
});

test('"I feel worse" starts the hour again', async () => {
  await scenario.addStaff('nurse');
  await scenario.reportFeelingWorse(await leaveEmergencyForAnHour());
  await scenario.runJobAtSecond(3660);
  expect(scenario.takeAlerts()).toContain('3660 s offshift: urgent_worse loud');
});
