import AsyncStorage from '@react-native-async-storage/async-storage';
import superjson from 'superjson';
import type { z } from 'zod';

/**
 * A value in AsyncStorage that the app can do without, such as the last known server state.
 * Dates survive the round trip. Unreadable data counts as absent, and failures are only logged.
 */
export function createStoredValue<Value>(key: string, schema: z.ZodType<Value>) {
  function logFailure(error: unknown): null {
    console.warn(`AsyncStorage failed for key "${key}"`, error);
    return null;
  }

  return {
    read: (): Promise<Value | null> =>
      AsyncStorage.getItem(key)
        .then((json) => (json === null ? null : schema.parse(superjson.parse(json))))
        .catch(logFailure),
    write: (value: Value): void =>
      void AsyncStorage.setItem(key, superjson.stringify(value)).catch(logFailure),
    clear: (): void => void AsyncStorage.removeItem(key).catch(logFailure),
  };
}
