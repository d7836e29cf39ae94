import { useTranslation } from 'react-i18next';
import { addCalendarDays } from '../../../domain/calendarDays';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useToday } from '../../hooks/reports/useReportFilters';
import { useSummary } from '../../hooks/reports/useSummary';
import { formatAmount, formatShare, formatWait } from '../../i18n/reportFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { SectionTitle } from '../common/ListSection';
import { StatCard, StatGrid } from '../common/StatCard';
import { LoadFailureBanner } from '../common/LoadFailureBanner';
import { MissingCallsBanner } from '../reports/MissingCallsBanner';

export function YesterdaySection() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const yesterday = addCalendarDays(useToday(), -1);
  const dayRange = { firstDay: yesterday, lastDay: yesterday };
  const { status, data, retry } = useSummary(null, dayRange);
  if (status === 'error') return <LoadFailureBanner onRetry={retry} />;

  const valuesByLabel = {
    [t('reports.calls')]: formatAmount(data?.callCount ?? null, language),
    [t('reports.arriveMedian')]: formatWait(data?.arriveMedianSeconds ?? null),
    [t('reports.arriveP90')]: formatWait(data?.arriveP90Seconds ?? null),
    [t('reports.overTarget')]: formatShare(data?.overTargetShare ?? null, language),
  };
  return (
    <>
      <SectionTitle title={t('overview.yesterday')} />
      <MissingCallsBanner range={dayRange} />
      <StatGrid>
        {Object.entries(valuesByLabel).map(([label, value]) => (
          <StatCard
            key={label}
            label={label}
            value={value}
            onPress={() => navigation.navigate('ResponseTimes', dayRange)}
          />
        ))}
      </StatGrid>
    </>
  );
}
