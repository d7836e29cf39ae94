import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Moon from 'lucide-react-native/icons/moon';
import Power from 'lucide-react-native/icons/power';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAlertReadiness } from '../../hooks/useAlertReadiness';
import { useOwnShift } from '../../hooks/useOwnShift';
import { createThemedStyles } from '../../theme';
import { Button } from '../common/Button';
import { Pill } from '../common/Pill';
import { useAnnouncement } from '../common/useAnnouncement';

const STATUS_STYLES = {
  working: { tone: 'success', icon: CircleCheck },
  connecting: { tone: 'neutral', icon: CircleDashed },
  problem: { tone: 'emergency', icon: TriangleAlert },
  off: { tone: 'neutral', icon: Moon },
} as const;

/** Says "alerts working" only while every readiness check passes. */
export function ShiftStatusPill() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isOnShift } = useOwnShift();
  const readiness = useAlertReadiness();
  const status = isOnShift ? readiness.status : 'off';
  const label = t(`shiftStatus.${status}`);
  const liveRegionProps = useAnnouncement(label);
  return (
    <View style={styles.status} {...liveRegionProps}>
      <Pill label={label} {...STATUS_STYLES[status]} />
    </View>
  );
}

/** Empty during a shift. */
export function GoOnShiftButton() {
  const { t } = useTranslation();
  const { isOnShift, setOnShift } = useOwnShift();
  if (isOnShift) return null;
  return (
    <Button
      variant="success"
      size="large"
      icon={Power}
      label={t('shiftStatus.goOnShift')}
      onPress={() => setOnShift(true)}
    />
  );
}

const useStyles = createThemedStyles(() => ({ status: { flexDirection: 'row' } }));
