import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/useServerTime';
import { announceMessage } from '../../services/feedback/announce';
import { Button } from '../common/Button';

interface FeelWorseButtonProps {
  /** Server time at which the next urgent alert is allowed. */
  availableAtMs: number;
  isSending: boolean;
  onPress: () => void;
}

export function FeelWorseButton({ availableAtMs, isSending, onPress }: FeelWorseButtonProps) {
  const { t } = useTranslation();
  const seconds = useServerTime((now) =>
    Math.max(0, Math.ceil((availableAtMs - now.getTime()) / 1000)),
  );

  // Not disabled, since a dimmed label would be hard to read.
  if (seconds > 0) {
    const waitMessage = t('patient.worse.wait', { seconds });
    return (
      <Button
        size="large"
        variant="emergencyTint"
        icon={Hourglass}
        label={waitMessage}
        onPress={() => announceMessage(waitMessage)}
      />
    );
  }
  return (
    <Button
      size="large"
      variant="emergency"
      icon={TriangleAlert}
      loading={isSending}
      label={t(isSending ? 'patient.worse.sending' : 'patient.worse.action')}
      onPress={onPress}
    />
  );
}
