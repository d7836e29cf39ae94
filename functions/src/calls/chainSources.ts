import type { ChainSources } from '../../../domain/calls/callChain';
import { getChain } from '../../../domain/chains/chainEditing';
import type { ChainType } from '../../../domain/model/chain';
import {
  readQuery,
  readValidDocuments,
  reportInvalidDocument,
  type HospitalCollections,
} from '../core/collections';

export async function readChainSources(
  { chainSteps, roles }: HospitalCollections,
  callType: ChainType,
): Promise<ChainSources> {
  const [steps, emergencyRoles] = await Promise.all([
    // One invalid step selects the default chain, because a partial chain could omit the nurses.
    readQuery(chainSteps.where('callType', '==', callType)).catch(reportInvalidDocument),
    callType === 'emergency'
      ? readValidDocuments(roles.where('receivesEmergency', '==', true))
      : [],
  ]);
  return {
    callType,
    hospitalSteps: getChain(steps ?? [], callType),
    emergencyRoleIds: emergencyRoles.map((role) => role.id),
  };
}
