import { cleanLabel, MAX_IMPORT_ROW_COUNT } from './labels';
import type { RoomSource } from './roomTable';

const LIST_SEPARATOR = /[,;&،，、]| and /i;
const BEDS_KEYWORD = /\bbeds?\b/i;
/** "201-230", "A1-A12" or "ICU 01-12": the prefix is optional on the second number. */
const NUMBER_RANGE = /^(.*?)(\d{1,9}) ?[-–—] ?(?:\1)?(\d{1,9})$/;
const LETTER_RANGE = /^([A-Z]) ?[-–—] ?([A-Z])$|^([a-z]) ?[-–—] ?([a-z])$/;

function splitList(text: string): string[] {
  return cleanLabel(text).split(LIST_SEPARATOR).map(cleanLabel).filter(Boolean);
}

/** Stops one past the row limit, so that a mistyped bound cannot exhaust memory. */
function listIntegers(first: number, last: number): number[] {
  const length = Math.min(last - first, MAX_IMPORT_ROW_COUNT) + 1;
  return Array.from({ length }, (_, index) => first + index);
}

/** Returns no labels for a descending range. */
function expandItem(item: string): string[] {
  const [, prefix = '', firstNumber, lastNumber] = NUMBER_RANGE.exec(item) ?? [];
  if (firstNumber !== undefined && lastNumber !== undefined) {
    return listIntegers(Number(firstNumber), Number(lastNumber)).map(
      (number) => prefix + String(number).padStart(firstNumber.length, '0'),
    );
  }
  if (LETTER_RANGE.test(item)) {
    return listIntegers(item.charCodeAt(0), item.charCodeAt(item.length - 1)).map((code) =>
      String.fromCharCode(code),
    );
  }
  return [item];
}

/**
 * Expands "201-230" and "A, B" to "201 A", "201 B", … "230 B". The beds can also follow the rooms,
 * as in "201-230, beds A and B".
 */
export function parseRoomRange(roomsText: string, bedsText: string): RoomSource {
  const [roomList = '', ...bedLists] = roomsText.split(BEDS_KEYWORD);
  const roomItems = splitList(roomList);
  const bedItems = [...bedLists, bedsText].flatMap(splitList);

  const invalidItem = [...roomItems, ...bedItems].find((item) => expandItem(item).length === 0);
  if (invalidItem !== undefined) return { error: { code: 'invalidRange', value: invalidItem } };

  const rooms = roomItems.flatMap(expandItem);
  const beds = bedItems.length === 0 ? [''] : bedItems.flatMap(expandItem);
  if (rooms.length === 0) return { error: { code: 'noRows' } };
  if (rooms.length * beds.length > MAX_IMPORT_ROW_COUNT) return { error: { code: 'tooManyRows' } };

  const rows = rooms
    .flatMap((room) => beds.map((bed) => cleanLabel(`${room} ${bed}`)))
    .map((label, index) => ({
      rowNumber: index + 1,
      departmentName: null,
      label,
      hasExtraCells: false,
    }));
  return { rows, ignoredHeadings: [], error: null };
}
