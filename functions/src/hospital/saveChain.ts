import { compact, isEqual, range, uniq } from 'es-toolkit';
import { getChain } from '../../../domain/chains/chainEditing';
import { applyEdit } from '../../../domain/edits';
import {
  createChainSteps,
  getTargetRoleId,
  type ChainStep,
  type ChainType,
  type StepSettings,
} from '../../../domain/model/chain';
import type { Role } from '../../../domain/model/staff';
import type { HospitalInput } from '../../../domain/requests/hospital';
import { listChanges, logAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { requireDocument } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import type { OptimisticTransaction } from '../core/optimisticTransaction';

function describeStep(step: StepSettings | undefined, roles: Role[]) {
  const targets = step?.targets.map(
    (target) => roles.find((role) => role.id === getTargetRoleId(target))?.name ?? target,
  );
  return {
    afterSeconds: step?.afterSeconds ?? null,
    targets: targets ?? null,
    loud: step?.loud ?? null,
    repeatEverySeconds: step?.repeatEverySeconds ?? null,
  };
}

function listStepChanges(oldSteps: StepSettings[], newSteps: StepSettings[], roles: Role[]) {
  return range(Math.max(oldSteps.length, newSteps.length)).flatMap((index) =>
    listChanges(
      describeStep(oldSteps[index], roles),
      describeStep(newSteps[index], roles),
      index + 1,
    ),
  );
}

/** The commit fails if one of the targeted roles is deleted meanwhile. */
function requireTargetRoles(
  transaction: OptimisticTransaction,
  { collections }: StaffContext,
  steps: StepSettings[],
  roles: Role[],
): void {
  const roleIds = uniq(compact(steps.flatMap((step) => step.targets).map(getTargetRoleId)));
  for (const roleId of roleIds) {
    const reference = collections.roles.doc(roleId);
    const role = roles.find(({ id }) => id === roleId);
    requireDocument(role, reference);
    transaction.requireUnchanged(reference);
  }
}

function writeHospitalChain(
  transaction: OptimisticTransaction,
  { collections, hospitalId }: StaffContext,
  { callType, steps }: { callType: ChainType; steps: StepSettings[] },
  storedSteps: ChainStep[],
): void {
  for (const step of createChainSteps(hospitalId, callType, steps)) {
    transaction.set(collections.chainSteps.doc(step.id), step);
  }
  for (const step of storedSteps.filter(({ order }) => order >= steps.length)) {
    transaction.delete(collections.chainSteps.doc(step.id));
  }
}

/** Open calls keep the chain that they started with. The caller checks who may save. */
export async function saveChain(
  context: StaffContext,
  { departmentId, callType, ...edit }: HospitalInput<'saveChain'>,
): Promise<void> {
  const { collections } = context;

  await runConfigurationTransaction(context, async (transaction) => {
    const [storedSteps, roles, department] = await Promise.all([
      transaction.query(collections.chainSteps.where('callType', '==', callType)),
      transaction.query(collections.roles),
      departmentId === null
        ? null
        : transaction.getRequired(collections.departments.doc(departmentId)),
    ]);
    const hospitalSteps = getChain(storedSteps, callType);
    const oldSteps = department ? department.chains[callType] : hospitalSteps;
    const { steps } = applyEdit({ steps: oldSteps }, edit);
    if (isEqual(steps, oldSteps)) return;
    requireTargetRoles(transaction, context, steps ?? [], roles);

    if (department) {
      const chains = { ...department.chains, [callType]: steps };
      transaction.update(collections.departments.doc(department.id), { chains });
    } else if (steps) {
      writeHospitalChain(transaction, context, { callType, steps }, storedSteps);
    }
    logAction(transaction, context, {
      action: 'chain_updated',
      targetId: callType,
      targetLabel: department?.name ?? callType,
      departmentId,
      changes: listStepChanges(oldSteps ?? hospitalSteps, steps ?? hospitalSteps, roles),
    });
  });
}
