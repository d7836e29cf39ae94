import fc from 'fast-check';
import { applyEdit, buildEdit } from './edits';

const SAVED = { name: 'Maria', active: true, roleIds: ['nurse', 'doctor'] };

test('an edit holds only the changed fields, with their old values', () => {
  expect(buildEdit(SAVED, { ...SAVED, name: 'Mara' })).toEqual({
    name: 'Mara',
    expected: { name: 'Maria' },
  });
});

test('a new order of ids is no change', () => {
  expect(buildEdit(SAVED, { ...SAVED, roleIds: ['doctor', 'nurse'] })).toEqual({ expected: {} });
});

test('a conflict names only the fields that both people changed', () => {
  const edit = buildEdit(SAVED, { ...SAVED, name: 'Mara', active: false });
  expect(() => applyEdit({ ...SAVED, name: 'Mary', roleIds: ['other'] }, edit)).toThrow(
    expect.objectContaining({ code: 'edit_conflict', currentValues: { name: 'Mary' } }),
  );
});

const valuesArbitrary = fc.record(
  { a: fc.nat(2), b: fc.nat(2), c: fc.nat(2) },
  { noNullPrototype: true },
);

test('repeating an edit changes nothing', () => {
  fc.assert(
    fc.property(valuesArbitrary, valuesArbitrary, (saved, edited) => {
      const edit = buildEdit(saved, edited);
      expect(applyEdit(applyEdit(saved, edit), edit)).toEqual(edited);
    }),
  );
});

test('an edit that is accepted never undoes a concurrent change', () => {
  fc.assert(
    fc.property(valuesArbitrary, valuesArbitrary, valuesArbitrary, (saved, first, second) => {
      const { expected: _expected, ...firstChanges } = buildEdit(saved, first);
      try {
        expect(applyEdit(first, buildEdit(saved, second))).toMatchObject(firstChanges);
      } catch (error) {
        expect(error).toMatchObject({ code: 'edit_conflict' });
      }
    }),
  );
});
