import Megaphone from 'lucide-react-native/icons/megaphone';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { IconRow } from '../common/IconRow';

/** `phone` comes from the server, with " x" before an extension. A comma makes a dialer pause. */
function dialPhone(phone: string): void {
  const dialString = phone
    .replace(' x', ',')
    .replace(/[^\d+*#,]/g, '')
    .replace(/#/g, '%23');
  // A tablet without a dialer rejects the URL; the number stays on screen for another phone.
  Linking.openURL(`tel:${dialString}`).catch((error: unknown) =>
    console.warn('The dialer did not open', error),
  );
}

/** Left-to-right isolate marks keep the digit groups in order inside Arabic text. */
function formatPhone(phone: string): string {
  return `\u2066${phone}\u2069`;
}

/** Keeps its height without `phone`, so that nothing moves when the number loads. */
export function StationPhoneCard({ phone }: { phone: string | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card} onPress={phone ? () => dialPhone(phone) : undefined}>
      <IconRow icon={<IconCircle icon={phone ? Phone : Megaphone} />}>
        <AppText tone="muted">{t(phone ? 'patient.station' : 'patient.noAnswer')}</AppText>
        <AppText variant="bodyStrong">
          {phone ? formatPhone(phone) : t('patient.callOutLoud')}
        </AppText>
      </IconRow>
    </Card>
  );
}

export function StationPhoneButton({ phone }: { phone: string | null }) {
  const { t } = useTranslation();
  if (!phone) return null;
  return (
    <Button
      size="large"
      icon={Phone}
      label={t('patient.phone', { phone: formatPhone(phone) })}
      onPress={() => dialPhone(phone)}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { paddingVertical: spacing.md },
}));
