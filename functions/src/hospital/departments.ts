import { applyEdit } from '../../../domain/edits';
import { RequestError } from '../../../domain/errors';
import { INITIAL_DEPARTMENT_FIELDS, type Department } from '../../../domain/model/hospital';
import type { HospitalInput, HospitalResults } from '../../../domain/requests/hospital';
import { getLabelKey } from '../../../domain/rooms/labels';
import { listChanges, logAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { readQuery } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import { getIdempotentReference } from '../core/idempotentReference';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { requireDialablePhone } from '../core/stationPhones';

async function requireUnusedName(
  { collections }: StaffContext,
  name: string,
  ownId: string | null,
): Promise<void> {
  const departments = await readQuery(collections.departments);
  const duplicate = departments.find(
    (department) => department.id !== ownId && getLabelKey(department.name) === getLabelKey(name),
  );
  if (duplicate !== undefined) {
    throw new RequestError('department_name_taken', `Department ${duplicate.id} has that name`);
  }
}

export function addDepartment(
  transaction: OptimisticTransaction,
  context: StaffContext,
  fields: Pick<Department, 'name' | 'stationPhone'>,
  reference = context.collections.departments.doc(),
): Department {
  const department = {
    ...fields,
    id: reference.id,
    hospitalId: context.hospitalId,
    ...INITIAL_DEPARTMENT_FIELDS,
  };
  transaction.create(reference, department);
  logAction(transaction, context, {
    action: 'department_created',
    targetId: department.id,
    targetLabel: department.name,
    departmentId: department.id,
    changes: listChanges({}, fields),
  });
  return department;
}

export function createDepartment(
  context: StaffContext,
  { name, stationPhone, idempotencyKey }: HospitalInput<'createDepartment'>,
): Promise<HospitalResults['createDepartment']> {
  requireDialablePhone(stationPhone);
  const reference = getIdempotentReference(
    context.collections.departments,
    context,
    idempotencyKey,
  );
  return runConfigurationTransaction(context, async (transaction) => {
    if ((await transaction.get(reference)) === undefined) {
      await requireUnusedName(context, name, null);
      addDepartment(transaction, context, { name, stationPhone: stationPhone || null }, reference);
    }
    return { departmentId: reference.id };
  });
}

export async function updateDepartment(
  context: StaffContext,
  { departmentId, ...edit }: HospitalInput<'updateDepartment'>,
): Promise<void> {
  const reference = context.collections.departments.doc(departmentId);
  requireDialablePhone(edit.stationPhone ?? '');

  await runConfigurationTransaction(context, async (transaction) => {
    const department = await transaction.getRequired(reference);
    const { name, stationPhone, active } = department;
    const edited = applyEdit({ name, stationPhone: stationPhone ?? '', active }, edit);
    const fields = { ...edited, stationPhone: edited.stationPhone || null };
    const changes = listChanges(department, fields);
    if (changes.length === 0) return;
    if (fields.name !== name) await requireUnusedName(context, fields.name, departmentId);

    transaction.update(reference, fields);
    logAction(transaction, context, {
      action: 'department_updated',
      targetId: departmentId,
      targetLabel: fields.name,
      departmentId,
      changes,
    });
  });
}
