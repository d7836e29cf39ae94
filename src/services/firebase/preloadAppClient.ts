// Imported first by the entry point, so that on the web Firebase downloads while the other modules
// evaluate and the first screen renders. After a failure, `clients.ts` requests it again.

// On the web, `import()` needs the chunk loader that this module installs.
import 'expo';

/** Leaves the network to a call that is sent at once. */
const FIRESTORE_DELAY_MS = 5000;

const logFailure = (error: unknown) => console.warn('Firebase failed to preload', error);

// A page can stay idle for days, and the site can be down or redeployed when it needs Firestore.
import('./appClient')
  .then(() => setTimeout(() => import('./firestoreClient').catch(logFailure), FIRESTORE_DELAY_MS))
  .catch(logFailure);
