import DoorOpen from 'lucide-react-native/icons/door-open';
import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Department } from '../../../domain/model/hospital';
import type { CallPoint } from '../../../domain/requests/callPoints';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { CallPointList } from '../../components/callPoints/CallPointList';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { IconButton } from '../../components/common/IconButton';
import { LoadingState } from '../../components/common/LoadingState';
import { SelectField } from '../../components/common/SelectField';
import { useDepartmentCallPoints } from '../../hooks/callPoints/useCallPoints';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useManagedDepartments } from '../../hooks/useManagedDepartments';
import { useSelectedDepartment } from '../../hooks/useSelectedDepartment';
import { useStaffSession } from '../../hooks/useSession';
import { describeError } from '../../i18n/labels';
import { useLanguage } from '../../i18n/useLanguage';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { printer } from '../../services/printing/printer';
import { buildTestRecordHtml } from '../../services/printing/testRecordHtml';
import { getServerTime } from '../../services/serverClock';

interface DepartmentCallPointsProps {
  department: Department;
  departmentField: ReactNode;
}

function DepartmentCallPoints({ department, departmentField }: DepartmentCallPointsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { hospital, staff } = useStaffSession();
  const result = useDepartmentCallPoints(department.id);
  const callPoints = result.latestData;

  function printRecord(printedPoints: CallPoint[]) {
    const record = {
      hospital,
      departmentName: department.name,
      callPoints: printedPoints,
      printedBy: staff.displayName,
      printedAt: getServerTime(),
    };
    return runWithErrorToast(() => printer.printHtml(buildTestRecordHtml(record, language, t)));
  }

  return (
    <AdminLayout
      section="CallPoints"
      scrollable={false}
      trailing={
        <IconButton
          icon={Printer}
          accessibilityLabel={t('callPoints.print')}
          disabled={!callPoints?.length}
          onPress={() => callPoints && printRecord(callPoints)}
        />
      }
      action={{
        icon: ScanLine,
        label: t('atBed.scan'),
        onPress: () => navigation.navigate('ScanCode'),
      }}
    >
      {departmentField}
      {result.status === 'loading' && !callPoints && <LoadingState />}
      {result.status === 'error' && (
        <ErrorState message={describeError(t, result.error)} onRetry={result.retry} />
      )}
      {callPoints && <CallPointList callPoints={callPoints} />}
    </AdminLayout>
  );
}

export function CallPointsScreen() {
  const { t } = useTranslation();
  const departments = useManagedDepartments().filter(({ active }) => active);
  const { department, selectDepartment } = useSelectedDepartment(departments);

  if (department === undefined) {
    return (
      <AdminLayout section="CallPoints">
        <EmptyState icon={DoorOpen} tone="neutral" title={t('callPoints.empty')} />
      </AdminLayout>
    );
  }
  return (
    <DepartmentCallPoints
      key={department.id}
      department={department}
      departmentField={
        departments.length > 1 && (
          <SelectField
            label={t('common.department')}
            options={departments.map(({ id, name }) => ({ value: id, label: name }))}
            value={department.id}
            onChange={selectDepartment}
          />
        )
      }
    />
  );
}
