import { useTranslation } from 'react-i18next';
import { listUnreachedDepartments } from '../../../domain/chains/chainEditing';
import type { ChainType, StepSettings } from '../../../domain/model/chain';
import type { Department } from '../../../domain/model/hospital';
import type { Staff } from '../../../domain/model/staff';
import { useStaffSession } from '../../hooks/useSession';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';

interface ChainWarningsProps {
  callType: ChainType;
  steps: StepSettings[];
  /** The departments that use `steps`. */
  departments: Department[];
  staff: Staff[];
}

export function ChainWarnings({ callType, steps, departments, staff }: ChainWarningsProps) {
  const { t } = useTranslation();
  const { roles } = useStaffSession();
  const emergencyRoleIds = roles.filter((role) => role.receivesEmergency).map(({ id }) => id);
  const sources = { callType, hospitalSteps: steps, emergencyRoleIds };
  const messages = listUnreachedDepartments(sources, staff, departments).flatMap(
    (unreached, index) => {
      const names = unreached.map(({ name }) => name).join(', ');
      return names === ''
        ? []
        : t('chains.reachesNobody', { number: index + 1, departments: names });
    },
  );

  if (messages.length === 0) return null;
  return (
    <>
      <Banner tone="warning" message={messages.join('\n')} />
      <AppText variant="secondary" tone="muted">
        {t('chains.skipHint')}
      </AppText>
    </>
  );
}
