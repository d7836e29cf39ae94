import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { getDeviceChanges, getInviteChanges } from './accessChanges';
import { getCallChanges } from './callChanges';
import { getHelpRequestChanges } from './helpChanges';
import { getLoginChanges } from './loginChanges';

type Changes = Record<string, unknown> | null;

export interface Migration {
  /** The data format that it produces. Several migrations may share one. */
  targetVersion: number;
  /** A collection at any depth under the hospital, or `hospitals` for the hospital itself. */
  collectionId: string;
  /**
   * Returns the fields to update, or null unless the document has the old shape. It also receives
   * documents that it or a later migration has changed. `snapshot` is not parsed. Writes to other
   * documents go in `transaction`.
   */
  getChanges(
    snapshot: DocumentSnapshot,
    transaction: OptimisticTransaction,
  ): Changes | Promise<Changes>;
}

/** In order of `targetVersion`, ending at `DATA_FORMAT_VERSION`. Never edit a released entry. */
export const MIGRATIONS: Migration[] = [
  { targetVersion: 2, collectionId: 'calls', getChanges: getCallChanges },
  { targetVersion: 2, collectionId: 'devices', getChanges: getDeviceChanges },
  { targetVersion: 2, collectionId: 'helpRequests', getChanges: getHelpRequestChanges },
  { targetVersion: 2, collectionId: 'invites', getChanges: getInviteChanges },
  { targetVersion: 2, collectionId: 'staff', getChanges: getLoginChanges },
];
