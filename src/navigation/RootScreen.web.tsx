import type { PatientUnsentMessageProps } from '../components/chat/PatientUnsentMessage';
import { ErrorState } from '../components/common/ErrorState';
import { LoadingState } from '../components/common/LoadingState';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { StaffTabNotice } from '../components/patient/StaffTabNotice';
import { getPatientRoomCode, hasStoredValue } from '../launch/roomLink.web';
import type { PatientChatScreenProps } from '../screens/chat/PatientChatScreen';
import { PendingChatView } from '../screens/patient/PendingChatView';
import { RoomFlow } from '../screens/patient/RoomFlow';
import { SESSION_KEY } from '../services/storage/storageKeys';
import { loadDeferredScreens, useDeferredScreens } from './useDeferredScreens';

// Read once, so that the flow is never replaced by the navigator while the page is open.
const linkedRoomCode = getPatientRoomCode();
const isMemberSignedIn = hasStoredValue(SESSION_KEY);

function DeferredNavigator() {
  const { screens, hasFailed } = useDeferredScreens();
  if (screens) return <screens.NavigatorRoot />;
  return (
    <ScreenLayout>
      {hasFailed ? <ErrorState onRetry={loadDeferredScreens} /> : <LoadingState />}
    </ScreenLayout>
  );
}

function DeferredChatScreen(props: PatientChatScreenProps) {
  const { screens, hasFailed } = useDeferredScreens();
  if (screens) return <screens.PatientChatScreen {...props} />;
  return (
    <PendingChatView onBack={props.onBack}>
      {hasFailed ? <ErrorState size="large" onRetry={loadDeferredScreens} /> : undefined}
    </PendingChatView>
  );
}

function DeferredUnsentMessage(props: PatientUnsentMessageProps) {
  const { screens } = useDeferredScreens();
  return screens && <screens.PatientUnsentMessage {...props} />;
}

/** A room link shows the call buttons from the first download, without the navigator. */
export function RootScreen() {
  if (linkedRoomCode === null) return <DeferredNavigator />;
  const roomFlow = (
    <RoomFlow
      roomCode={linkedRoomCode}
      ChatScreen={DeferredChatScreen}
      UnsentMessage={DeferredUnsentMessage}
      onEnterCode={() => window.location.assign('/room')}
    />
  );
  if (!isMemberSignedIn) return roomFlow;
  return <StaffTabNotice onBack={() => window.location.assign('/')}>{roomFlow}</StaffTabNotice>;
}
