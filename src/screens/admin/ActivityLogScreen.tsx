import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { LogFilterBar } from '../../components/activityLog/LogFilterBar';
import { LogList } from '../../components/activityLog/LogList';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { Banner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/IconButton';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { useLogExport } from '../../hooks/useLogExport';
import { useLogPages } from '../../hooks/useLogPages';
import { useMemberSession } from '../../hooks/useSession';
import { useLanguage } from '../../i18n/useLanguage';
import { EMPTY_LOG_FILTER } from '../../services/activityLog/logEntries';

export function ActivityLogScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const log = useLogPages(useMemberSession().hospital.id, EMPTY_LOG_FILTER);
  const { exportedCount, startExport, cancelExport } = useLogExport(log.filter);

  async function exportEntries() {
    const count = await startExport();
    if (count !== null) {
      showToast(t('activityLog.exported', { number: count.toLocaleString(language) }));
    }
  }

  return (
    <AdminLayout
      section="ActivityLog"
      scrollable={false}
      trailing={
        <IconButton
          icon={RotateCw}
          accessibilityLabel={t('activityLog.refresh')}
          onPress={log.refreshEntries}
        />
      }
      action={{
        label: t('activityLog.export'),
        icon: Download,
        loading: exportedCount !== null,
        disabled: log.entries.length === 0,
        onPress: () => void runWithErrorToast(exportEntries),
      }}
    >
      <LogFilterBar filter={log.filter} onChange={log.setFilter} />
      {exportedCount !== null && (
        <Banner
          tone="primary"
          icon={Download}
          message={t('activityLog.exporting', { number: exportedCount.toLocaleString(language) })}
          action={{ label: t('common.cancel'), onPress: cancelExport }}
        />
      )}
      <LogList log={log} />
    </AdminLayout>
  );
}
