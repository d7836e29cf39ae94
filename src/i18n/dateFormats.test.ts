import { formatDate, formatElapsedTime } from './dateFormats';

test.each([
  [0, '00:00'],
  [84, '01:24'],
  [3725, '1:02:05'],
  [-5, '00:00'],
])('%d elapsed seconds read %s', (seconds, expectedText) => {
  expect(formatElapsedTime(new Date(0), new Date(seconds * 1000))).toBe(expectedText);
});

test("a clock time is shown in the hospital's time zone", () => {
  expect(formatDate(new Date('2027-07-01T23:05:00Z'), 'time', 'en', 'Europe/London')).toBe('00:05');
});

test('uses the device’s time zone in place of one that it does not know', () => {
  const date = new Date(2026, 0, 5, 14, 30);

  expect(formatDate(date, 'time', 'en', 'Europe/Unknown')).toBe('14:30');
});
