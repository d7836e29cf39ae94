import { bedsideDeviceSchema, type BedsideDevice } from '../../../domain/model/bedsideDevice';
import type { Room } from '../../../domain/model/hospital';
import { logAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { getCollection, readQuery, type HospitalCollections } from '../core/collections';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { getBedsideGrants } from './grants';

type RoomFields = Pick<Room, 'id' | 'label' | 'departmentId' | 'active'>;

export function getBedsideDevices({ hospital }: HospitalCollections) {
  return getCollection(hospital, 'bedsideDevices', bedsideDeviceSchema);
}

export function copyRoomFields({ id, label, departmentId, active }: RoomFields) {
  return { roomId: id, roomLabel: label, departmentId, isRoomActive: active };
}

/** The device's ID token grants nothing after the commit. Its open call stays open. */
export function removeBedsideDevice(
  transaction: OptimisticTransaction,
  context: Pick<StaffContext, 'collections' | 'staff' | 'getCurrentTime'>,
  { id, roomLabel, departmentId }: BedsideDevice,
): void {
  transaction.delete(getBedsideDevices(context.collections).doc(id));
  transaction.delete(getBedsideGrants(context.collections).doc(id));
  logAction(transaction, context, {
    action: 'bedside_device_removed',
    targetId: id,
    targetLabel: roomLabel,
    departmentId,
  });
}

// The functions below belong in a configuration transaction, as a device is created in one. They
// read outside it, so that a heartbeat cannot fail the commit.

export async function removeRoomDevice(
  transaction: OptimisticTransaction,
  context: StaffContext,
  roomId: string,
): Promise<void> {
  const query = getBedsideDevices(context.collections).where('roomId', '==', roomId);
  for (const device of await readQuery(query)) removeBedsideDevice(transaction, context, device);
}

export async function removeDepartmentDevices(
  transaction: OptimisticTransaction,
  context: StaffContext,
  departmentId: string,
): Promise<void> {
  const query = getBedsideDevices(context.collections).where('departmentId', '==', departmentId);
  for (const device of await readQuery(query)) removeBedsideDevice(transaction, context, device);
}

export async function updateRoomDevice(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  room: RoomFields,
): Promise<void> {
  const devices = getBedsideDevices(collections);
  for (const { id } of await readQuery(devices.where('roomId', '==', room.id))) {
    transaction.update(devices.doc(id), copyRoomFields(room));
  }
}
