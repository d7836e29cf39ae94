import { buildCallChain, type ChainSources } from '../../../domain/calls/callChain';
import { getChain } from '../../../domain/chains/chainEditing';
import type { ChainType, StepSettings } from '../../../domain/model/chain';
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

export async function readCallChain(
  collections: HospitalCollections,
  callType: ChainType,
): Promise<StepSettings[]> {
  return buildCallChain(await readChainSources(collections, callType), undefined);
}
