import type { EndpointName } from '../../../domain/requests/endpoints';
import {
  DEMO_PROJECT_ID,
  getEmulatorPorts,
  LOOPBACK_HOST,
} from '../../../scripts/lib/emulatorSettings';
import { SITE_SETTINGS } from './site';

/** Posts to a callable in the Functions emulator, in the callable wire format. */
export function postToCallable(
  name: EndpointName | 'writeBaselineDocument',
  data: unknown,
  idToken?: string,
): Promise<Response> {
  const origin = `http://${LOOPBACK_HOST}:${getEmulatorPorts('browser').functions}`;
  const region = SITE_SETTINGS.EXPO_PUBLIC_FUNCTIONS_REGION;
  return fetch(`${origin}/${DEMO_PROJECT_ID}/${region}/${name}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(idToken && { authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data }),
  });
}

/** The emulator starts a worker for each concurrent request, which takes two seconds. */
export async function startWorkers(workerCount: number): Promise<void> {
  const body = { operation: 'getServerTime', input: {} };
  await Promise.all(
    Array.from({ length: workerCount }, () => postToCallable('handleCallRequest', body)),
  );
}
