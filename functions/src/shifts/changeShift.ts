import type { Staff } from '../../../domain/model/staff';
import { releaseHeldCalls } from '../calls/releaseHeldCalls';
import { readPersonalDevices } from '../calls/staffDirectory';
import { addLogEntry } from '../core/activityLog';
import { getHospitalCollections, type HospitalCollections } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import { runOptimisticTransaction } from '../core/optimisticTransaction';

interface ShiftChange {
  hospitalId: string;
  staffId: string;
  onShift: boolean;
  /** Null for the weekly schedule. */
  actor: Pick<Staff, 'id' | 'displayName'> | null;
}

type ShiftOutcome = 'changed' | 'unchanged' | 'notifications_required';

async function canReceiveAlerts(collections: HospitalCollections, staff: Staff): Promise<boolean> {
  const devices = await readPersonalDevices(collections, [staff]);
  return devices.some((device) => device.notificationsGranted);
}

/** A start needs a device with notification permission. An end releases the person's calls. */
export async function changeShift(
  dependencies: ServerDependencies,
  { hospitalId, staffId, onShift, actor }: ShiftChange,
): Promise<ShiftOutcome> {
  const collections = getHospitalCollections(dependencies.database, hospitalId);
  const reference = collections.staff.doc(staffId);

  const outcome = await runOptimisticTransaction<ShiftOutcome>(
    dependencies.database,
    async (transaction) => {
      const staff = await transaction.getRequired(reference);
      if (staff.onShift === onShift || (onShift && staff.status !== 'active')) return 'unchanged';
      if (onShift && !(await canReceiveAlerts(collections, staff))) return 'notifications_required';
      transaction.update(reference, { onShift });
      addLogEntry(transaction, collections, {
        action: onShift ? 'shift_started' : 'shift_ended',
        actor,
        targetId: staffId,
        targetLabel: staff.displayName,
        at: dependencies.getCurrentTime(),
      });
      return 'changed';
    },
  );
  if (!onShift) await releaseHeldCalls(dependencies, { hospitalId, staffId });
  return outcome;
}
