import Check from 'lucide-react-native/icons/check';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RingingAlert } from '../../../domain/alerts/ringingAlerts';
import { getActionLabels } from '../../services/alerts/alertText';
import { createThemedStyles } from '../../theme';
import { Button } from '../common/Button';

/** An alert can appear under a finger that was aiming at something else. */
export const TAP_GUARD_MS = 500;

interface AlertButtonsProps {
  alert: RingingAlert;
  onAccept: (alert: RingingAlert) => Promise<void>;
  onDecline: (alert: RingingAlert) => void;
}

/** Give it the request's id as `key`, so that the tap guard restarts for each request. */
export function AlertButtons({ alert, onAccept, onDecline }: AlertButtonsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const labels = getActionLabels(t, alert);
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[styles.buttons, isGuarded && styles.guarded]}>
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
  guarded: { pointerEvents: 'none' },
}));
