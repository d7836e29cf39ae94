import AsyncStorage from '@react-native-async-storage/async-storage';

// `storage/storedValue` needs zod and superjson, which the patient page's first download excludes.

/** Resolves to the valid items of the stored array. Unreadable data counts as an empty array. */
export async function readStoredList<Item>(
  key: string,
  isItem: (value: unknown) => value is Item,
): Promise<Item[]> {
  try {
    const value: unknown = JSON.parse((await AsyncStorage.getItem(key)) ?? '[]');
    return Array.isArray(value) ? value.filter(isItem) : [];
  } catch (error) {
    console.warn(`Reading AsyncStorage key "${key}" failed`, error);
    return [];
  }
}

export function writeStoredList(key: string, items: unknown[]): void {
  AsyncStorage.setItem(key, JSON.stringify(items)).catch((error: unknown) =>
    console.warn(`Writing AsyncStorage key "${key}" failed`, error),
  );
}
