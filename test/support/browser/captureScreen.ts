import path from 'node:path';
import { expect, test, type Locator, type Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../../scripts/lib/paths';
import { findAccessibilityViolations, findBrokenWords, findOverflowingText } from './accessibility';
import type { AppOptions } from './fixtures';
import { emulateFontScale } from './fontScale';
import { emulatePhoneInsets, findContentUnderInsets, PHONE_CUTOUT_STYLE } from './safeArea';
import { VIEWPORTS } from './site';

interface Variant {
  size: keyof typeof VIEWPORTS;
  colorScheme: 'light' | 'dark';
  fontScale?: number;
}

interface CaptureOptions {
  /** Scrolled into view in every variant, since a resize moves it. */
  scrollTarget?: Locator;
}

const ENGLISH_VARIANTS: Record<string, Variant> = {
  'phone-light': { size: 'phone', colorScheme: 'light' },
  'phone-dark': { size: 'phone', colorScheme: 'dark' },
  'tablet-light': { size: 'tablet', colorScheme: 'light' },
  'tablet-dark': { size: 'tablet', colorScheme: 'dark' },
  'desktop-light': { size: 'desktop', colorScheme: 'light' },
  'desktop-dark': { size: 'desktop', colorScheme: 'dark' },
  'large-text': { size: 'smallPhone', colorScheme: 'light', fontScale: 2 },
};

const TRANSLATED_VARIANT_NAMES = ['phone-light', 'desktop-light'];

/** Time for React to render the new size and for a transition to end. */
const LAYOUT_DELAY_MS = 250;

function selectVariants(language: string): [string, Variant][] {
  const pattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
  const variants = Object.entries(ENGLISH_VARIANTS).filter(
    ([name]) =>
      pattern.test(name) && (language === 'en' || TRANSLATED_VARIANT_NAMES.includes(name)),
  );
  if (variants.length === 0) {
    throw new Error(`SCREENSHOT_VARIANTS=${pattern.source} matches no variant of "${language}"`);
  }
  return variants;
}

/**
 * Saves the current state as screenshots/<language>/<variant>/<name>.png for every variant.
 * Accessibility violations, overflowing text, broken words and content under a phone's notch or
 * home indicator fail the test without ending it.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { scrollTarget }: CaptureOptions = {},
): Promise<void> {
  const { language = 'en' } = test.info().project.use as Partial<AppOptions>;
  const originalViewport = page.viewportSize() ?? VIEWPORTS.phone;

  for (const [variantName, { size, colorScheme, fontScale }] of selectVariants(language)) {
    await page.setViewportSize(VIEWPORTS[size]);
    await page.emulateMedia({ colorScheme });
    const restoreFontScale =
      fontScale === undefined ? null : await emulateFontScale(page, fontScale);
    const isPhone = size === 'phone' || size === 'smallPhone';
    const resetInsets = isPhone ? await emulatePhoneInsets(page) : null;
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await scrollTarget?.scrollIntoViewIfNeeded();
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', language, variantName, `${name}.png`),
      style: isPhone ? PHONE_CUTOUT_STYLE : undefined,
    });

    const label = `${name} (${variantName})`;
    expect.soft(await findOverflowingText(page), `Overflowing text in ${label}`).toEqual([]);
    expect.soft(await findBrokenWords(page), `Broken words in ${label}`).toEqual([]);
    if (isPhone) {
      expect.soft(await findContentUnderInsets(page), `Under an inset in ${label}`).toEqual([]);
    }
    if (language === 'en' && (size === 'phone' || size === 'desktop')) {
      expect.soft(await findAccessibilityViolations(page), `Violations in ${label}`).toEqual([]);
    }
    await resetInsets?.();
    await restoreFontScale?.();
  }

  await page.setViewportSize(originalViewport);
  await page.emulateMedia({ colorScheme: 'light' });
}
