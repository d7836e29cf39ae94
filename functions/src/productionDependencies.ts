import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { parseRegistrationSettings } from './accounts/registrationSettings';
import { createFirestorePushSender } from './alerts/firestorePushSender';
import type { ServerDependencies } from './core/dependencies';
import { createInstalledTranslator } from './translation/installedTranslator';

export function createProductionDependencies(): ServerDependencies {
  // Without arguments, this returns the default app if it already exists.
  const app = initializeApp();
  const database = getFirestore(app);
  return {
    database,
    auth: getAuth(app),
    getCurrentTime: () => new Date(),
    registration: parseRegistrationSettings(process.env),
    createPushSender: (hospitalId) => createFirestorePushSender(database, hospitalId),
    translator: createInstalledTranslator(path.join(__dirname, 'models')),
  };
}
