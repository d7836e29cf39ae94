import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../theme';

/** Chips that wrap, or with `scrolls` stay on one line that runs to a phone's edges. */
export function FilterRow({
  scrolls = false,
  children,
}: {
  scrolls?: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  if (!scrolls) return <View style={[styles.row, styles.wrapping]}>{children}</View>;
  return (
    <View style={styles.bleed}>
      <ScrollView horizontal contentContainerStyle={[styles.row, styles.gutter]}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  bleed: { marginHorizontal: -spacing.xl },
  gutter: { paddingHorizontal: spacing.xl },
}));
