import type { BrowserContext, Page } from '@playwright/test';

/** Turns a URL such as /assets/sounds/regular.<hash>.wav into `regular`. */
function getSoundName(url: string): string {
  return /([^/.]+)[^/]*$/.exec(url)?.[1] ?? url;
}

const isAudible = (soundName: string) => soundName !== 'silence';

/** Returns a list that receives the name of each sound file whose playback really starts. */
export async function recordSounds(context: BrowserContext): Promise<string[]> {
  const playedSounds: string[] = [];
  await context.exposeFunction('reportSound', (url: string) => {
    playedSounds.push(...[getSoundName(url)].filter(isAudible));
  });
  await context.addInitScript(`
    document.addEventListener('playing', ({ target }) => {
      if (!target.paused) reportSound(target.currentSrc);
    }, true);
  `);
  return playedSounds;
}

export async function getPlayingSounds(page: Page): Promise<string[]> {
  const urls = await page.evaluate(() =>
    [...document.querySelectorAll('audio')].filter(({ paused }) => !paused).map(({ src }) => src),
  );
  return urls.map(getSoundName).filter(isAudible);
}
