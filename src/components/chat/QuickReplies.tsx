import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import {
  QUICK_REPLY_KEYS,
  URGENT_QUICK_REPLY_KEY,
  type QuickReplyKey,
} from '../../../domain/chat/quickReplies';
import type { SenderKind } from '../../../domain/model/message';
import { createThemedStyles, useLayoutSize } from '../../theme';
import { Button } from '../common/Button';
import { READER_SIZES } from './chatAppearance';

interface QuickRepliesProps {
  senderKind: SenderKind;
  onSelect: (key: QuickReplyKey) => void;
}

export function QuickReplies({ senderKind, onSelect }: QuickRepliesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPhone = useLayoutSize() === 'phone';

  const buttons = QUICK_REPLY_KEYS[senderKind].map((key) => (
    <Button
      key={key}
      label={t(`chat.quickReplies.${key}`)}
      size={READER_SIZES[senderKind].control}
      variant={key === URGENT_QUICK_REPLY_KEY ? 'emergencyTint' : 'outline'}
      icon={key === URGENT_QUICK_REPLY_KEY ? TriangleAlert : undefined}
      onPress={() => onSelect(key)}
      style={styles.reply}
    />
  ));

  // A mouse cannot easily scroll sideways, and a wide window has room for several rows.
  if (!isPhone) return <View style={styles.rows}>{buttons}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {buttons}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing, radii, sizes }) => ({
  rows: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Extends under the screen's gutter, so that a cut-off reply shows that the row scrolls.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.xl, marginVertical: -spacing.xs },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  reply: { flexGrow: 1, minWidth: sizes.patientTouchTarget, borderRadius: radii.full },
}));
