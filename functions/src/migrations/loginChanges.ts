import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { foldCase } from '../../../domain/text';

export function getLoginChanges(snapshot: DocumentSnapshot) {
  if (snapshot.get('loginKey') !== undefined) return null;
  return { loginKey: foldCase(String(snapshot.get('login'))) };
}
