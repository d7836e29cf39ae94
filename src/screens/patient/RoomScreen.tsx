import { useEffect } from 'react';
import { normalizeCode } from '../../../domain/codes';
import { useAppNavigation, useGoBack, useRouteParams } from '../../navigation/useAppNavigation';
import { RoomFlow } from './RoomFlow';

export function RoomScreen() {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const roomCode = normalizeCode(useRouteParams<'Room'>().roomCode);

  // A stray swipe must not hide an open call, and it would cut across the voice gestures.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return (
    <RoomFlow
      key={roomCode}
      roomCode={roomCode}
      onEnterCode={() => navigation.popTo('EnterRoomCode')}
      onExit={goBack}
    />
  );
}
