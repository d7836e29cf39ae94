import { useEffect } from 'react';
import { normalizeCode } from '../../../domain/codes';
import { useSession } from '../../hooks/useSession';
import { tryChangeLanguage } from '../../i18n/deviceLanguage';
import {
  useAppNavigation,
  useGoBack,
  useRouteParams,
} from '../../hooks/navigation/useAppNavigation';
import { patientOutbox } from '../../services/chat/patientOutbox';
import { getSessionLanguage } from '../../services/session/sessionStore';
import { PatientChatScreen } from '../chat/PatientChatScreen';
import { RoomFlow } from './RoomFlow';

const resumeChat = () => patientOutbox.resume();

export function RoomScreen() {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const roomCode = normalizeCode(useRouteParams<'Room'>().roomCode);

  // A stray swipe must not hide an open call, and it would cut across the voice gestures.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  // A language picked in a room must not persist on a staff device or a shared post.
  const sessionLanguage = getSessionLanguage(useSession());
  useEffect(() => {
    if (sessionLanguage) return () => void tryChangeLanguage(sessionLanguage);
  }, [sessionLanguage]);

  return (
    <RoomFlow
      key={roomCode}
      roomCode={roomCode}
      ChatScreen={PatientChatScreen}
      resumeChat={resumeChat}
      onEnterCode={() => navigation.popTo('EnterRoomCode')}
      onExit={goBack}
    />
  );
}
