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
  /** After a save: the snapshot that the draft stands in for until a newer one arrives. */
  savedOver: ChainStep[] | null;
}

/** Unsaved edits of both chains. A chain without a draft follows the server. */
export function useChainDrafts(savedSteps: ChainStep[]) {
  const [drafts, setDrafts] = useState<Partial<Record<ChainType, Draft>>>({});

  function getSteps(callType: ChainType): StepSettings[] {
    const draft = drafts[callType];
    const isCurrent = draft && (draft.savedOver === null || draft.savedOver === savedSteps);
    return isCurrent ? draft.steps : getChain(savedSteps, callType);
  }

  function setSteps(callType: ChainType, steps: StepSettings[]) {
    setDrafts((current) => ({ ...current, [callType]: { steps, savedOver: null } }));
  }

  const changedTypes = CHAIN_TYPES.filter(
    (callType) =>
      drafts[callType]?.savedOver === null &&
      !isEqual(getSteps(callType), getChain(savedSteps, callType)),
  );

  async function save() {
    for (const callType of changedTypes) {
      const steps = getSteps(callType);
      await saveChain({ callType, steps });
      // An edit made during the request stays a draft.
      setDrafts((current) =>
        current[callType]?.steps === steps
          ? { ...current, [callType]: { steps, savedOver: savedSteps } }
          : current,
      );
    }
  }

  return { getSteps, setSteps, hasChanges: changedTypes.length > 0, save };
}
