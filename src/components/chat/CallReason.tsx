import { View } from 'react-native';

import { getReasonText } from '../../../domain/chat/translatedText';
import type { Call } from '../../../domain/model/call';
import type { ChatRef } from '../../services/chat/chatRef';
import { createThemedStyles } from '../../theme';
import { TranslatedText } from './TranslatedText';
import { VoicePlayer } from './VoicePlayer';

/** For staff: what the patient wrote or said when calling. Renders nothing if neither exists. */
export function CallReason({ call }: { call: Call }) {
  const styles = useStyles();
  const { voiceFileId, voiceSummary } = call;
  const source = getReasonText(call);
  if (source === null && voiceFileId === null) return null;

  const chatRef: ChatRef = { hospitalId: call.hospitalId, callId: call.id, identity: 'member' };
  return (
    <View style={styles.panel}>
      {source && (
        <TranslatedText
          key={call.id}
          source={source}
          chatRef={chatRef}
          messageId={null}
          readerKind="staff"
        />
      )}
      {voiceFileId !== null && voiceSummary !== null && (
        <VoicePlayer source={{ chatRef, voiceFileId }} summary={voiceSummary} readerKind="staff" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  panel: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
}));
