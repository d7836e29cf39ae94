import { View } from 'react-native';
import { createThemedStyles, useIsCompactLayout } from '../../theme';
import { AppText } from '../common/AppText';
import { useAnnouncement } from '../common/useAnnouncement';

/** With a location over `maxDisplayLength` characters, the display size can break a word. */
const LOCATION_SIZES = {
  compact: { maxDisplayLength: 6, longVariant: 'headline' },
  regular: { maxDisplayLength: 10, longVariant: 'hero' },
} as const;

/** What happened and where, on a gradient. A screen reader speaks each change. */
export function AlertHeading({ title, location }: { title: string; location: string }) {
  const styles = useStyles();
  const { maxDisplayLength, longVariant } =
    LOCATION_SIZES[useIsCompactLayout() ? 'compact' : 'regular'];
  const liveRegionProps = useAnnouncement(`${title}\n${location}`, 'alert');
  return (
    <View style={styles.heading} {...liveRegionProps}>
      <AppText variant="heading" tone="onGradient" align="center">
        {title}
      </AppText>
      <AppText
        role="heading"
        variant={location.length <= maxDisplayLength ? 'display' : longVariant}
        tone="onGradient"
        align="center"
      >
        {location}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ heading: { gap: spacing.xs } }));
