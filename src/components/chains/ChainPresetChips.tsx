import { useTranslation } from 'react-i18next';
import { findPreset } from '../../../domain/chains/chainEditing';
import {
  PRESET_CHAINS,
  type ChainPreset,
  type ChainType,
  type StepSettings,
} from '../../../domain/model/chain';
import { ChipGroup } from '../common/ChipGroup';

const PRESETS: Record<ChainType, ChainPreset[]> = {
  emergency: ['hospital_chain'],
  regular: ['hospital_chain', 'assigned_nurse_first'],
};

interface ChainPresetChipsProps {
  callType: ChainType;
  /** The department's own steps, or null for the hospital's. */
  steps: StepSettings[] | null;
  /** What "Own chain" selects. Null leaves that choice out. */
  ownSteps: StepSettings[] | null;
  onChange: (steps: StepSettings[] | null) => void;
}

export function ChainPresetChips({ callType, steps, ownSteps, onChange }: ChainPresetChipsProps) {
  const { t } = useTranslation();
  const choices = [...PRESETS[callType], ...(ownSteps ? (['own'] as const) : [])];
  return (
    <ChipGroup
      accessibilityLabel={t('admin.sections.AdminChains.title')}
      options={choices.map((value) => ({ value, label: t(`chains.presets.${value}`) }))}
      value={findPreset(steps) ?? 'own'}
      onChange={(choice) => onChange(choice === 'own' ? ownSteps : PRESET_CHAINS[choice])}
    />
  );
}
