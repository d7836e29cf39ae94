import type { BrowserContext, Page } from '@playwright/test';

const AUDIBLE_SELECTOR = 'audio[data-sound]:not([data-sound=silence])';

/** Returns a list that receives the name of each sound whose playback really starts. */
export async function recordSounds(context: BrowserContext): Promise<string[]> {
  const playedSounds: string[] = [];
  await context.exposeFunction('reportSound', (name: string) => playedSounds.push(name));
  await context.addInitScript(`
    document.addEventListener('playing', ({ target }) => {
      if (!target.paused && target.matches('${AUDIBLE_SELECTOR}')) reportSound(target.dataset.sound);
    }, true);
  `);
  return playedSounds;
}

export function getPlayingSounds(page: Page): Promise<string[]> {
  return page
    .locator(AUDIBLE_SELECTOR)
    .evaluateAll((elements: HTMLAudioElement[]) =>
      elements.filter(({ paused }) => !paused).map(({ dataset }) => String(dataset.sound)),
    );
}
