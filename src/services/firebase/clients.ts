import { getAppServices } from '../appServices';
import type { AppClient } from './appClient';
import type { FirestoreClient } from './firestoreClient';
import type { Identity } from './types';

// Each Firebase package is imported by one lazy module, which keeps it out of the first download.

const appClients: Partial<Record<Identity, AppClient>> = {};
const firestoreClients: Partial<Record<Identity, FirestoreClient>> = {};

export async function loadAppClient(identity: Identity): Promise<AppClient> {
  const { createAppClient } = await import('./appClient');
  return (appClients[identity] ??= createAppClient(identity, getAppServices()));
}

export async function loadFirestoreClient(identity: Identity): Promise<FirestoreClient> {
  const [{ app }, { createFirestoreClient }] = await Promise.all([
    loadAppClient(identity),
    import('./firestoreClient'),
  ]);
  return (firestoreClients[identity] ??= createFirestoreClient(app, getAppServices()));
}
