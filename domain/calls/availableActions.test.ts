import { canHandOver, getProgressActions } from './availableActions';

const heldCall = { holderStaffId: 'maria' };

test.each([
  ['received', ['accept']],
  ['accepted', ['coming', 'with_patient']],
  ['coming', ['with_patient']],
  ['with_patient', ['resolved']],
  ['resolved', []],
] as const)('the holder of a call in status %s is offered %j', (status, expectedActions) => {
  expect(getProgressActions({ ...heldCall, status }, 'maria')).toEqual(expectedActions);
});

test("a colleague cannot move someone else's call", () => {
  expect(getProgressActions({ ...heldCall, status: 'coming' }, 'tom')).toEqual([]);
});

test('a colleague can resolve a call whose nurse has arrived', () => {
  expect(getProgressActions({ ...heldCall, status: 'with_patient' }, 'tom')).toEqual(['resolved']);
});

test("a shared post offers the holder's actions", () => {
  expect(getProgressActions({ ...heldCall, status: 'coming' }, null)).toEqual(['with_patient']);
});

test('a colleague who is handed a call can pass it on', () => {
  expect(canHandOver({ ...heldCall, status: 'received' }, 'maria')).toBe(true);
});

test('a call that nobody holds cannot be handed over', () => {
  expect(canHandOver({ status: 'received', holderStaffId: null }, null)).toBe(false);
});
