import type { Catalogs } from './catalogs';
import englishCatalog from './locales/en.json';

/** An alert that launches the app needs its texts before the first asynchronous step. */
export const BUILT_IN_CATALOGS: Catalogs = { en: englishCatalog };
