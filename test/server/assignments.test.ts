import { TEST_PIN } from '../../dev/testLogins';
import {
  listAssignedRoomIds,
  listHandedBackRoomIds,
  type RoomSelection,
} from '../../domain/careTeams/assignments';
import { readRequiredDocument } from '../../functions/src/core/collections';
import type { Caller } from '../../functions/src/core/operations';
import { runBeforeNextCommit } from '../support/beforeNextCommit';
import { CallScenario } from '../support/CallScenario';
import { getOutcome } from '../support/outcomes';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import type { TestServer } from '../support/testServer';

let scenario: CallScenario;
let server: TestServer;
let hospital: TestHospital;
let departmentId: string;
let anna: TestStaff;
let ben: TestStaff;
let head: TestStaff;

beforeEach(async () => {
  scenario = await CallScenario.create();
  ({ server, hospital } = scenario);
  departmentId = hospital.department.id;
  [anna, ben, head] = await Promise.all([
    scenario.addStaff('anna'),
    scenario.addStaff('ben'),
    scenario.addStaff('head', { roleIds: ['head_nurse'] }),
    ...['bed1', 'bed2'].map((id) => hospital.addRoom({ id, label: id })),
  ]);
});

function assignRooms({ caller }: { caller: Caller }, staffId: string, roomIds: string[]) {
  return server.sendRequest(caller, 'saveAssignments', {
    departmentId,
    assignments: [{ staffId, roomIds }],
  });
}

function saveAssignments({ caller }: TestStaff, assignments: RoomSelection[]) {
  return server.sendRequest(caller, 'saveAssignments', { departmentId, assignments });
}

async function readBeds() {
  const readRoomIds = async (id: string) =>
    listAssignedRoomIds(await hospital.readStaff(id), departmentId);
  return { anna: await readRoomIds('anna'), ben: await readRoomIds('ben') };
}

test('a bed moves to the person who gets it', async () => {
  await assignRooms(head, 'anna', ['bed1', 'bed2']);
  await assignRooms(head, 'ben', ['bed2']);
  expect(await readBeds()).toEqual({ anna: ['bed1'], ben: ['bed2'] });
});

test('two people who take a bed at the same time do not share it', async () => {
  runBeforeNextCommit(() => assignRooms(ben, 'ben', ['bed1']));
  await assignRooms(anna, 'anna', ['bed1']);
  expect(await readBeds()).toEqual({ anna: ['bed1'], ben: [] });
});

test('a save for several people is refused as a whole if a shift ends meanwhile', async () => {
  runBeforeNextCommit(() => server.sendRequest(ben.caller, 'setShift', { onShift: false }));
  const save = saveAssignments(head, [
    { staffId: 'anna', roomIds: ['bed1'] },
    { staffId: 'ben', roomIds: ['bed2'] },
  ]);
  expect(await getOutcome(save)).toBe('staff_not_on_shift');
  expect(await readBeds()).toEqual({ anna: [], ben: [] });
});

test('a save cannot give one bed to two people', async () => {
  const selections = ['anna', 'ben'].map((staffId) => ({ staffId, roomIds: ['bed1'] }));
  expect(await getOutcome(saveAssignments(head, selections))).toBe('invalid_request');
});

test.each([
  ['is inactive', { active: false }],
  ['belongs to another department', { departmentId: 'other' }],
])('a room that %s cannot be assigned', async (_title, fields) => {
  const { id } = await hospital.addRoom(fields);
  expect(await getOutcome(assignRooms(head, 'anna', [id]))).toBe('rooms_changed');
});

test('the beds of an ended shift are offered until someone takes them', async () => {
  await assignRooms(anna, 'anna', ['bed1', 'bed2']);
  await server.sendRequest(anna.caller, 'setShift', { onShift: false });
  await assignRooms(ben, 'ben', ['bed1']);
  const now = server.clock.getCurrentTime();
  expect(listHandedBackRoomIds(await hospital.readStaff('anna'), departmentId, now)).toEqual([
    'bed2',
  ]);
});

test('the log names the beds, once for a repeated save', async () => {
  await assignRooms(head, 'anna', ['bed2', 'bed1']);
  await assignRooms(head, 'anna', ['bed2', 'bed1']);
  expect(await hospital.readLogEntries()).toMatchObject([
    {
      action: 'beds_assigned',
      actorId: 'head',
      changes: [{ before: [], after: ['bed1', 'bed2'] }],
    },
  ]);
});

