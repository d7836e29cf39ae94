import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { reconcileTimers } from '../../../domain/calls/callUpdate';
import { callSchema } from '../../../domain/model/call';
import { parseDocument } from '../../../domain/model/document';
import { buildStoredCall } from '../calls/updateCall';
import { reportInvalidDocument } from '../core/collections';

/**
 * Stores what the parser derives, such as the `isCounted` that the totals job queries, and gives an
 * arrival the timer that closes its call.
 */
export function getCallChanges(snapshot: DocumentSnapshot) {
  if (snapshot.get('urgentPending') === undefined) return null;
  try {
    const call = parseDocument(callSchema, snapshot.data(), snapshot.ref.path);
    return buildStoredCall(reconcileTimers(call));
  } catch (error) {
    return reportInvalidDocument(error) ?? null;
  }
}
