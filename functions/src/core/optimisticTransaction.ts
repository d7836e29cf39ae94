import { delay } from 'es-toolkit';
import {
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
  type FieldValue,
  type Firestore,
  type Precondition,
  type Query,
  type WithFieldValue,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { RequestError } from '../../../domain/errors';
import { requireDocument } from './collections';

const MAX_ATTEMPT_COUNT = 12;
const BACKOFF_STEP_MS = 10;

/** What a failed precondition returns, for a document that was created, deleted or changed. */
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

type Changes<Model> = { [Field in keyof Model]?: Model[Field] | FieldValue };

/**
 * Reads without locks and commits one batch. A write to a document that was read succeeds only if
 * that document is unchanged. Write each document at most once.
 */
export class OptimisticTransaction {
  private readonly snapshots = new Map<string, Pick<DocumentSnapshot, 'exists' | 'updateTime'>>();
  private readonly batch: WriteBatch;
  private writeCount = 0;

  constructor(private readonly database: Firestore) {
    this.batch = database.batch();
  }

  async get<Model>(reference: DocumentReference<Model>): Promise<Model | undefined> {
    const snapshot = await reference.get();
    this.recordRead(reference.path, snapshot);
    return snapshot.data();
  }

  async getRequired<Model>(reference: DocumentReference<Model>): Promise<Model> {
    return requireDocument(await this.get(reference), reference);
  }

  /** A document that starts to match after this read is not detected. */
  async query<Model>(query: Query<Model>): Promise<Model[]> {
    const { docs } = await query.get();
    for (const snapshot of docs) this.recordRead(snapshot.ref.path, snapshot);
    return docs.map((snapshot) => snapshot.data());
  }

  create<Model>(reference: DocumentReference<Model>, model: WithFieldValue<Model>): void {
    this.writeCount += 1;
    this.batch.create(reference, model);
  }

  update<Model>(reference: DocumentReference<Model>, changes: Changes<Model>): void {
    this.writeCount += 1;
    this.batch.update(
      reference.withConverter(null),
      changes as object,
      this.getPrecondition(reference.path) ?? { exists: true },
    );
  }

  /** Creates the document or replaces its fields. It is unconditional if the document was not read. */
  set<Model>(reference: DocumentReference<Model>, model: Model): void {
    const snapshot = this.snapshots.get(reference.path);
    if (snapshot === undefined) {
      this.writeCount += 1;
      this.batch.set(reference, model);
    } else if (snapshot.exists) {
      this.update(reference, model);
    } else {
      this.create(reference, model);
    }
  }

  delete<Model>(reference: DocumentReference<Model>): void {
    this.writeCount += 1;
    this.batch.delete(reference, this.getPrecondition(reference.path));
  }

  /** Makes the commit depend on a document that was read but is not otherwise written. */
  requireUnchanged<Model extends { id: string }>(reference: DocumentReference<Model>): void {
    this.update<{ id: string }>(reference, { id: reference.id });
  }

  /** Resolves to false if a precondition failed. */
  async commit(): Promise<boolean> {
    if (this.writeCount === 0) return true;
    try {
      await this.batch.commit();
      return true;
    } catch (error) {
      if (CONFLICT_CODES.includes((error as { code?: unknown }).code)) return false;
      throw error;
    }
  }

  /** Whether a document that was read as missing exists now. */
  async hasConcurrentCreation(): Promise<boolean> {
    const missingReferences = [...this.snapshots]
      .filter(([, { exists }]) => !exists)
      .map(([path]) => this.database.doc(path));
    if (missingReferences.length === 0) return false;
    return (await this.database.getAll(...missingReferences)).some(({ exists }) => exists);
  }

  /** The first read of a document is the one that the commit depends on. */
  private recordRead(
    path: string,
    snapshot: Pick<DocumentSnapshot, 'exists' | 'updateTime'>,
  ): void {
    if (!this.snapshots.has(path)) this.snapshots.set(path, snapshot);
  }

  private getPrecondition(path: string): Precondition | undefined {
    const lastUpdateTime = this.snapshots.get(path)?.updateTime;
    return lastUpdateTime && { lastUpdateTime };
  }
}

/**
 * Runs `body` and commits its writes, and starts again after a conflict. Firestore's own locking
 * transactions take seconds when two accepts contend; this takes milliseconds.
 */
export async function runOptimisticTransaction<Result>(
  database: Firestore,
  body: (transaction: OptimisticTransaction) => Result | Promise<Result>,
): Promise<Result> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const transaction = new OptimisticTransaction(database);
    try {
      const result = await body(transaction);
      if (await transaction.commit()) return result;
    } catch (error) {
      // Reads are no snapshot: a repeated request can miss its first attempt's document, and then
      // be refused because a later read finds it.
      if (!(error instanceof RequestError && (await transaction.hasConcurrentCreation())))
        throw error;
    }
    await delay(Math.random() * attempt * attempt * BACKOFF_STEP_MS);
  }
  throw new RequestError('conflict', `Transaction conflicted in all ${MAX_ATTEMPT_COUNT} attempts`);
}
