import { buildCallChain } from '../../../domain/calls/chainProgress';
import type { ChainType, StepSettings } from '../../../domain/model/chain';
import { readQuery, type HospitalCollections } from '../core/collections';

export async function readCallChain(
  { chainSteps, roles }: HospitalCollections,
  callType: ChainType,
): Promise<StepSettings[]> {
  const [steps, emergencyRoles] = await Promise.all([
    readQuery(chainSteps.where('callType', '==', callType)),
    callType === 'emergency' ? readQuery(roles.where('receivesEmergency', '==', true)) : [],
  ]);
  const emergencyRoleIds = emergencyRoles.map((role) => role.id);
  return buildCallChain(callType, steps, emergencyRoleIds);
}
