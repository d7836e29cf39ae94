import { useState } from 'react';
import { createIdempotencyKeyCache } from '../services/idempotencyKeys';

/** Returns a function that adds a key to a request's input. Equal inputs get the same key. */
export function useIdempotencyKey() {
  const [keyCache] = useState(() => createIdempotencyKeyCache());
  return keyCache.addKey;
}
