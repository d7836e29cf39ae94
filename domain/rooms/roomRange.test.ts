import fc from 'fast-check';
import { parseRoomRange } from './roomRange';

function getLabels(roomsText: string, bedsText = ''): string[] {
  const source = parseRoomRange(roomsText, bedsText);
  if (source.error) throw new Error(`Expected rows, got the error ${source.error.code}`);
  return source.rows.map((row) => row.label);
}

test.each([
  ['201-202, beds A and B', '', ['201 A', '201 B', '202 A', '202 B']],
  ['201 – 202', 'A-B', ['201 A', '201 B', '202 A', '202 B']],
  ['7', '1-3', ['7 1', '7 2', '7 3']],
  ['009-011', '', ['009', '010', '011']],
  ['A9-A11', '', ['A9', 'A10', 'A11']],
  ['ICU 1-2; Bathroom', '', ['ICU 1', 'ICU 2', 'Bathroom']],
  ['3-101 - 3-102', '', ['3-101', '3-102']],
  ['B-12', '', ['B-12']],
  ['٢٠١-٢٠٢', '', ['201', '202']],
  ['१-३', '', ['1', '2', '3']],
  ['Bed 1-3', '', ['Bed 1', 'Bed 2', 'Bed 3']],
  ['Bed 1, Bed 2', '', ['Bed 1', 'Bed 2']],
  ['ICU beds 1-2', '', ['ICU 1', 'ICU 2']],
  ['201A-203A', '', ['201A', '202A', '203A']],
  ['201 A - 201 C', '', ['201 A', '201 B', '201 C']],
  ['3A-101', '', ['3A-101']],
  ['201 to 202', 'A to B', ['201 A', '201 B', '202 A', '202 B']],
  ['201 bis 202', '', ['201', '202']],
  ['201 a 202', '', ['201', '202']],
  ['201至202', '', ['201', '202']],
])('expands rooms "%s" with beds "%s"', (roomsText, bedsText, expectedLabels) => {
  expect(getLabels(roomsText, bedsText)).toEqual(expectedLabels);
});

test.each([
  ['a-c', ['a', 'b', 'c']],
  ['А-Г', ['А', 'Б', 'В', 'Г']],
  ['д-є', ['д', 'е', 'є']],
  ['أ-د', ['أ', 'ب', 'ج', 'د']],
  ['क-ग', ['क', 'ख', 'ग']],
  ['甲-丙', ['甲', '乙', '丙']],
])('expands the letter range "%s" in its own alphabet', (rangeText, expectedLabels) => {
  expect(getLabels(rangeText)).toEqual(expectedLabels);
});

test('keeps two letters of different alphabets as one label', () => {
  expect(getLabels('A-Б')).toEqual(['A-Б']);
});

test('names a letter range that counts down', () => {
  expect(parseRoomRange('1', 'Г-А').error).toEqual({ code: 'invalidRange', value: 'Г-А' });
});

test('gives every bed of every room in a range one label', () => {
  fc.assert(
    fc.property(
      fc.nat(9000),
      fc.nat(60),
      fc.subarray(['A', 'B', 'C', 'D'], { minLength: 1 }),
      (first, span, beds) => {
        const labels = getLabels(`${first}-${first + span}`, beds.join(', '));
        expect(new Set(labels).size).toBe((span + 1) * beds.length);
        expect([labels[0], labels.at(-1)]).toEqual([
          `${first} ${beds[0]}`,
          `${first + span} ${beds.at(-1)}`,
        ]);
      },
    ),
  );
});

test('names a range that counts down', () => {
  expect(parseRoomRange('101, 230-201', '').error).toEqual({
    code: 'invalidRange',
    value: '230-201',
  });
});

test.each([
  ['1-999999999', ''],
  ['1-9999999999', ''],
  ['1-2501', 'A, B'],
])('refuses rooms "%s" with beds "%s" as too many', (roomsText, bedsText) => {
  expect(parseRoomRange(roomsText, bedsText).error).toEqual({ code: 'tooManyRows' });
});

test('names a range in which both the number and the letter change', () => {
  expect(parseRoomRange('201A-210B', '').error).toEqual({
    code: 'unclearRange',
    value: '201A-210B',
  });
});
