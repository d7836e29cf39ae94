import { buildCallChain } from '../../../domain/calls/chainProgress';
import type { ChainType, StepSettings } from '../../../domain/model/chain';
import {
  readQuery,
  readValidDocuments,
  reportInvalidDocument,
  type HospitalCollections,
} from '../core/collections';

export async function readCallChain(
  { chainSteps, roles }: HospitalCollections,
  callType: ChainType,
): Promise<StepSettings[]> {
  const [steps, emergencyRoles] = await Promise.all([
    // One invalid step selects the default chain, because a partial chain could omit the nurses.
    readQuery(chainSteps.where('callType', '==', callType)).catch(reportInvalidDocument),
    callType === 'emergency'
      ? readValidDocuments(roles.where('receivesEmergency', '==', true))
      : [],
  ]);
  const emergencyRoleIds = emergencyRoles.map((role) => role.id);
  return buildCallChain(callType, steps ?? [], emergencyRoleIds);
}
