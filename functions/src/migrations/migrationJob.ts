import { addMinutes } from 'date-fns/addMinutes';
import { FieldPath, type DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { dateSchema } from '../../../domain/model/document';
import { hospitalSchema } from '../../../domain/model/hospital';
import { getCollection, readValidDocuments } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';
import type { Migration } from './migrations';

export const DOCUMENTS_PER_PAGE = 50;
/** During a deploy, instances of the previous release still write the old shape. */
export const SECOND_PASS_DELAY_MINUTES = 15;

/** The hospital's other fields may be in any format. */
const versionSchema = v.pick(hospitalSchema, ['id', 'dataFormatVersion']);

const progressSchema = v.object({
  migrationIndex: v.number(),
  lastPath: v.nullable(v.string()),
  /** Null during the second pass. */
  secondPassAt: v.nullable(dateSchema),
});
const PASS_START = { migrationIndex: 0, lastPath: null };

const SNAPSHOT_CONVERTER = {
  toFirestore: () => ({}),
  fromFirestore: (snapshot: DocumentSnapshot) => snapshot,
};

export function requireSupportedFormat(
  { id, dataFormatVersion }: v.InferOutput<typeof versionSchema>,
  latestVersion: number,
): void {
  if (dataFormatVersion <= latestVersion) return;
  throw new Error(
    `Hospital ${id} has data format ${dataFormatVersion}, but this release supports up to ${latestVersion}. Deploy a newer release.`,
  );
}

/** Commits one page together with its cursor. Resolves to true if more work is due now. */
async function migrateNextPage(
  transaction: OptimisticTransaction,
  { database, getCurrentTime }: ServerDependencies,
  hospitalId: string,
  migrations: Migration[],
): Promise<boolean> {
  const hospital = getCollection(database, 'hospitals', versionSchema).doc(hospitalId);
  const { dataFormatVersion } = await transaction.getRequired(hospital);
  const pending = migrations.filter((migration) => migration.targetVersion > dataFormatVersion);
  const targetVersion = pending.at(-1)?.targetVersion;
  if (targetVersion === undefined) return false;

  const now = getCurrentTime();
  const progressId = `${dataFormatVersion}_to_${targetVersion}`;
  const progress = getCollection(hospital, 'migrations', progressSchema).doc(progressId);
  const storedProgress = await transaction.get(progress);
  if (storedProgress === undefined) {
    // The progress is also absent if another run has finished since the hospital was read.
    transaction.requireUnchanged(hospital);
    transaction.set(progress, {
      ...PASS_START,
      secondPassAt: addMinutes(now, SECOND_PASS_DELAY_MINUTES),
    });
    return true;
  }
  const { migrationIndex, lastPath, secondPassAt } = storedProgress;
  const migration = pending[migrationIndex];
  if (migration === undefined) {
    if (secondPassAt === null) {
      transaction.update(hospital, { dataFormatVersion: targetVersion });
      transaction.delete(progress);
    }
    if (secondPassAt === null || secondPassAt > now) return false;
    transaction.set(progress, { ...PASS_START, secondPassAt: null });
    return true;
  }

  // Paths sort by segment, so this range holds exactly the hospital and its descendants.
  const documents = database
    .collectionGroup(migration.collectionId)
    .orderBy(FieldPath.documentId())
    .endBefore(`${hospital.path}\0`)
    .limit(DOCUMENTS_PER_PAGE)
    .withConverter(SNAPSHOT_CONVERTER);
  const page = await transaction.query(
    lastPath === null ? documents.startAt(hospital.path) : documents.startAfter(lastPath),
  );
  for (const snapshot of page) {
    const changes = await migration.getChanges(snapshot, transaction);
    if (changes !== null) transaction.update(snapshot.ref, changes);
  }
  transaction.set(progress, {
    migrationIndex: page.length > 0 ? migrationIndex : migrationIndex + 1,
    lastPath: page.at(-1)?.ref.path ?? null,
    secondPassAt,
  });
  return true;
}

/** Migrates every hospital until `signal` aborts. One that fails is logged and tried next run. */
export async function runMigrationJob(
  dependencies: ServerDependencies,
  migrations: Migration[],
  signal: AbortSignal,
): Promise<void> {
  const { database } = dependencies;
  const latestVersion = migrations.at(-1)?.targetVersion ?? 1;
  const hospitals = await readValidDocuments(
    getCollection(database, 'hospitals', versionSchema).where(
      'dataFormatVersion',
      '!=',
      latestVersion,
    ),
  );
  for (const hospital of hospitals) {
    try {
      requireSupportedFormat(hospital, latestVersion);
      let hasDueWork = true;
      while (hasDueWork && !signal.aborted) {
        hasDueWork = await runOptimisticTransaction(database, (transaction) =>
          migrateNextPage(transaction, dependencies, hospital.id, migrations),
        );
      }
    } catch (error) {
      logger.error(`The migration failed for hospital ${hospital.id}`, error);
    }
  }
}
