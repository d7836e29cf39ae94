import path from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../../scripts/lib/paths';
import { findAccessibilityViolations, findOverflowingText } from './accessibility';
import type { AppOptions } from './fixtures';
import { VIEWPORTS } from './site';

interface Variant {
  size: keyof typeof VIEWPORTS;
  colorScheme: 'light' | 'dark';
  textScale?: number;
}

const ENGLISH_VARIANTS: Record<string, Variant> = {
  'phone-light': { size: 'phone', colorScheme: 'light' },
  'phone-dark': { size: 'phone', colorScheme: 'dark' },
  'tablet-light': { size: 'tablet', colorScheme: 'light' },
  'tablet-dark': { size: 'tablet', colorScheme: 'dark' },
  'desktop-light': { size: 'desktop', colorScheme: 'light' },
  'desktop-dark': { size: 'desktop', colorScheme: 'dark' },
  'large-text': { size: 'smallPhone', colorScheme: 'light', textScale: 2 },
};

const TRANSLATED_VARIANT_NAMES = ['phone-light', 'desktop-light'];

/** Time for React to render the new size and for a transition to end. */
const LAYOUT_DELAY_MS = 250;

function selectVariants(language: string): [string, Variant][] {
  const pattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
  return Object.entries(ENGLISH_VARIANTS).filter(
    ([name]) =>
      pattern.test(name) && (language === 'en' || TRANSLATED_VARIANT_NAMES.includes(name)),
  );
}

/** Imitates the system font scale of a phone, which multiplies font sizes and line heights only. */
async function scaleText(page: Page, textScale: number): Promise<() => Promise<void>> {
  const animations = await page.evaluateHandle((scale) => {
    const scaleLength = (value: string) =>
      value.endsWith('px') ? `${parseFloat(value) * scale}px` : value;
    return [...document.querySelectorAll('body *')]
      .filter(
        (element) =>
          element.matches('input, textarea, select') ||
          [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE),
      )
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return {
          element,
          style: { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) },
        };
      })
      .map(({ element, style }) => element.animate([style, style], { fill: 'forwards' }));
  }, textScale);
  return () => animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}

/**
 * Saves the current state as screenshots/<language>/<variant>/<name>.png for every variant.
 * Accessibility violations and overflowing text fail the test without ending it.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const { language = 'en' } = test.info().project.use as Partial<AppOptions>;
  const originalViewport = page.viewportSize() ?? VIEWPORTS.phone;

  for (const [variantName, { size, colorScheme, textScale }] of selectVariants(language)) {
    await page.setViewportSize(VIEWPORTS[size]);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const restoreText = textScale === undefined ? null : await scaleText(page, textScale);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', language, variantName, `${name}.png`),
    });

    const label = `${name} (${variantName})`;
    expect.soft(await findOverflowingText(page), `Overflowing text in ${label}`).toEqual([]);
    if (language === 'en' && (size === 'phone' || size === 'desktop')) {
      expect.soft(await findAccessibilityViolations(page), `Violations in ${label}`).toEqual([]);
    }
    await restoreText?.();
  }

  await page.setViewportSize(originalViewport);
  await page.emulateMedia({ colorScheme: 'light' });
}
