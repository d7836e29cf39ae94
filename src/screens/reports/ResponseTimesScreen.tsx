import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRecentRange } from '../../../domain/reports/periods';
import type { ReportScope } from '../../../domain/reports/report';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { ErrorState } from '../../components/common/ErrorState';
import { IconButton } from '../../components/common/IconButton';
import { LoadingState } from '../../components/common/LoadingState';
import { ReportFilterBar } from '../../components/reports/ReportFilterBar';
import { ReportView } from '../../components/reports/ReportView';
import { useRouteParams } from '../../hooks/navigation/useAppNavigation';
import { useInitialFilters, useToday } from '../../hooks/reports/useReportFilters';
import { useRequestResult } from '../../hooks/useAsyncState';
import { useStaffSession } from '../../hooks/useSession';
import { describeError } from '../../i18n/labels';
import { useLanguage } from '../../i18n/useLanguage';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { printer } from '../../services/printing/printer';
import { fetchReport, hasActivity } from '../../services/reports/report';
import { exportReport } from '../../services/reports/reportCsv';
import { buildReportHtml } from '../../services/reports/reportHtml';

const DEFAULT_DAY_COUNT = 7;

function ResponseTimes({ initialScope }: { initialScope: ReportScope }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { hospital, departments } = useStaffSession();
  const [scope, setScope] = useState(initialScope);
  const report = useRequestResult(JSON.stringify(scope), () => fetchReport(hospital, scope));
  const scopeName = departments.find(({ id }) => id === scope.departmentId)?.name ?? hospital.name;
  const context = { t, language, hospital, scopeName };
  const data = report.data && hasActivity(report.data) ? report.data : null;

  return (
    <AdminLayout
      section="ResponseTimes"
      trailing={
        <IconButton
          icon={Printer}
          accessibilityLabel={t('reports.print')}
          disabled={data === null}
          onPress={() =>
            data && runWithErrorToast(() => printer.printHtml(buildReportHtml(data, context)))
          }
        />
      }
      action={{
        label: t('activityLog.export'),
        icon: Download,
        disabled: data === null,
        onPress: () => data && runWithErrorToast(() => exportReport(data, context)),
      }}
    >
      <ReportFilterBar scope={scope} onChange={setScope} />
      {report.status === 'loading' && <LoadingState rowCount={6} />}
      {report.status === 'error' && (
        <ErrorState message={describeError(t, report.error)} onRetry={report.retry} />
      )}
      {report.status === 'ready' && <ReportView report={report.data} context={context} />}
    </AdminLayout>
  );
}

export function ResponseTimesScreen() {
  const params = useRouteParams<'ResponseTimes'>();
  const { departmentId, range } = useInitialFilters(params);
  const defaultRange = getRecentRange(useToday(), DEFAULT_DAY_COUNT);
  const initialScope = { departmentId, range: range ?? defaultRange, type: null };
  return <ResponseTimes key={JSON.stringify(params)} initialScope={initialScope} />;
}
