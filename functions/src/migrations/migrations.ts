import type { DocumentSnapshot } from 'firebase-admin/firestore';

type Changes = Record<string, unknown> | null;

export interface Migration {
  /** The data format that it produces. Several migrations may share one. */
  targetVersion: number;
  /** A collection at any depth under the hospital, or `hospitals` for the hospital itself. */
  collectionId: string;
  /**
   * Returns the fields to update, or null unless the document has the old shape. It also receives
   * documents that it or a later migration has changed. `snapshot` is not parsed.
   */
  getChanges(snapshot: DocumentSnapshot): Changes | Promise<Changes>;
}

/** In order of `targetVersion`, ending at `DATA_FORMAT_VERSION`. Never edit a released entry. */
export const MIGRATIONS: Migration[] = [];
