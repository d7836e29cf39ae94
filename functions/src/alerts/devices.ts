import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { RequestError } from '../../../domain/errors';
import { isDeviceOnline, type Device } from '../../../domain/model/device';
import type { Staff } from '../../../domain/model/staff';
import type { callSchemas } from '../../../domain/requests/calls';
import { readPersonalDevices } from '../calls/staffDirectory';
import { requireStaff, type StaffContext } from '../core/authorization';
import { readDocument, type HospitalCollections } from '../core/collections';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { changeShift } from '../shifts/changeShift';
import { buildRecheckFields } from '../shifts/scheduleChanges';
import { deliverAlert, enqueueAlert } from './outbox';

/** Browsers that are closed without signing out would otherwise accumulate. */
export const MAX_DEVICES_PER_MEMBER = 10;

export function requireOwnToken(staff: Staff, token: string): void {
  if (!staff.pushTokens.includes(token)) {
    throw new RequestError('not_found', `Staff member ${staff.id} has no device ${token}`);
  }
}

/** The device's alerts become unreadable with it, and the purge deletes them. */
export async function deletePersonalDevice(
  { devices, staff }: HospitalCollections,
  staffId: string,
  token: string,
): Promise<void> {
  await devices.firestore
    .batch()
    .delete(devices.doc(token))
    .update(staff.doc(staffId), { pushTokens: FieldValue.arrayRemove(token) })
    .commit();
}

async function deleteExcessDevices({ collections, staff }: StaffContext): Promise<void> {
  if (staff.pushTokens.length < MAX_DEVICES_PER_MEMBER) return;
  const devices = await readPersonalDevices(collections, [staff]);
  const excessDevices = devices
    .sort((first, second) => second.lastSeen.getTime() - first.lastSeen.getTime())
    .slice(MAX_DEVICES_PER_MEMBER - 1);
  await Promise.all(excessDevices.map(({ id }) => deletePersonalDevice(collections, staff.id, id)));
}

async function saveDevice(
  { collections, database, staff, getCurrentTime }: StaffContext,
  device: Omit<Device, 'ownerDepartmentIds'>,
) {
  // A scheduled start may be waiting for the person's first device.
  const scheduleChanges =
    staff.pushTokens.length === 0 && buildRecheckFields(staff, getCurrentTime());
  await database
    .batch()
    .set(collections.devices.doc(device.id), { ...device, ownerDepartmentIds: staff.departmentIds })
    .update(collections.staff.doc(staff.id), {
      ...scheduleChanges,
      pushTokens: FieldValue.arrayUnion(device.id),
    })
    .commit();
}

export async function registerDevice(
  requestContext: RequestContext,
  { previousToken, ...capabilities }: z.output<typeof callSchemas.registerDevice>,
): Promise<{ token: string }> {
  const context = await requireStaff(requestContext);
  const { collections, hospitalId, staff } = context;
  const now = context.getCurrentTime();
  const previousDevice =
    previousToken === null ? undefined : await readDocument(collections.devices.doc(previousToken));

  if (previousDevice?.staffId === staff.id) {
    await saveDevice(context, { ...previousDevice, ...capabilities, lastSeen: now });
    return { token: previousDevice.id };
  }
  await deleteExcessDevices(context);
  const token = await context.createPushSender(hospitalId).register(staff.id);
  await saveDevice(context, {
    ...capabilities,
    id: token,
    hospitalId,
    staffId: staff.id,
    sharedPost: false,
    name: null,
    departmentIds: [],
    grantedDepartmentIds: [],
    createdByStaffId: null,
    lastSeen: now,
    createdAt: now,
  });
  return { token };
}

/** Without another online device, the person's shift ends and their calls are released. */
export async function unregisterDevice(
  requestContext: RequestContext,
  { token }: { token: string },
): Promise<void> {
  const context = await requireStaff(requestContext, { isAllowedDuringSuspension: true });
  const { collections, hospitalId, staff } = context;
  const device = await readDocument(collections.devices.doc(token));
  if (device !== undefined && device.staffId !== staff.id) {
    throw new RequestError(
      'forbidden',
      `Device ${token} does not belong to staff member ${staff.id}`,
    );
  }
  await deletePersonalDevice(collections, staff.id, token);
  const remainingDevices = await readPersonalDevices(collections, [staff]);
  const now = context.getCurrentTime();
  if (remainingDevices.some((remainingDevice) => isDeviceOnline(remainingDevice, now))) return;
  await changeShift(context, { hospitalId, staffId: staff.id }, () => ({
    departmentIds: null,
    actor: staff,
  }));
}

/** Takes the same path as a real alert. */
export async function sendTestAlert(
  requestContext: RequestContext,
  { token }: { token: string },
): Promise<void> {
  const context = await requireStaff(requestContext);
  const { hospitalId, staff } = context;
  requireOwnToken(staff, token);
  await enforceRateLimit(context, RATE_LIMITS.testAlert, staff.id);
  const pendingSend = await runOptimisticTransaction(context.database, (transaction) =>
    enqueueAlert(transaction, context, {
      hospitalId,
      departmentId: null,
      recipients: [{ pushTokens: [token], lang: staff.lang }],
      payload: {
        alertId: `test_${randomUUID()}`,
        kind: 'test',
        callId: null,
        helpRequestId: null,
        type: 'regular',
        loud: false,
        roomLabel: null,
      },
    }),
  );
  await deliverAlert(context, pendingSend);
}
