import { addSeconds } from 'date-fns';
import { getBedsideState } from './deviceState';

const lastSeen = new Date('2026-03-02T10:00:00Z');

it.each([
  ['online 89 s after its heartbeat', 89, {}, 'online'],
  ['offline 90 s after its heartbeat', 90, {}, 'offline'],
  ['online at 21%', 0, { battery: { percent: 21, isCharging: false } }, 'online'],
  ['low at 20%', 0, { battery: { percent: 20, isCharging: false } }, 'lowBattery'],
  ['online at 5% while charging', 0, { battery: { percent: 5, isCharging: true } }, 'online'],
  ['offline rather than low', 90, { battery: { percent: 1, isCharging: false } }, 'offline'],
  ['not supervised in a deactivated room', 90, { isRoomActive: false }, 'inactive'],
])('a bedside device is %s', (_, elapsedSeconds, fields, expectedState) => {
  const device = { isRoomActive: true, battery: null, lastSeen, ...fields };

  expect(getBedsideState(device, addSeconds(lastSeen, elapsedSeconds))).toBe(expectedState);
});
