import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerPushSender } from '../../../domain/pushSender';
import type { Translator } from '../../../domain/translator';

/** Who may create a hospital after the deployment's first one. */
export interface RegistrationSettings {
  isOpen: boolean;
  /** Null if the operator has set none. */
  operatorKey: string | null;
}

export const OPEN_REGISTRATION: RegistrationSettings = { isOpen: true, operatorKey: null };

export interface ServerDependencies {
  database: Firestore;
  auth: Auth;
  getCurrentTime: () => Date;
  registration: RegistrationSettings;
  createPushSender: (hospitalId: string) => ServerPushSender;
  translator: Translator;
}
