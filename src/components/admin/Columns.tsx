import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useLayoutSize } from '../../theme';

/** Equal columns on a computer, and a stack on smaller screens. */
export function Columns({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isDesktop = useLayoutSize() === 'desktop';
  return (
    <View style={[styles.stack, isDesktop && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.stack, isDesktop && styles.column]}>{child}</View>,
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  stack: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xxl },
  column: { flex: 1 },
}));
