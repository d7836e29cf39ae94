import type { Page } from '@playwright/test';

const prefixNames = (owner: string, names: string) =>
  names.split(' ').map((name) => `${owner}.${name}`);

/** What Safari 14.1 or Chrome 85 lacks, of the language and of the web APIs that libraries use. */
const NEWER_BUILT_INS = [
  ...prefixNames('AbortSignal', 'abort any timeout prototype.throwIfAborted'),
  ...prefixNames('Array.prototype', 'at findLast findLastIndex toReversed toSorted toSpliced with'),
  ...prefixNames('Intl', 'Segmenter supportedValuesOf'),
  ...prefixNames('Object', 'groupBy hasOwn'),
  ...prefixNames('Promise', 'try withResolvers'),
  ...prefixNames('Set.prototype', 'difference intersection isDisjointFrom isSubsetOf union'),
  ...prefixNames('String.prototype', 'at isWellFormed toWellFormed'),
  ...prefixNames('URL', 'canParse parse'),
  ...prefixNames('window', 'BroadcastChannel reportError requestIdleCallback structuredClone'),
  'Array.fromAsync',
  'Crypto.prototype.randomUUID',
  'Element.prototype.replaceChildren',
  'Map.groupBy',
  'Navigator.prototype.locks',
];

export async function removeNewerBuiltIns(page: Page): Promise<void> {
  await page.addInitScript(NEWER_BUILT_INS.map((path) => `delete ${path};`).join('\n'));
}
