import { intersection } from 'es-toolkit';
import type { z } from 'zod';
import { RequestError } from '../../../domain/errors';
import type { Staff } from '../../../domain/model/staff';
import type { callSchemas } from '../../../domain/requests/calls';
import { isOnShiftIn, subtractShiftDepartments } from '../../../domain/shifts/shiftStatus';
import type { NewAlert } from '../alerts/outbox';
import { requireActingStaff, requireDepartmentManager, requireStaff } from '../core/authorization';
import { readRequiredDocument } from '../core/collections';
import type { RequestContext } from '../core/operations';
import { changeShift, hasNotifiableDevice } from './changeShift';

export async function setShift(
  requestContext: RequestContext,
  { onShift, departmentIds }: z.output<typeof callSchemas.setShift>,
): Promise<void> {
  const context = await requireStaff(requestContext);
  const { hospitalId, collections, staff: actor } = context;
  if (onShift && !(await hasNotifiableDevice(collections, actor))) {
    throw new RequestError(
      'notifications_required',
      `Staff member ${actor.id} has no device with notification permission`,
    );
  }
  await changeShift(context, { hospitalId, staffId: actor.id }, (staff) => {
    const ownIds = intersection(staff.departmentIds, departmentIds ?? staff.departmentIds);
    if (onShift && (staff.status !== 'active' || ownIds.length < (departmentIds?.length ?? 0))) {
      throw new RequestError(
        'forbidden',
        `Staff member ${staff.id} is not active in departmentIds`,
      );
    }
    const staffChanges = { shiftSwitchedAt: context.getCurrentTime() };
    return { departmentIds: onShift ? ownIds : null, actor, staffChanges };
  });
}

function buildShiftEndAlert(staff: Staff, endedAt: Date): NewAlert {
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

/** Notifies a person whom someone else takes off shift, since calls stop ringing their devices. */
export async function endStaffShift(
  requestContext: RequestContext,
  { staffId, departmentId }: z.output<typeof callSchemas.endStaffShift>,
): Promise<void> {
  const context = await requireActingStaff(requestContext);
  const { hospitalId, collections, staff: actor } = context;
  requireDepartmentManager(context, departmentId);
  const target = await readRequiredDocument(collections.staff.doc(staffId));
  if (!isOnShiftIn(target, departmentId)) return;
  await changeShift(context, { hospitalId, staffId }, (staff) => {
    const now = context.getCurrentTime();
    const departmentIds = subtractShiftDepartments(staff, [departmentId]);
    const shouldNotify = staff.onShift && departmentIds === null && staff.id !== actor.id;
    return {
      departmentIds,
      actor,
      staffChanges: { shiftSwitchedAt: now },
      alert: shouldNotify ? buildShiftEndAlert(staff, now) : undefined,
    };
  });
}
