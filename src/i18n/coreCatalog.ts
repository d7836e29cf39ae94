import lead from './locales/en/lead.json';
import patient from './locales/en/patient.json';

/** The English texts in the first download of a room link. */
export const coreCatalog = { common: lead.common, call: lead.call, ...patient };
