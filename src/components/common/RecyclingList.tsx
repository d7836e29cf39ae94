import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ComponentProps, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * A browser delivers `onLayout` a task late, to the handler of an earlier render. FlashList throws
 * if that handler's row has since been removed, so only a mounted cell's current handler is called.
 */
function ListCell({
  onLayout,
  style,
  ...viewProps
}: ComponentProps<typeof View> & { ref?: Ref<View> }) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  // FlashList positions columns with `left`, which a browser does not mirror for right-to-left text.
  const { left: start, ...otherStyle } = StyleSheet.flatten(style);
  return (
    <View
      {...viewProps}
      style={{ ...otherStyle, start }}
      onLayout={(event) => currentHandler.current?.(event)}
    />
  );
}

/** The app's FlashList. */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  return <FlashList CellRendererComponent={ListCell} {...props} />;
}
