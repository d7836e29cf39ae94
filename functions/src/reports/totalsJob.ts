import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { DATA_FORMAT_VERSION, type Hospital } from '../../../domain/model/hospital';
import { processPages } from '../core/bulkWrites';
import {
  getHospitalCollections,
  getRootCollections,
  readValidDocuments,
} from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import { requireSupportedFormat } from '../migrations/migrationJob';
import { countClosedCalls, countClosedHelpRequests } from './countClosed';
import { sampleStaffing } from './sampleStaffing';

const DOCUMENTS_PER_PAGE = 100;

async function updateTotals(database: Firestore, hospital: Hospital, now: Date): Promise<void> {
  requireSupportedFormat(hospital, DATA_FORMAT_VERSION);
  const collections = getHospitalCollections(database, hospital.id);
  const { calls, helpRequests } = collections;

  await processPages(
    calls
      .where('isCounted', '==', false)
      .where('status', 'in', ['resolved', 'cancelled'])
      .limit(DOCUMENTS_PER_PAGE),
    (callIds) => countClosedCalls(collections, hospital, callIds, now),
  );
  await processPages(
    helpRequests
      .where('isCounted', '==', false)
      .where('status', '==', 'closed')
      .limit(DOCUMENTS_PER_PAGE),
    (requestIds) => countClosedHelpRequests(collections, hospital, requestIds),
  );
  // Last, because reports take the time of a sample as proof that counting works.
  await sampleStaffing(collections, hospital, now);
}

/** Brings every hospital's history and totals up to date. Runs may overlap or stop at any point. */
export async function runTotalsJob({
  database,
  getCurrentTime,
}: Pick<ServerDependencies, 'database' | 'getCurrentTime'>): Promise<void> {
  for (const hospital of await readValidDocuments(getRootCollections(database).hospitals)) {
    try {
      await updateTotals(database, hospital, getCurrentTime());
    } catch (error) {
      logger.error(`The totals job failed for hospital ${hospital.id}`, error);
    }
  }
}
