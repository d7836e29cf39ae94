import { findPreset, getChain } from '../../../domain/chains/chainEditing';
import { REASON_KEYS, type ReasonKey } from '../../../domain/model/call';
import type { ChainStep, ChainType, StepSettings } from '../../../domain/model/chain';
import type { Department } from '../../../domain/model/hospital';
import { saveChain } from '../../services/admin/chains';
import { applyChainPreset, setReasonRole } from '../../services/careTeams/careTeams';
import { useFieldDrafts, type FieldDrafts } from './useFieldDrafts';

/** A department's null chain selects the hospital's. A reason holds the id of its role. */
export type RoutingSettings = Record<ChainType, StepSettings[] | null> &
  Partial<Record<ReasonKey, string | null>>;

export type RoutingDrafts = FieldDrafts<RoutingSettings>;

function getStoredSettings(
  chainSteps: ChainStep[],
  department: Department | null,
): RoutingSettings {
  if (department === null) {
    return {
      emergency: getChain(chainSteps, 'emergency'),
      regular: getChain(chainSteps, 'regular'),
    };
  }
  const reasons = REASON_KEYS.map((key) => [key, department.reasonRoleIds[key] ?? null] as const);
  return { ...department.chains, ...Object.fromEntries(reasons) };
}

/** Edits the department's settings, or the hospital's chains if `department` is null. */
export function useRoutingDrafts(
  chainSteps: ChainStep[],
  department: Department | null,
): RoutingDrafts {
  const departmentId = department?.id ?? null;

  /** A head nurse may apply a preset, but not save free steps. */
  function saveSteps(callType: ChainType, values: RoutingSettings, baseline: RoutingSettings) {
    const steps = values[callType];
    const expected = { steps: baseline[callType] };
    const preset = callType === 'regular' ? findPreset(steps) : undefined;
    return departmentId !== null && preset !== undefined
      ? applyChainPreset({ departmentId, preset, expected })
      : saveChain({ departmentId, callType, steps, expected });
  }

  return useFieldDrafts({
    storedValues: getStoredSettings(chainSteps, department),
    snapshot: department ?? chainSteps,
    saveField: async (field, values, baseline) => {
      if (field === 'emergency' || field === 'regular') return saveSteps(field, values, baseline);
      if (departmentId === null) throw new Error(`Reason "${field}" requires a department`);
      const edit = { roleId: values[field] ?? null, expected: { roleId: baseline[field] ?? null } };
      return setReasonRole({ departmentId, reasonKey: field, ...edit });
    },
  });
}
