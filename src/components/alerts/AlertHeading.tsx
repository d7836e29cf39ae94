import { View } from 'react-native';
import { createThemedStyles, useIsCompactLayout, type TextVariant } from '../../theme';
import { AppText } from '../common/AppText';
import { useAnnouncement } from '../common/useAnnouncement';

/** The largest size at which no word of `location` breaks. */
function getLocationVariant(location: string, isCompactLayout: boolean): TextVariant {
  const { length } = location;
  if (!isCompactLayout) return length <= 10 ? 'display' : 'hero';
  if (length <= 6) return 'display';
  return length <= 10 ? 'hero' : 'headline';
}

/** What happened and where, on a gradient. A screen reader speaks each change. */
export function AlertHeading({ title, location }: { title: string; location: string }) {
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const liveRegionProps = useAnnouncement(`${title}\n${location}`, 'alert');
  return (
    <View style={styles.heading} {...liveRegionProps}>
      <AppText variant="heading" tone="onGradient" align="center">
        {title}
      </AppText>
      <AppText
        role="heading"
        variant={getLocationVariant(location, isCompactLayout)}
        tone="onGradient"
        align="center"
      >
        {location}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ heading: { gap: spacing.xs } }));
