import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  useAppTheme,
  useIsStackedLayout,
  useIsCompactLayout,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import { OptionalPressable } from './OptionalPressable';
import { useMirroredStyle } from './useMirroredStyle';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown in place of `icon`, for example an Avatar. */
  leading?: ReactNode;
  /** The current setting, as muted text at the end. */
  value?: string;
  /** Must contain no button when `onPress` is set. */
  trailing?: ReactNode;
  onPress?: () => void;
  showChevron?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'primary',
  leading,
  value,
  trailing,
  onPress,
  showChevron = onPress !== undefined,
  disabled,
  accessibilityLabel,
}: ListRowProps) {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const isStacked = useIsStackedLayout();
  const mirroredStyle = useMirroredStyle();
  return (
    <OptionalPressable
      aria-label={onPress && accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {leading ?? (icon && !isCompactLayout && <IconCircle icon={icon} tone={tone} size="sm" />)}
      <View style={[styles.body, isStacked && styles.fullWidth]}>
        <View style={[styles.text, isStacked && styles.fullWidth]}>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle ? (
            <AppText variant="secondary" tone="muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="secondary" tone="muted" style={styles.value}>
            {value}
          </AppText>
        ) : null}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {showChevron && !isStacked && (
        <View style={mirroredStyle}>
          <ChevronRight color={colors.muted} size={sizes.icon.sm} />
        </View>
      )}
    </OptionalPressable>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes, radii }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.patientTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
  body: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.contentWidth.narrow / 4 },
  fullWidth: { flexBasis: '100%' },
  value: { flexShrink: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
}));
