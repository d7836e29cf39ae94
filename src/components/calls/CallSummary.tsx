import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  listReasons,
  type CallCard,
  type CallReason as Reason,
} from '../../../domain/calls/callCards';
import { isCallUrgent } from '../../../domain/calls/status';
import type { Language } from '../../../domain/languages';
import type { Call } from '../../../domain/model/call';
import { useReasonText } from '../../hooks/useReasonText';
import {
  getCallTitle,
  getPhoneLabel,
  listCallNotes,
  listReasonLabels,
} from '../../i18n/callLabels';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles } from '../../theme';
import { CallReason } from '../chat/CallReason';
import { TranslatedText } from '../chat/TranslatedText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { IconRow } from '../common/IconRow';
import { getCallIcon } from './reasonIcons';

function listLanguageLabels(
  t: TFunction,
  { patientLang, enteredBy }: Call,
  language: Language,
): string[] {
  if (patientLang === language || enteredBy !== null) return [];
  return [t('callDetail.patientLanguage', { language: t(`languages.${patientLang}`) })];
}

function AddedText({ call, reason }: { call: Call; reason: Reason }) {
  const styles = useStyles();
  const textProps = useReasonText(call, reason);
  return (
    <View style={styles.panel}>
      <TranslatedText {...textProps} readerKind="staff" />
    </View>
  );
}

/** What one phone wrote or said, in full. */
function CallerWords({ call }: { call: Call }) {
  return (
    <>
      <CallReason call={call} />
      {listReasons(call)
        .filter(({ messageId }) => messageId !== null)
        .map((reason) => (
          <AddedText key={reason.messageId} call={call} reason={reason} />
        ))}
    </>
  );
}

export function CallSummary({ card }: { card: CallCard }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const isUrgent = isCallUrgent(card);
  const hasSeveralPhones = card.calls.length > 1;
  const reasonLabels = listReasonLabels(t, card.calls);
  // The title is the type of an urgent call and the reasons of a regular one; this is the other.
  const secondaryLabels =
    isUrgent || reasonLabels.length === 0 ? reasonLabels : [t('call.type.regular')];
  const subtitle = [
    ...secondaryLabels,
    ...(hasSeveralPhones ? [] : listLanguageLabels(t, card, language)),
  ].join(' · ');
  const notes = listCallNotes(t, card).join(' · ');

  return (
    <Card>
      <IconRow
        icon={
          <IconCircle
            icon={getCallIcon(card)}
            tone={isUrgent ? 'emergency' : 'primary'}
            shape="square"
            filled={isUrgent}
          />
        }
      >
        <AppText variant="heading" tone={isUrgent ? 'emergency' : 'default'}>
          {getCallTitle(t, card)}
        </AppText>
        {subtitle !== '' && (
          <AppText variant="secondary" tone="muted">
            {subtitle}
          </AppText>
        )}
        {notes !== '' && (
          <AppText variant="label" tone="warning">
            {notes}
          </AppText>
        )}
      </IconRow>
      {hasSeveralPhones ? (
        card.calls.map((call) => (
          <View key={call.id} style={styles.caller}>
            <AppText variant="label" tone="muted">
              {[
                getPhoneLabel(t, call),
                ...listReasonLabels(t, [call]),
                ...listLanguageLabels(t, call, language),
              ].join(' · ')}
            </AppText>
            <CallerWords call={call} />
          </View>
        ))
      ) : (
        <CallerWords call={card} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  caller: { gap: spacing.sm },
  panel: { padding: spacing.md, borderRadius: radii.sm, backgroundColor: colors.background },
}));
