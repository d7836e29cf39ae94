import { isEqual } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CHAIN_TYPES,
  DEFAULT_CHAINS,
  type ChainStep,
  type ChainType,
} from '../../../domain/model/chain';
import type { Staff } from '../../../domain/model/staff';
import { MAX_STEP_COUNT } from '../../../domain/requests/hospital';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { ButtonRow } from '../../components/admin/ButtonRow';
import { ChainStepCard } from '../../components/admin/ChainStepCard';
import { ChainStepEditor } from '../../components/admin/ChainStepEditor';
import { ChainWarnings } from '../../components/admin/ChainWarnings';
import { PendingState } from '../../components/admin/PendingState';
import { Banner } from '../../components/common/Banner';
import { ChipGroup } from '../../components/common/ChipGroup';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { useActiveStaff, useChainSteps } from '../../hooks/admin/useAdminData';
import { useChainDrafts } from '../../hooks/admin/useChainDrafts';
import { useLeaveConfirmation } from '../../hooks/navigation/useLeaveConfirmation';

function ChainEditor({ savedSteps, staff }: { savedSteps: ChainStep[]; staff: Staff[] }) {
  const { t } = useTranslation();
  const { getSteps, setSteps, hasChanges, saveDrafts } = useChainDrafts(savedSteps);
  const [callType, setCallType] = useState<ChainType>('emergency');
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const steps = getSteps(callType);
  useLeaveConfirmation(hasChanges);

  async function saveChains() {
    if (await runWithErrorToast(saveDrafts)) showToast(t('common.saved'));
  }

  return (
    <AdminLayout
      section="AdminChains"
      action={{ label: t('common.save'), disabled: !hasChanges, onPress: saveChains }}
    >
      <ChipGroup
        accessibilityLabel={t('chains.callType')}
        options={CHAIN_TYPES.map((value) => ({ value, label: t(`chains.types.${value}`) }))}
        value={callType}
        onChange={setCallType}
      />
      {hasChanges && <Banner tone="primary" message={t('chains.unsaved')} />}
      {steps.map((step, index) => (
        <ChainStepCard
          key={step.afterSeconds}
          step={step}
          number={index + 1}
          isLast={index === steps.length - 1}
          onEdit={() => setEditedIndex(index)}
        />
      ))}
      <ButtonRow
        buttons={[
          {
            icon: Plus,
            label: t('chains.addStep'),
            disabled: steps.length >= MAX_STEP_COUNT,
            onPress: () => setEditedIndex(steps.length),
          },
          {
            variant: 'text',
            icon: RotateCcw,
            label: t('chains.reset'),
            disabled: isEqual(steps, DEFAULT_CHAINS[callType]),
            onPress: () => setSteps(callType, DEFAULT_CHAINS[callType]),
          },
        ]}
      />
      <ChainWarnings steps={steps} staff={staff} />
      {editedIndex !== null && (
        <ChainStepEditor
          steps={steps}
          index={editedIndex}
          onChange={(newSteps) => setSteps(callType, newSteps)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </AdminLayout>
  );
}

export function ChainsScreen() {
  const chainSteps = useChainSteps();
  const staff = useActiveStaff();
  if (chainSteps.status === 'ready' && staff.status === 'ready') {
    return <ChainEditor savedSteps={chainSteps.data} staff={staff.data} />;
  }
  return (
    <AdminLayout section="AdminChains">
      <PendingState sources={[chainSteps, staff]} />
    </AdminLayout>
  );
}
