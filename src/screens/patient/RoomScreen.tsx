import { useEffect } from 'react';
import { normalizeCode } from '../../../domain/codes';
import { PatientUnsentMessage } from '../../components/chat/PatientUnsentMessage';
import { useSession } from '../../hooks/useSession';
import { tryChangeLanguage } from '../../i18n/deviceLanguage';
import {
  useAppNavigation,
  useGoBack,
  useRouteParams,
} from '../../hooks/navigation/useAppNavigation';
import { getSessionLanguage } from '../../services/session/sessionStore';
import { AtBedView } from '../callPoints/AtBedView';
import { PatientChatScreen } from '../chat/PatientChatScreen';
import { RoomFlow } from './RoomFlow';

function PatientRoom({ roomCode }: { roomCode: string }) {
  const navigation = useAppNavigation();
  const goBack = useGoBack();

  // A stray swipe must not hide an open call, and it would cut across the voice gestures.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  // A language picked in a room must not persist on a staff device or a shared post.
  const sessionLanguage = getSessionLanguage(useSession());
  useEffect(() => {
    if (sessionLanguage) return () => void tryChangeLanguage(sessionLanguage);
  }, [sessionLanguage]);

  return (
    <RoomFlow
      roomCode={roomCode}
      ChatScreen={PatientChatScreen}
      UnsentMessage={PatientUnsentMessage}
      onEnterCode={() => navigation.popTo('EnterRoomCode')}
      onExit={goBack}
    />
  );
}

export function RoomScreen() {
  const navigation = useAppNavigation();
  const params = useRouteParams<'Room'>();
  const roomCode = normalizeCode(params.roomCode);
  const isStaff = useSession().status === 'staff';

  if (!isStaff || params.as === 'patient')
    return <PatientRoom key={roomCode} roomCode={roomCode} />;
  return (
    <AtBedView
      key={roomCode}
      roomCode={roomCode}
      onCallAsPatient={() => navigation.setParams({ as: 'patient' })}
    />
  );
}
