import type { RawTimeZone } from '@vvo/tzdb';
import { partition } from 'es-toolkit';
import { matchesSearch } from '../search';
import { foldText, sortByLabel } from '../text';

interface TimeZoneOption {
  /** IANA name. */
  name: string;
  /** The country and its largest cities, in English. */
  description: string;
}

function getCity({ name }: { name: string }): string {
  return formatTimeZone(name.slice(name.lastIndexOf('/') + 1));
}

/**
 * The list comes from the tz database and is in English, because Hermes has neither
 * `Intl.supportedValuesOf` nor `Intl.DisplayNames`.
 */
export async function loadTimeZones(): Promise<RawTimeZone[]> {
  return (await import('./timeZoneList')).rawTimeZones;
}

/**
 * Zones whose city starts with `searchText` come first, then others whose name matches. Without a
 * search, the zone `selectedName` comes first.
 */
export function searchTimeZones(
  timeZones: RawTimeZone[],
  searchText: string,
  selectedName?: string,
): TimeZoneOption[] {
  const matches = timeZones.filter(({ group, countryName, mainCities, alternativeName }) =>
    matchesSearch([...group, ...mainCities, countryName, alternativeName], searchText),
  );
  const prefix = foldText(searchText).trim();
  const [bestMatches, otherMatches] = partition(
    sortByLabel(matches, ({ name }) => name),
    (zone) =>
      prefix === '' ? zone.name === selectedName : foldText(getCity(zone)).startsWith(prefix),
  );
  const rankedZones = [
    ...sortByLabel(bestMatches, getCity),
    ...partition(otherMatches, ({ name }) => matchesSearch([name], searchText)).flat(),
  ];
  return rankedZones.map(({ name, countryName, mainCities }) => ({
    name,
    description: [countryName, mainCities.join(', ')].join(' · '),
  }));
}

export function formatTimeZone(name: string): string {
  return name.replaceAll('_', ' ').replaceAll('/', ' / ');
}
