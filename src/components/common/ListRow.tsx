import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useAppTheme, useIsTextCramped, type Tone } from '../../theme';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import { PressableSurface } from './PressableSurface';
import { useMirroredStyle } from './useMirroredStyle';

export interface ListRowProps {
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
  testID?: string;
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
  testID,
}: ListRowProps) {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const isTextCramped = useIsTextCramped();
  const mirroredStyle = useMirroredStyle();
  const content = (
    <>
      {leading ?? (icon && !isTextCramped && <IconCircle icon={icon} tone={tone} size="sm" />)}
      <View style={styles.body}>
        <View style={styles.text}>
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
      {showChevron && (
        <View style={mirroredStyle}>
          <ChevronRight color={colors.muted} size={sizes.icon.sm} />
        </View>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
      testID={testID}
    >
      {content}
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes, radii }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.patientTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.contentWidth.narrow / 4 },
  value: { flexShrink: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
}));
