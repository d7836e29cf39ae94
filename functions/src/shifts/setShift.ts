import { intersection } from 'es-toolkit';
import type { z } from 'zod';
import { RequestError } from '../../../domain/errors';
import type { callSchemas } from '../../../domain/requests/calls';
import { isOnShiftIn, subtractShiftDepartments } from '../../../domain/shifts/shiftStatus';
import { requireActingStaff, requireDepartmentManager, requireStaff } from '../core/authorization';
import { readRequiredDocument } from '../core/collections';
import type { RequestContext } from '../core/operations';
import { buildShiftEndAlert, changeShift, hasNotifiableDevice } from './changeShift';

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
    const change = { departmentIds: subtractShiftDepartments(staff, [departmentId]), actor };
    return {
      ...change,
      staffChanges: { shiftSwitchedAt: now },
      alert: buildShiftEndAlert(staff, change, now),
    };
  });
}
