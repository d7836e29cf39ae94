import { useTranslation } from 'react-i18next';
import { listReasons, type CallCard, type CallReason } from '../../../domain/calls/callCards';
import { containsDigit } from '../../../domain/chat/translatedText';
import type { Call } from '../../../domain/model/call';
import { useTranslatedText } from '../../hooks/chat/useTranslatedText';
import { useReasonText } from '../../hooks/useReasonText';
import { AppText, type AppTextProps } from '../common/AppText';

type TextProps = Omit<AppTextProps, 'children'>;

/** The mark leads, so that it is not cut off with the end of a long text. */
function Quotation({ call, reason, ...textProps }: TextProps & { call: Call; reason: CallReason }) {
  const { t } = useTranslation();
  const { source, chatRef, messageId } = useReasonText(call, reason);
  const state = useTranslatedText(source, chatRef, messageId);
  const quote = (text: string) => t('myCalls.quotation', { text });

  function describeText(): string {
    if (state.status === 'same_language' || state.status === 'translating')
      return quote(source.text);
    if (state.status !== 'translated')
      return `(${t('myCalls.notTranslated')}) ${quote(source.text)}`;
    const translation = `(${t('myCalls.translated')}) ${quote(state.translation)}`;
    return containsDigit(source.text) ? `${translation} · ${quote(source.text)}` : translation;
  }

  return <AppText {...textProps}>{describeText()}</AppText>;
}

/** What the callers at a bed wrote, in the reader's language. Never show it on a lock screen. */
export function CallWords({ card, ...textProps }: TextProps & { card: CallCard }) {
  return card.calls.flatMap((call) =>
    listReasons(call)
      .filter(({ text }) => text !== null)
      .map((reason) => (
        <Quotation
          key={`${call.id}/${reason.messageId}`}
          call={call}
          reason={reason}
          numberOfLines={2}
          {...textProps}
        />
      )),
  );
}
