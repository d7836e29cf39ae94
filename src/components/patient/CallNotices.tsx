import { useServerTime } from '../../hooks/useServerTime';
import { useCoreTranslation } from '../../i18n/useCoreTranslation';
import { hasRequest, type ActiveCall, type RoomState } from '../../services/patient/roomState';
import { Banner } from '../common/Banner';
import { Megaphone, Siren, WifiOff } from '../common/coreIcons';
import { StationPhoneButton } from './StationPhone';

interface CallNoticesProps {
  state: RoomState;
  call: ActiveCall;
}

/** The most important thing that the call's steps do not say, if there is one. */
export function CallNotices({ state, call }: CallNoticesProps) {
  const { t } = useCoreTranslation();
  const { room, liveCall } = state;
  const longWaitSeconds = liveCall?.longWaitSeconds ?? room?.longWaitSeconds ?? Infinity;
  const isLongWait = useServerTime(
    (now) =>
      call.status !== 'with_patient' && now.getTime() - call.createdAtMs >= longWaitSeconds * 1000,
  );
  const phone = liveCall?.stationPhone ?? room?.stationPhone ?? null;
  const isSendingUrgent = hasRequest(state, 'urgent', 'create');

  function getWarning() {
    if (isSendingUrgent && state.delivery === 'delayed') {
      const message = t(phone ? 'patient.unsent.adviceWithPhone' : 'patient.unsent.advice');
      return { icon: WifiOff, title: t('patient.worse.unsent'), message };
    }
    if (state.isConnectionLost) {
      return { icon: WifiOff, title: t('patient.lost.title'), message: t('patient.lost.message') };
    }
    if (isLongWait) {
      const message = t('patient.longWait.message');
      return { icon: Megaphone, title: t('patient.longWait.title'), message };
    }
    return null;
  }

  const warning = getWarning();
  if (warning) {
    return (
      <>
        <Banner filled size="large" tone="warning" {...warning} />
        <StationPhoneButton phone={phone} />
      </>
    );
  }
  if (!call.isUrgentPending) return null;
  return <Banner size="large" tone="emergency" icon={Siren} message={t('patient.worse.pending')} />;
}
