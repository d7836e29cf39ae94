import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

const MAX_WINDOW_FRACTION = 0.25;

/** With large text a banner scrolls instead of pushing the composer off the screen. */
export function BannerScroller({ children }: { children: ReactNode }) {
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, maxHeight: height * MAX_WINDOW_FRACTION }}
    >
      {children}
    </ScrollView>
  );
}
