import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useAppTheme, useIsStackedLayout, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { useAnnouncement } from './useAnnouncement';

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  primary: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  emergency: CircleAlert,
};

interface BannerAction {
  label: string;
  onPress: () => unknown;
}

interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: LucideIcon;
  /** Uses the tone's solid fill, for a state that must be seen from across a room. */
  filled?: boolean;
  /** `large` keeps text at the 17-point minimum of patient screens. */
  size?: 'medium' | 'large';
  action?: BannerAction;
  /** An alternative to `action`, such as discarding what it would send. */
  secondaryAction?: BannerAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  message,
  title,
  icon: Icon = TONE_ICONS[tone],
  filled = false,
  size = 'medium',
  action,
  secondaryAction,
  style,
}: BannerProps) {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const isUrgent = tone === 'emergency' || tone === 'warning';
  const liveRegionProps = useAnnouncement(
    title ? `${title}\n${message}` : message,
    isUrgent ? 'alert' : 'status',
  );
  const backgroundColor = filled ? colors[tone].fill : colors[tone].tint;
  const color = filled ? colors[tone].onFill : colors[tone].text;

  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      <View style={isStacked ? styles.stackedContent : styles.content} {...liveRegionProps}>
        <Icon color={color} size={sizes.icon.md} style={styles.icon} />
        <View style={!isStacked && styles.text}>
          {title && (
            <AppText variant={size === 'large' ? 'bodyStrong' : 'label'} color={color}>
              {title}
            </AppText>
          )}
          <AppText variant={size === 'large' ? 'body' : 'secondary'} color={color}>
            {message}
          </AppText>
        </View>
      </View>
      {action && (
        <Button
          variant={filled ? 'onGradient' : 'outline'}
          size={size}
          style={styles.action}
          {...action}
        />
      )}
      {secondaryAction && (
        <Button
          variant={filled ? 'onGradientSecondary' : 'outline'}
          size={size}
          style={styles.action}
          {...secondaryAction}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radii, sizes }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
  // The action shares the row when it fits and otherwise wraps to a full-width row of its own.
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    flexGrow: 1000,
    flexShrink: 1,
    flexBasis: sizes.contentWidth.narrow / 2,
  },
  stackedContent: { width: '100%', gap: spacing.xs },
  icon: { flexShrink: 0 },
  text: { flex: 1 },
  action: { flexGrow: 1, flexShrink: 1 },
}));
