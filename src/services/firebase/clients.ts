import { initializeApp } from 'firebase/app';
import { getAppServices } from '../appServices';
import type { AppClient } from './appClient';
import type { FirestoreClient } from './firestoreClient';
import type { Identity } from './types';

// Auth, Functions and Firestore are each imported by one lazy module, which keeps them out of the
// first download. They share firebase/app, which would otherwise need a script of its own.

const appClients: Partial<Record<Identity, AppClient>> = {};
const firestoreClients: Partial<Record<Identity, FirestoreClient>> = {};

export async function loadAppClient(identity: Identity): Promise<AppClient> {
  const { createAppClient } = await import('./appClient');
  const services = getAppServices();
  return (appClients[identity] ??= createAppClient(
    initializeApp(services.settings.firebase, identity),
    services,
  ));
}

export async function loadFirestoreClient(identity: Identity): Promise<FirestoreClient> {
  const [{ app }, { createFirestoreClient }] = await Promise.all([
    loadAppClient(identity),
    import('./firestoreClient'),
  ]);
  return (firestoreClients[identity] ??= createFirestoreClient(app, getAppServices()));
}

/** The next `loadFirestoreClient` creates a new instance. False if `client` is already replaced. */
export function discardFirestoreClient(identity: Identity, client: FirestoreClient): boolean {
  if (firestoreClients[identity] !== client) return false;
  firestoreClients[identity] = undefined;
  client.discard();
  return true;
}
