import { careTeamSchemas, type CareTeamResults } from '../../../domain/requests/careTeams';
import { defineOperations } from '../core/operations';
import { assignRooms, saveAssignments } from './assignRooms';
import { endBreak, startBreak } from './breaks';
import { previewChain } from './previewChain';
import { applyChainPreset, setReasonRole } from './routingSettings';

export const careTeamOperations = defineOperations<typeof careTeamSchemas, CareTeamResults>(
  careTeamSchemas,
  {
    assignRooms,
    saveAssignments,
    applyChainPreset,
    setReasonRole,
    previewChain,
    startBreak,
    endBreak,
  },
);
