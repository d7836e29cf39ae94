import { compact } from 'es-toolkit';
import BedSingle from 'lucide-react-native/icons/bed-single';
import { useTranslation } from 'react-i18next';
import type { CallCard } from '../../../domain/calls/callCards';
import { isCallUrgent } from '../../../domain/calls/status';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useConnectionStatus } from '../../hooks/useConnection';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { useStaffSession } from '../../hooks/useSession';
import { getCallTitle, listCallNotes } from '../../i18n/callLabels';
import { CallWords } from '../calls/CallWords';
import { ElapsedTimer } from '../calls/ElapsedTimer';
import { getCallIcon } from '../calls/reasonIcons';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { IconRow } from '../common/IconRow';
import { describeHolder } from '../station/boardLabels';

function IdleStatus({ departmentId }: { departmentId: string }) {
  const { t } = useTranslation();
  const { staff } = useStaffSession();
  const { status } = useOpenCalls();
  const connectionStatus = useConnectionStatus();

  function describeStatus(): string {
    if (!staff.departmentIds.includes(departmentId)) return t('atBed.otherDepartment');
    if (status === 'error' || connectionStatus === 'lost') return t('myCalls.unknown.title');
    return status === 'live' ? t('atBed.notCalling') : t('common.loading');
  }

  return (
    <Card>
      <IconRow icon={<IconCircle icon={BedSingle} tone="neutral" />}>
        <AppText variant="bodyStrong">{describeStatus()}</AppText>
      </IconRow>
    </Card>
  );
}

interface BedStatusCardProps {
  departmentId: string;
  call: CallCard | undefined;
}

/** The bed's open call, which a tap opens, or why none is shown. */
export function BedStatusCard({ departmentId, call }: BedStatusCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!call) return <IdleStatus departmentId={departmentId} />;

  const tone = isCallUrgent(call) ? 'emergency' : 'primary';
  const notes = compact([describeHolder(t, call), ...listCallNotes(t, call)]);
  return (
    <Card onPress={() => navigation.navigate('CallDetail', { callId: call.id })}>
      <IconRow icon={<IconCircle icon={getCallIcon(call)} tone={tone} filled />}>
        <AppText variant="heading">{getCallTitle(t, call)}</AppText>
        <ElapsedTimer start={call.createdAt} variant="label" tone="muted" />
      </IconRow>
      <CallWords card={call} />
      {notes.length > 0 && <AppText tone="muted">{notes.join(' · ')}</AppText>}
    </Card>
  );
}
