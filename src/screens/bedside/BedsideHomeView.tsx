import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { BEDSIDE_FAULT_ICONS } from '../../components/bedside/bedsideIcons';
import { Banner } from '../../components/common/Banner';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { CallButtons } from '../../components/patient/CallButtons';
import { StationPhoneCard } from '../../components/patient/StationPhone';
import { createThemedStyles, useFontScale } from '../../theme';
import type { RoomViewProps } from '../patient/useRoomFlow';

/** In dp at a font scale of 1. */
const MIN_SIDE_FOR_LARGE_TEXT = 720;

export type BedsideWarning = 'offline' | 'lowBattery' | null;

interface BedsideHomeViewProps extends RoomViewProps {
  warning: BedsideWarning;
  headerButtons: ReactNode;
}

/** The two call buttons across the whole screen, side by side in landscape. */
export function BedsideHomeView({ flow, warning, headerButtons }: BedsideHomeViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isLarge = Math.min(width, height) / useFontScale() >= MIN_SIDE_FOR_LARGE_TEXT;
  const { room } = flow.state;

  return (
    <ScreenLayout
      audience="patient"
      maxWidth="wide"
      title={room?.roomLabel ?? t('patient.landing.title')}
      subtitle={room?.departmentName}
      onBack={flow.goBack}
      trailing={headerButtons}
    >
      {warning === 'offline' && (
        <Banner
          filled
          size="large"
          tone="warning"
          icon={BEDSIDE_FAULT_ICONS.offline}
          title={t('patient.landing.offline')}
          message={t('bedside.offline')}
        />
      )}
      {warning === 'lowBattery' && (
        <Banner
          size="large"
          tone="warning"
          icon={BEDSIDE_FAULT_ICONS.lowBattery}
          message={t('bedside.lowBattery')}
        />
      )}
      <View style={[styles.buttons, isLandscape && styles.row]}>
        <CallButtons
          onEmergency={flow.sendEmergency}
          onRegular={() => flow.openPage('reason')}
          isLarge={isLarge}
          buttonStyle={isLandscape && styles.rowButton}
        />
      </View>
      <StationPhoneCard phone={room?.stationPhone ?? null} />
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  buttons: { flexGrow: 1, gap: spacing.md },
  row: { flexDirection: 'row' },
  rowButton: { flexBasis: 0 },
}));
