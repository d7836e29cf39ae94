import type { Page } from '@playwright/test';

/** The notch and the home indicator of an iPhone 14, in CSS pixels. */
const PHONE_INSETS = { top: 47, bottom: 34 };

/** Sets `env(safe-area-inset-*)`. Returns the function that resets it. */
export async function emulatePhoneInsets(page: Page): Promise<() => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
  return async () => {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: {} });
    await session.detach();
  };
}

/** Draws the notch and the home indicator into a screenshot. */
export const PHONE_CUTOUT_STYLE = `
  html::before, html::after {
    content: ''; position: fixed; z-index: 2147483647; left: 50%; translate: -50%; background: gray
  }
  html::before { top: 0; width: 160px; height: 34px; border-radius: 0 0 20px 20px }
  html::after { bottom: 8px; width: 134px; height: 5px; border-radius: 3px }`;

/** Visible text and controls inside an inset. Content that is clipped or covered does not count. */
export function findContentUnderInsets(page: Page): Promise<string[]> {
  return page.evaluate((insets) => {
    const controlSelector = `a, button, input, select, textarea,
      [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]`;
    const insetRanges = [
      { start: 0, end: insets.top },
      { start: window.innerHeight - insets.bottom, end: window.innerHeight },
    ];

    function isUnderInset(element: Element): boolean {
      const { top, bottom, left, width, height } = element.getBoundingClientRect();
      // Text for screen readers is one pixel wide, and a sheet's backdrop fills the window.
      if (width <= 1 || height >= window.innerHeight) return false;
      return insetRanges.some(({ start, end }) => {
        const overlapTop = Math.max(top, start);
        const overlapBottom = Math.min(bottom, end);
        if (overlapBottom - overlapTop <= 1) return false;
        const centerY = (overlapTop + overlapBottom) / 2;
        return element.contains(document.elementFromPoint(left + width / 2, centerY));
      });
    }

    const isText = (element: Element) =>
      element.childElementCount === 0 && element.textContent.trim() !== '';
    return [...document.querySelectorAll('body *')]
      .filter((element) => isText(element) || element.matches(controlSelector))
      .filter(isUnderInset)
      .map((element) => element.ariaLabel ?? element.textContent.slice(0, 80));
  }, PHONE_INSETS);
}
