import { FirebaseAuthError } from 'firebase-admin/auth';
import type { ServerDependencies } from './dependencies';

/** Ends every sign-in of `uid` when its ID token expires, which takes up to an hour. */
export async function revokeSignIns(
  { auth }: Pick<ServerDependencies, 'auth'>,
  uid: string,
): Promise<void> {
  try {
    await auth.revokeRefreshTokens(uid);
  } catch (error) {
    // Firebase Auth creates the user at the first sign-in; without one there is nothing to revoke.
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}
