import { useTranslation } from 'react-i18next';
import type { RingingAlert } from '../../../domain/alerts/ringingAlerts';
import { useIncomingAlerts } from '../../hooks/useIncomingAlerts';
import { getServerTime } from '../../services/serverClock';
import { Button, type ButtonProps } from '../common/Button';
import { TAP_GUARD_MS } from '../common/useTapGuard';

/** A Critical request needs the person's own answer, and nobody has read an alert of this instant. */
function canSilence({ type, receivedAt }: RingingAlert): boolean {
  const ageMs = getServerTime().getTime() - receivedAt.getTime();
  return type !== 'critical_all' && ageMs >= TAP_GUARD_MS;
}

export function SilenceAllButton(buttonProps: Pick<ButtonProps, 'variant' | 'style'>) {
  const { t } = useTranslation();
  const { alerts, silence } = useIncomingAlerts();
  return (
    <Button
      {...buttonProps}
      label={t('alert.silenceAll')}
      onPress={() => silence(alerts.filter(canSilence))}
    />
  );
}
