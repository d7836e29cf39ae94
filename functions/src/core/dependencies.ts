import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerPushSender } from '../../../domain/pushSender';
import type { Translator } from '../../../domain/translator';

export interface ServerDependencies {
  database: Firestore;
  auth: Auth;
  getCurrentTime: () => Date;
  createPushSender: (hospitalId: string) => ServerPushSender;
  translator: Translator;
}
