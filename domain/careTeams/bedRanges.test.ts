import { listBedRanges } from './bedRanges';

const BEDS = ['501', '502', '503', '504', '505'].map((label) => ({ id: label, label }));

test('neighbouring beds form one range, and a gap starts another', () => {
  expect(listBedRanges(BEDS, ['505', '501', '502', '503'])).toEqual(['501–503', '505']);
});

test('a room that no longer exists is left out', () => {
  expect(listBedRanges(BEDS, ['deleted'])).toEqual([]);
});
