import { useTranslation } from 'react-i18next';
import { isCallUrgent } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import { getCallTitle } from '../../i18n/labels';
import { useLanguage } from '../../i18n/useLanguage';
import { CallReason } from '../chat/CallReason';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { IconRow } from '../common/IconRow';
import { getCallIcon } from './reasonIcons';

export function CallSummary({ call }: { call: Call }) {
  const { t } = useTranslation();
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
    <Card>
      <IconRow
        icon={
          <IconCircle
            icon={getCallIcon(call)}
            tone={isUrgent ? 'emergency' : 'primary'}
            shape="square"
            filled={isUrgent}
          />
        }
      >
        <AppText variant="heading" tone={isUrgent ? 'emergency' : 'default'}>
          {getCallTitle(t, call)}
        </AppText>
        {subtitle !== '' && (
          <AppText variant="secondary" tone="muted">
            {subtitle}
          </AppText>
        )}
      </IconRow>
      <CallReason call={call} />
    </Card>
  );
}
