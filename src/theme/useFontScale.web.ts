import { create } from 'zustand';

const ROOT_FONT_SIZE_PX = 16;

/**
 * react-native-web always reports a font scale of 1. A browser that multiplies every font size,
 * as an Android WebView does, reveals its factor in the computed size of the root element.
 */
function measureFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_FONT_SIZE_PX;
}

document.documentElement.style.fontSize = `${ROOT_FONT_SIZE_PX}px`;

const useFontScaleStore = create(measureFontScale);
window.addEventListener('resize', () => useFontScaleStore.setState(measureFontScale()));

export function useFontScale(): number {
  return useFontScaleStore();
}
