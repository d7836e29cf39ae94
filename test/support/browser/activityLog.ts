import { chunk } from 'es-toolkit';
import type { LogEntry } from '../../../domain/model/logEntry';
import { buildLogEntry } from '../documents';
import type { TestHospital } from '../TestHospital';

export const LOG_PATH = '/admin/log';

export async function addLogEntries(hospital: TestHospital, entries: Partial<LogEntry>[]) {
  const { logEntries } = hospital.collections;
  const defaults = { hospitalId: hospital.id, departmentId: hospital.department.id };
  for (const batchEntries of chunk(entries, 500)) {
    const batch = logEntries.firestore.batch();
    for (const overrides of batchEntries) {
      const reference = logEntries.doc();
      batch.set(reference, buildLogEntry({ ...defaults, id: reference.id, ...overrides }));
    }
    await batch.commit();
  }
}
