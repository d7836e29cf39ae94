import { toAsciiDigits } from '../text';
import { normalizeLabel, MAX_IMPORT_ROW_COUNT } from './labels';
import type { RoomRow } from './roomTable';

type RoomRangeError =
  { code: 'noRows' | 'tooManyRows' } | { code: 'invalidRange' | 'unclearRange'; value: string };

type RoomRange = { rows: RoomRow[]; error: null } | { error: RoomRangeError };

const LIST_SEPARATOR = /[,;&،，、]| and /i;
/** The keyword must follow a room: "Bed 1-4" by itself names four rooms. */
const ROOMS_WITH_BEDS = /^(?!beds?\b)(.+?)\bbeds?\b(.*)$/i;
/** A dash, or the word for "to" in one of the app's languages. */
const RANGE_SEPARATOR =
  '(?: ?(?:[-–—~～至到]|\\.\\.) ?| (?:to|To|TO|bis|a|al|à|até|до|по|ile|إلى|الى|से) )';
/** "201-230", "A1-A12", "ICU 01-12" or "201A-210A": the prefix is optional on the second number. */
const NUMBER_RANGE = new RegExp(
  `^(.*?)(\\d+)( ?\\p{L})??${RANGE_SEPARATOR}(?:\\1)?(\\d+)( ?\\p{L})?$`,
  'u',
);
const LETTER_RANGE = new RegExp(`^(\\p{L})${RANGE_SEPARATOR}(\\p{L})$`, 'u');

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

function splitList(text: string): string[] {
  return normalizeLabel(text).split(LIST_SEPARATOR).map(normalizeLabel).filter(Boolean);
}

/** Stops one past the row limit, so that a mistyped bound cannot exhaust memory. */
function listIntegers(first: number, last: number): number[] {
  const length = Math.min(last - first, MAX_IMPORT_ROW_COUNT) + 1;
  return Array.from({ length }, (_, index) => first + index);
}

/** Null unless one alphabet has both letters. */
function listLetters(first: string, last: string): string[] | null {
  const sequence = LETTER_SEQUENCES.find(
    (letters) => letters.includes(first) && letters.includes(last),
  );
  return sequence ? [...sequence.slice(sequence.indexOf(first), sequence.indexOf(last) + 1)] : null;
}

/** Returns no labels for a descending range, and null if both its number and its letter change. */
function expandItem(item: string): string[] | null {
  const [, prefix = '', firstNumber, firstSuffix = '', lastNumber, lastSuffix = ''] =
    NUMBER_RANGE.exec(toAsciiDigits(item)) ?? [];
  if (firstNumber === undefined || lastNumber === undefined) {
    const [, firstLetter, lastLetter] = LETTER_RANGE.exec(item) ?? [];
    return (firstLetter && lastLetter ? listLetters(firstLetter, lastLetter) : null) ?? [item];
  }
  // One letter alone, as in "3A-101" or "3-101A", belongs to the name of a single room.
  if ((firstSuffix === '') !== (lastSuffix === '')) return [item];
  const [firstLetter, lastLetter] = [firstSuffix.trim(), lastSuffix.trim()];
  if (firstLetter === lastLetter) {
    return listIntegers(Number(firstNumber), Number(lastNumber)).map(
      (number) => prefix + String(number).padStart(firstNumber.length, '0') + firstSuffix,
    );
  }
  const letters = firstNumber === lastNumber ? listLetters(firstLetter, lastLetter) : null;
  return (
    letters?.map((letter) => prefix + firstNumber + firstSuffix.replace(firstLetter, letter)) ??
    null
  );
}

/**
 * Expands "201-230" and "A, B" to "201 A", "201 B", … "230 B". The beds can also follow the rooms,
 * as in "201-230, beds A and B".
 */
export function parseRoomRange(roomsText: string, bedsText: string): RoomRange {
  const [, roomList = roomsText, bedList = ''] =
    ROOMS_WITH_BEDS.exec(normalizeLabel(roomsText)) ?? [];
  const roomItems = splitList(roomList);
  const bedItems = [...bedList.split(/\bbeds?\b/i), bedsText].flatMap(splitList);

  for (const value of [...roomItems, ...bedItems]) {
    const labels = expandItem(value);
    if (labels === null) return { error: { code: 'unclearRange', value } };
    if (labels.length === 0) return { error: { code: 'invalidRange', value } };
  }

  const expandItems = (items: string[]) => items.flatMap((item) => expandItem(item) ?? []);
  const rooms = expandItems(roomItems);
  const beds = bedItems.length === 0 ? [''] : expandItems(bedItems);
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
  return { rows, error: null };
}
