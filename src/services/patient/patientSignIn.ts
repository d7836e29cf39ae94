import { hasErrorCode } from '../../../domain/errors';
import { getCurrentUid, signInAnonymously, signInWithToken } from '../firebase/auth';
import { sendRequest } from '../firebase/requests';

let pendingSignIn: Promise<void> | null = null;

async function signIn(roomCode: string): Promise<void> {
  if ((await getCurrentUid('patient')) !== null) return;
  try {
    await signInAnonymously();
  } catch (error) {
    // Firebase limits anonymous sign-ups by address, and a hospital's guest Wi-Fi has only one.
    if (!hasErrorCode(error, 'rate_limited')) throw error;
    const { customToken } = await sendRequest(
      'handleCallRequest',
      'createPatientToken',
      { roomCode },
      { identity: 'patient' },
    );
    await signInWithToken('patient', customToken);
  }
}

/** Concurrent callers share one attempt, since a second account could not read the first's call. */
export function ensurePatientSignIn(roomCode: string): Promise<void> {
  pendingSignIn ??= signIn(roomCode).finally(() => {
    pendingSignIn = null;
  });
  return pendingSignIn;
}
