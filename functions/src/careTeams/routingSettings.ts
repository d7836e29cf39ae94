import { omit } from 'es-toolkit';
import { applyEdit } from '../../../domain/edits';
import { PRESET_CHAINS } from '../../../domain/model/chain';
import type { CareTeamInput } from '../../../domain/requests/careTeams';
import { listChanges, logAction } from '../core/activityLog';
import { requireActingStaff, requireDepartmentManager } from '../core/authorization';
import { readDocument } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import type { RequestContext } from '../core/operations';
import { saveChain } from '../hospital/saveChain';

export async function applyChainPreset(
  requestContext: RequestContext,
  { departmentId, preset, expected }: CareTeamInput<'applyChainPreset'>,
): Promise<void> {
  const context = await requireActingStaff(requestContext);
  requireDepartmentManager(context, departmentId);
  const steps = PRESET_CHAINS[preset];
  await saveChain(context, { departmentId, callType: 'regular', steps, expected });
}

export async function setReasonRole(
  requestContext: RequestContext,
  { departmentId, reasonKey, ...edit }: CareTeamInput<'setReasonRole'>,
): Promise<void> {
  const context = await requireActingStaff(requestContext);
  requireDepartmentManager(context, departmentId);
  const { departments, roles } = context.collections;

  await runConfigurationTransaction(context, async (transaction) => {
    const { name, reasonRoleIds } = await transaction.getRequired(departments.doc(departmentId));
    const previousRoleId = reasonRoleIds[reasonKey] ?? null;
    const { roleId } = applyEdit({ roleId: previousRoleId }, edit);
    if (previousRoleId === roleId) return;
    const previousRole = previousRoleId ? await readDocument(roles.doc(previousRoleId)) : undefined;
    const role = roleId ? await transaction.getRequired(roles.doc(roleId)) : undefined;

    transaction.update(departments.doc(departmentId), {
      reasonRoleIds: { ...omit(reasonRoleIds, [reasonKey]), ...(role && { [reasonKey]: role.id }) },
    });
    logAction(transaction, context, {
      action: 'reason_role_updated',
      targetId: reasonKey,
      targetLabel: name,
      departmentId,
      changes: listChanges(
        { targets: previousRole?.name ?? null },
        { targets: role?.name ?? null },
      ),
    });
  });
}
