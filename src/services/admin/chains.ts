import { chainStepSchema, type ChainStep } from '../../../domain/model/chain';
import { defineAdminOperation } from '../firebase/operations';
import { getHospitalPath } from '../firebase/paths';
import type { QuerySpec } from '../firebase/types';

export const saveChain = defineAdminOperation('saveChain');

export function buildChainStepQuery(hospitalId: string): QuerySpec<ChainStep> {
  return { path: getHospitalPath(hospitalId, 'chainSteps'), schema: chainStepSchema };
}
