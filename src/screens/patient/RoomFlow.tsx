import { useEffect, useState, type ComponentType } from 'react';
import type { ReasonKey } from '../../../domain/model/call';
import type { VoiceRecording } from '../../../domain/model/message';
import { playHaptic } from '../../services/feedback/haptics';
import { useLaunchTap } from '../../hooks/patient/useLaunchTap';
import { useRoomSession } from '../../hooks/patient/useRoomSession';
import { useSystemBack } from '../../hooks/patient/useSystemBack';
import { applyHospitalLanguage } from '../../i18n/deviceLanguage';
import type { LaunchTap } from '../../launch/launchTap.web';
import { findUnsentCall, hasRequest, type CallDraft } from '../../services/patient/roomState';
import type { PatientChatScreenProps } from '../chat/PatientChatScreen';
import { CallOutcomeView } from './CallOutcomeView';
import { CallStatusView } from './CallStatusView';
import { LanguagePickerView } from './LanguagePickerView';
import { PendingChatView } from './PendingChatView';
import { ReasonPickerView } from './ReasonPickerView';
import { RoomLandingView } from './RoomLandingView';
import { RoomNotFoundView } from './RoomNotFoundView';
import { PARENT_PAGES, selectRoomView, type RoomPage } from './roomViews';
import { UnsentCallView } from './UnsentCallView';
import { WrittenReasonView } from './WrittenReasonView';

interface RoomFlowProps {
  roomCode: string;
  /** The chat is a prop, because a page opened from a room link downloads it after the call. */
  ChatScreen: ComponentType<PatientChatScreenProps>;
  /** Sends the messages that a restart left unsent. Its identity must be stable. */
  resumeChat: () => Promise<void>;
  onEnterCode: () => void;
  /** Omitted on a page that was opened from a room link, which has nothing to go back to. */
  onExit?: () => void;
}

/** Everything a patient does in one room. It uses no navigator, so that it loads quickly. */
export function RoomFlow({ roomCode, ChatScreen, resumeChat, onEnterCode, onExit }: RoomFlowProps) {
  const { session, state } = useRoomSession(roomCode);
  const [page, setPage] = useState<RoomPage>('home');
  const [text, setText] = useState('');
  const [recording, setRecording] = useState<VoiceRecording | null>(null);
  const { room, activeCall, liveCall, closedCall, outcome } = state;
  const unsentCall = findUnsentCall(state);
  const view = selectRoomView(state, page);
  // Otherwise the next call would open on its chat instead of its status.
  if (page === 'chat' && view !== 'chat') setPage('home');

  const parentPage = view === page ? PARENT_PAGES[page] : null;
  const goBack = () => setPage(parentPage ?? 'home');
  useSystemBack(parentPage ? goBack : null);

  const defaultLanguage = room?.defaultLang;
  useEffect(() => {
    if (defaultLanguage) void applyHospitalLanguage(defaultLanguage);
  }, [defaultLanguage]);

  // Waits for the call's first snapshot, so that the download delays no part of the call.
  const hasLiveCall = liveCall !== null;
  useEffect(() => {
    if (hasLiveCall) void resumeChat();
  }, [hasLiveCall, resumeChat]);

  function sendCall(type: CallDraft['type'], reasonKey: ReasonKey | null) {
    playHaptic('impact');
    // The call includes `text` and `recording`, also when the patient taps Emergency instead.
    session.sendCall({ type, reasonKey, text: text.trim() || null, recording });
    setText('');
    setRecording(null);
    setPage('home');
  }

  function reportFeelingWorse() {
    playHaptic('warning');
    session.reportFeelingWorse();
  }

  function dismissOutcome() {
    session.dismissOutcome();
    setPage('home');
  }

  const sendEmergency = () => sendCall('emergency', null);
  const openChat = () => setPage('chat');
  const chooseLanguage = () => setPage('language');

  function handleLaunchTap(tap: LaunchTap) {
    if (tap === 'emergency') sendEmergency();
    else if (view === 'landing') setPage('reason');
  }
  useLaunchTap(state.isRestored ? handleLaunchTap : null);

  // Storage answers within a frame or two, and an earlier tap could duplicate a stored call.
  if (!state.isRestored) return null;

  if (view === 'not_found') {
    return (
      <RoomNotFoundView
        onEnterCode={onEnterCode}
        onChooseLanguage={chooseLanguage}
        onExit={onExit}
      />
    );
  }
  if (view === 'language') {
    const canCall = state.roomLookup !== 'not_found';
    return <LanguagePickerView onEmergency={canCall ? sendEmergency : undefined} onBack={goBack} />;
  }
  if (view === 'reason') {
    return (
      <ReasonPickerView
        roomLabel={room?.roomLabel}
        onPickReason={(reasonKey) => sendCall('regular', reasonKey)}
        onWriteReason={() => setPage('write')}
        onEmergency={sendEmergency}
        onBack={goBack}
      />
    );
  }
  if (view === 'write') {
    return (
      <WrittenReasonView
        roomLabel={room?.roomLabel}
        text={text}
        onChangeText={setText}
        recording={recording}
        onChangeRecording={setRecording}
        onSend={() => sendCall('regular', 'other')}
        onEmergency={sendEmergency}
        onBack={goBack}
      />
    );
  }
  if (view === 'chat') {
    const call = liveCall ?? closedCall;
    if (!call) return <PendingChatView onBack={goBack} />;
    return (
      <ChatScreen
        call={call}
        isOffline={state.isConnectionLost}
        onUrgentReply={session.reportFeelingWorse}
        onBack={goBack}
      />
    );
  }
  if (view === 'unsent' && unsentCall) {
    return (
      <UnsentCallView
        room={room}
        request={unsentCall}
        delivery={state.delivery}
        onConfirmExpired={session.confirmExpiredCall}
        onEmergency={sendEmergency}
        onCancel={session.cancelCall}
        onExit={onExit}
      />
    );
  }
  if (view === 'status' && activeCall) {
    return (
      <CallStatusView
        state={state}
        call={activeCall}
        onFeelWorse={reportFeelingWorse}
        onEmergency={sendEmergency}
        onCancel={session.cancelCall}
        onCallAgain={() => setPage('landing')}
        onOpenChat={openChat}
        onChooseLanguage={chooseLanguage}
        onExit={onExit}
      />
    );
  }
  if (view === 'outcome' && outcome) {
    const isCancelling = outcome === 'cancelled' && hasRequest(state, 'cancel', 'withdraw');
    return (
      <CallOutcomeView
        room={room}
        outcome={isCancelling ? 'cancelling' : outcome}
        closedCall={closedCall}
        onOpenChat={openChat}
        onDismiss={dismissOutcome}
        onEmergency={sendEmergency}
      />
    );
  }
  return (
    <RoomLandingView
      room={room}
      isUnreachable={state.roomLookup === 'unreachable'}
      onEmergency={sendEmergency}
      onRegularCall={() => setPage('reason')}
      onChooseLanguage={chooseLanguage}
      onExit={parentPage ? goBack : onExit}
    />
  );
}
