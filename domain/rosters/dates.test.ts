import { findTitleMonth } from './dates';

test.each([
  ['Dienstplan März 2027', '2027-03'],
  ['2027年3月', '2027-03'],
  ['Ward 12 03/2027', '2027-03'],
  ['February 2027, printed 10 January 2027', null],
  ['febrero de 2027', '2027-02'],
  ['February', null],
  ['Gen Med roster 2027', null],
  ['Roster, printed 2027-01-10', null],
])('the month of the title %s is %s', (title, expectedMonth) => {
  expect(findTitleMonth(title)).toBe(expectedMonth);
});
