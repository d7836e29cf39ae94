import { randomUUID } from 'expo-crypto';

/** Gives equal inputs one key for `lifetimeMs`, so that the server runs a repeated request once. */
export function createIdempotencyKeyCache(lifetimeMs = Infinity) {
  const entries = new Map<string, { idempotencyKey: string; expiresAtMs: number }>();

  function addKey<Input extends object>(input: Input) {
    const serializedInput = JSON.stringify(input);
    let entry = entries.get(serializedInput);
    if (!entry || entry.expiresAtMs <= Date.now()) {
      entry = { idempotencyKey: randomUUID(), expiresAtMs: Date.now() + lifetimeMs };
      entries.set(serializedInput, entry);
    }
    return { ...input, idempotencyKey: entry.idempotencyKey };
  }

  function deleteKey(input: object): void {
    entries.delete(JSON.stringify(input));
  }

  return { addKey, deleteKey };
}

/** Long enough for a person to retry, and short enough that a later, equal request is a new one. */
const RETRY_WINDOW_MS = 10 * 60 * 1000;

/** Wraps `send` so that a request keeps its idempotency key until it has succeeded. */
export function addIdempotencyKeys<Input extends object, Result>(
  send: (input: Input & { idempotencyKey: string }) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const keyCache = createIdempotencyKeyCache(RETRY_WINDOW_MS);
  return async (input) => {
    const result = await send(keyCache.addKey(input));
    keyCache.deleteKey(input);
    return result;
  };
}
