import superjson from 'superjson';
import * as v from 'valibot';
import { deviceSchema } from '../../../domain/model/device';
import { departmentSchema, hospitalSchema } from '../../../domain/model/hospital';
import { parseSignInClaims, roleSchema, staffSchema } from '../../../domain/model/staff';
import { unregisterCurrentDevice } from '../device/deviceRegistration';
import { signInWithToken, signOutIdentity, subscribeToUser } from '../firebase/auth';
import { DEFAULT_TIMEOUT_MS } from '../firebase/requestErrors';
import type { SignedInUser, Unsubscribe } from '../firebase/types';
import { SESSION_KEY } from '../storage/storageKeys';
import { createStoredValue } from '../storage/storedValue';
import { subscribeToMember, type MemberIdentity } from './memberSubscription';
import {
  getMember,
  isMemberSession,
  sessionStore,
  setSession,
  type MemberSession,
  type Session,
} from './sessionStore';

const hospitalDataEntries = {
  hospital: hospitalSchema,
  departments: v.array(departmentSchema),
  roles: v.array(roleSchema),
};

/** Lets the app open on its last state when it restarts without a network. */
const storedSession = createStoredValue<MemberSession>(
  SESSION_KEY,
  v.variant('status', [
    v.object({ ...hospitalDataEntries, status: v.literal('staff'), staff: staffSchema }),
    v.object({ ...hospitalDataEntries, status: v.literal('sharedPost'), device: deviceSchema }),
  ]),
  superjson,
);

let currentUser: SignedInUser | null = null;
let stopMemberSubscription: Unsubscribe | undefined;

function saveSession(session: Session): void {
  if (isMemberSession(session)) storedSession.write(session);
  else storedSession.clear();
  setSession(session);
}

function markUnavailableIfLoading(): void {
  if (sessionStore.getState().session.status === 'loading') saveSession({ status: 'unavailable' });
}

/** Reading the claims can need a token refresh, so a restored session answers without them. */
async function getMemberIdentity(user: SignedInUser): Promise<MemberIdentity> {
  const { session } = sessionStore.getState();
  if (isMemberSession(session) && getMember(session).id === user.uid) {
    return {
      uid: user.uid,
      hospitalId: session.hospital.id,
      isSharedPost: session.status === 'sharedPost',
      signInVersion: session.status === 'staff' ? session.staff.signInVersion : 0,
    };
  }
  saveSession({ status: 'loading' });
  setTimeout(markUnavailableIfLoading, DEFAULT_TIMEOUT_MS);
  const claims = await user.getClaims();
  return {
    uid: user.uid,
    hospitalId: String(claims.hospitalId),
    isSharedPost: claims.sharedPost === true,
    signInVersion: parseSignInClaims(claims).signInVersion,
  };
}

async function loadSession(user: SignedInUser | null): Promise<void> {
  currentUser = user;
  stopMemberSubscription?.();
  if (user === null) {
    const { session } = sessionStore.getState();
    if (session.status !== 'signedOut')
      saveSession({ status: 'signedOut', wasRevoked: isMemberSession(session) });
    return;
  }
  const identity = await getMemberIdentity(user);
  if (currentUser !== user) return;
  stopMemberSubscription?.();
  stopMemberSubscription = subscribeToMember(identity, {
    onData: (session) => (session ? saveSession(session) : void endSession({ wasRevoked: true })),
    onError: markUnavailableIfLoading,
  });
}

export function reloadSession(): void {
  loadSession(currentUser).catch(markUnavailableIfLoading);
}

/** Restores the stored session, then follows the Firebase sign-in. Call it once. */
export async function startSession(): Promise<void> {
  const session = await storedSession.read();
  if (session) setSession(session);
  await subscribeToUser('member', (user) => void loadSession(user).catch(markUnavailableIfLoading));
}

/** Replaces any current session. The store changes when the hospital's data has arrived. */
export async function signInAsMember(customToken: string): Promise<void> {
  await signInWithToken('member', customToken);
}

/** Signs this device out without telling the server, which sees it go offline. */
export async function endSession({ wasRevoked = false } = {}): Promise<void> {
  stopMemberSubscription?.();
  saveSession({ status: 'signedOut', wasRevoked });
  await signOutIdentity('member');
}

/** Rejects, still signed in, if the server cannot be told to release this person's calls. */
export async function signOut(): Promise<void> {
  await unregisterCurrentDevice();
  await endSession();
}