test("the preset is offered once, with a manager's first assignment", async () => {
  const results = [
    await assignRooms(anna, 'anna', ['bed1']),
    await assignRooms(head, 'ben', ['bed2']),
    await assignRooms(head, 'anna', ['bed2']),
  ];
  expect(results.map(({ shouldOfferPreset }) => shouldOfferPreset)).toEqual([false, true, false]);
});

describe('rights', () => {
  /** The outcomes of assigning a colleague, applying the preset and naming a reason's role. */
  async function listManagementOutcomes({ caller }: { caller: Caller }, staffId?: string) {
    const actor = staffId === undefined ? undefined : { staffId, pin: TEST_PIN };
    const preset = 'assigned_nurse_first';
    const assignment = { departmentId, assignments: [{ staffId: 'ben', roomIds: ['bed1'] }] };
    const reasonRole = { departmentId, reasonKey: 'water', roleId: 'other' } as const;
    return [
      await getOutcome(server.sendRequest(caller, 'saveAssignments', assignment, actor)),
      await getOutcome(
        server.sendRequest(caller, 'applyChainPreset', { departmentId, preset }, actor),
      ),
      await getOutcome(server.sendRequest(caller, 'setReasonRole', reasonRole, actor)),
    ];
  }
  const allowed = ['ok', 'ok', 'ok'];
  const forbidden = ['forbidden', 'forbidden', 'forbidden'];

  test.each([
    ['its head nurse', { roleIds: ['head_nurse'] }, allowed],
    ['an administrator from elsewhere', { roleIds: ['admin'], departmentIds: [] }, allowed],
    [
      'a head nurse of another department',
      { roleIds: ['head_nurse'], departmentIds: ['other'] },
      forbidden,
    ],
    ['its nurse', { roleIds: ['nurse'] }, forbidden],
  ])('managing a department as %s', async (_title, options, expectedOutcomes) => {
    expect(await listManagementOutcomes(await hospital.addStaff(options))).toEqual(
      expectedOutcomes,
    );
  });

  test('a head nurse manages at a shared post with her PIN', async () => {
    const { id } = await hospital.addStaff({ roleIds: ['head_nurse'], pin: TEST_PIN });
    expect(await listManagementOutcomes(await hospital.addSharedPost(), id)).toEqual(allowed);
  });

  test("another department's post cannot manage this one, whoever enters the PIN", async () => {
    const { id } = await hospital.addAdmin({ departmentIds: ['other'], pin: TEST_PIN });
    const post = await hospital.addSharedPost({ departmentIds: ['other'] });
    expect(await listManagementOutcomes(post, id)).toEqual(forbidden);
  });

  test('a nurse of another department cannot take beds', async () => {
    const outsider = await hospital.addStaff({ departmentIds: ['other'] });
    expect(await getOutcome(assignRooms(outsider, outsider.id, ['bed1']))).toBe('forbidden');
  });

  test('a head nurse cannot edit a chain freely', async () => {
    const input = { departmentId, callType: 'regular', steps: null } as const;
    expect(await getOutcome(server.sendRequest(head.caller, 'saveChain', input))).toBe('forbidden');
  });
});

describe('rooms', () => {
  async function moveRoom(): Promise<string> {
    const [admin, surgery] = await Promise.all([
      hospital.addAdmin(),
      hospital.addDepartment({ name: 'Surgery' }),
    ]);
    await server.sendRequest(admin.caller, 'updateRoom', {
      roomId: hospital.room.id,
      departmentId: surgery.id,
    });
    return surgery.id;
  }

  test('a move changes the rooms version of both departments', async () => {
    const ids = [departmentId, await moveRoom()];
    const departments = ids.map((id) =>
      readRequiredDocument(hospital.collections.departments.doc(id)),
    );
    expect(await Promise.all(departments)).toMatchObject([
      { roomsVersion: 1 },
      { roomsVersion: 1 },
    ]);
  });

  test('a call that commits after a concurrent move belongs to the new department', async () => {
    let surgeryId = '';
    runBeforeNextCommit(async () => (surgeryId = await moveRoom()));
    const callId = await scenario.createCall();
    expect((await hospital.readCall(callId)).departmentId).toBe(surgeryId);
  });

  test('a move is refused if a call commits before it', async () => {
    runBeforeNextCommit(() => scenario.createCall());
    expect(await getOutcome(moveRoom())).toBe('has_open_calls');
  });
});
