import { DEFAULT_CHAINS, PRESET_CHAINS, type StepSettings } from '../../domain/model/chain';
import type { CareTeamInput } from '../../domain/requests/careTeams';
import type { CallScenario } from '../support/CallScenario';
import { CareTeam } from '../support/CareTeam';
import { getOutcome } from '../support/outcomes';
import type { TestStaff } from '../support/TestHospital';

const PRESET = PRESET_CHAINS.assigned_nurse_first;

let team: CareTeam;
let scenario: CallScenario;
let admin: TestStaff;

beforeEach(async () => {
  team = await CareTeam.create();
  ({ scenario } = team);
  admin = await scenario.hospital.addAdmin();
});

function saveChain(steps: StepSettings[], expectedSteps: StepSettings[] | null) {
  const edit = { steps, expected: { steps: expectedSteps } };
  const input = { ...edit, departmentId: team.departmentId, callType: 'regular' } as const;
  return scenario.server.sendRequest(admin.caller, 'saveChain', input);
}

test("a department's chain leaves other departments on the hospital's", async () => {
  const { id: departmentId } = await scenario.hospital.addDepartment();
  const { roomCode } = await scenario.hospital.addRoom({ departmentId });
  const input = { ...scenario.buildCallInput(), roomCode };
  const { callId } = await scenario.server.sendRequest(scenario.patient, 'createCall', input);
  expect((await scenario.hospital.readCall(callId)).chain).toEqual(DEFAULT_CHAINS.regular);
});

test('a save over a chain that someone else has changed is refused with the newer one', async () => {
  await expect(saveChain(DEFAULT_CHAINS.regular, null)).rejects.toMatchObject({
    code: 'edit_conflict',
    currentValues: { steps: PRESET },
  });
});

test('a repeated save succeeds', async () => {
  await saveChain(DEFAULT_CHAINS.regular, PRESET);
  expect(await getOutcome(saveChain(DEFAULT_CHAINS.regular, PRESET))).toBe('ok');
});

test("an invalid chain of a department selects the hospital's", async () => {
  const reference = scenario.hospital.collections.departments.doc(team.departmentId);
  await reference.withConverter(null).update({ 'chains.regular': [{ targets: 7 }] });
  await scenario.createCall();
  expect(scenario.takeAlerts()).toEqual(['0 s anna: regular', '0 s ben: regular']);
});

test('a role that a reason rings cannot be deleted', async () => {
  const { id: roleId } = await scenario.hospital.addRole();
  await team.setReasonRole('water', roleId);
  const deletion = scenario.server.sendRequest(admin.caller, 'deleteRole', { roleId });
  expect(await getOutcome(deletion)).toBe('role_in_use');
});

describe('the preview', () => {
  async function previewChain(changes: Partial<CareTeamInput<'previewChain'>>, actor = team.head) {
    const { alerts } = await scenario.server.sendRequest(actor.caller, 'previewChain', {
      roomId: scenario.hospital.room.id,
      callType: 'regular',
      reasonKey: 'water',
      reasonRoleId: null,
      steps: PRESET,
      ...changes,
    });
    return alerts;
  }

  test('lists the alerts that a real call then sends', async () => {
    await scenario.addStaff('carer', { roleIds: ['other'] });
    await team.setReasonRole('water', 'other');
    await team.startBreak(team.anna);
    const previewAlerts = (await previewChain({ reasonRoleId: 'other' })).flatMap(
      ({ afterSeconds, loud, staffIds }) =>
        staffIds.map((id) => `${afterSeconds} s ${id}: regular${loud ? ' loud' : ''}`),
    );
    await scenario.createCall();
    await scenario.runJobUntilSecond(300);
    expect(previewAlerts).toHaveLength(4);
    expect(scenario.takeAlerts()).toEqual(previewAlerts);
  });

  test('uses unsaved steps', async () => {
    expect((await previewChain({ steps: DEFAULT_CHAINS.regular }))[0]?.staffIds).toEqual([
      'anna',
      'ben',
    ]);
  });

  test('includes a role that receives emergencies', async () => {
    const role = await scenario.hospital.addRole({ receivesEmergency: true });
    await scenario.addStaff('resus', { roleIds: [role.id] });
    const [firstAlert] = await previewChain({
      callType: 'emergency',
      steps: DEFAULT_CHAINS.emergency,
    });
    expect(firstAlert?.staffIds).toContain('resus');
  });

  test('is refused to a nurse', async () => {
    expect(await getOutcome(previewChain({}, team.anna))).toBe('forbidden');
  });
});
