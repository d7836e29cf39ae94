import { createContext, type ReactNode } from 'react';

/** What the focused screen and each sheet show below their header. */
export const ScreenBannerContext = createContext<ReactNode>(null);
