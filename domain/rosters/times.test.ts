import { parseTimeRange } from './times';

describe('parseTimeRange', () => {
  test.each([
    ['0700-1900', '07:00', '19:00'],
    ['7h30 – 15h', '07:30', '15:00'],
    ['7pm to 7 a.m.', '19:00', '07:00'],
    ['12:00 AM-12:30 PM', '00:00', '12:30'],
    ['16:00:00-24:00:00', '16:00', '00:00'],
    ['08:00-08:00', '08:00', '08:00'],
    ['00:00-24:00', '00:00', '00:00'],
  ])('reads %s', (text, start, end) => {
    expect(parseTimeRange(text)).toEqual({ start, end });
  });

  test.each([
    '7-3',
    '7-7',
    '3-11',
    '00:00-00:00',
    '3-11 pm',
    '7.5-15',
    '07:00-25:00',
    '7-11-15',
    'D',
  ])('does not guess at %s', (text) => {
    expect(parseTimeRange(text)).toBeNull();
  });
});
