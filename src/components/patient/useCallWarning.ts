import Megaphone from 'lucide-react-native/icons/megaphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/useServerTime';
import {
  hasRequest,
  hasUrgentRequest,
  type ActiveCall,
  type RoomState,
} from '../../services/patient/roomState';

/** The most important problem that the call's steps do not show, or null. */
export function useCallWarning(state: RoomState, call: ActiveCall, hasStationPhone: boolean) {
  const { t } = useTranslation();
  const { room, liveCall } = state;
  const longWaitSeconds = liveCall?.longWaitSeconds ?? room?.longWaitSeconds ?? Infinity;
  const isLongWait = useServerTime(
    (now) =>
      call.status !== 'with_patient' && now.getTime() - call.createdAtMs >= longWaitSeconds * 1000,
  );

  if (hasRequest(state, 'urgent', 'create') && state.delivery === 'delayed') {
    const message = t(hasStationPhone ? 'patient.unsent.adviceWithPhone' : 'patient.unsent.advice');
    const title = t(hasUrgentRequest(state) ? 'patient.worse.unsent' : 'patient.unsent.warning');
    return { icon: WifiOff, title, message };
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
