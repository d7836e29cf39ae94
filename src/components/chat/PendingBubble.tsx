import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChatParticipant } from '../../hooks/chat/useChat';
import type { PendingMessage } from '../../services/chat/pendingMessage';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { useAnnouncement } from '../common/useAnnouncement';
import { Bubble } from './Bubble';
import { getBubbleColors, READER_SIZES } from './chatAppearance';
import { describeDraft } from './describeDraft';
import { MessageText } from './MessageText';
import { VoicePlayer } from './VoicePlayer';

const STATUS_ICONS = { sending: Clock, waiting: WifiOff, failed: CircleAlert, sent: Check };

interface PendingBubbleProps {
  message: PendingMessage;
  participant: ChatParticipant;
}

function FailureActions({ message, participant: { kind, outbox } }: PendingBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { note, control } = READER_SIZES[kind];
  const reason = t(`errors.${message.errorCode ?? 'unreachable'}`);
  const liveRegionProps = useAnnouncement(reason, 'alert');
  return (
    <View style={styles.failure}>
      <AppText variant={note} tone="emergency" {...liveRegionProps}>
        {reason}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="outline"
          size={control}
          label={t('common.delete')}
          onPress={() => outbox.remove(message.id)}
        />
        {message.errorCode !== 'call_closed' && (
          <Button
            variant="primaryTint"
            size={control}
            icon={RotateCw}
            label={t('common.retry')}
            onPress={() => outbox.retry(message.id)}
          />
        )}
      </View>
    </View>
  );
}

/** The reader's own message, before the chat's listener has delivered it. */
export function PendingBubble({ message, participant }: PendingBubbleProps) {
  const { t } = useTranslation();
  const { draft, status } = message;
  const variant = status === 'waiting' || status === 'failed' ? 'unsent' : 'own';
  const colors = getBubbleColors(useAppTheme(), variant);
  return (
    <>
      <Bubble
        variant={variant}
        readerKind={participant.kind}
        note={t(`chat.delivery.${status}`)}
        noteIcon={STATUS_ICONS[status]}
      >
        {draft.kind === 'voice' ? (
          <VoicePlayer
            source={{ uri: draft.recording.uri }}
            summary={draft.recording}
            readerKind={participant.kind}
            variant={variant}
          />
        ) : (
          <MessageText readerKind={participant.kind} color={colors.text}>
            {describeDraft(t, draft)}
          </MessageText>
        )}
      </Bubble>
      {status === 'failed' && <FailureActions message={message} participant={participant} />}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  failure: { alignItems: 'flex-end', gap: spacing.sm, marginTop: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
}));
