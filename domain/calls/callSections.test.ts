import fc from 'fast-check';
import { buildCall } from '../../test/support/documents';
import { CALL_TYPES, type Call } from '../model/call';
import { splitCallsForStaff } from './callSections';
import { OPEN_STATUSES } from './status';

function findSectionName(overrides: Partial<Call>) {
  const sections = splitCallsForStaff([buildCall(overrides)], 'ana');
  return Object.entries(sections).find(([, calls]) => calls.length > 0)?.[0];
}

test.each<[string, Partial<Call>, string]>([
  ['rings her', { ringingStaffIds: ['ana', 'ben'] }, 'waiting'],
  ['rings nobody', { ringingStaffIds: [] }, 'waiting'],
  [
    'was sent to her',
    { status: 'received', holderStaffId: 'ana', ringingStaffIds: ['ben'] },
    'waiting',
  ],
  ['rings only a colleague', { ringingStaffIds: ['ben'] }, 'ward'],
  ['she accepted', { status: 'accepted', holderStaffId: 'ana' }, 'held'],
  ['a colleague accepted', { status: 'accepted', holderStaffId: 'ben' }, 'ward'],
  [
    'is an emergency that rings only a colleague',
    { type: 'emergency', ringingStaffIds: ['ben'] },
    'urgent',
  ],
])('a call that %s is listed in the expected section', (_description, overrides, expectedName) => {
  expect(findSectionName(overrides)).toBe(expectedName);
});

test('in the rest of the ward, a waiting call precedes an older held one', () => {
  const heldCall = buildCall({ id: 'held', status: 'coming', holderStaffId: 'ben' });
  const waitingCall = buildCall({ id: 'waiting', ringingStaffIds: ['ben'] });
  expect(splitCallsForStaff([heldCall, waitingCall], 'ana').ward).toEqual([waitingCall, heldCall]);
});

test('every open call is listed exactly once', () => {
  const callFields = fc.record({
    type: fc.constantFrom(...CALL_TYPES),
    status: fc.constantFrom(...OPEN_STATUSES),
    holderStaffId: fc.constantFrom('ana', 'ben', null),
    ringingStaffIds: fc.subarray(['ana', 'ben']),
  });
  fc.assert(
    fc.property(callFields, (fields) => {
      expect(Object.values(splitCallsForStaff([buildCall(fields)], 'ana')).flat()).toHaveLength(1);
    }),
  );
});
