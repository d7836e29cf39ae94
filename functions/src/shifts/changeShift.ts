import type { Staff } from '../../../domain/model/staff';
import { deliverAlerts } from '../alerts/outbox';
import { releaseHeldCalls } from '../calls/releaseHeldCalls';
import { readPersonalDevices } from '../calls/staffDirectory';
import { addLogEntry } from '../core/activityLog';
import { getHospitalCollections } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';

interface ShiftChange {
  hospitalId: string;
  staffId: string;
  onShift: boolean;
  /** Null for the weekly schedule. */
  actor: Pick<Staff, 'id' | 'displayName'> | null;
}

type ShiftOutcome = 'changed' | 'unchanged' | 'notifications_required';

/** A start needs a device with notification permission. Read `staff` in `transaction`. */
export async function writeShiftChange(
  transaction: OptimisticTransaction,
  { database, getCurrentTime }: ServerDependencies,
  staff: Staff,
  { onShift, actor }: Pick<ShiftChange, 'onShift' | 'actor'>,
): Promise<ShiftOutcome> {
  const collections = getHospitalCollections(database, staff.hospitalId);
  if (staff.onShift === onShift || (onShift && staff.status !== 'active')) return 'unchanged';
  if (onShift) {
    const devices = await readPersonalDevices(collections, [staff]);
    if (!devices.some((device) => device.notificationsGranted)) return 'notifications_required';
  }
  transaction.update(collections.staff.doc(staff.id), { onShift });
  addLogEntry(transaction, collections, {
    action: onShift ? 'shift_started' : 'shift_ended',
    actor,
    targetId: staff.id,
    targetLabel: staff.displayName,
    at: getCurrentTime(),
  });
  return 'changed';
}

/** An end releases the person's calls. */
export async function changeShift(
  dependencies: ServerDependencies,
  { hospitalId, staffId, ...change }: ShiftChange,
): Promise<ShiftOutcome> {
  const reference = getHospitalCollections(dependencies.database, hospitalId).staff.doc(staffId);
  const result = await runOptimisticTransaction(dependencies.database, async (transaction) => {
    const staff = await transaction.getRequired(reference);
    return {
      outcome: await writeShiftChange(transaction, dependencies, staff, change),
      pendingSends: change.onShift ? [] : await releaseHeldCalls(transaction, dependencies, staff),
    };
  });
  await deliverAlerts(dependencies, result.pendingSends);
  return result.outcome;
}
