import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

/** Time for React to choose the text variants of the new window size and font scale. */
const RENDER_DELAY_MS = 250;

/** The part of a React fiber that holds the props which react-native-web does not render. */
interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
  alternate: Fiber | null;
}

/**
 * Imitates the system font scale of a phone: `useFontScale` returns `fontScale`, and font sizes and
 * line heights are multiplied by it, within `allowFontScaling` and `maxFontSizeMultiplier`.
 * SVG text keeps its size, as in react-native-svg. Returns a function that restores the page.
 */
export async function emulateFontScale(
  page: Page,
  fontScale: number,
): Promise<() => Promise<void>> {
  const restoreHandle = await page.evaluateHandle(
    async ({ scale, delayMs }) => {
      const scaledElements = new Set<Element>();
      const animations: Animation[] = [];

      /** Reads the props of the components between `element` and its parent element. */
      function getMaxScale(element: Element): number {
        const getInternal = (prefix: string): unknown =>
          Object.entries(element).find(([key]) => key.startsWith(prefix))?.[1];
        const firstFiber = getInternal('__reactFiber$') as Fiber | undefined;
        // React alternates between two fibers, and the element keeps pointing to the first.
        const isCurrent = firstFiber?.memoizedProps === getInternal('__reactProps$');
        let fiber = (isCurrent ? firstFiber : (firstFiber?.alternate ?? firstFiber))?.return;
        for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
          const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
          if (allowFontScaling === false) return 1;
          if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
        }
        return Infinity;
      }

      function getScaledStyle(element: Element): Keyframe {
        const factor = Math.min(scale, getMaxScale(element));
        const scaleLength = (value: string) =>
          value.endsWith('px') ? `${parseFloat(value) * factor}px` : value;
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
      }

      // An animation overrides a style without changing the attribute that React manages.
      function scaleElements(elements: Element[]): void {
        const styles = new Map(elements.map((element) => [element, getScaledStyle(element)]));
        for (const [element, style] of styles) {
          scaledElements.add(element);
          animations.push(element.animate([style, style], { fill: 'forwards' }));
        }
      }

      function scaleNewText(): void {
        scaleElements(
          [...document.querySelectorAll('body *')].filter(
            (element) =>
              !scaledElements.has(element) &&
              !(element instanceof SVGElement) &&
              (element.matches('input, textarea, select') ||
                [...element.childNodes].some((node) => node instanceof Text)),
          ),
        );
      }

      const observer = new MutationObserver(scaleNewText);
      scaleElements([document.documentElement]);
      window.dispatchEvent(new Event('resize'));
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      scaleNewText();
      observer.observe(document.body, { childList: true, subtree: true });

      return async () => {
        observer.disconnect();
        animations.forEach((animation) => animation.cancel());
        window.dispatchEvent(new Event('resize'));
        await new Promise((resolve) => setTimeout(resolve, delayMs));
      };
    },
    { scale: fontScale, delayMs: RENDER_DELAY_MS },
  );
  return () => restoreHandle.evaluate((restore) => restore());
}
