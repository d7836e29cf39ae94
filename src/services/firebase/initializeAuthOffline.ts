import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { authPersistence } from './authPersistence';

/** The endpoints of Auth's REST API that look up an account and refresh a token. */
const VERIFICATION_URL_PATTERN = /googleapis\.com\/v1\/(accounts:lookup|token)\?/;

let startingCount = 0;
let originalFetch: typeof fetch;

const fetchWithoutVerification: typeof fetch = (resource, options) =>
  typeof resource === 'string' && VERIFICATION_URL_PATTERN.test(resource)
    ? Promise.reject(new TypeError('Auth requests are disabled while Auth initializes'))
    : originalFetch(resource, options);

/**
 * Restores the stored user without asking the server. Left alone, the SDK verifies that user first,
 * erases it on any error response, a 503 included, and holds every request for up to 60 s if none
 * comes. It keeps the user only after a network error, and has no option for any of this. So the
 * verification fails as a network error here, and the caller repeats it with `user.reload()`,
 * which signs out only if the server refuses the sign-in.
 */
export function initializeAuthOffline(app: FirebaseApp): Auth {
  const auth = initializeAuth(app, { persistence: authPersistence });
  if (startingCount++ === 0) {
    originalFetch = globalThis.fetch.bind(globalThis);
    globalThis.fetch = fetchWithoutVerification;
  }
  void auth.authStateReady().finally(() => {
    if (--startingCount === 0) globalThis.fetch = originalFetch;
  });
  return auth;
}
