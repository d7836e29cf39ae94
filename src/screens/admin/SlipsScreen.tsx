import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getSlipStatus, needsActivation } from '../../../domain/accounts/slips';
import { sortByLabel } from '../../../domain/text';
import { AdminLayout } from '../../components/admin/AdminLayout';
import {
  ALL_DEPARTMENTS,
  DepartmentFilterField,
} from '../../components/admin/DepartmentFilterField';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { SwitchRow } from '../../components/common/SwitchRow';
import { CardList, PendingList } from '../../components/staff/CardList';
import { SlipCard } from '../../components/staff/SlipCard';
import { SlipSheet } from '../../components/staff/SlipSheet';
import { useActiveStaff } from '../../hooks/admin/useAdminData';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { printer } from '../../services/printing/printer';
import { printSlips, shareSlips } from '../../services/printing/slipPrinting';
import { getServerTime } from '../../services/serverClock';

export function SlipsScreen() {
  const { t } = useTranslation();
  const { departmentOptions } = useAssignmentOptions();
  const activeStaff = useActiveStaff();
  const [departmentId, setDepartmentId] = useState(ALL_DEPARTMENTS);
  const [omitsValidSlips, setOmitsValidSlips] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const now = getServerTime();
  const waitingStaff = sortByLabel(
    activeStaff.data?.filter(needsActivation) ?? [],
    ({ displayName }) => displayName,
  );
  const listedStaff = waitingStaff.filter(
    (member) =>
      (departmentId === ALL_DEPARTMENTS || member.departmentIds.includes(departmentId)) &&
      !(omitsValidSlips && getSlipStatus(member, now) === 'valid'),
  );
  const selected = waitingStaff.find(({ id }) => id === selectedId);

  const header = (
    <Card>
      <AppText tone="muted">{t('slips.hint')}</AppText>
      {departmentOptions.length > 1 && (
        <DepartmentFilterField value={departmentId} onChange={setDepartmentId} />
      )}
      {waitingStaff.some((member) => getSlipStatus(member, now) === 'valid') && (
        <SwitchRow
          inset={false}
          title={t('slips.onlyWithoutSlip')}
          value={omitsValidSlips}
          onValueChange={setOmitsValidSlips}
        />
      )}
      {printer.sharePdf && listedStaff.length > 0 && (
        <Button
          variant="outline"
          icon={Share}
          label={t('qrSheets.share')}
          onPress={() => runWithErrorToast(() => shareSlips(listedStaff))}
        />
      )}
    </Card>
  );
  const printAction = {
    icon: Printer,
    label: t('slips.printAll', { number: listedStaff.length }),
    onPress: () => runWithErrorToast(() => printSlips(listedStaff)),
  };

  return (
    <AdminLayout
      section="AdminStaff"
      isSubpage
      title={t('slips.title')}
      scrollable={false}
      action={listedStaff.length > 0 ? printAction : undefined}
    >
      {activeStaff.status === 'ready' ? (
        <CardList
          items={listedStaff}
          header={waitingStaff.length > 0 ? header : undefined}
          emptyState={
            <EmptyState
              icon={TicketCheck}
              tone="success"
              title={t('slips.emptyTitle')}
              message={t('slips.emptyMessage')}
            />
          }
          renderCard={(member) => (
            <SlipCard staff={member} onPress={() => setSelectedId(member.id)} />
          )}
        />
      ) : (
        <PendingList sources={[activeStaff]} />
      )}
      {selected && <SlipSheet staff={selected} onClose={() => setSelectedId(null)} />}
    </AdminLayout>
  );
}
