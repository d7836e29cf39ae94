import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { getChain } from '../../../domain/chains/chainEditing';
import {
  CHAIN_TYPES,
  type ChainStep,
  type ChainType,
  type StepSettings,
} from '../../../domain/model/chain';
import { saveChain } from '../../services/admin/chains';

interface Draft {
  steps: StepSettings[];
  /** Set by a save. `steps` override this snapshot until the listener delivers a newer one. */
  staleSnapshot: ChainStep[] | null;
}

/** Unsaved edits of both chains. A chain without a draft follows the server. */
export function useChainDrafts(savedSteps: ChainStep[]) {
  const [drafts, setDrafts] = useState<Partial<Record<ChainType, Draft>>>({});

  function getSteps(callType: ChainType): StepSettings[] {
    const draft = drafts[callType];
    const isCurrent = draft && (draft.staleSnapshot === null || draft.staleSnapshot === savedSteps);
    return isCurrent ? draft.steps : getChain(savedSteps, callType);
  }

  function setSteps(callType: ChainType, steps: StepSettings[]) {
    setDrafts((current) => ({ ...current, [callType]: { steps, staleSnapshot: null } }));
  }

  const changedTypes = CHAIN_TYPES.filter(
    (callType) =>
      drafts[callType]?.staleSnapshot === null &&
      !isEqual(getSteps(callType), getChain(savedSteps, callType)),
  );

  async function saveDrafts() {
    for (const callType of changedTypes) {
      const steps = getSteps(callType);
      await saveChain({ callType, steps });
      // An edit made during the request stays a draft.
      setDrafts((current) =>
        current[callType]?.steps === steps
          ? { ...current, [callType]: { steps, staleSnapshot: savedSteps } }
          : current,
      );
    }
  }

  return { getSteps, setSteps, hasChanges: changedTypes.length > 0, saveDrafts };
}
