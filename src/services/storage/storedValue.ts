import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { parseDocument, type DocumentSchema } from '../../../domain/model/document';

/** `JSON`, `PLAIN_TEXT`, or superjson, which keeps dates. A key's encoding never changes. */
interface Encoding {
  parse(text: string): unknown;
  stringify(value: unknown): string;
}

export const PLAIN_TEXT: Encoding = { parse: String, stringify: String };

/**
 * A value on this device. Storage can be full or blocked, as in a private tab, so failures are
 * only logged. `read` resolves to null if the value is absent or does not match `schema`.
 */
export function createStoredValue<Value>(
  key: string,
  schema: DocumentSchema<Value>,
  encoding: Encoding = JSON,
) {
  function logFailure(error: unknown): null {
    console.warn(`AsyncStorage failed for key "${key}"`, error);
    return null;
  }

  return {
    read: (): Promise<Value | null> =>
      AsyncStorage.getItem(key)
        .then((text) => (text === null ? null : parseDocument(schema, encoding.parse(text), key)))
        .catch(logFailure),
    write: (value: Value): void =>
      void AsyncStorage.setItem(key, encoding.stringify(value)).catch(logFailure),
    clear: (): void => void AsyncStorage.removeItem(key).catch(logFailure),
  };
}

/** Resolves to no keys if storage is blocked. */
export async function listStoredKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  return keys.filter((key) => key.startsWith(prefix));
}

/** Omits the items that do not match `itemSchema`, so that they cannot discard the others. */
export function createListSchema<Item>(itemSchema: DocumentSchema<Item>): DocumentSchema<Item[]> {
  return v.pipe(
    v.array(v.fallback(v.nullable(itemSchema), null)),
    v.transform((items) => items.filter((item) => item !== null)),
  );
}
