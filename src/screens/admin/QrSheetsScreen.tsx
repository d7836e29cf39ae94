import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminLayout } from '../../components/admin/AdminLayout';
import {
  ALL_DEPARTMENTS,
  DepartmentFilterField,
} from '../../components/admin/DepartmentFilterField';
import { Columns } from '../../components/admin/Columns';
import { PendingState } from '../../components/admin/PendingState';
import { SheetOptionFields } from '../../components/admin/SheetOptionFields';
import { SheetPreview } from '../../components/admin/SheetPreview';
import { useSectionNavigation } from '../../components/admin/useSectionNavigation';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { useRoomSheets } from '../../hooks/admin/useRoomSheets';
import { useSheetOptions } from '../../hooks/admin/useSheetOptions';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { useRouteParams } from '../../hooks/navigation/useAppNavigation';

export function QrSheetsScreen() {
  const { t } = useTranslation();
  const { switchSection } = useSectionNavigation();
  const params = useRouteParams<'AdminQrSheets'>();
  const { departmentOptions } = useAssignmentOptions();
  const [departmentId, setDepartmentId] = useState(params?.departmentId ?? ALL_DEPARTMENTS);
  const { options, updateOptions } = useSheetOptions();
  const { sources, ready } = useRoomSheets(
    {
      roomId: params?.roomId,
      departmentId: departmentId === ALL_DEPARTMENTS ? undefined : departmentId,
    },
    options,
  );
  const firstSheet = ready?.sheets[0];
  const sharePdf = ready?.sharePdf;
  const hasDepartmentChoice = params?.roomId === undefined && departmentOptions.length > 1;
  // Another department may have rooms, so its field stays.
  const hasOptions = hasDepartmentChoice || ready?.sheets.length !== 0;

  function renderPreview() {
    if (ready === undefined) return <PendingState sources={sources} />;
    if (firstSheet) return <SheetPreview sheet={firstSheet} layout={ready.layout} />;
    return (
      <EmptyState
        icon={Printer}
        tone="neutral"
        title={t('qrSheets.emptyTitle')}
        action={{
          label: t('admin.sections.AdminDepartments.title'),
          onPress: () => switchSection('AdminDepartments'),
        }}
      />
    );
  }

  return (
    <AdminLayout
      section="AdminDepartments"
      isSubpage
      title={t('qrSheets.title')}
      action={
        firstSheet && {
          icon: Printer,
          label: t('qrSheets.print', { count: ready.sheets.length }),
          onPress: () => runWithErrorToast(ready.printSheets),
        }
      }
    >
      {hasOptions ? (
        <Columns>
          <Card>
            <AppText variant="secondary" tone="muted">
              {t('qrSheets.hint')}
            </AppText>
            {hasDepartmentChoice && (
              <DepartmentFilterField value={departmentId} onChange={setDepartmentId} />
            )}
            <SheetOptionFields options={options} onChange={updateOptions} />
            {firstSheet && sharePdf && (
              <Button
                variant="outline"
                icon={Share}
                label={t('qrSheets.share')}
                onPress={() => runWithErrorToast(sharePdf)}
              />
            )}
          </Card>
          {renderPreview()}
        </Columns>
      ) : (
        renderPreview()
      )}
    </AdminLayout>
  );
}
