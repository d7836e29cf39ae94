import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RingingAlert } from '../../../domain/alerts/ringingAlerts';
import { getActionLabels } from '../../services/alerts/alertText';
import { createThemedStyles } from '../../theme';
import { Button } from '../common/Button';
import { useTapGuard } from '../common/useTapGuard';

interface AlertButtonsProps {
  alert: RingingAlert;
  onAccept: (alert: RingingAlert) => Promise<void>;
  onDecline: (alert: RingingAlert) => void;
}

/** Give it the request's id as `key`, so that one request's progress does not show on another. */
export function AlertButtons({ alert, onAccept, onDecline }: AlertButtonsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const labels = getActionLabels(t, alert);
  const guardStyle = useTapGuard(alert.requestId);

  return (
    <View style={[styles.buttons, guardStyle]}>
      <Button
        size="hero"
        variant={alert.sound === 'emergency' ? 'onGradient' : 'onPrimaryGradient'}
        icon={Check}
        label={labels.accept}
        onPress={() => onAccept(alert)}
      />
      <Button
        size="large"
        variant="onGradientSecondary"
        label={labels.decline}
        onPress={() => onDecline(alert)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  buttons: { gap: spacing.md },
}));
