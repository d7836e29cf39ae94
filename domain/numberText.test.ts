import fc from 'fast-check';
import { formatSecondsAsMinutes, parseMinutesAsSeconds, parseWholeNumber } from './numberText';

test.each(['45', ' 45 ', '045', '٤٥', '४५', '４５'])('"%s" is the whole number 45', (text) => {
  expect(parseWholeNumber(text)).toBe(45);
});

test.each(['', '1.5', '1:30', '1,000', '-3', '1e3', '12 days'])(
  '"%s" is no whole number',
  (text) => {
    expect(parseWholeNumber(text)).toBeNaN();
  },
);

test.each(['1.5', '1,50', '1:30', '١٫٥', '१.५', '１：３０'])(
  '"%s" minutes is 90 seconds',
  (text) => {
    expect(parseMinutesAsSeconds(text)).toBe(90);
  },
);

test.each(['', '1:3', '1:75', '1,000', '1.2.3', '-1'])('"%s" is no number of minutes', (text) => {
  expect(parseMinutesAsSeconds(text)).toBeNaN();
});

test('a formatted duration reads back as the same seconds', () => {
  fc.assert(
    fc.property(fc.nat(3600), (seconds) => {
      expect(parseMinutesAsSeconds(formatSecondsAsMinutes(seconds))).toBe(seconds);
    }),
  );
});
