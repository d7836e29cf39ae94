import type { Catalogs } from './catalogs';

/** The site downloads only the language in use. */
export const BUILT_IN_CATALOGS: Catalogs = {};
