import type { LogAction, LogChange } from '../../../domain/model/logEntry';
import type { Staff } from '../../../domain/model/staff';
import { addLogEntry } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import type { OptimisticTransaction } from '../core/optimisticTransaction';

/** Records what the calling administrator did to the account of `target`. */
export function addStaffLogEntry(
  transaction: OptimisticTransaction,
  context: StaffContext,
  action: LogAction,
  target: Pick<Staff, 'id' | 'displayName'>,
  changes: LogChange[] = [],
): void {
  addLogEntry(transaction, context.collections, {
    action,
    actor: context.staff,
    targetId: target.id,
    targetLabel: target.displayName,
    changes,
    at: context.getCurrentTime(),
  });
}
