import path from 'node:path';
import { DEFAULT_REGION, DEMO_PROJECT_ID } from '../../../scripts/lib/emulatorSettings';
import { CACHE_DIRECTORY } from '../../../scripts/lib/paths';

export const SITE_HOST = 'wardlight.example';
export const SITE_ORIGIN = `https://${SITE_HOST}`;
export const SITE_DIRECTORY = path.join(CACHE_DIRECTORY, 'site');

/** The scripts that the app needs to show a room link's buttons. */
export const INITIAL_SCRIPT_PATTERN = /\b(launch|__expo-metro-runtime|index|__common|App)-\w+\.js$/;

/** The same for every checkout and run, so Metro's cache stays warm. */
export const SITE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'browser-test-key',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'browser-test-app',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: DEMO_PROJECT_ID,
  EXPO_PUBLIC_FUNCTIONS_REGION: DEFAULT_REGION,
  EXPO_PUBLIC_WEB_ORIGIN: SITE_ORIGIN,
};

export const VIEWPORTS = {
  /** Tall, so that a screenshot with large text shows more than the header. */
  smallPhone: { width: 320, height: 1200 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1440, height: 900 },
};
