import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ReactNode } from 'react';
import type { AppSettings } from './settings';

/** What an entry point hands to the app. Each hook runs once on every new SDK instance. */
export interface AppServices {
  settings: AppSettings;
  /** Shown on the Welcome screen, above its own actions. */
  welcomeContent?: ReactNode;
  configureAuth?: (auth: Auth) => void;
  configureFunctions?: (functions: Functions) => void;
  configureFirestore?: (firestore: Firestore) => void;
}

let currentServices: AppServices | null = null;

export function setAppServices(services: AppServices): void {
  currentServices = services;
}

export function getAppServices(): AppServices {
  if (currentServices === null) throw new Error('setAppServices must run before getAppServices');
  return currentServices;
}
