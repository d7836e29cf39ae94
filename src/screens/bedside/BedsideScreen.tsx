import { noop } from 'es-toolkit';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isBatteryLow } from '../../../domain/bedside/deviceState';
import { BedsideStaffSheet } from '../../components/bedside/BedsideStaffSheet';
import { NightDimmer } from '../../components/bedside/NightDimmer';
import { PatientUnsentMessage } from '../../components/chat/PatientUnsentMessage';
import { IconButton } from '../../components/common/IconButton';
import { LanguageButton } from '../../components/patient/LanguageButton';
import { useIdleTimeout } from '../../hooks/bedside/useIdleTimeout';
import { useSwitchPress } from '../../hooks/bedside/useSwitchPress';
import { useSystemBack } from '../../hooks/patient/useSystemBack';
import { playSoundOnce } from '../../services/audio/ringer';
import type { BedsideSession } from '../../services/bedside/bedsideSession';
import { playCallProgress, SWITCH_DRAFT } from '../../services/bedside/switchCall';
import { keepScreenAwake } from '../../services/station/keepAwake';
import { PatientChatScreen } from '../chat/PatientChatScreen';
import { RoomView } from '../patient/RoomFlow';
import { useRoomFlow, type RoomViewProps } from '../patient/useRoomFlow';
import { BedsideHomeView, type BedsideWarning } from './BedsideHomeView';
import { BedsideStoppedView } from './BedsideStoppedView';
import { IDLE_TIMEOUTS_MS, useReturnToButtons } from './useReturnToButtons';

interface BedsideScreenProps {
  session: BedsideSession;
}

interface CurrentViewProps extends RoomViewProps {
  warning: BedsideWarning;
  onOpenStaffSheet: () => void;
}

function CurrentView({ flow, warning, onOpenStaffSheet }: CurrentViewProps) {
  const { t } = useTranslation();
  const headerButtons = (
    <>
      <LanguageButton onPress={() => flow.openPage('language')} />
      <IconButton
        size="large"
        icon={Settings}
        accessibilityLabel={t('bedside.staff.title')}
        onPress={onOpenStaffSheet}
      />
    </>
  );

  if (flow.view === 'landing') {
    return <BedsideHomeView flow={flow} warning={warning} headerButtons={headerButtons} />;
  }
  if (flow.view === 'not_found' || flow.view === 'suspended') {
    return (
      <BedsideStoppedView cause="inactive" room={flow.state.room} headerButtons={headerButtons} />
    );
  }
  return (
    <RoomView flow={flow} ChatScreen={PatientChatScreen} UnsentMessage={PatientUnsentMessage} />
  );
}

function BedsideFlow({ session }: BedsideScreenProps) {
  const flow = useRoomFlow(session.room);
  useEffect(() => session.startHeartbeats(), [session]);
  const { isRestored, room, roomLookup, activeCall } = flow.state;
  const hasLowBattery = useStore(session.store, ({ battery }) => isBatteryLow(battery));
  const batteryWarning = hasLowBattery ? 'lowBattery' : null;
  const warning = roomLookup === 'unreachable' ? 'offline' : batteryWarning;

  const [touchCount, setTouchCount] = useState(0);
  const activityKey = `${flow.view}:${touchCount}:`;
  useReturnToButtons(flow, session, activityKey);

  // The sheet covers the call buttons, and may hold a typed password.
  const [isStaffSheetOpen, setIsStaffSheetOpen] = useState(false);
  const closeStaffSheet = () => setIsStaffSheetOpen(false);
  useIdleTimeout(isStaffSheetOpen ? IDLE_TIMEOUTS_MS.default : null, activityKey, closeStaffSheet);

  const stopProgressSounds = useRef<() => void>(undefined);
  useSwitchPress(() => {
    if (!isRestored) return;
    closeStaffSheet();
    stopProgressSounds.current?.();
    flow.sendCall(SWITCH_DRAFT);
    stopProgressSounds.current = playCallProgress(session.room);
  });

  /** Observes every touch, and leaves it to the control beneath. */
  function countTouch() {
    setTouchCount((count) => count + 1);
    return false;
  }

  if (!isRestored) return null;
  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={countTouch}>
      <View style={[styles.fill, flow.tapGuardStyle]}>
        <CurrentView
          flow={flow}
          warning={warning}
          onOpenStaffSheet={() => setIsStaffSheetOpen(true)}
        />
      </View>
      <NightDimmer
        canDim={flow.view === 'landing' && !activeCall && warning === null}
        activityKey={activityKey}
      />
      {isStaffSheetOpen && (
        <BedsideStaffSheet hospitalLanguage={room?.defaultLang ?? 'en'} onClose={closeStaffSheet} />
      )}
    </View>
  );
}

function RevokedView({ session }: BedsideScreenProps) {
  const room = useStore(session.room.store, (state) => state.room);
  useSwitchPress(() => playSoundOnce('connection_lost'));
  return <BedsideStoppedView cause="revoked" room={room} />;
}

/** The whole app on a device that is bound to a bed. It has no navigator, so no link leads out. */
export function BedsideScreen({ session }: BedsideScreenProps) {
  const isRevoked = useStore(session.store, (state) => state.isRevoked);
  useEffect(() => keepScreenAwake(), []);
  // Android would close the app. A page with a parent registers later, and so takes precedence.
  useSystemBack(noop);
  return isRevoked ? <RevokedView session={session} /> : <BedsideFlow session={session} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
