import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SenderKind } from '../../../domain/model/message';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import {
  getBubbleColors,
  MAX_NOTE_SCALE,
  READER_SIZES,
  type BubbleVariant,
} from './chatAppearance';

interface BubbleProps {
  variant: BubbleVariant;
  readerKind: SenderKind;
  senderName?: string | null;
  /** The time or the delivery status. */
  note: string;
  noteIcon?: LucideIcon;
  /** What `noteIcon` adds to `note`, for screen readers. */
  noteLabel?: string;
  children: ReactNode;
}

export function Bubble({
  variant,
  readerKind,
  senderName,
  note,
  noteIcon: NoteIcon,
  noteLabel,
  children,
}: BubbleProps) {
  const theme = useAppTheme();
  const styles = useStyles();
  const colors = getBubbleColors(theme, variant);
  const sizes = READER_SIZES[readerKind];
  return (
    <View
      style={[
        styles.bubble,
        variant === 'incoming' ? styles.incoming : styles.outgoing,
        { backgroundColor: colors.background },
      ]}
    >
      {senderName && (
        <AppText variant={sizes.noteStrong} tone="success" maxFontSizeMultiplier={MAX_NOTE_SCALE}>
          {senderName}
        </AppText>
      )}
      {children}
      <View style={styles.footer}>
        <AppText
          variant={sizes.note}
          color={colors.muted}
          style={styles.note}
          maxFontSizeMultiplier={MAX_NOTE_SCALE}
          tabular
        >
          {note}
        </AppText>
        {NoteIcon && (
          <View
            accessible={Boolean(noteLabel)}
            role={noteLabel ? 'img' : 'none'}
            aria-label={noteLabel}
          >
            <NoteIcon color={colors.muted} size={theme.sizes.icon.xs} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radii, shadows }) => ({
  bubble: {
    maxWidth: '88%',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.lg,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: spacing.xs,
    boxShadow: shadows.card,
  },
  outgoing: { alignSelf: 'flex-end', borderBottomEndRadius: spacing.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    // The touch target of a translation mark extends under this row.
    pointerEvents: 'none',
  },
  note: { flexShrink: 1, fontWeight: '400' },
}));
