import cyrillicFontUrl from '@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2';
import latinExtendedFontUrl from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latinFontUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

/** A browser downloads only the subsets in use. Other scripts are drawn with system fonts. */
const FONT_SUBSETS = [
  { url: latinExtendedFontUrl, unicodeRange: 'U+100-130, U+132-151, U+154-24F, U+1E00-1EFF' },
  { url: cyrillicFontUrl, unicodeRange: 'U+400-45F, U+490-491, U+2116' },
  { url: latinFontUrl, unicodeRange: 'U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2212' },
];

const GLOBAL_CSS = `
  :where(:focus-visible) { outline: 3px solid var(--focus-color); outline-offset: 2px; }
  select:focus-visible { outline: 3px solid var(--focus-color) !important; }
  :where([dir='rtl']) :is(input, textarea) { text-align: right; }
  body { -webkit-font-smoothing: antialiased; }
  [role='button'] { touch-action: manipulation; }
`;

const SELECTABLE_ELEMENTS = 'div[role=checkbox], div[role=radio], div[role=switch], div[role=tab]';

/** react-native-web activates only buttons with the space bar. */
function activateOnSpace(event: KeyboardEvent): void {
  const { key, target } = event;
  if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(SELECTABLE_ELEMENTS))
    return;
  event.preventDefault();
  target.click();
}

/** Installs the page-wide fonts, focus ring and keyboard behavior. */
export function prepareDocument(): void {
  for (const { url, unicodeRange } of FONT_SUBSETS) {
    const descriptors = { unicodeRange, weight: '400 700', display: 'swap' } as const;
    document.fonts.add(new FontFace('Inter', `url("${url}")`, descriptors));
  }

  const style = document.createElement('style');
  style.textContent = GLOBAL_CSS;
  document.head.append(style);

  document.addEventListener('keydown', activateOnSpace);
}
