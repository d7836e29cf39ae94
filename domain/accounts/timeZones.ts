import { rawTimeZones } from '@vvo/tzdb';
import { sortBy } from 'es-toolkit';
import { matchesSearch } from '../search';
import { foldText, sortByLabel } from '../text';

interface TimeZoneOption {
  /** IANA name. */
  name: string;
  /** The country and its largest cities, in English. */
  description: string;
}

/** Lower is better: the zone's city starts with `searchText`, its name contains it, or neither. */
function getMatchRank(name: string, searchText: string): number {
  const city = formatTimeZone(name.slice(name.lastIndexOf('/') + 1));
  if (foldText(city).startsWith(foldText(searchText).trim())) return 0;
  return matchesSearch([name], searchText) ? 1 : 2;
}

/**
 * The best matches come first. The list comes from the tz database and is in English, because
 * Hermes has neither `Intl.supportedValuesOf` nor `Intl.DisplayNames`.
 */
export function searchTimeZones(searchText: string): TimeZoneOption[] {
  const matches = rawTimeZones.filter(({ group, countryName, mainCities, alternativeName }) =>
    matchesSearch([...group, ...mainCities, countryName, alternativeName], searchText),
  );
  return sortBy(
    sortByLabel(matches, ({ name }) => name),
    [({ name }) => getMatchRank(name, searchText)],
  ).map(({ name, countryName, mainCities }) => ({
    name,
    description: [countryName, mainCities.join(', ')].join(' · '),
  }));
}

export function formatTimeZone(name: string): string {
  return name.replaceAll('_', ' ').replaceAll('/', ' / ');
}
