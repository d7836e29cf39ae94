import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { VoiceRecording } from '../../../domain/model/message';
import { useTapGuard } from '../../components/common/useTapGuard';
import { useLaunchTap } from '../../hooks/patient/useLaunchTap';
import { useRoomSession } from '../../hooks/patient/useRoomSession';
import { useSystemBack } from '../../hooks/patient/useSystemBack';
import { applyHospitalLanguage } from '../../i18n/deviceLanguage';
import { useLanguage } from '../../i18n/useLanguage';
import { playHaptic } from '../../services/feedback/haptics';
import type { RoomSession } from '../../services/patient/roomSession';
import { EMERGENCY_DRAFT, type CallDraft } from '../../services/patient/roomState';
import { PARENT_PAGES, selectRoomView, type RoomPage } from './roomViews';

/** The state and actions that a room's views share. `goBack` is `onExit` on the home page. */
export function useRoomFlow(session: RoomSession, onExit?: () => void) {
  const state = useRoomSession(session);
  const [page, setPage] = useState<RoomPage>('home');
  const [text, onChangeText] = useState('');
  const [recording, onChangeRecording] = useState<VoiceRecording | null>(null);
  const view = selectRoomView(state, page);
  // Otherwise the next call would open on its chat instead of its status.
  if (page === 'chat' && view !== 'chat') setPage('home');

  // The second tap of a double tap would land on a button of the next view.
  const [navigationCount, setNavigationCount] = useState(0);
  const tapGuardStyle = useTapGuard(navigationCount);
  function openPage(nextPage: RoomPage) {
    setNavigationCount((count) => count + 1);
    setPage(nextPage);
  }

  const parentPage = view === page ? PARENT_PAGES[page] : null;
  const openParentPage = parentPage && (() => openPage(parentPage));
  useSystemBack(openParentPage);

  const defaultLanguage = state.room?.defaultLang;
  useEffect(() => {
    if (defaultLanguage) void applyHospitalLanguage(defaultLanguage);
  }, [defaultLanguage]);

  // `liveCall` itself is no dependency: two tabs in different languages would take turns forever.
  const language = useLanguage();
  const liveCallId = state.liveCall?.id;
  const reportLanguage = useEffectEvent(() =>
    state.liveCall ? session.reportLanguage(state.liveCall, language) : undefined,
  );
  useEffect(() => reportLanguage(), [language, liveCallId]);

  function sendCall(draft: CallDraft) {
    playHaptic('impact');
    session.sendCall(draft);
    openPage('home');
  }

  /** Only this sends `text` and `recording`, so that they never go out while they are off screen. */
  function sendWrittenReason(type: CallDraft['type']) {
    const reasonKey = type === 'regular' ? 'other' : null;
    sendCall({ type, reasonKey, text: text.trim() || null, recording });
    onChangeText('');
    onChangeRecording(null);
  }

  /** Returns to the words of a refused call, if it had any. */
  function dismissOutcome() {
    const writtenDrafts = state.refusedDrafts.filter((draft) => draft.text ?? draft.recording);
    session.dismissOutcome();
    if (writtenDrafts.length === 0) return openPage('home');
    onChangeText(writtenDrafts.flatMap((draft) => draft.text ?? []).join('\n'));
    onChangeRecording(writtenDrafts.find((draft) => draft.recording)?.recording ?? null);
    openPage('write');
  }

  const launchTapHandlers = {
    emergency(tappedAtMs: number) {
      session.sendLaunchEmergency(tappedAtMs);
      openPage('home');
    },
    regular() {
      if (view === 'landing') openPage('reason');
    },
  };
  useLaunchTap(state.isRestored ? launchTapHandlers : null);

  return {
    session,
    state,
    view,
    // The first view takes over from the launch screen, whose buttons are in the same positions.
    tapGuardStyle: navigationCount > 0 && tapGuardStyle,
    writtenReason: { text, onChangeText, recording, onChangeRecording },
    openPage,
    goBack: openParentPage ?? onExit,
    sendCall,
    sendWrittenReason,
    sendEmergency: () => sendCall(EMERGENCY_DRAFT),
    reportFeelingWorse() {
      playHaptic('warning');
      session.reportFeelingWorse();
    },
    dismissOutcome,
  };
}

export interface RoomViewProps {
  flow: ReturnType<typeof useRoomFlow>;
  /** Reports a chat message that was not sent. */
  chatNotice?: ReactNode;
}
