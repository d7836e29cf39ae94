import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CallCard } from '../../../domain/calls/callCards';
import { createThemedStyles, useAppTheme, useIsCompactLayout, type TextVariant } from '../../theme';
import { CallWords } from '../calls/CallWords';
import { ElapsedTimer } from '../calls/ElapsedTimer';
import { AppText } from '../common/AppText';
import { GradientSurface } from '../common/GradientSurface';
import { OptionalPressable } from '../common/OptionalPressable';
import type { CardSize } from './boardLayout';
import { getTextColors, type BoardSurface } from './boardSurfaces';

interface BoardCardProps {
  size: CardSize;
  surface: BoardSurface;
  icon: LucideIcon;
  title: string;
  startedAt: Date;
  roomLabel: string;
  /** Who is being rung or holds the request, then notes such as the department. */
  details: string[];
  /** A call whose callers' words are shown. */
  card?: CallCard;
  isSelected?: boolean;
  onPress?: () => void;
  testID: string;
  /** The action buttons. */
  children?: ReactNode;
}

function getRoomVariant(size: CardSize, roomLabel: string): TextVariant {
  if (size === 'row' || roomLabel.length > 14) return 'heading';
  if (size === 'compact') return roomLabel.length <= 8 ? 'title' : 'heading';
  return roomLabel.length <= 8 ? 'display' : 'hero';
}

/** A call or help request. A large card can be read across a room. */
export function BoardCard({
  size,
  surface,
  icon: Icon,
  title,
  startedAt,
  roomLabel,
  details,
  card,
  isSelected = false,
  onPress,
  testID,
  children,
}: BoardCardProps) {
  const theme = useAppTheme();
  const styles = useStyles();
  const isNarrow = useIsCompactLayout();
  const colors = getTextColors(theme, surface);
  const isLarge = size === 'large';

  const titleView = (
    <View style={styles.titleGroup}>
      <Icon color={colors.title} size={theme.sizes.icon.sm} style={styles.fixed} />
      <AppText variant="label" color={colors.title} style={styles.shrinking}>
        {title}
      </AppText>
    </View>
  );
  const roomView = (
    <AppText variant={getRoomVariant(size, roomLabel)} color={colors.text} style={styles.shrinking}>
      {roomLabel}
    </AppText>
  );
  const timerView = (
    <ElapsedTimer
      start={startedAt}
      variant={({ large: 'headline', compact: 'heading', row: 'secondary' } as const)[size]}
      color={size === 'row' ? colors.detail : colors.text}
    />
  );
  const detailsView = (
    <>
      {card && (
        <CallWords
          card={card}
          variant="secondary"
          color={colors.text}
          numberOfLines={size === 'row' ? 1 : 2}
        />
      )}
      {details.length > 0 && (
        <AppText variant="secondary" color={colors.detail}>
          {details.join(' · ')}
        </AppText>
      )}
    </>
  );

  const layouts: Record<CardSize, ReactNode> = {
    large: (
      <>
        <OptionalPressable onPress={onPress} style={styles.largeSummary}>
          <View style={styles.largeTopLine}>
            {titleView}
            {timerView}
          </View>
          {roomView}
          {detailsView}
        </OptionalPressable>
        <View style={styles.largeActions}>{children}</View>
      </>
    ),
    compact: (
      <>
        <OptionalPressable onPress={onPress} style={styles.summary}>
          {titleView}
          {roomView}
          {detailsView}
        </OptionalPressable>
        <View
          style={[styles.compactActions, isNarrow ? styles.stackedActions : styles.sideActions]}
        >
          {timerView}
          {children}
        </View>
      </>
    ),
    row: (
      <>
        <OptionalPressable onPress={onPress} style={[styles.summary, styles.rowSummary]}>
          <View style={styles.rowTopLine}>
            {roomView}
            {titleView}
            {timerView}
          </View>
          {detailsView}
        </OptionalPressable>
        <View style={[styles.rowActions, !isNarrow && styles.sideActions]}>{children}</View>
      </>
    ),
  };
  const cardStyle = [
    styles.card,
    !isLarge && !isNarrow && styles.horizontal,
    isSelected && styles.selected,
  ];

  return surface === 'emergency' ? (
    <GradientSurface gradient="emergency" testID={testID} style={cardStyle}>
      {layouts[size]}
    </GradientSurface>
  ) : (
    <View testID={testID} style={[cardStyle, styles[surface]]}>
      {layouts[size]}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  card: { flexGrow: 1, borderRadius: radii.lg },
  horizontal: { flexDirection: 'row' },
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
  titleGroup: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  fixed: { flexShrink: 0 },
  shrinking: { flexShrink: 1, minWidth: 0 },

  largeSummary: {
    flexGrow: 1,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radii.lg,
  },
  largeTopLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  largeActions: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },

  summary: {
    flexGrow: 1,
    flexShrink: 1,
    padding: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    borderRadius: radii.lg,
  },
  compactActions: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
  },
  stackedActions: { alignItems: 'stretch', paddingTop: 0, paddingHorizontal: spacing.lg },
  sideActions: { maxWidth: '48%', paddingStart: 0 },

  rowSummary: { justifyContent: 'center', paddingVertical: spacing.sm },
  rowTopLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  rowActions: { justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
}));
