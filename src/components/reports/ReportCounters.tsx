import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { formatAmount, formatHour, formatShare, formatWait } from '../../i18n/reportFormats';
import { useLanguage } from '../../i18n/useLanguage';
import type { Report } from '../../services/reports/report';
import { StatCard, StatGrid, type StatCardProps } from '../common/StatCard';

type Note = StatCardProps['note'];

function describeMedianChange(t: TFunction, { current, previous }: Report): Note {
  const previousSeconds = previous?.arriveMedianSeconds ?? null;
  if (current.arriveMedianSeconds === null || previousSeconds === null) return null;
  const change = current.arriveMedianSeconds - previousSeconds;
  const time = formatWait(Math.abs(change));
  if (change === 0) return { tone: 'neutral', label: t('reports.unchanged') };
  return change < 0
    ? { tone: 'success', label: t('reports.faster', { time }) }
    : { tone: 'warning', label: t('reports.slower', { time }) };
}

function describePeakHour(t: TFunction, hour: number | null): Note {
  if (hour === null) return null;
  const label = t('reports.peak', { from: formatHour(hour), to: formatHour(hour + 1) });
  return { tone: 'warning', label };
}

export function ReportCounters({ report }: { report: Report }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { current, previous } = report;
  const previousCount = previous && formatAmount(previous.callCount, language);
  const share = formatShare(current.arrivalShare, language);
  return (
    <StatGrid>
      <StatCard
        label={t('reports.calls')}
        value={formatAmount(current.callCount, language)}
        note={
          previousCount === null
            ? null
            : { tone: 'primary', label: t('reports.before', { number: previousCount }) }
        }
      />
      <StatCard
        label={t('reports.arriveMedian')}
        value={formatWait(current.arriveMedianSeconds)}
        note={describeMedianChange(t, report)}
      />
      <StatCard
        label={t('reports.arriveP90')}
        value={formatWait(current.arriveP90Seconds)}
        note={
          current.arrivalShare === null
            ? null
            : { tone: 'primary', label: t('reports.markedOn', { share }) }
        }
      />
      <StatCard
        label={t('reports.overTarget')}
        value={formatShare(current.overTargetShare, language)}
        note={describePeakHour(t, current.overTargetPeakHour)}
      />
    </StatGrid>
  );
}
