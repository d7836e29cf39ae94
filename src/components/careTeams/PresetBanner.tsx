import { useTranslation } from 'react-i18next';
import { getChain } from '../../../domain/chains/chainEditing';
import { usesAssignedNurse } from '../../../domain/model/chain';
import type { Department } from '../../../domain/model/hospital';
import { useLiveQuery } from '../../hooks/useLiveData';
import { buildChainStepQuery } from '../../services/admin/chains';
import { applyChainPreset } from '../../services/careTeams/careTeams';
import { Banner } from '../common/Banner';
import { offerPreset } from './offerPreset';

/** Says so while the department's regular chain ignores its assignments. */
export function PresetBanner({
  department,
  canApply,
}: {
  department: Department;
  canApply: boolean;
}) {
  const { t } = useTranslation();
  const hospitalSteps = useLiveQuery(buildChainStepQuery(department.hospitalId)).data;
  const chain = department.chains.regular ?? (hospitalSteps && getChain(hospitalSteps, 'regular'));
  if (chain === undefined || usesAssignedNurse(chain)) return null;
  const applyPreset = () =>
    applyChainPreset({ departmentId: department.id, preset: 'assigned_nurse_first' });
  const action = {
    label: t('assignBeds.preset.turnOn'),
    onPress: () => offerPreset(applyPreset),
  };
  return (
    <Banner
      tone="neutral"
      message={t('assignBeds.preset.inactive')}
      action={canApply ? action : undefined}
    />
  );
}
