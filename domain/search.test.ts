import { matchesSearch } from './search';

test.each(['jose', 'RUIZ', 'nurse jos', '  ', 'sao paulo'])('"%s" matches', (searchText) => {
  expect(matchesSearch(['José Ruiz', 'Nurse', 'São_Paulo'], searchText)).toBe(true);
});

test('every word must occur', () => {
  expect(matchesSearch(['José Ruiz', 'Nurse'], 'jose doctor')).toBe(false);
});
