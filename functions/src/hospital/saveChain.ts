import { range } from 'es-toolkit';
import { createChainSteps, getTargetRoleId, type StepSettings } from '../../../domain/model/chain';
import type { Role } from '../../../domain/model/staff';
import type { HospitalInput } from '../../../domain/requests/hospital';
import { listChanges, logAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { requireDocument } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';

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

/** Open calls keep the chain that they started with. */
export async function saveChain(
  context: StaffContext,
  { callType, steps }: HospitalInput<'saveChain'>,
): Promise<void> {
  const { chainSteps, roles: roleCollection } = context.collections;
  const targetRoleIds = new Set(steps.flatMap((step) => step.targets).map(getTargetRoleId));

  await runConfigurationTransaction(context, async (transaction) => {
    const [oldSteps, roles] = await Promise.all([
      transaction.query(chainSteps.where('callType', '==', callType)),
      transaction.query(roleCollection),
    ]);
    for (const roleId of targetRoleIds) {
      if (roleId === null) continue;
      const reference = roleCollection.doc(roleId);
      requireDocument(
        roles.find((role) => role.id === roleId),
        reference,
      );
      transaction.requireUnchanged(reference);
    }

    const changes = range(Math.max(oldSteps.length, steps.length)).flatMap((order) => {
      const oldStep = oldSteps.find((step) => step.order === order);
      return listChanges(
        describeStep(oldStep, roles),
        describeStep(steps[order], roles),
        order + 1,
      );
    });
    if (changes.length === 0) return;

    for (const step of createChainSteps(context.hospitalId, callType, steps)) {
      transaction.set(chainSteps.doc(step.id), step);
    }
    for (const step of oldSteps.filter(({ order }) => order >= steps.length)) {
      transaction.delete(chainSteps.doc(step.id));
    }
    logAction(transaction, context, {
      action: 'chain_updated',
      targetId: callType,
      targetLabel: callType,
      changes,
    });
  });
}
