import { FirebaseError, type FirebaseApp } from 'firebase/app';
import {
  onAuthStateChanged,
  signInAnonymously,
  signInWithCustomToken,
  signOut,
  type User,
} from 'firebase/auth';
import { getFunctions, httpsCallable } from 'firebase/functions';
import type { AppServices } from '../appServices';
import { initializeAuthOffline } from './initializeAuthOffline';
import type { SignedInUser } from './types';

function toSignedInUser(user: User): SignedInUser {
  return { uid: user.uid, getClaims: async () => (await user.getIdTokenResult()).claims };
}

/** Auth and Functions for one identity. Load it through `loadAppClient`. */
export function createAppClient(app: FirebaseApp, services: AppServices) {
  const auth = initializeAuthOffline(app);
  const functions = getFunctions(app, services.settings.functionsRegion);
  services.configureAuth?.(auth);
  services.configureFunctions?.(functions);

  let firstReload: Promise<void> | undefined;

  /** Asks the server about the restored user until that succeeds once, then only for new tokens. */
  async function verifySignIn(): Promise<void> {
    await auth.authStateReady();
    try {
      await (firstReload ??= auth.currentUser?.reload() ?? Promise.resolve());
      await auth.currentUser?.getIdToken();
    } catch (error) {
      firstReload = undefined;
      // The SDK itself signs out on the other refusals.
      if (error instanceof FirebaseError && error.code === 'auth/invalid-refresh-token') {
        await signOut(auth);
      }
      throw error;
    }
  }

  verifySignIn().catch((error: unknown) => console.warn('Verifying the sign-in failed', error));

  return {
    app,
    verifySignIn,
    getCurrentUid: async () => {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    },
    subscribeToUser: (listener: (user: SignedInUser | null) => void) =>
      onAuthStateChanged(auth, (user) => listener(user && toSignedInUser(user))),
    signInAnonymously: async () => (await signInAnonymously(auth)).user.uid,
    signInWithToken: async (customToken: string) =>
      (await signInWithCustomToken(auth, customToken)).user.uid,
    getCurrentClaims: async (): Promise<Record<string, unknown>> =>
      (await auth.currentUser?.getIdTokenResult())?.claims ?? {},
    reloadUser: async () => auth.currentUser?.reload(),
    signOut: () => signOut(auth),
    callFunction: async (name: string, body: unknown, timeoutMs: number) =>
      (await httpsCallable(functions, name, { timeout: timeoutMs })(body)).data,
  };
}

export type AppClient = ReturnType<typeof createAppClient>;
