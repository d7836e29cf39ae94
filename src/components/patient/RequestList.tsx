import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CallType } from '../../../domain/model/call';
import type { VoiceSummary } from '../../../domain/model/message';
import type { Reason } from '../../services/patient/roomState';
import { createThemedStyles, useAppTheme } from '../../theme';
import { getCallIcon } from '../calls/reasonIcons';
import { AppText } from '../common/AppText';
import { Pill } from '../common/Pill';

type RequestSummary = Reason & { type?: CallType; recording?: VoiceSummary | null };

interface RequestListProps {
  status: 'sent' | 'unsent' | 'refused';
  requests: RequestSummary[];
}

/** What the patient asked for: a pill for each priority and picture, then the written words. */
export function RequestList({ status, requests }: RequestListProps) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const tone = status === 'sent' ? 'primary' : 'warning';
  const urgentTypes = requests.flatMap(({ type }) => (type && type !== 'regular' ? [type] : []));
  // A written or spoken reason is sent as `other`, which adds nothing to the words.
  const reasonKeys = requests.flatMap(({ reasonKey, text, recording }) =>
    reasonKey === null || (reasonKey === 'other' && (text ?? recording)) ? [] : [reasonKey],
  );
  const texts = requests.flatMap(({ text }) => text ?? []);
  const pills = [
    ...[...new Set(urgentTypes)].map((type) => ({
      tone: 'emergency' as const,
      icon: getCallIcon({ type, reasonKey: null }),
      label: t(`call.type.${type}`),
    })),
    ...[...new Set(reasonKeys)].map((reasonKey) => ({
      icon: getCallIcon({ type: 'regular', reasonKey }),
      label: t(`call.reason.${reasonKey}`),
    })),
    ...(requests.some(({ recording }) => recording)
      ? [{ icon: Mic, label: t('patient.requests.voice') }]
      : []),
  ];
  if (pills.length + texts.length === 0) return null;

  return (
    <View style={styles.list}>
      <View style={styles.pills}>
        <AppText tone={status === 'sent' ? 'muted' : 'warning'} style={styles.title}>
          {t(`patient.requests.${status}`)}
        </AppText>
        {pills.map((pill) => (
          <Pill key={pill.label} size="patient" tone={tone} {...pill} />
        ))}
      </View>
      {texts.map((text, index) => (
        <View key={index} style={[styles.quote, { backgroundColor: colors[tone].tint }]}>
          <MessageSquareText color={colors[tone].text} size={sizes.icon.sm} style={styles.icon} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  list: { gap: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1, marginEnd: spacing.xs },
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sm,
  },
  icon: { flexShrink: 0 },
  text: { flex: 1 },
}));
