import { isEqual } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_CHAINS, type ChainType, type StepSettings } from '../../../domain/model/chain';
import { MAX_STEP_COUNT } from '../../../domain/requests/hospital';
import { useStaffSession } from '../../hooks/useSession';
import { getRoleName } from '../../i18n/labels';
import { ButtonRow } from '../admin/ButtonRow';
import { AppText } from '../common/AppText';
import { ChainStepCard } from './ChainStepCard';
import { ChainStepEditor } from './ChainStepEditor';

interface ChainStepListProps {
  callType: ChainType;
  steps: StepSettings[];
  /** A department returns to the hospital's chain instead. */
  canReset: boolean;
  onChange: (steps: StepSettings[]) => void;
}

/** Only an administrator can edit the steps. */
export function ChainStepList({ callType, steps, canReset, onChange }: ChainStepListProps) {
  const { t } = useTranslation();
  const { staff, roles } = useStaffSession();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const emergencyRoleNames = roles
    .filter((role) => role.receivesEmergency)
    .map((role) => getRoleName(t, role));
  const addButton = {
    icon: Plus,
    label: t('chains.addStep'),
    disabled: steps.length >= MAX_STEP_COUNT,
    onPress: () => setEditedIndex(steps.length),
  };
  const resetButton = {
    icon: RotateCcw,
    label: t('chains.reset'),
    disabled: isEqual(steps, DEFAULT_CHAINS[callType]),
    onPress: () => onChange(DEFAULT_CHAINS[callType]),
  };

  return (
    <>
      {steps.map((step, index) => (
        <ChainStepCard
          key={step.afterSeconds}
          step={step}
          index={index}
          isLast={index === steps.length - 1}
          onEdit={staff.isAdmin ? setEditedIndex : undefined}
        />
      ))}
      {callType === 'emergency' && emergencyRoleNames.length > 0 && (
        <AppText variant="secondary" tone="muted">
          {t('chains.emergencyRoles', { names: emergencyRoleNames.join(', ') })}
        </AppText>
      )}
      {staff.isAdmin ? (
        <ButtonRow buttons={canReset ? [addButton, resetButton] : [addButton]} />
      ) : (
        <AppText variant="secondary" tone="muted">
          {t('chains.adminOnly')}
        </AppText>
      )}
      {editedIndex !== null && (
        <ChainStepEditor
          callType={callType}
          steps={steps}
          index={editedIndex}
          onChange={onChange}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
