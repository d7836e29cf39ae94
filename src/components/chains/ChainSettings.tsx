import { useTranslation } from 'react-i18next';
import { findPreset } from '../../../domain/chains/chainEditing';
import type { ChainType, StepSettings } from '../../../domain/model/chain';
import type { Department } from '../../../domain/model/hospital';
import type { Staff } from '../../../domain/model/staff';
import type { RoutingDrafts } from '../../hooks/admin/useRoutingDrafts';
import { useStaffSession } from '../../hooks/useSession';
import { Columns } from '../admin/Columns';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { EditConflictNotice } from '../common/EditConflictNotice';
import { describeChain } from './chainLabels';
import { ChainPresetChips } from './ChainPresetChips';
import { ChainPreview } from './ChainPreview';
import { ChainStepList } from './ChainStepList';
import { ChainWarnings } from './ChainWarnings';
import { ReasonRoleSection } from './ReasonRoleSection';

interface ChainSettingsProps {
  callType: ChainType;
  /** Null for the hospital's chain. */
  department: Department | null;
  hospitalSteps: StepSettings[];
  drafts: RoutingDrafts;
  staff: Staff[];
}

function HospitalChainNote({ callType }: { callType: ChainType }) {
  const { t } = useTranslation();
  const names = useStaffSession()
    .departments.filter(({ chains }) => chains[callType] !== null)
    .map(({ name }) => name);
  if (names.length > 0) {
    return <Banner tone="neutral" message={t('chains.ownChainIn', { names: names.join(', ') })} />;
  }
  if (callType === 'emergency') return null;
  return (
    <AppText variant="secondary" tone="muted">
      {t('chains.departmentHint')}
    </AppText>
  );
}

/** One type of call in the hospital or one department: its steps, reasons and preview. */
export function ChainSettings({
  callType,
  department,
  hospitalSteps,
  drafts,
  staff,
}: ChainSettingsProps) {
  const { t } = useTranslation();
  const session = useStaffSession();
  const ownSteps = drafts.values[callType];
  const steps = ownSteps ?? hospitalSteps;
  const conflictSteps = drafts.conflicts[callType];
  const departments = department
    ? [department]
    : session.departments.filter(({ chains }) => chains[callType] === null);
  const customSteps = [ownSteps, department?.chains[callType] ?? null].find(
    (chain) => !findPreset(chain),
  );
  const hasChoice = callType === 'regular' || session.staff.isAdmin;
  const setSteps = (newSteps: StepSettings[] | null) => drafts.setValue(callType, newSteps);

  return (
    <>
      {department === null && <HospitalChainNote callType={callType} />}
      {department && hasChoice && (
        <ChainPresetChips
          callType={callType}
          steps={ownSteps}
          ownSteps={customSteps ?? (session.staff.isAdmin ? hospitalSteps : null)}
          onChange={setSteps}
        />
      )}
      {conflictSteps !== undefined && (
        <EditConflictNotice
          savedText={describeChain(t, conflictSteps ?? hospitalSteps, session.roles)}
          onUseSaved={() => drafts.discardEdit(callType)}
        />
      )}
      <ChainStepList
        callType={callType}
        steps={steps}
        canReset={department === null}
        onChange={setSteps}
      />
      <ChainWarnings callType={callType} steps={steps} departments={departments} staff={staff} />
      <Columns>
        {department && callType === 'regular' && <ReasonRoleSection drafts={drafts} />}
        <ChainPreview
          callType={callType}
          steps={steps}
          departments={departments}
          reasonRoleIds={drafts.values}
          staff={staff}
        />
      </Columns>
    </>
  );
}
