import { loadFirestoreClient } from './clients';

/** Leaves the network to a call that is sent at once. */
const FIRESTORE_DELAY_MS = 5000;

const logFailure = (error: unknown) => console.warn('Firebase failed to preload', error);

/**
 * A page can stay idle for days, and the site can be down or redeployed when it needs a chunk.
 * After a failure, `clients.ts` requests the chunk again.
 */
export function preloadFirebase(): void {
  import('./appClient')
    .then(() => setTimeout(() => import('./firestoreClient').catch(logFailure), FIRESTORE_DELAY_MS))
    .catch(logFailure);
}

/** Restores a member's sign-in and starts the SDK, while the CPU waits for the staff chunk. */
export function preloadMemberClient(): void {
  loadFirestoreClient('member').catch(logFailure);
}
