import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PatientUnsentMessageProps } from '../../components/chat/PatientUnsentMessage';
import { getRoomSession } from '../../services/patient/roomSession';
import { findUnsentCall } from '../../services/patient/roomState';
import type { PatientChatScreenProps } from '../chat/PatientChatScreen';
import { CallOutcomeView } from './CallOutcomeView';
import { CallStatusView } from './CallStatusView';
import { LanguagePickerView } from './LanguagePickerView';
import { ReasonPickerView } from './ReasonPickerView';
import { RoomLandingView } from './RoomLandingView';
import { RoomNotFoundView } from './RoomNotFoundView';
import { SuspendedRoomView } from './SuspendedRoomView';
import { UnsentCallView } from './UnsentCallView';
import { useRoomFlow, type RoomViewProps } from './useRoomFlow';
import { WrittenReasonView } from './WrittenReasonView';

interface RoomPartProps {
  /** The chat's parts are props, because a page opened from a room link downloads them later. */
  ChatScreen: ComponentType<PatientChatScreenProps>;
  UnsentMessage: ComponentType<PatientUnsentMessageProps>;
}

/** The view for a room that exists. */
export function RoomView({ flow, ChatScreen, UnsentMessage }: RoomViewProps & RoomPartProps) {
  const { state, view } = flow;
  const { activeCall, liveCall, lastCall, closedCall, outcome } = state;
  const unsentCall = findUnsentCall(state);
  const chatCall = activeCall ?? lastCall;
  const callIds = [activeCall, lastCall].flatMap((call) => call?.callId ?? []);
  // Waits for an open call's first snapshot, so that the download delays no part of the call.
  const chatNotice = (activeCall ? liveCall : lastCall) && (
    <UnsentMessage callIds={callIds} onCall={flow.sendCall} />
  );
  const homeProps = { flow, chatNotice };

  if (view === 'suspended') return <SuspendedRoomView flow={flow} />;
  if (view === 'language') return <LanguagePickerView flow={flow} />;
  if (view === 'reason') return <ReasonPickerView flow={flow} />;
  if (view === 'write') return <WrittenReasonView flow={flow} />;
  if (view === 'unsent' && unsentCall) return <UnsentCallView flow={flow} request={unsentCall} />;
  if (view === 'status' && activeCall) return <CallStatusView {...homeProps} call={activeCall} />;
  if (view === 'outcome' && outcome) return <CallOutcomeView {...homeProps} outcome={outcome} />;
  if (view === 'chat' && chatCall) {
    return (
      <ChatScreen
        key={chatCall.callId}
        callReference={chatCall}
        knownCall={[liveCall, closedCall].find((call) => call?.id === chatCall.callId) ?? null}
        isOffline={state.isConnectionLost}
        onUrgentReply={flow.session.reportFeelingWorse}
        onBack={() => flow.openPage('home')}
      />
    );
  }
  return <RoomLandingView {...homeProps} />;
}

interface RoomFlowProps extends RoomPartProps {
  roomCode: string;
  onEnterCode: () => void;
  /** Omitted on a page that was opened from a room link, which has nothing to go back to. */
  onExit?: () => void;
}

/** Everything a patient does in one room. It uses no navigator, so that it loads quickly. */
export function RoomFlow({ roomCode, onEnterCode, onExit, ...partProps }: RoomFlowProps) {
  const flow = useRoomFlow(getRoomSession(roomCode), onExit);
  // Storage answers within a frame or two, and an earlier tap could duplicate a stored call.
  if (!flow.state.isRestored) return null;
  return (
    <View style={[styles.fill, flow.tapGuardStyle]}>
      {flow.view === 'not_found' ? (
        <RoomNotFoundView flow={flow} onEnterCode={onEnterCode} />
      ) : (
        <RoomView flow={flow} {...partProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
