import type { z } from 'zod';
import { RequestError } from '../../../domain/errors';
import type { Staff } from '../../../domain/model/staff';
import type { BedsideResults, bedsideSchemas } from '../../../domain/requests/bedside';
import { authenticateStaff } from '../accounts/authentication';
import { readActiveDocument, runWithRoomCode } from '../calls/rooms';
import { logAction } from '../core/activityLog';
import { requireAdmin, requireStaff } from '../core/authorization';
import { readRequiredDocument } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import {
  copyRoomFields,
  getBedsideDevices,
  removeBedsideDevice,
  removeRoomDevice,
} from './deviceDocuments';
import { createPatientSessionId, getBedsideGrants, requireBedsideDevice } from './grants';

type BedsideInput<Name extends keyof typeof bedsideSchemas> = z.output<
  (typeof bedsideSchemas)[Name]
>;

function requireDepartmentStaff(staff: Staff, departmentId: string): void {
  if (staff.isAdmin || staff.departmentIds.includes(departmentId)) return;
  throw new RequestError('not_bedside_staff', `${staff.id} is outside department ${departmentId}`);
}

/** A repeat replaces the device of the first attempt, so it needs no idempotency key. */
export async function createBedsideDevice(
  requestContext: RequestContext,
  { roomCode, platform }: BedsideInput<'createBedsideDevice'>,
): Promise<BedsideResults['createBedsideDevice']> {
  const context = await requireStaff(requestContext);
  const { staff, hospitalId, collections } = context;
  const { roomId, hospitalId: roomHospitalId } = await runWithRoomCode(
    context,
    roomCode,
    (entry) => entry,
  );
  if (roomHospitalId !== hospitalId) {
    throw new RequestError('not_bedside_staff', `Room ${roomId} belongs to another hospital`);
  }
  const reference = getBedsideDevices(collections).doc();
  const { id } = reference;
  // Without the `hospitalId` claim, no check takes the device for a member of the hospital. The
  // token is signed first, so that a signing failure replaces no device.
  const customToken = await context.auth.createCustomToken(id, { bedsideHospitalId: hospitalId });

  await runConfigurationTransaction(context, async (transaction) => {
    const room = await readActiveDocument(collections.rooms.doc(roomId));
    requireDepartmentStaff(staff, room.departmentId);
    await removeRoomDevice(transaction, context, roomId);
    const now = context.getCurrentTime();
    transaction.create(reference, {
      ...copyRoomFields(room),
      id,
      hospitalId,
      platform,
      createdByStaffId: staff.id,
      createdByName: staff.displayName,
      battery: null,
      lastSeen: now,
      createdAt: now,
    });
    transaction.create(getBedsideGrants(collections).doc(id), {
      id,
      roomId,
      patientSessionId: createPatientSessionId(),
      callId: null,
    });
    logAction(transaction, context, {
      action: 'bedside_device_created',
      targetId: id,
      targetLabel: room.label,
      departmentId: room.departmentId,
    });
  });
  return { deviceId: id, customToken };
}

export async function leaveBedsideMode(
  context: RequestContext,
  { login, password }: BedsideInput<'leaveBedsideMode'>,
): Promise<void> {
  const { hospitalId, collections, grant } = await requireBedsideDevice(context);
  const staff = await authenticateStaff(context, hospitalId, login, password);
  const device = await readRequiredDocument(getBedsideDevices(collections).doc(grant.id));
  requireDepartmentStaff(staff, device.departmentId);
  await runOptimisticTransaction(context.database, (transaction) =>
    removeBedsideDevice(transaction, { ...context, collections, staff }, device),
  );
}

export async function revokeBedsideDevice(
  requestContext: RequestContext,
  { deviceId }: BedsideInput<'revokeBedsideDevice'>,
): Promise<void> {
  const context = await requireAdmin(requestContext);
  const reference = getBedsideDevices(context.collections).doc(deviceId);
  await runConfigurationTransaction(context, async (transaction) =>
    removeBedsideDevice(transaction, context, await readRequiredDocument(reference)),
  );
}
