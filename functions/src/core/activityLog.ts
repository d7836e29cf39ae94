import { isEqual } from 'es-toolkit';
import type { LogAction, LogChange, LogValue } from '../../../domain/model/logEntry';
import type { Staff } from '../../../domain/model/staff';
import type { HospitalCollections } from './collections';
import type { OptimisticTransaction } from './optimisticTransaction';

interface ActorContext {
  collections: HospitalCollections;
  staff: Staff;
  getCurrentTime: () => Date;
}

interface NewLogEntry {
  /** Pass a deterministic id if the same event can be processed twice. */
  id?: string;
  action: LogAction;
  actor: Pick<Staff, 'id' | 'displayName'> | null;
  targetId: string;
  targetLabel: string | null;
  departmentId?: string | null;
  changes?: LogChange[];
  at: Date;
}

/** The entry commits with the action that it records. */
export function addLogEntry(
  transaction: OptimisticTransaction,
  { hospital, logEntries }: HospitalCollections,
  { id = logEntries.doc().id, actor, departmentId = null, changes = [], ...entry }: NewLogEntry,
): void {
  transaction.set(logEntries.doc(id), {
    ...entry,
    id,
    hospitalId: hospital.id,
    actorId: actor?.id ?? null,
    actorName: actor?.displayName ?? null,
    departmentId,
    changes,
  });
}

/** Records what the calling staff member does now. */
export function logAction(
  transaction: OptimisticTransaction,
  { collections, staff, getCurrentTime }: ActorContext,
  entry: Omit<NewLogEntry, 'actor' | 'at'>,
): void {
  addLogEntry(transaction, collections, { ...entry, actor: staff, at: getCurrentTime() });
}

/** Records what the calling staff member does to `account`. */
export function logAccountAction(
  transaction: OptimisticTransaction,
  context: ActorContext,
  action: LogAction,
  account: Pick<Staff, 'id' | 'displayName'>,
  changes: LogChange[] = [],
): void {
  logAction(transaction, context, {
    action,
    targetId: account.id,
    targetLabel: account.displayName,
    changes,
  });
}

/** Lists the fields of `after` whose values differ in `before`. */
export function listChanges<Field extends string>(
  before: Partial<Record<NoInfer<Field>, LogValue>>,
  after: Record<Field, LogValue>,
  position: number | null = null,
): LogChange[] {
  return (Object.keys(after) as Field[])
    .map((field) => ({ field, position, before: before[field] ?? null, after: after[field] }))
    .filter((change) => !isEqual(change.before, change.after));
}
