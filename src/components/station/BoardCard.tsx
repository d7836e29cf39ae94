import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CallCard } from '../../../domain/calls/callCards';
import {
  createThemedStyles,
  useAppTheme,
  useFontScale,
  type AppTheme,
  type TextVariant,
} from '../../theme';
import { CallWords } from '../calls/CallWords';
import { ElapsedTimer } from '../calls/ElapsedTimer';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import type { ButtonVariant } from '../common/buttonColors';
import { GradientSurface } from '../common/GradientSurface';
import { IconRow } from '../common/IconRow';
import { OptionalPressable } from '../common/OptionalPressable';

/** `emergency` and `escalated` are filled, and are kept for what nobody has answered. */
export type BoardSurface = 'emergency' | 'escalated' | 'answeredEmergency' | 'plain';

export const ANSWER_BUTTON_VARIANTS: Record<BoardSurface, ButtonVariant> = {
  emergency: 'onGradient',
  escalated: 'onWarning',
  answeredEmergency: 'emergency',
  plain: 'primary',
};

/** In dp at a font scale of 1. The timer wraps below a title that would be narrower. */
const MIN_TITLE_WIDTH = 120;

interface BoardCardProps {
  surface: BoardSurface;
  icon: LucideIcon;
  title: string;
  startedAt: Date;
  roomLabel: string;
  /** Secondary details, such as the department. */
  details: string[];
  /** A call whose callers' words are shown. */
  card?: CallCard;
  holder: { name: string; description: string; hasArrived: boolean } | null;
  isSelected?: boolean;
  onPress?: () => void;
  testID: string;
  /** The action buttons. */
  children: ReactNode;
}

function getTextColors({ colors }: AppTheme, surface: BoardSurface) {
  switch (surface) {
    case 'emergency':
      return { title: colors.onGradient, text: colors.onGradient, detail: colors.onGradient };
    case 'escalated':
      return { title: colors.ink, text: colors.ink, detail: colors.ink };
    case 'answeredEmergency':
      return { title: colors.emergency.text, text: colors.text, detail: colors.text };
    case 'plain':
      return { title: colors.text, text: colors.text, detail: colors.muted };
  }
}

function getRoomVariant(roomLabel: string): TextVariant {
  if (roomLabel.length <= 8) return 'display';
  return roomLabel.length <= 14 ? 'hero' : 'headline';
}

/** A call or help request, sized to be read across a room. */
export function BoardCard({
  surface,
  icon: Icon,
  title,
  startedAt,
  roomLabel,
  details,
  card,
  holder,
  isSelected = false,
  onPress,
  testID,
  children,
}: BoardCardProps) {
  const theme = useAppTheme();
  const styles = useStyles();
  const fontScale = useFontScale();
  const textColors = getTextColors(theme, surface);

  const content = (
    <>
      <OptionalPressable onPress={onPress} style={styles.summary}>
        <View style={styles.topLine}>
          <View style={[styles.titleGroup, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
            <Icon color={textColors.title} size={theme.sizes.icon.md} style={styles.icon} />
            <AppText variant="subheading" color={textColors.title} style={styles.shrinking}>
              {title}
            </AppText>
          </View>
          <ElapsedTimer start={startedAt} variant="title" color={textColors.text} />
        </View>
        <View style={styles.room}>
          <AppText variant={getRoomVariant(roomLabel)} color={textColors.text}>
            {roomLabel}
          </AppText>
          {card && <CallWords card={card} color={textColors.text} />}
          {details.length > 0 && (
            <AppText variant="label" color={textColors.detail}>
              {details.join(' · ')}
            </AppText>
          )}
        </View>
        {holder && (
          <IconRow
            icon={
              <Avatar
                name={holder.name}
                size="xs"
                tone={holder.hasArrived ? 'primary' : 'success'}
              />
            }
          >
            <AppText color={textColors.text}>{holder.description}</AppText>
          </IconRow>
        )}
      </OptionalPressable>
      {Children.toArray(children).length > 0 && <View style={styles.actions}>{children}</View>}
    </>
  );
  const cardStyle = [styles.card, isSelected && styles.selected];

  return surface === 'emergency' ? (
    <GradientSurface gradient="emergency" testID={testID} style={cardStyle}>
      {content}
    </GradientSurface>
  ) : (
    <View testID={testID} style={[cardStyle, styles[surface]]}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, shadows, typography }) => ({
  card: { flexGrow: 1, borderRadius: radii.lg },
  plain: { backgroundColor: colors.card, boxShadow: shadows.card },
  escalated: { backgroundColor: colors.warning.fill },
  answeredEmergency: {
    backgroundColor: colors.emergency.tint,
    boxShadow: `inset 0 0 0 ${sizes.borderStrong}px ${colors.emergency.text}`,
  },
  selected: {
    outlineWidth: sizes.borderStrong,
    outlineOffset: sizes.borderStrong,
    outlineStyle: 'solid',
    outlineColor: colors.primary.text,
  },
  summary: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.lg,
  },
  topLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  titleGroup: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    flexGrow: 1,
    flexShrink: 1,
  },
  icon: { flexShrink: 0 },
  shrinking: { flexShrink: 1, minWidth: 0 },
  room: { flexGrow: 1, minHeight: typography.display.lineHeight },
  actions: {
    gap: spacing.sm,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
}));
