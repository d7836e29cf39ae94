import { useEffect } from 'react';
import { normalizeCode } from '../../../domain/codes';
import { useSession } from '../../hooks/useSession';
import { tryChangeLanguage } from '../../i18n/deviceLanguage';
import { useAppNavigation, useGoBack, useRouteParams } from '../../navigation/useAppNavigation';
import { RoomFlow } from './RoomFlow';

export function RoomScreen() {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const roomCode = normalizeCode(useRouteParams<'Room'>().roomCode);

  // A stray swipe must not hide an open call, and it would cut across the voice gestures.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  // A staff member who tries a room's page in another language gets their own back afterwards.
  const session = useSession();
  const staffLanguage = session.status === 'staff' ? session.staff.lang : null;
  useEffect(() => {
    if (staffLanguage) return () => void tryChangeLanguage(staffLanguage);
  }, [staffLanguage]);

  return (
    <RoomFlow
      key={roomCode}
      roomCode={roomCode}
      onEnterCode={() => navigation.popTo('EnterRoomCode')}
      onExit={goBack}
    />
  );
}
