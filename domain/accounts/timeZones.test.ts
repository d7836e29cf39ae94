import { searchTimeZones } from './timeZones';

test.each([
  ['Mumbai', 'Asia/Kolkata'],
  ['ukraine', 'Europe/Kyiv'],
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['new york', 'America/New_York'],
])('"%s" finds %s', (searchText, name) => {
  expect(searchTimeZones(searchText).map((option) => option.name)).toContain(name);
});
