import { careTeamSchemas, type CareTeamResults } from '../../../domain/requests/careTeams';
import { defineOperations } from '../core/operations';
import { endBreak, startBreak } from './breaks';
import { previewChain } from './previewChain';
import { applyChainPreset, setReasonRole } from './routingSettings';
import { saveAssignments } from './saveAssignments';

export const careTeamOperations = defineOperations<typeof careTeamSchemas, CareTeamResults>(
  careTeamSchemas,
  { saveAssignments, applyChainPreset, setReasonRole, previewChain, startBreak, endBreak },
);
