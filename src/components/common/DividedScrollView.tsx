import { useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { createThemedStyles } from '../../theme';

/** In dp. Content ends in at least this much padding, which may be hidden without a line. */
const BOTTOM_TOLERANCE = 16;
const SCROLL_THROTTLE_MS = 50;

type DividedScrollViewProps = Pick<ScrollViewProps, 'children' | 'contentContainerStyle'> & {
  /** Whether a pinned header or footer borders that edge. */
  hasHeader: boolean;
  hasFooter: boolean;
};

/** Draws a line where content continues beneath a pinned header or footer. */
export function DividedScrollView({ hasHeader, hasFooter, ...props }: DividedScrollViewProps) {
  const styles = useStyles();
  const metricsRef = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>) {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    setHasContentAbove(offset > 0);
    setHasContentBelow(
      viewportHeight > 0 && contentHeight - viewportHeight - offset > BOTTOM_TOLERANCE,
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
      onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
      onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
      style={[
        styles.scroller,
        hasHeader && hasContentAbove && styles.topLine,
        hasFooter && hasContentBelow && styles.bottomLine,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  // The negative margin keeps the borders from taking up room.
  scroller: {
    marginVertical: -sizes.border,
    borderTopWidth: sizes.border,
    borderBottomWidth: sizes.border,
    borderTopColor: colors.transparent,
    borderBottomColor: colors.transparent,
  },
  topLine: { borderTopColor: colors.border },
  bottomLine: { borderBottomColor: colors.border },
}));
