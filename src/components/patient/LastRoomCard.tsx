import BedSingle from 'lucide-react-native/icons/bed-single';
import BellRing from 'lucide-react-native/icons/bell-ring';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useLastRoomCode } from '../../hooks/patient/useLastRoomCode';
import { useRoomSession } from '../../hooks/patient/useRoomSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { findUnsentCall, type RoomState } from '../../services/patient/roomState';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

const APPEARANCES = {
  idle: { icon: BedSingle, tone: 'primary' },
  open: { icon: BellRing, tone: 'success' },
  unsent: { icon: WifiOff, tone: 'warning' },
} as const;

function getActivity(state: RoomState): keyof typeof APPEARANCES {
  if (findUnsentCall(state)) return 'unsent';
  return state.activeCall ? 'open' : 'idle';
}

function RoomCard({ roomCode }: { roomCode: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { state } = useRoomSession(roomCode);
  const activity = getActivity(state);
  if (!state.room || (state.roomLookup === 'not_found' && activity === 'idle')) return null;
  return (
    <Card padded={false}>
      <ListRow
        {...APPEARANCES[activity]}
        title={state.room.roomLabel}
        subtitle={t(`patient.lastRoom.${activity}`)}
        onPress={() => navigation.navigate('Room', { roomCode })}
      />
    </Card>
  );
}

/** Reopens the last room in one tap. Mounting it also resumes that room's unsent call. */
export function LastRoomCard() {
  const roomCode = useLastRoomCode();
  return roomCode === null ? null : <RoomCard roomCode={roomCode} />;
}
