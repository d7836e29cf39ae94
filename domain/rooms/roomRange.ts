import { normalizeLabel, MAX_IMPORT_ROW_COUNT } from './labels';
import type { RoomSource } from './roomTable';

const LIST_SEPARATOR = /[,;&،，、]| and /i;
const BEDS_KEYWORD = /\bbeds?\b/i;
/** "201-230", "A1-A12" or "ICU 01-12": the prefix is optional on the second number. */
const NUMBER_RANGE = /^(.*?)(\d{1,9}) ?[-–—] ?(?:\1)?(\d{1,9})$/;
const LETTER_RANGE = /^(\p{L}) ?[-–—] ?(\p{L})$/u;

/** Letters in the order that lists use, which outside Latin is not the order of their code points. */
const LETTER_SEQUENCES = [
  'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  // Russian, then Ukrainian.
  'АБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЭЮЯ',
  'АБВГДЕЄЖЗИІКЛМНОПРСТУФХЦЧШЩЮЯ',
  // Arabic in abjad order, starting with alef with and without hamza.
  'أبجدهوزحطي',
  'ابجدهوزحطي',
  'कखगघङचछजझञ',
  '甲乙丙丁戊己庚辛壬癸',
].flatMap((letters) => [letters, letters.toLowerCase()]);

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

function convertToAsciiDigits(text: string): string {
  return text.replace(/[٠-٩]/g, (digit) => String(ARABIC_INDIC_DIGITS.indexOf(digit)));
}

function splitList(text: string): string[] {
  return normalizeLabel(text).split(LIST_SEPARATOR).map(normalizeLabel).filter(Boolean);
}

/** Stops one past the row limit, so that a mistyped bound cannot exhaust memory. */
function listIntegers(first: number, last: number): number[] {
  const length = Math.min(last - first, MAX_IMPORT_ROW_COUNT) + 1;
  return Array.from({ length }, (_, index) => first + index);
}

/** Returns no labels for a descending range. */
function expandItem(item: string): string[] {
  const [, prefix = '', firstNumber, lastNumber] =
    NUMBER_RANGE.exec(convertToAsciiDigits(item)) ?? [];
  if (firstNumber !== undefined && lastNumber !== undefined) {
    return listIntegers(Number(firstNumber), Number(lastNumber)).map(
      (number) => prefix + String(number).padStart(firstNumber.length, '0'),
    );
  }
  const [, firstLetter, lastLetter] = LETTER_RANGE.exec(item) ?? [];
  if (firstLetter === undefined || lastLetter === undefined) return [item];
  const sequence = LETTER_SEQUENCES.find(
    (letters) => letters.includes(firstLetter) && letters.includes(lastLetter),
  );
  if (sequence === undefined) return [item];
  return [...sequence.slice(sequence.indexOf(firstLetter), sequence.indexOf(lastLetter) + 1)];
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
    .flatMap((room) => beds.map((bed) => normalizeLabel(`${room} ${bed}`)))
    .map((label, index) => ({
      rowNumber: index + 1,
      departmentName: null,
      label,
      hasExtraCells: false,
    }));
  return { rows, ignoredHeadings: [], error: null };
}
