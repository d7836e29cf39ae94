import fc from 'fast-check';
import { compareLabels, foldCase, foldText, sortByLabel, toAsciiDigits } from './text';

test.each([
  ['İpek', 'ipek'],
  ['İpek'.toLowerCase(), 'IPEK'],
  ['Işık', 'IŞIK'],
  ['Groß', 'GROSS'],
  ['ΝΊΚΟΣ', 'νίκος'],
  ['Jose\u0301', 'JOSÉ'],
])('"%s" and "%s" differ only in case', (first, second) => {
  expect(foldCase(first)).toBe(foldCase(second));
});

test('foldCase keeps accents', () => {
  expect(foldCase('José')).toBe('josé');
});

test('foldCase does not change its own result', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'aIİıißẞΣςéЁ\u0307') }), (text) => {
      expect(foldCase(foldCase(text))).toBe(foldCase(text));
    }),
  );
});

test.each([
  ['José', 'jose'],
  ['Łukasz Sørensen', 'lukasz sorensen'],
  ['Алёна', 'алена'],
  ['أَحْمَد', 'احمد'],
  ['Bed ٢', 'bed 2'],
])('foldText turns "%s" into "%s"', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

test('foldText keeps the vowel signs of Hindi, which tell names apart', () => {
  expect(foldText('रीमा')).not.toBe(foldText('रमा'));
});

test.each(['arab', 'arabext', 'deva', 'beng', 'thai', 'fullwide', 'mathmono'])(
  'toAsciiDigits reads the numbering system %s',
  (numberingSystem) => {
    const format = new Intl.NumberFormat('en', { numberingSystem, useGrouping: false });
    expect(toAsciiDigits(format.format(1234567890))).toBe('1234567890');
  },
);

test.each([
  [['Ward 1', 'Ward 2', 'Ward 10']],
  [['9 a', '9 B', '10 A', 'Bathroom']],
  [['501', '501 B', '501C', '501 D', '501 Bathroom', '502 A']],
  [['٢', '3', '१०']],
  [['Álvaro', 'amina', 'Émile', 'Zoe']],
  [['Євген', 'Ірина', 'Яна']],
])('%j is in natural order', (labels) => {
  expect(sortByLabel([...labels].reverse(), String)).toEqual(labels);
  expect([...labels].reverse().sort(compareLabels)).toEqual(labels);
});
