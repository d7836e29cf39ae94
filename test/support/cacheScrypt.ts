// A hash takes 200 ms, and most tests verify a secret that their set-up has just hashed. The
// function and its parameters stay those of production; only a repeated input skips the work.
import type { ScryptOptions } from 'node:crypto';

jest.mock('node:crypto', () => {
  const crypto = jest.requireActual<typeof import('node:crypto')>('node:crypto');
  const { callbackify, promisify } = jest.requireActual<typeof import('node:util')>('node:util');
  const scrypt = promisify<string, string, number, ScryptOptions, Buffer>(crypto.scrypt);
  const hashes = new Map<string, Promise<Buffer>>();

  function deriveHash(secret: string, salt: string, byteCount: number, options: ScryptOptions) {
    const key = JSON.stringify([secret, salt, byteCount, options]);
    const hash = hashes.get(key) ?? scrypt(secret, salt, byteCount, options);
    hashes.set(key, hash);
    return hash;
  }

  return { ...crypto, scrypt: callbackify(deriveHash) };
});
