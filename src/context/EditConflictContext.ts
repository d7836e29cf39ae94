import { createContext } from 'react';

/** By field name, the values that someone else saved while the form was open. */
export const EditConflictContext = createContext<Record<string, unknown>>({});
