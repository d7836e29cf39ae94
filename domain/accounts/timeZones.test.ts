import { rawTimeZones } from '@vvo/tzdb';
import { searchTimeZones } from './timeZones';

test.each([
  ['Mumbai', 'Asia/Kolkata'],
  ['ukraine', 'Europe/Kyiv'],
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['new york', 'America/New_York'],
])('"%s" finds %s', (searchText, name) => {
  expect(searchTimeZones(rawTimeZones, searchText).map((option) => option.name)).toContain(name);
});

test('a zone whose name matches precedes one that matches by another city', () => {
  const names = searchTimeZones(rawTimeZones, 'lon').map((option) => option.name);
  expect(names.indexOf('Europe/London')).toBeLessThan(names.indexOf('Africa/Blantyre'));
});

test('"lo" ranks London among the first five zones', () => {
  const names = searchTimeZones(rawTimeZones, 'lo').map((option) => option.name);
  expect(names.slice(0, 5)).toContain('Europe/London');
});

test('without a search, the selected zone is first', () => {
  expect(searchTimeZones(rawTimeZones, '', 'Europe/London')[0]?.name).toBe('Europe/London');
});
