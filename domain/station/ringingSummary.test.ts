import { buildCall, buildStaff } from '../../test/support/documents';
import { summarizeRinging } from './ringingSummary';

const TEAM = ['Aoife', 'Ben', 'Carmen', 'Deepa'].map((name) =>
  buildStaff({ id: name, displayName: name }),
);

function summarizeIds(ringingStaffIds: string[], colleagues = TEAM, offlineIds: string[] = []) {
  return summarizeRinging(buildCall({ ringingStaffIds }), colleagues, offlineIds);
}

test('names two people and counts the rest', () => {
  expect(summarizeIds(['Aoife', 'Ben', 'Carmen'])).toEqual({
    kind: 'names',
    names: ['Aoife', 'Ben'],
    otherCount: 1,
  });
});

test('everyone on shift is the team', () => {
  expect(summarizeIds(TEAM.map(({ id }) => id))).toEqual({ kind: 'team' });
});

test('a step for the whole hospital is the hospital', () => {
  const call = buildCall({ type: 'emergency', escalationStep: 1 });
  expect(summarizeRinging(call, TEAM, [])).toEqual({ kind: 'hospital' });
});

test('people whom the board cannot read are others', () => {
  expect(summarizeIds(['on-call-doctor'])).toEqual({ kind: 'others' });
});

test('an offline phone does not ring', () => {
  expect(summarizeIds(['Ben'], TEAM, ['Ben'])).toEqual({ kind: 'nobody' });
});

test('a person who has gone off shift is left out', () => {
  const colleagues = TEAM.map((member) => ({ ...member, onShift: member.id !== 'Aoife' }));
  expect(summarizeIds(['Aoife', 'Ben'], colleagues)).toMatchObject({ names: ['Ben'] });
});

test('off-shift staff are named while nobody is on shift', () => {
  const colleagues = TEAM.map((member) => ({ ...member, onShift: false }));
  expect(summarizeIds(['Aoife'], colleagues)).toMatchObject({ names: ['Aoife'] });
});
