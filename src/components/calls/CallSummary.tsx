import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isCallUrgent } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import { getCallTitle } from '../../i18n/labels';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles } from '../../theme';
import { CallReason } from '../chat/CallReason';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { getCallIcon } from './reasonIcons';

export function CallSummary({ call }: { call: Call }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const isUrgent = isCallUrgent(call);
  // The title is the type of an urgent call and the reason of a regular one; this is the other.
  const secondaryLabel =
    call.reasonKey && (isUrgent ? t(`call.reason.${call.reasonKey}`) : t('call.type.regular'));
  const languageLabel =
    call.patientLang !== language &&
    t('callDetail.patientLanguage', { language: t(`languages.${call.patientLang}`) });
  const subtitle = [secondaryLabel, languageLabel].filter(Boolean).join(' · ');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconCircle
          icon={getCallIcon(call)}
          tone={isUrgent ? 'emergency' : 'primary'}
          shape="square"
          filled={isUrgent}
        />
        <View style={styles.text}>
          <AppText variant="heading" tone={isUrgent ? 'emergency' : 'default'}>
            {getCallTitle(t, call)}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="secondary" tone="muted">
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      <CallReason call={call} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
