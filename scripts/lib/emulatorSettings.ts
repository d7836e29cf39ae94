export const LOOPBACK_HOST = '127.0.0.1';

/** The `demo-` prefix makes the Firebase CLI refuse to contact a real project. */
export const DEMO_PROJECT_ID = 'demo-wardlight';

export const DEFAULT_REGION = 'us-central1';

/** Each profile has its own ports and data, so tests never touch the data of `npm run dev`. */
export type EmulatorProfile = 'development' | 'integration' | 'browser';

const BASE_PORTS: Record<EmulatorProfile, number> = {
  development: 9400,
  integration: 9420,
  browser: 9440,
};

/** Keeps the Firebase CLI, the Admin SDK and Expo from contacting anything but the emulators. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // Otherwise `expo start` downloads React Native DevTools, even when it is offline.
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

export function getPortOffset(): number {
  const value = process.env.WARDLIGHT_PORT_OFFSET ?? '0';
  if (!/^\d{1,4}$/.test(value)) {
    throw new Error(`WARDLIGHT_PORT_OFFSET must be an integer from 0 to 9999, received "${value}"`);
  }
  return Number(value);
}

export function getEmulatorPorts(profile: EmulatorProfile) {
  const basePort = BASE_PORTS[profile] + getPortOffset();
  return {
    auth: basePort,
    firestore: basePort + 1,
    functions: basePort + 2,
    hub: basePort + 3,
    logging: basePort + 4,
    firestoreWebsocket: basePort + 5,
    eventarc: basePort + 6,
    tasks: basePort + 7,
  };
}

/** The variables that point the Admin SDK and the rules test library at a profile's emulators. */
export function getEmulatorEnvironment(profile: EmulatorProfile) {
  const ports = getEmulatorPorts(profile);
  return {
    ...OFFLINE_ENVIRONMENT,
    GCLOUD_PROJECT: DEMO_PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  };
}
