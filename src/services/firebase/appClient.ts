import type { FirebaseApp } from 'firebase/app';
import {
  initializeAuth,
  onAuthStateChanged,
  signInAnonymously,
  signInWithCustomToken,
  signOut,
  type User,
} from 'firebase/auth';
import { getFunctions, httpsCallable } from 'firebase/functions';
import type { AppServices } from '../appServices';
import { authPersistence } from './authPersistence';
import type { SignedInUser } from './types';

function toSignedInUser(user: User): SignedInUser {
  return { uid: user.uid, getClaims: async () => (await user.getIdTokenResult()).claims };
}

/** Auth and Functions for one identity. Load it through `loadAppClient`. */
export function createAppClient(app: FirebaseApp, services: AppServices) {
  const auth = initializeAuth(app, { persistence: authPersistence });
  const functions = getFunctions(app, services.settings.functionsRegion);
  services.configureAuth?.(auth);
  services.configureFunctions?.(functions);

  return {
    app,
    getCurrentUid: async () => {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    },
    subscribeToUser: (listener: (user: SignedInUser | null) => void) =>
      onAuthStateChanged(auth, (user) => listener(user && toSignedInUser(user))),
    signInAnonymously: async () => (await signInAnonymously(auth)).user.uid,
    signInWithToken: async (customToken: string) =>
      (await signInWithCustomToken(auth, customToken)).user.uid,
    reloadUser: async () => auth.currentUser?.reload(),
    signOut: () => signOut(auth),
    callFunction: async (name: string, body: unknown, timeoutMs: number) =>
      (await httpsCallable(functions, name, { timeout: timeoutMs })(body)).data,
  };
}

export type AppClient = ReturnType<typeof createAppClient>;
