import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useIsCompactLayout, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { GradientSurface } from '../common/GradientSurface';
import { IconCircle } from '../common/IconCircle';
import { IconRow } from '../common/IconRow';
import { OptionalPressable } from '../common/OptionalPressable';
import { ElapsedTimer } from './ElapsedTimer';

interface RequestCardProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  createdAt: Date;
  /** `onGradient` fills the card with the emergency gradient. */
  tone: Tone | 'onGradient';
  /** Further lines below the subtitle. */
  details?: ReactNode;
  /** Pills, shown under the timer. */
  badges?: ReactNode;
  /** Buttons, which share a row while they fit. */
  actions: ReactNode[];
  isSelected?: boolean;
  onPress?: () => void;
  testID: string;
}

/** The card of a call or a help request. */
export function RequestCard({
  icon,
  title,
  subtitle,
  createdAt,
  tone,
  details,
  badges,
  actions,
  isSelected = false,
  onPress,
  testID,
}: RequestCardProps) {
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const isOnGradient = tone === 'onGradient';
  const content = (
    <>
      <OptionalPressable onPress={onPress} style={styles.summary}>
        <IconRow
          icon={<IconCircle icon={icon} tone={tone} shape="square" />}
          style={styles.topAligned}
          contentStyle={styles.details}
        >
          <View style={[styles.line, styles.topAligned]}>
            <AppText
              variant="heading"
              tone={isOnGradient ? tone : 'default'}
              style={[styles.text, !isCompactLayout && styles.titleBesideTimer]}
            >
              {title}
            </AppText>
            <ElapsedTimer
              start={createdAt}
              tone={tone === 'primary' || tone === 'success' ? 'default' : tone}
            />
          </View>
          <View style={styles.line}>
            <AppText variant="secondary" tone={isOnGradient ? tone : 'muted'} style={styles.text}>
              {subtitle}
            </AppText>
            {badges}
          </View>
          {details}
        </IconRow>
      </OptionalPressable>
      {actions.length > 0 && <View style={styles.actions}>{actions}</View>}
    </>
  );
  const cardStyle = [styles.card, isSelected && styles.selected];

  return isOnGradient ? (
    <GradientSurface gradient="emergency" testID={testID} style={cardStyle}>
      {content}
    </GradientSurface>
  ) : (
    <Card padded={false} testID={testID} style={cardStyle}>
      {content}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  card: { gap: 0, borderRadius: radii.lg },
  selected: {
    outlineWidth: sizes.borderStrong,
    outlineOffset: sizes.borderStrong,
    outlineStyle: 'solid',
    outlineColor: colors.primary.text,
  },
  summary: { padding: spacing.lg, borderRadius: radii.lg },
  topAligned: { alignItems: 'flex-start' },
  details: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  // A long room label wraps within itself, which leaves the timer in its corner.
  titleBesideTimer: { maxWidth: '64%' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
}));
