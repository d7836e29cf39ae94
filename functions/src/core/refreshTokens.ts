import { FirebaseAuthError } from 'firebase-admin/auth';
import type { ServerDependencies } from './dependencies';

/** ID tokens stay valid for up to an hour after this, so also increment `Staff.signInVersion`. */
export async function revokeRefreshTokens(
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
