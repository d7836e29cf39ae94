import { rawTimeZones } from '@vvo/tzdb';
import { matchesSearch } from '../search';

interface TimeZoneOption {
  /** IANA name. */
  name: string;
  /** The country and its largest cities, in English. */
  description: string;
}

/** Hermes has no `Intl.supportedValuesOf`, so the list comes from the tz database. */
export function searchTimeZones(searchText: string): TimeZoneOption[] {
  return rawTimeZones
    .filter(({ group, countryName, mainCities, alternativeName }) =>
      matchesSearch([...group, ...mainCities, countryName, alternativeName], searchText),
    )
    .map(({ name, countryName, mainCities }) => ({
      name,
      description: [countryName, mainCities.join(', ')].join(' · '),
    }))
    .sort((first, second) => first.name.localeCompare(second.name));
}

export function formatTimeZone(name: string): string {
  return name.replaceAll('_', ' ').replaceAll('/', ' / ');
}
