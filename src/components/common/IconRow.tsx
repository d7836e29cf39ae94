import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useIsStackedLayout } from '../../theme';

interface IconRowProps {
  /** An IconCircle, an Avatar or a plain icon. */
  icon: ReactNode;
  /** The texts, which are laid out in a column. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** An icon beside its texts, or above them when large text needs the whole width. */
export function IconRow({ icon, children, style, contentStyle }: IconRowProps) {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  return (
    <View style={[isStacked ? styles.stack : styles.row, style]}>
      {icon}
      <View style={[isStacked ? styles.stackedContent : styles.content, contentStyle]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
  stack: { alignItems: 'flex-start', gap: spacing.sm },
  stackedContent: { alignSelf: 'stretch' },
}));
