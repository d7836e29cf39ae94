import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { useAnnouncement } from '../common/useAnnouncement';

interface WarningCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function WarningCard({ icon: Icon, title, message }: WarningCardProps) {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const liveRegionProps = useAnnouncement(`${title}\n${message}`, 'alert');
  const color = colors.warning.onFill;
  return (
    <View style={styles.card} {...liveRegionProps}>
      <Icon color={color} size={sizes.circle.md} />
      <AppText role="heading" variant="headline" color={color} align="center">
        {title}
      </AppText>
      <AppText color={color} align="center">
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
    borderRadius: radii.lg,
    backgroundColor: colors.warning.fill,
  },
}));
