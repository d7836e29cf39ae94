import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** One line for each element that violates WCAG 2.2 AA. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // Legacy mode skips the extra page that axe opens to support cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary ?? ''}`),
  );
}

/** Text that crosses the edge of the viewport, outside any container that scrolls horizontally. */
export function findOverflowingText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isInHorizontalScroller(element: Element | null): boolean {
      if (element === null) return false;
      const { overflowX } = getComputedStyle(element);
      return (
        ['auto', 'scroll'].includes(overflowX) || isInHorizontalScroller(element.parentElement)
      );
    }

    return [...document.querySelectorAll('body *')]
      .filter((element) => element.childElementCount === 0 && element.textContent.trim() !== '')
      .filter((element) => element.closest('[aria-hidden="true"]') === null)
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        // Text for screen readers is one pixel wide.
        return width > 1 && (left < -1 || right > window.innerWidth + 1);
      })
      .filter((element) => !isInHorizontalScroller(element))
      .map((element) => element.textContent.slice(0, 80));
  });
}

/** A longer word, such as an unusual surname, may not fit a small window in large text. */
const MAX_UNBROKEN_WORD_LENGTH = 14;

/** Words that continue on a second line. Links, codes and numbers do not count as words. */
export function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate((maxLength) => {
    const wordPattern = new RegExp(
      String.raw`(?<=^|\s)\p{L}\p{Ll}{1,${maxLength - 1}}(?=\p{P}?(\s|$))`,
      'gu',
    );

    function isBroken(node: Node, { 0: word, index }: RegExpExecArray): boolean {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1;
    }

    return [...document.querySelectorAll('body *')]
      .filter((element) => element.closest('[aria-hidden="true"]') === null)
      .filter((element) => element.getBoundingClientRect().width > 1)
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node instanceof Text)
      .flatMap((node) =>
        [...node.data.matchAll(wordPattern)].filter((match) => isBroken(node, match)),
      )
      .map(([word]) => word);
  }, MAX_UNBROKEN_WORD_LENGTH);
}
