import { createHash } from 'node:crypto';

const ID_LENGTH = 28;

/** SHA-256 of the list, so that `['a', 'bc']` and `['ab', 'c']` differ. */
export function hashParts(...parts: string[]): Buffer {
  return createHash('sha256').update(JSON.stringify(parts)).digest();
}

/** A document id that is the same for the same `parts`, whatever characters they contain. */
export function deriveId(...parts: string[]): string {
  return hashParts(...parts)
    .toString('hex')
    .slice(0, ID_LENGTH);
}
