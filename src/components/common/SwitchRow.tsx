import type { LucideIcon } from 'lucide-react-native';
import { Platform, Switch, View } from 'react-native';
import {
  createThemedStyles,
  useAppTheme,
  useIsStackedLayout,
  useIsCompactLayout,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

export interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
  /** Pass false outside a ListSection, so that the row lines up with form fields. */
  inset?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  onValueChange,
  disabled,
  inset = true,
}: SwitchRowProps) {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const isStacked = useIsStackedLayout();
  // react-native-web colors the thumb of an enabled switch through a property of its own.
  const webProps = Platform.select({ web: { activeThumbColor: colors.paper, style: styles.web } });
  return (
    <View style={[isStacked ? styles.stack : styles.row, inset && styles.inset]}>
      {icon && !isCompactLayout && <IconCircle icon={icon} tone={tone} size="sm" />}
      <View style={isStacked ? styles.stackedText : styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle && (
          <AppText variant="secondary" tone="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      <Switch
        accessibilityLabel={title}
        value={value}
        onValueChange={onValueChange}
        disabled={disabled}
        thumbColor={colors.paper}
        trackColor={{ false: colors.borderStrong, true: colors.success.fill }}
        {...webProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.patientTouchTarget,
  },
  stack: { alignItems: 'flex-start', gap: spacing.sm },
  inset: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
  web: { height: spacing.xxl + spacing.xs },
}));
