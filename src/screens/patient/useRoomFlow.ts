import { useEffect, useState } from 'react';
import type { ReasonKey } from '../../../domain/model/call';
import type { VoiceRecording } from '../../../domain/model/message';
import { useLaunchTap } from '../../hooks/patient/useLaunchTap';
import { useRoomSession } from '../../hooks/patient/useRoomSession';
import { useSystemBack } from '../../hooks/patient/useSystemBack';
import { applyHospitalLanguage } from '../../i18n/deviceLanguage';
import type { LaunchTap } from '../../launch/launchTap.web';
import { playHaptic } from '../../services/feedback/haptics';
import type { CallDraft } from '../../services/patient/roomState';
import { PARENT_PAGES, selectRoomView, type RoomPage } from './roomViews';

/** The state and actions that a room's views share. `goBack` is `onExit` on the home page. */
export function useRoomFlow(roomCode: string, onExit?: () => void) {
  const { session, state } = useRoomSession(roomCode);
  const [page, openPage] = useState<RoomPage>('home');
  const [text, onChangeText] = useState('');
  const [recording, onChangeRecording] = useState<VoiceRecording | null>(null);
  const view = selectRoomView(state, page);
  // Otherwise the next call would open on its chat instead of its status.
  if (page === 'chat' && view !== 'chat') openPage('home');

  const parentPage = view === page ? PARENT_PAGES[page] : null;
  const openParentPage = parentPage && (() => openPage(parentPage));
  useSystemBack(openParentPage);

  const defaultLanguage = state.room?.defaultLang;
  useEffect(() => {
    if (defaultLanguage) void applyHospitalLanguage(defaultLanguage);
  }, [defaultLanguage]);

  function sendCall(type: CallDraft['type'], reasonKey: ReasonKey | null) {
    playHaptic('impact');
    // The call includes `text` and `recording`, also when the patient taps Emergency instead.
    session.sendCall({ type, reasonKey, text: text.trim() || null, recording });
    onChangeText('');
    onChangeRecording(null);
    openPage('home');
  }

  function handleLaunchTap(tap: LaunchTap) {
    if (tap === 'emergency') sendCall('emergency', null);
    else if (view === 'landing') openPage('reason');
  }
  useLaunchTap(state.isRestored ? handleLaunchTap : null);

  return {
    session,
    state,
    view,
    writtenReason: { text, onChangeText, recording, onChangeRecording },
    openPage,
    goBack: openParentPage ?? onExit,
    sendCall,
    sendEmergency: () => sendCall('emergency', null),
    reportFeelingWorse() {
      playHaptic('warning');
      session.reportFeelingWorse();
    },
    dismissOutcome() {
      session.dismissOutcome();
      openPage('home');
    },
  };
}

export interface RoomViewProps {
  flow: ReturnType<typeof useRoomFlow>;
}
