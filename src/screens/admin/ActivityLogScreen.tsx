import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import type { LogEntry } from '../../../domain/model/logEntry';
import { LogEntryRow } from '../../components/activityLog/LogEntryRow';
import { LogFilterBar } from '../../components/activityLog/LogFilterBar';
import { EmptyState } from '../../components/common/EmptyState';
import { DayList } from '../../components/pagedList/DayList';
import { PagedListLayout } from '../../components/pagedList/PagedListLayout';
import { usePages } from '../../hooks/usePages';
import { useMemberSession } from '../../hooks/useSession';
import { useLanguage } from '../../i18n/useLanguage';
import { buildLogLayout } from '../../services/activityLog/logCsv';
import {
  countActiveFilters,
  EMPTY_LOG_FILTER,
  fetchLogPage,
  type LogFilter,
} from '../../services/activityLog/logEntries';

export function ActivityLogScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { hospital, departments } = useMemberSession();
  const pages = usePages<LogFilter, LogEntry>(EMPTY_LOG_FILTER, (filter, range) =>
    fetchLogPage(hospital, filter, range),
  );
  const clearFilters = () => pages.setFilter(EMPTY_LOG_FILTER);

  return (
    <PagedListLayout
      section="ActivityLog"
      pages={pages}
      csvLayout={buildLogLayout(t, language, hospital.timeZone, departments)}
      filterBar={<LogFilterBar filter={pages.filter} onChange={pages.setFilter} />}
    >
      <DayList
        pages={pages}
        getTime={({ at }) => at}
        renderRow={(entry) => <LogEntryRow entry={entry} />}
        onClearFilters={countActiveFilters(pages.filter) > 0 ? clearFilters : null}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title={t('activityLog.emptyTitle')}
            message={t('activityLog.emptyMessage')}
          />
        }
      />
    </PagedListLayout>
  );
}
