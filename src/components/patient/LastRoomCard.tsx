import BedSingle from 'lucide-react-native/icons/bed-single';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLastRoomCode } from '../../hooks/patient/useLastRoomCode';
import { useRoomSession } from '../../hooks/patient/useRoomSession';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { getRoomSession } from '../../services/patient/roomSession';
import { findUnsentCall, type RoomState } from '../../services/patient/roomState';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { IconRow } from '../common/IconRow';
import { useMirroredStyle } from '../common/useMirroredStyle';

const APPEARANCES = {
  idle: { icon: BedSingle, tone: 'primary' },
  open: { icon: BellRing, tone: 'success' },
  unsent: { icon: WifiOff, tone: 'warning' },
} as const;

function getCallActivity(state: RoomState): keyof typeof APPEARANCES {
  if (findUnsentCall(state)) return 'unsent';
  return state.activeCall ? 'open' : 'idle';
}

function RoomCard({ roomCode }: { roomCode: string }) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const mirroredStyle = useMirroredStyle();
  const navigation = useAppNavigation();
  const state = useRoomSession(getRoomSession(roomCode));
  const callActivity = getCallActivity(state);
  if (!state.room || (state.roomLookup === 'not_found' && callActivity === 'idle')) return null;
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('Room', { as: 'patient', roomCode })}
    >
      <IconRow icon={<IconCircle {...APPEARANCES[callActivity]} filled />} style={styles.content}>
        <AppText variant="bodyStrong">{state.room.roomLabel}</AppText>
        <AppText tone="muted">{t(`patient.lastRoom.${callActivity}`)}</AppText>
      </IconRow>
      <View style={mirroredStyle}>
        <ChevronRight color={colors.muted} size={sizes.icon.md} />
      </View>
    </Card>
  );
}

/** Reopens the last room in one tap. Mounting it also resumes that room's unsent call. */
export function LastRoomCard() {
  const roomCode = useLastRoomCode();
  return roomCode === null ? null : <RoomCard roomCode={roomCode} />;
}

const useStyles = createThemedStyles(() => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
}));
