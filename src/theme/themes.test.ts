import { darkTheme, lightTheme, type AppTheme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['primary', 'emergency', 'warning', 'success', 'neutral'] as const;

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrast([text, surface]: [string, string]): number {
  const luminances = [getLuminance(text) + 0.05, getLuminance(surface) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

function listTextOnSurfacePairs({ colors, gradients }: AppTheme): [string, string][] {
  const textColors = [colors.text, colors.muted, ...TONES.map((tone) => colors[tone].text)];
  return [
    ...textColors.flatMap((text): [string, string][] => [
      [text, colors.card],
      [text, colors.background],
    ]),
    ...TONES.flatMap((tone): [string, string][] => [
      [colors[tone].text, colors[tone].tint],
      [colors[tone].onFill, colors[tone].fill],
    ]),
    // An axe scan cannot judge text on a gradient.
    ...Object.values(gradients)
      .flat()
      .map((stop): [string, string] => [colors.onGradient, stop]),
  ];
}

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('keeps a contrast of 4.5 for all text in the %s theme', (_name, theme) => {
  const pairs = listTextOnSurfacePairs(theme);
  expect(pairs.filter((pair) => getContrast(pair) < MIN_TEXT_CONTRAST)).toEqual([]);
});
