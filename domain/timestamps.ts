function isTimestamp(value: object): value is { toDate(): Date } {
  return 'toDate' in value && typeof value.toDate === 'function';
}

/** Replaces every Firestore Timestamp, from either SDK, with a Date. */
export function convertTimestamps(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (isTimestamp(value)) return value.toDate();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (value.constructor.name !== 'Object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, convertTimestamps(item)]),
  );
}
