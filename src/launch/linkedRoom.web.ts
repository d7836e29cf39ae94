import { getRoomSession } from '../services/patient/roomSession';
import type { RoomState } from '../services/patient/roomState';
import { subscribeToLaunchTaps } from './launchTap.web';
import { getPatientRoomCode } from './roomLink.web';

function showAcknowledgement({ activeCall, requests }: RoomState): void {
  if (activeCall === null || requests.length > 0) return;
  document.querySelector('#launch[data-tap="emergency"]')?.setAttribute('data-tap', 'sent');
}

/**
 * Connects a room link's session, and sends an emergency from the launch screen, while the screens
 * download. Resolves to the function that leaves both to the screens.
 */
export async function startLinkedRoom(): Promise<() => void> {
  const roomCode = getPatientRoomCode();
  if (roomCode === null) return () => {};
  const session = getRoomSession(roomCode);
  await session.connect();
  const stopFunctions = [
    subscribeToLaunchTaps({ emergency: session.sendLaunchEmergency }),
    session.store.subscribe(showAcknowledgement),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
