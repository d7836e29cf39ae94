import { createContext } from 'react';

/** False inside a screen that another one covers. Reading it needs no navigation library. */
export const ScreenFocusContext = createContext(true);
