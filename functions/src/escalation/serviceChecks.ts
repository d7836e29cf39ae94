import type { Auth } from 'firebase-admin/auth';
import type { ProbedService } from '../../../domain/model/alert';

/** Rejects unless the service works. `signal` aborts when the check times out. */
export type ServiceCheck = (signal: AbortSignal) => Promise<unknown>;
export type ServiceChecks = Partial<Record<ProbedService, ServiceCheck>>;

/** Takes the path of a patient's request, and reads no document. */
export function createCallFunctionCheck(url: string): ServiceCheck {
  return async (signal) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ data: { operation: 'getServerTime', input: {} } }),
      signal,
    });
    if (!(await response.text()).includes('"serverTimeMs"')) {
      throw new Error(`POST ${url} returned status ${response.status} without serverTimeMs`);
    }
  };
}

/** The lookup of an unknown uid resolves. */
export function createAuthCheck(auth: Auth): ServiceCheck {
  return () => auth.getUsers([{ uid: 'service-probe' }]);
}

/** Asks for the icon, because an HTML response then is some other server's page. */
export function createSiteCheck(origin: string): ServiceCheck {
  return async (signal) => {
    const response = await fetch(new URL('/favicon.ico', origin), { method: 'HEAD', signal });
    const contentType = response.headers.get('content-type');
    if (!response.ok || contentType?.startsWith('text/html')) {
      throw new Error(`HEAD ${response.url} returned status ${response.status}, ${contentType}`);
    }
  };
}
