import { difference } from 'es-toolkit';
import type { Staff } from '../../../domain/model/staff';
import { buildShiftFields, listShiftDepartmentIds } from '../../../domain/shifts/shiftStatus';
import { deliverAlerts, enqueueAlert, type NewAlert, type PendingSend } from '../alerts/outbox';
import { releaseHeldCalls } from '../calls/releaseHeldCalls';
import { readPersonalDevices } from '../calls/staffDirectory';
import { addLogEntry } from '../core/activityLog';
import { getHospitalCollections, type HospitalCollections } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';

interface ShiftChange {
  /** Where the person is on shift afterwards. Null means off shift. */
  departmentIds: string[] | null;
  /** Null for the schedule. */
  actor: Pick<Staff, 'id' | 'displayName'> | null;
  /** Further fields for the single write of the staff document. */
  staffChanges?: Partial<Staff>;
}

/** Going on shift requires this. */
export async function hasNotifiableDevice(
  collections: HospitalCollections,
  staff: Staff,
): Promise<boolean> {
  const devices = await readPersonalDevices(collections, [staff]);
  return devices.some((device) => device.notificationsGranted);
}

/** For a person whom someone else takes off shift, since calls stop ringing their devices. */
export function buildShiftEndAlert(
  staff: Staff,
  { departmentIds, actor }: ShiftChange,
  endedAt: Date,
): NewAlert | undefined {
  if (!staff.onShift || departmentIds !== null || staff.id === actor?.id) return undefined;
  return {
    hospitalId: staff.hospitalId,
    departmentId: null,
    recipients: [staff],
    payload: {
      alertId: `shift_end_${staff.id}_${endedAt.getTime()}`,
      kind: 'shift_end',
      callId: null,
      helpRequestId: null,
      type: 'regular',
      loud: false,
      roomLabel: null,
    },
  };
}

/** Logs one entry per department. */
export function logShiftChange(
  transaction: OptimisticTransaction,
  dependencies: ServerDependencies,
  staff: Staff,
  { departmentIds, actor }: ShiftChange,
): void {
  const collections = getHospitalCollections(dependencies.database, staff.hospitalId);
  const onShift = departmentIds !== null;
  const logChange = (action: 'shift_started' | 'shift_ended', changedIds: string[]) => {
    const hasSwitched = staff.onShift !== onShift && onShift === (action === 'shift_started');
    // The shift of a person without departments still has one entry.
    for (const departmentId of changedIds.length === 0 && hasSwitched ? [null] : changedIds) {
      addLogEntry(transaction, collections, {
        action,
        actor,
        targetId: staff.id,
        targetLabel: staff.displayName,
        departmentId,
        at: dependencies.getCurrentTime(),
      });
    }
  };
  const previousIds = listShiftDepartmentIds(staff);
  logChange('shift_ended', difference(previousIds, departmentIds ?? []));
  logChange('shift_started', difference(departmentIds ?? [], previousIds));
}

/** Read `staff` in `transaction`. */
export async function writeShiftChange(
  transaction: OptimisticTransaction,
  dependencies: ServerDependencies,
  staff: Staff,
  { departmentIds, actor, staffChanges }: ShiftChange,
): Promise<PendingSend[]> {
  const collections = getHospitalCollections(dependencies.database, staff.hospitalId);
  const fields = buildShiftFields(staff, departmentIds, dependencies.getCurrentTime());
  const isFirstEnd = staff.onShift && !fields.onShift && staff.offShiftPrompt === 'unasked';
  transaction.update(collections.staff.doc(staff.id), {
    ...staffChanges,
    ...fields,
    ...(isFirstEnd && { offShiftPrompt: 'due' as const }),
  });
  logShiftChange(transaction, dependencies, staff, { departmentIds, actor });

  if (departmentIds === null) return releaseHeldCalls(transaction, dependencies, staff);
  const endedIds = difference(listShiftDepartmentIds(staff), departmentIds);
  return endedIds.length > 0 ? releaseHeldCalls(transaction, dependencies, staff, endedIds) : [];
}

/**
 * `decideChange` gets the current staff document, and runs again after a conflict. Its `alert` is
 * committed with the change.
 */
export async function changeShift(
  dependencies: ServerDependencies,
  { hospitalId, staffId }: { hospitalId: string; staffId: string },
  decideChange: (staff: Staff) => ShiftChange & { alert?: NewAlert },
): Promise<void> {
  const reference = getHospitalCollections(dependencies.database, hospitalId).staff.doc(staffId);
  const pendingSends = await runOptimisticTransaction(
    dependencies.database,
    async (transaction) => {
      const staff = await transaction.getRequired(reference);
      const { alert, ...change } = decideChange(staff);
      const callSends = await writeShiftChange(transaction, dependencies, staff, change);
      return alert ? [...callSends, enqueueAlert(transaction, dependencies, alert)] : callSends;
    },
  );
  await deliverAlerts(dependencies, pendingSends);
}
