import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns a function that adds a key to a request's input. Equal inputs get the same key. */
export function useIdempotencyKey() {
  const [keys] = useState(() => new Map<string, string>());
  return <Input extends object>(input: Input) => {
    const serializedInput = JSON.stringify(input);
    const idempotencyKey = keys.get(serializedInput) ?? randomUUID();
    keys.set(serializedInput, idempotencyKey);
    return { ...input, idempotencyKey };
  };
}
