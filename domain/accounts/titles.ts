const TITLE_PREFIX = /^(?:(?:dra?|prof|mrs?|ms|miss|sr|sister|nurse|herr|frau|schwester)\.?\s+)+/i;

/** "Dr Lee Park" and "Prof. Dr. Lee Park" give "Lee Park". */
export function removeTitle(displayName: string): string {
  return displayName.replace(TITLE_PREFIX, '');
}
