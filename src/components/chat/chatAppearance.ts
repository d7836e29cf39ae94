import type { SenderKind } from '../../../domain/model/message';
import type { AppTheme } from '../../theme';

/** Patients get text of at least 17 points and larger touch targets. */
export const READER_SIZES = {
  patient: { message: 'heading', note: 'body', noteStrong: 'bodyStrong', control: 'large' },
  staff: {
    message: 'bodyStrong',
    note: 'caption',
    noteStrong: 'secondaryStrong',
    control: 'medium',
  },
} as const satisfies Record<SenderKind, object>;

/** In large text, names, times and translation marks must stay smaller than the message. */
export const MAX_NOTE_SCALE = 1.5;

/**
 * `unsent` is the reader's own message after a failed attempt. `colleague` is another staff
 * member's message on a staff screen.
 */
export type BubbleVariant = 'own' | 'unsent' | 'colleague' | 'incoming';

interface BubbleColors {
  background: string;
  text: string;
  muted: string;
  accent: string;
}

export function getBubbleColors({ colors }: AppTheme, variant: BubbleVariant): BubbleColors {
  if (variant === 'own') {
    const { fill, onFill } = colors.primary;
    return { background: fill, text: onFill, muted: onFill, accent: onFill };
  }
  if (variant === 'unsent') {
    const { tint, text } = colors.warning;
    return { background: tint, text: colors.text, muted: text, accent: text };
  }
  return {
    background: variant === 'colleague' ? colors.primary.tint : colors.card,
    text: colors.text,
    muted: colors.muted,
    accent: colors.primary.text,
  };
}
