import { compact } from 'es-toolkit';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { Call } from '../../../domain/model/call';
import type { Staff } from '../../../domain/model/staff';
import { useCallActions } from '../../hooks/useCallActions';
import { useCallDepartmentName } from '../../hooks/useCallDepartmentName';
import { showToast } from '../../services/feedback/toast';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ColleagueList } from './ColleagueList';

export function HandOverSheet({ call, onClose }: { call: Call; onClose: () => void }) {
  const { t } = useTranslation();
  const { handOver } = useCallActions(call);
  const departmentName = useCallDepartmentName(call);

  async function handOverTo(colleague: Staff | null) {
    if (!(await handOver(colleague?.id ?? null))) return;
    showToast(
      colleague ? t('handOver.offered', { name: colleague.displayName }) : t('handOver.returned'),
    );
    onClose();
  }

  return (
    <BottomSheet
      title={t('handOver.title')}
      subtitle={compact([call.roomLabel, departmentName]).join(' · ')}
      onClose={onClose}
      footer={
        <Button
          size="large"
          icon={Users}
          label={t('handOver.returnToPool')}
          onPress={() => handOverTo(null)}
        />
      }
    >
      <ColleagueList call={call} emptyMessage={t('handOver.nobodyOnShift')} onSelect={handOverTo} />
    </BottomSheet>
  );
}
