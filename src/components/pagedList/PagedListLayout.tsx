import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedExport } from '../../hooks/usePagedExport';
import type { Pages } from '../../hooks/usePages';
import { useLanguage } from '../../i18n/useLanguage';
import type { CsvLayout } from '../../services/csv/exportPages';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { AdminLayout } from '../admin/AdminLayout';
import type { AdminSectionName } from '../admin/adminSections';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';

interface PagedListLayoutProps<Filter, Item> {
  section: AdminSectionName;
  pages: Pages<Filter, Item>;
  csvLayout: CsvLayout<Item>;
  filterBar: ReactNode;
  /** The list. */
  children: ReactNode;
}

/** A section whose list can be refreshed, and exported under its current filter. */
export function PagedListLayout<Filter, Item>({
  section,
  pages,
  csvLayout,
  filterBar,
  children,
}: PagedListLayoutProps<Filter, Item>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { exportedCount, startExport, cancelExport } = usePagedExport(csvLayout, pages.fetchPage);

  async function exportItems() {
    const count = await startExport();
    if (count !== null) {
      showToast(t('activityLog.exported', { number: count.toLocaleString(language) }));
    }
  }

  const exportAction = {
    label: t('activityLog.export'),
    icon: Download,
    loading: exportedCount !== null,
    disabled: pages.items.length === 0,
    onPress: () => void runWithErrorToast(exportItems),
  };

  return (
    <AdminLayout
      section={section}
      scrollable={false}
      trailing={
        <IconButton
          icon={RotateCw}
          accessibilityLabel={t('activityLog.refresh')}
          onPress={pages.refreshItems}
        />
      }
      action={pages.isLoading || pages.items.length > 0 ? exportAction : undefined}
    >
      {filterBar}
      {exportedCount !== null && (
        <Banner
          tone="primary"
          icon={Download}
          message={t('activityLog.exporting', { number: exportedCount.toLocaleString(language) })}
          action={{ label: t('common.cancel'), onPress: cancelExport }}
        />
      )}
      {children}
    </AdminLayout>
  );
}
