import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconRow } from '../common/IconRow';
import { useAnnouncement } from '../common/useAnnouncement';

interface HeadlineCardProps {
  icon: ReactNode;
  /** Announced to screen readers whenever it changes. */
  headline: string;
  children: ReactNode;
}

/** Heads a call's steps before and after the server's acknowledgement, so that they do not move. */
export function HeadlineCard({ icon, headline, children }: HeadlineCardProps) {
  const styles = useStyles();
  const liveRegionProps = useAnnouncement(headline);
  return (
    <Card style={styles.card}>
      <IconRow icon={icon}>
        <View {...liveRegionProps}>
          <AppText role="heading" variant="heading">
            {headline}
          </AppText>
        </View>
        {children}
      </IconRow>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ card: { paddingVertical: spacing.md } }));
