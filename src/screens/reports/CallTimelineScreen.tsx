import { compact, sortBy } from 'es-toolkit';
import History from 'lucide-react-native/icons/history';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimeZone } from '../../../domain/accounts/timeZones';
import type { Call } from '../../../domain/model/call';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { CallTimeline } from '../../components/calls/CallTimeline';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { LoadingState } from '../../components/common/LoadingState';
import { StatCard, StatGrid } from '../../components/common/StatCard';
import { useRouteParams } from '../../hooks/navigation/useAppNavigation';
import { useCall } from '../../hooks/useCall';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useStaffSession } from '../../hooks/useSession';
import { formatDate } from '../../i18n/dateFormats';
import { describeError } from '../../i18n/labels';
import { formatWait, getRecordReasonLabel } from '../../i18n/reportFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { buildCallRecordsQuery } from '../../services/reports/recordsOfCall';

/** The call's waits as the reports count them: its own, and one for each urgent alert. */
function CallWaits({ call }: { call: Call }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useStaffSession().hospital;
  const records = useLiveQuery(buildCallRecordsQuery(call));
  if (records.status === 'error') {
    const action = { label: t('common.retry'), onPress: records.retry };
    return <Banner tone="emergency" message={describeError(t, records.error)} action={action} />;
  }
  return sortBy(records.data ?? [], ['calledAt']).map((record) => (
    <Fragment key={record.id}>
      <AppText role="heading" variant="bodyStrong">
        {`${getRecordReasonLabel(t, record)} · ${formatDate(record.calledAt, 'time', language, timeZone)}`}
      </AppText>
      <StatGrid>
        <StatCard label={t('history.accept')} value={formatWait(record.acceptSeconds)} />
        <StatCard
          label={t('history.arrive')}
          value={formatWait(record.arriveSeconds)}
          note={record.isOverTarget ? { tone: 'warning', label: t('reports.overTarget') } : null}
        />
      </StatGrid>
    </Fragment>
  ));
}

/** A call as its managers read it: without the patient's words, the chat or any action. */
export function CallTimelineScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { hospital, departments } = useStaffSession();
  const liveCall = useCall(useRouteParams<'CallTimeline'>().callId);
  const call = liveCall.data;
  const subtitleParts = call && [
    departments.length > 1 && call.departmentName,
    formatDate(call.createdAt, 'weekdayAndDate', language, hospital.timeZone),
  ];
  const subtitle =
    subtitleParts && `${compact(subtitleParts).join(' · ')}\n${formatTimeZone(hospital.timeZone)}`;

  return (
    <AdminLayout
      isSubpage
      section="CallHistory"
      title={call?.roomLabel ?? t('callDetail.title')}
      subtitle={subtitle ?? undefined}
    >
      {liveCall.status === 'loading' && <LoadingState />}
      {liveCall.status === 'error' && (
        <ErrorState message={describeError(t, liveCall.error)} onRetry={liveCall.retry} />
      )}
      {call === null && (
        <EmptyState
          icon={History}
          title={t('history.purgedTitle')}
          message={t('history.purgedMessage')}
        />
      )}
      {call && (
        <>
          <CallWaits call={call} />
          <CallTimeline call={call} namesEveryRecipient />
        </>
      )}
    </AdminLayout>
  );
}
