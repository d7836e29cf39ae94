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
