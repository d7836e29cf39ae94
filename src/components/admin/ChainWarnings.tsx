import { useTranslation } from 'react-i18next';
import { findUnreachedDepartments } from '../../../domain/chains/chainEditing';
import type { StepSettings } from '../../../domain/model/chain';
import type { Staff } from '../../../domain/model/staff';
import { useStaffSession } from '../../hooks/useSession';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';

export function ChainWarnings({ steps, staff }: { steps: StepSettings[]; staff: Staff[] }) {
  const { t } = useTranslation();
  const { departments } = useStaffSession();
  const messages = steps.flatMap((step, index) => {
    const names = findUnreachedDepartments(step, staff, departments).map(({ name }) => name);
    return names.length === 0
      ? []
      : t('chains.reachesNobody', { number: index + 1, departments: names.join(', ') });
  });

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
