import { rawTimeZones } from '@vvo/tzdb';
import { partition } from 'es-toolkit';
import { matchesSearch } from '../search';

interface TimeZoneOption {
  /** IANA name. */
  name: string;
  /** The country and its largest cities, in English. */
  description: string;
}

/**
 * Zones whose own name matches come first. The list comes from the tz database and is in English,
 * because Hermes has neither `Intl.supportedValuesOf` nor `Intl.DisplayNames`.
 */
export function searchTimeZones(searchText: string): TimeZoneOption[] {
  const options = rawTimeZones
    .filter(({ group, countryName, mainCities, alternativeName }) =>
      matchesSearch([...group, ...mainCities, countryName, alternativeName], searchText),
    )
    .map(({ name, countryName, mainCities }) => ({
      name,
      description: [countryName, mainCities.join(', ')].join(' · '),
    }))
    .sort((first, second) => first.name.localeCompare(second.name));
  return partition(options, ({ name }) => matchesSearch([name], searchText)).flat();
}

export function formatTimeZone(name: string): string {
  return name.replaceAll('_', ' ').replaceAll('/', ' / ');
}
