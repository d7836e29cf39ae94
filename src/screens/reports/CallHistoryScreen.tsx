import { isEqual } from 'es-toolkit';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import type { CallRecord } from '../../../domain/model/report';
import { getRecentRange } from '../../../domain/reports/periods';
import { EmptyState } from '../../components/common/EmptyState';
import { DayList } from '../../components/pagedList/DayList';
import { PagedListLayout } from '../../components/pagedList/PagedListLayout';
import {
  CallRecordHeadings,
  CallRecordRow,
  WideCallRecordRow,
} from '../../components/reports/CallRecordRow';
import { HistoryFilterBar } from '../../components/reports/HistoryFilterBar';
import { MissingCallsBanner } from '../../components/reports/MissingCallsBanner';
import { useRouteParams } from '../../hooks/navigation/useAppNavigation';
import { useInitialFilters, useToday } from '../../hooks/reports/useReportFilters';
import { usePages } from '../../hooks/usePages';
import { useStaffSession } from '../../hooks/useSession';
import { fetchHistoryPage, type HistoryFilter } from '../../services/reports/history';
import { buildHistoryLayout } from '../../services/reports/historyCsv';
import { useLayoutSize } from '../../theme';

/** The department is the scope of the list, and stays when the filters are cleared. */
const NO_FILTERS = { room: null, range: null, type: null, isOverTarget: false };

function CallHistory({ initialFilter }: { initialFilter: HistoryFilter }) {
  const { t } = useTranslation();
  const { hospital, departments } = useStaffSession();
  const isWide = useLayoutSize() === 'desktop';
  const pages = usePages<HistoryFilter, CallRecord>(initialFilter, (filter, range) =>
    fetchHistoryPage(hospital, filter, range),
  );
  const { filter, setFilter } = pages;
  const clearedFilter = { ...filter, ...NO_FILTERS };
  const storedRange = getRecentRange(useToday(), hospital.alertSettings.retentionDays);
  const Row = isWide ? WideCallRecordRow : CallRecordRow;

  return (
    <PagedListLayout
      section="CallHistory"
      pages={pages}
      csvLayout={buildHistoryLayout(t, hospital.timeZone, departments)}
      filterBar={<HistoryFilterBar filter={filter} onChange={setFilter} />}
    >
      <DayList
        pages={pages}
        header={<MissingCallsBanner range={filter.range ?? storedRange} />}
        getTime={({ calledAt }) => calledAt}
        columnHeadings={isWide && <CallRecordHeadings />}
        renderRow={(record) => (
          <Row record={record} list="history" namesDepartment={filter.departmentId === null} />
        )}
        onClearFilters={isEqual(filter, clearedFilter) ? null : () => setFilter(clearedFilter)}
        emptyState={
          <EmptyState
            icon={History}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
    </PagedListLayout>
  );
}

export function CallHistoryScreen() {
  const params = useRouteParams<'CallHistory'>();
  const initialFilter = { ...NO_FILTERS, ...useInitialFilters(params) };
  return <CallHistory key={JSON.stringify(params)} initialFilter={initialFilter} />;
}
