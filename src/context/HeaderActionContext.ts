import { createContext, type ReactNode } from 'react';

/** A button that every staff screen and sheet shows in its header. */
export const HeaderActionContext = createContext<ReactNode>(null);
