import { FieldValue, type CollectionReference } from 'firebase-admin/firestore';
import { RequestError } from '../../../domain/errors';
import type { HospitalInput } from '../../../domain/requests/hospital';
import type { StaffContext } from '../core/authorization';
import { getCollection, readQuery, readRequiredDocument } from '../core/collections';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { getShiftCollection } from '../shifts/boundaries';
import { logEdit, runConfigurationTransaction } from './configurationTransaction';
import { requireNoOpenCalls } from './openCalls';
import { removeRoom, ROOMS_PER_TRANSACTION } from './rooms';

interface DepartmentMember {
  id: string;
  departmentIds: string[];
}

async function requireIdleDepartment({ collections }: StaffContext, departmentId: string) {
  await requireNoOpenCalls(collections, 'departmentId', departmentId);
  const [helpRequest] = await readQuery(
    collections.helpRequests
      .where('departmentId', '==', departmentId)
      .where('status', '==', 'open')
      .limit(1),
  );
  if (helpRequest !== undefined) {
    throw new RequestError('has_open_calls', `Help request ${helpRequest.id} is open`);
  }
}

async function removeFromMembers(
  transaction: OptimisticTransaction,
  collection: CollectionReference<DepartmentMember>,
  departmentId: string,
): Promise<void> {
  const query = collection.where('departmentIds', 'array-contains', departmentId);
  for (const { id } of await readQuery(query)) {
    transaction.update(collection.doc(id), { departmentIds: FieldValue.arrayRemove(departmentId) });
  }
}

/** A shared post with no other department is removed, since its board would stay empty for good. */
async function removeFromDevices(
  transaction: OptimisticTransaction,
  context: StaffContext,
  departmentId: string,
): Promise<void> {
  const { devices } = context.collections;
  const query = devices.where('departmentIds', 'array-contains', departmentId);
  for (const device of await readQuery(query)) {
    const reference = devices.doc(device.id);
    if (device.sharedPost && device.departmentIds.length === 1) {
      transaction.delete(reference);
      logEdit(transaction, context, {
        action: 'shared_post_removed',
        targetId: device.id,
        targetLabel: device.name,
        departmentId,
      });
    } else {
      transaction.update(reference, { departmentIds: FieldValue.arrayRemove(departmentId) });
    }
  }
}

/** The department itself goes last, so an interrupted deletion can be repeated. */
export async function deleteDepartment(
  context: StaffContext,
  { departmentId }: HospitalInput<'deleteDepartment'>,
): Promise<void> {
  const { collections } = context;
  const reference = collections.departments.doc(departmentId);
  const roomQuery = collections.rooms.where('departmentId', '==', departmentId);
  const shiftCollection = getShiftCollection(collections);

  const department = await readRequiredDocument(reference);
  const { count: roomCount } = (await roomQuery.count().get()).data();

  for (
    let remaining = roomCount;
    remaining > ROOMS_PER_TRANSACTION;
    remaining -= ROOMS_PER_TRANSACTION
  ) {
    await runConfigurationTransaction(context, async (transaction) => {
      await requireIdleDepartment(context, departmentId);
      const rooms = await transaction.query(roomQuery.limit(ROOMS_PER_TRANSACTION));
      for (const room of rooms) removeRoom(transaction, context, room);
    });
  }

  await runConfigurationTransaction(context, async (transaction) => {
    await transaction.getRequired(reference);
    await requireIdleDepartment(context, departmentId);

    for (const room of await transaction.query(roomQuery)) removeRoom(transaction, context, room);
    const shifts = await readQuery(shiftCollection.where('departmentId', '==', departmentId));
    for (const shift of shifts) transaction.delete(shiftCollection.doc(shift.id));
    for (const collectionName of ['staff', 'invites']) {
      const members = getCollection<DepartmentMember>(collections.hospital, collectionName);
      await removeFromMembers(transaction, members, departmentId);
    }
    await removeFromDevices(transaction, context, departmentId);

    transaction.delete(reference);
    logEdit(transaction, context, {
      action: 'department_deleted',
      targetId: departmentId,
      targetLabel: department.name,
      departmentId,
      changes: [{ field: 'roomCount', position: null, before: roomCount, after: null }],
    });
  });
}
