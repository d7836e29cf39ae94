import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallCard } from '../../../domain/calls/callCards';
import { hasErrorCode } from '../../../domain/errors';
import { BedActions } from '../../components/callPoints/BedActions';
import { BedStatusCard } from '../../components/callPoints/BedStatusCard';
import { Button } from '../../components/common/Button';
import { ErrorState } from '../../components/common/ErrorState';
import { LoadingState } from '../../components/common/LoadingState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useTapGuard } from '../../components/common/useTapGuard';
import { ConnectionBanner } from '../../components/station/ConnectionBanner';
import { useCallPoint } from '../../hooks/callPoints/useCallPoints';
import { useGoBack } from '../../hooks/navigation/useAppNavigation';
import { useCallActions } from '../../hooks/useCallActions';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { useStaffSession } from '../../hooks/useSession';
import { describeError } from '../../i18n/labels';
import { arriveAtCall } from '../../services/callPoints/callPoints';
import { playHaptic } from '../../services/feedback/haptics';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';

function CallButton({ call }: { call: CallCard }) {
  const { t } = useTranslation();
  const { resolveCall } = useCallActions(call);
  const hasArrival = call.status === 'with_patient';
  // Resolve replaces "I'm here" under the finger, where the second tap of a double tap lands.
  const guardStyle = useTapGuard(String(hasArrival));

  async function reportArrival() {
    if (await runWithErrorToast(() => arriveAtCall(call.id))) playHaptic('success');
  }

  return hasArrival ? (
    <Button
      size="large"
      label={t('call.action.resolved')}
      onPress={resolveCall}
      style={guardStyle}
    />
  ) : (
    <Button size="large" label={t('atBed.arrive')} onPress={reportArrival} />
  );
}

interface AtBedViewProps {
  roomCode: string;
  onCallAsPatient: () => void;
}

/** What a room's link opens for a signed-in staff member. */
export function AtBedView({ roomCode, onCallAsPatient }: AtBedViewProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { departments } = useStaffSession();
  const { calls } = useOpenCalls();
  const result = useCallPoint(roomCode);
  const callPoint = result.latestData;
  const call = calls.find(({ roomId }) => roomId === callPoint?.id);
  const departmentName = departments.find(({ id }) => id === callPoint?.departmentId)?.name ?? '';

  // The patient's screens serve another hospital's code, and explain an unknown one.
  const isForeignCode =
    result.status === 'error' && hasErrorCode(result.error, 'forbidden', 'room_not_found');
  const showPatientScreens = useEffectEvent(onCallAsPatient);
  useEffect(() => {
    if (isForeignCode) showPatientScreens();
  }, [isForeignCode]);

  return (
    <ScreenLayout
      testID="at-bed"
      title={callPoint?.label ?? t('atBed.title')}
      titleSize="large"
      subtitle={departments.length > 1 ? departmentName : undefined}
      maxWidth="narrow"
      onBack={goBack}
      footer={
        <>
          {call && <CallButton call={call} />}
          <Button
            size="large"
            variant="outline"
            label={t('atBed.callAsPatient')}
            onPress={onCallAsPatient}
          />
        </>
      }
    >
      <ConnectionBanner />
      {result.status === 'loading' && !callPoint && <LoadingState />}
      {result.status === 'error' && !isForeignCode && (
        <ErrorState message={describeError(t, result.error)} onRetry={result.retry} />
      )}
      {callPoint && (
        <>
          <BedStatusCard departmentId={callPoint.departmentId} call={call} />
          <BedActions
            roomCode={roomCode}
            callPoint={callPoint}
            openTestId={result.openTestId}
            helpLocation={{
              callId: call?.id ?? null,
              departmentId: callPoint.departmentId,
              departmentName,
              roomLabel: callPoint.label,
            }}
          />
        </>
      )}
    </ScreenLayout>
  );
}
