import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, useLayoutSize } from '../../theme';

/** Keeps a chip group to one row on a phone, where it scrolls to the window's edges. */
export function ChipScroller({ children }: { children: ReactNode }) {
  const styles = useStyles();
  if (useLayoutSize() !== 'phone') return children;
  return (
    <View style={styles.bleed}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  bleed: { marginHorizontal: -spacing.xl },
  content: { paddingHorizontal: spacing.xl },
}));
