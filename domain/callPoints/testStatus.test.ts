import { subHours } from 'date-fns/subHours';
import { isCallPointUntested } from './testStatus';

const NOW = new Date('2027-01-31T12:00:00Z');

test.each([
  [30 * 24 - 1, false],
  [30 * 24, true],
])('a test of %i hours ago gives isCallPointUntested %s', (ageHours, expected) => {
  const lastTest = { at: subHours(NOW, ageHours), testerName: 'Maria' };
  expect(isCallPointUntested({ lastTest }, NOW)).toBe(expected);
});

test('a call point without a test is untested', () => {
  expect(isCallPointUntested({ lastTest: null }, NOW)).toBe(true);
});
