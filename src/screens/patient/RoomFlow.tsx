import { useEffect, type ComponentType } from 'react';
import { findUnsentCall } from '../../services/patient/roomState';
import type { PatientChatScreenProps } from '../chat/PatientChatScreen';
import { CallOutcomeView } from './CallOutcomeView';
import { CallStatusView } from './CallStatusView';
import { LanguagePickerView } from './LanguagePickerView';
import { PendingChatView } from './PendingChatView';
import { ReasonPickerView } from './ReasonPickerView';
import { RoomLandingView } from './RoomLandingView';
import { RoomNotFoundView } from './RoomNotFoundView';
import { UnsentCallView } from './UnsentCallView';
import { useRoomFlow } from './useRoomFlow';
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
  const flow = useRoomFlow(roomCode, onExit);
  const { state, view } = flow;
  const { activeCall, liveCall, closedCall, outcome } = state;
  const unsentCall = findUnsentCall(state);

  // Waits for the call's first snapshot, so that the download delays no part of the call.
  const hasLiveCall = liveCall !== null;
  useEffect(() => {
    if (hasLiveCall) void resumeChat();
  }, [hasLiveCall, resumeChat]);

  // Storage answers within a frame or two, and an earlier tap could duplicate a stored call.
  if (!state.isRestored) return null;

  if (view === 'not_found') return <RoomNotFoundView flow={flow} onEnterCode={onEnterCode} />;
  if (view === 'language') return <LanguagePickerView flow={flow} />;
  if (view === 'reason') return <ReasonPickerView flow={flow} />;
  if (view === 'write') return <WrittenReasonView flow={flow} />;
  if (view === 'unsent' && unsentCall) return <UnsentCallView flow={flow} request={unsentCall} />;
  if (view === 'status' && activeCall) return <CallStatusView flow={flow} call={activeCall} />;
  if (view === 'outcome' && outcome) return <CallOutcomeView flow={flow} outcome={outcome} />;
  if (view !== 'chat') return <RoomLandingView flow={flow} />;

  const call = liveCall ?? closedCall;
  const closeChat = () => flow.openPage('home');
  if (!call) return <PendingChatView onBack={closeChat} />;
  return (
    <ChatScreen
      call={call}
      isOffline={state.isConnectionLost}
      onUrgentReply={flow.session.reportFeelingWorse}
      onBack={closeChat}
    />
  );
}
