import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listReasons, type CallCard, type CallReason } from '../../../domain/calls/callCards';
import { containsDigit } from '../../../domain/chat/translatedText';
import type { Call } from '../../../domain/model/call';
import { useTranslatedText } from '../../hooks/chat/useTranslatedText';
import { useReasonText } from '../../hooks/useReasonText';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText, type AppTextProps } from '../common/AppText';

type TextProps = Pick<AppTextProps, 'variant' | 'align' | 'numberOfLines'>;

interface QuotationProps extends TextProps {
  call: Call;
  reason: CallReason;
  color: string;
}

/** The marks lead, so that they are not cut off with the end of a long text. */
function Quotation({ call, reason, ...textProps }: QuotationProps) {
  const { t } = useTranslation();
  const { sizes } = useAppTheme();
  const styles = useStyles();
  const { source, chatRef, messageId } = useReasonText(call, reason);
  const state = useTranslatedText(source, chatRef, messageId);

  function describeText(): string {
    const original = t('myCalls.quotation', { text: source.text });
    if (state.status === 'same_language' || state.status === 'translating') return original;
    if (state.status !== 'translated') return `(${t('myCalls.notTranslated')}) ${original}`;
    const translation = t('myCalls.quotation', { text: state.translation });
    return containsDigit(source.text) ? `${translation} · ${original}` : translation;
  }

  return (
    <View style={[styles.row, textProps.align === 'center' && styles.centered]}>
      {state.status === 'translated' && (
        <View accessible role="img" aria-label={t('myCalls.translated')}>
          <Languages color={textProps.color} size={sizes.icon.sm} />
        </View>
      )}
      <AppText numberOfLines={3} {...textProps} style={styles.text}>
        {describeText()}
      </AppText>
    </View>
  );
}

interface CallWordsProps extends TextProps {
  card: CallCard;
  tone?: 'default' | 'onGradient';
  /** Overrides `tone`. */
  color?: string;
}

/** What the callers at a bed wrote, in the reader's language. Never show it on a lock screen. */
export function CallWords({ card, tone, color, ...textProps }: CallWordsProps) {
  const { colors } = useAppTheme();
  const textColor = color ?? (tone === 'onGradient' ? colors.onGradient : colors.text);
  return card.calls.flatMap((call) =>
    listReasons(call)
      .filter(({ text }) => text !== null)
      .map((reason) => (
        <Quotation
          key={`${call.id}/${reason.messageId}`}
          call={call}
          reason={reason}
          color={textColor}
          {...textProps}
        />
      )),
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
}));
