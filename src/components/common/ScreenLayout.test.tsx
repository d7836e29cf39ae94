import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ScreenLayout } from './ScreenLayout';

const INSETS = { top: 24, bottom: 48, left: 0, right: 0 };

function getTabScreenBottomPadding(width: number): unknown {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale: 1 } });
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <ScreenLayout hasTabBar>{null}</ScreenLayout>
    </SafeAreaInsetsContext>,
  );
  return screen
    .UNSAFE_getAllByType(View)
    .map(({ props }) => StyleSheet.flatten(props.style))
    .find((style) => style?.paddingTop === INSETS.top)?.paddingBottom;
}

test('a screen above the tab bar adds no bottom inset', () => {
  expect(getTabScreenBottomPadding(390)).toBe(0);
});

test('a screen beside the tab rail adds the bottom inset', () => {
  expect(getTabScreenBottomPadding(1280)).toBe(INSETS.bottom);
});
