import type { ComponentType } from 'react';

/** A screen exists only for these users. `admin` is a staff member with the administrator role. */
export type Audience = 'signedOut' | 'staff' | 'admin' | 'sharedPost';

export const EVERYONE: Audience[] = ['signedOut', 'staff', 'sharedPost'];

export interface ScreenEntry {
  /** Reads its parameters with `useRouteParams`. */
  component: ComponentType;
  /** The link path, such as `calls/:callId`. */
  path: string;
  audiences: Audience[];
}

export type ScreenTable<Routes> = Record<keyof Routes, ScreenEntry>;
