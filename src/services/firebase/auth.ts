import { loadAppClient } from './clients';
import { runRequest } from './requestErrors';
import type { Identity, SignedInUser, Unsubscribe } from './types';

export function getCurrentUid(identity: Identity): Promise<string | null> {
  return runRequest(async () => (await loadAppClient(identity)).getCurrentUid());
}

/** Rejects with `rate_limited` when the address has used up its anonymous sign-ups. */
export function signInAnonymously(): Promise<string> {
  return runRequest(async () => (await loadAppClient('patient')).signInAnonymously());
}

export function signInWithToken(identity: Identity, customToken: string): Promise<string> {
  return runRequest(async () => (await loadAppClient(identity)).signInWithToken(customToken));
}

export async function signOutIdentity(identity: Identity): Promise<void> {
  await (await loadAppClient(identity)).signOut();
}

export async function subscribeToUser(
  identity: Identity,
  listener: (user: SignedInUser | null) => void,
): Promise<Unsubscribe> {
  return (await loadAppClient(identity)).subscribeToUser(listener);
}

/** The SDK signs the user out if the server has revoked their sign-in. */
export function reloadUser(identity: Identity): Promise<void> {
  return runRequest(async () => (await loadAppClient(identity)).reloadUser());
}

/** Rejects while Auth cannot confirm a restored sign-in, or cannot refresh an expired ID token. */
export function verifySignIn(identity: Identity, timeoutMs: number): Promise<void> {
  return runRequest(async () => (await loadAppClient(identity)).verifySignIn(), timeoutMs);
}

/** The claims of the latest sign-in. `subscribeToUser` does not report a new one of the same person. */
export function getCurrentClaims(identity: Identity): Promise<Record<string, unknown>> {
  return runRequest(async () => (await loadAppClient(identity)).getCurrentClaims());
}
