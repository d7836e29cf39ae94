import type { LucideIcon } from 'lucide-react-native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { REASON_KEYS } from '../../../domain/model/call';
import { REASON_ICONS } from '../../components/calls/reasonIcons';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconCircle } from '../../components/common/IconCircle';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { EmergencyButton } from '../../components/patient/EmergencyButton';
import { useIsShortWindow } from '../../hooks/patient/useIsShortWindow';
import { createThemedStyles, useIsCompactLayout } from '../../theme';
import type { RoomViewProps } from './useRoomFlow';

interface ReasonTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function ReasonTile({ icon, label, onPress }: ReasonTileProps) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  if (useIsCompactLayout()) {
    return (
      <Card onPress={onPress} style={styles.row}>
        <IconCircle icon={icon} />
        <AppText variant="subheading" style={styles.rowLabel}>
          {label}
        </AppText>
      </Card>
    );
  }
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconCircle icon={icon} size={isShortWindow ? 'md' : 'lg'} />
      <AppText variant="subheading" align="center" style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

export function ReasonPickerView({ flow }: RoomViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScreenLayout
      audience="patient"
      title={t('patient.reason.title')}
      subtitle={flow.state.room?.roomLabel}
      onBack={flow.goBack}
      footer={<EmergencyButton onPress={flow.sendEmergency} />}
    >
      <View style={styles.grid}>
        {REASON_KEYS.map((reasonKey) => (
          <ReasonTile
            key={reasonKey}
            icon={REASON_ICONS[reasonKey]}
            label={t(`call.reason.${reasonKey}`)}
            onPress={() =>
              flow.sendCall({ type: 'regular', reasonKey, text: null, recording: null })
            }
          />
        ))}
      </View>
      <Button
        size="large"
        variant="primaryTint"
        icon={MessageSquareText}
        label={t(Platform.OS === 'web' ? 'patient.reason.write' : 'patient.reason.writeOrSay')}
        onPress={() => flow.openPage('write')}
      />
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  row: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  rowLabel: { flex: 1 },
  label: { alignSelf: 'stretch' },
}));
