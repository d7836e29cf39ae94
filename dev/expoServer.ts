import pWaitFor from 'p-wait-for';
import {
  DEFAULT_REGION,
  DEMO_PROJECT_ID,
  getEmulatorPorts,
  getPortOffset,
  OFFLINE_ENVIRONMENT,
} from '../scripts/lib/emulatorSettings';
import { isPortListening } from '../scripts/lib/ports';
import { startServerProcess } from '../scripts/lib/startServerProcess';

export const EXPO_PORT = 8081 + getPortOffset();

function getAppSettings(host: string) {
  const ports = getEmulatorPorts('development');
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'development-key',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'development-app',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: DEMO_PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_REGION: DEFAULT_REGION,
    EXPO_PUBLIC_WEB_ORIGIN: `http://${host}:${EXPO_PORT}`,
    EXPO_PUBLIC_EMULATOR_HOST: host,
    EXPO_PUBLIC_AUTH_EMULATOR_PORT: String(ports.auth),
    EXPO_PUBLIC_FIRESTORE_EMULATOR_PORT: String(ports.firestore),
    EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT: String(ports.functions),
  };
}

/** Serves the development entry. `host` is the address at which the app reaches this computer. */
export async function startExpoServer(host: string, isOpenToNetwork: boolean, demoRoomCode = '') {
  const server = startServerProcess(
    'expo',
    ['start', `--port=${EXPO_PORT}`, isOpenToNetwork ? '--lan' : '--localhost'],
    {
      cwd: __dirname,
      env: {
        ...process.env,
        ...OFFLINE_ENVIRONMENT,
        ...getAppSettings(host),
        EXPO_PUBLIC_DEMO_ROOM_CODE: demoRoomCode,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        // Makes `localhost` the IPv4 loopback address, which the emulators use.
        NODE_OPTIONS: '--dns-result-order=ipv4first',
      },
    },
  );
  server.stdout.pipe(process.stdout);
  server.stderr.pipe(process.stderr);

  await pWaitFor(
    () => {
      if (server.hasExited()) throw new Error(`Expo exited before it listened on ${EXPO_PORT}`);
      return isPortListening(EXPO_PORT);
    },
    { interval: 250 },
  );
  return server;
}
