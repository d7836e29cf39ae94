import { RequestError } from '../../../domain/errors';
import { INITIAL_DEPARTMENT_FIELDS, type Department } from '../../../domain/model/hospital';
import type { HospitalInput, HospitalResults } from '../../../domain/requests/hospital';
import { getLabelKey } from '../../../domain/rooms/labels';
import { listChanges, logAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { readQuery } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import type { OptimisticTransaction } from '../core/optimisticTransaction';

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
): Department {
  const reference = context.collections.departments.doc();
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
  { name, stationPhone }: HospitalInput<'createDepartment'>,
): Promise<HospitalResults['createDepartment']> {
  return runConfigurationTransaction(context, async (transaction) => {
    await requireUnusedName(context, name, null);
    const { id } = addDepartment(transaction, context, {
      name,
      stationPhone: stationPhone || null,
    });
    return { departmentId: id };
  });
}

export async function updateDepartment(
  context: StaffContext,
  { departmentId, name, stationPhone, active }: HospitalInput<'updateDepartment'>,
): Promise<void> {
  const reference = context.collections.departments.doc(departmentId);
  const fields = { name, stationPhone: stationPhone || null, active };

  await runConfigurationTransaction(context, async (transaction) => {
    const changes = listChanges(await transaction.getRequired(reference), fields);
    if (changes.length === 0) return;
    await requireUnusedName(context, name, departmentId);

    transaction.update(reference, fields);
    logAction(transaction, context, {
      action: 'department_updated',
      targetId: departmentId,
      targetLabel: name,
      departmentId,
      changes,
    });
  });
}
