import { EnterRoomCodeScreen } from '../../screens/patient/EnterRoomCodeScreen';
import { RoomScreen } from '../../screens/patient/RoomScreen';
import { ScanCodeScreen } from '../../screens/patient/ScanCodeScreen';
import { EVERYONE, type ScreenTable } from '../screenTable';

export type PatientRoutes = {
  Room: { roomCode: string };
  EnterRoomCode: undefined;
  ScanCode: undefined;
};

export const patientScreens: ScreenTable<PatientRoutes> = {
  Room: { component: RoomScreen, path: 'r/:roomCode', audiences: EVERYONE },
  EnterRoomCode: { component: EnterRoomCodeScreen, path: 'room', audiences: EVERYONE },
  ScanCode: { component: ScanCodeScreen, path: 'scan', audiences: EVERYONE },
};
