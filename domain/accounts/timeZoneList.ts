// A lazy chunk of the site, which takes its name from this file.
export { rawTimeZones } from '@vvo/tzdb';
