import { delay } from 'es-toolkit';
import { SIGNED_OUT_CALLER } from '../../dev/callers';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { DEFAULT_CHAINS } from '../../domain/model/chain';
import type { LogEntry } from '../../domain/model/logEntry';
import { readDocument, readQuery } from '../../functions/src/core/collections';
import { countOutcomes, getOutcome } from '../support/outcomes';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer } from '../support/testServer';

const server = createTestServer();
let hospital: TestHospital;
let admin: TestStaff;
let nurse: TestStaff;

beforeEach(async () => {
  hospital = await server.createHospital();
  admin = await hospital.addAdmin();
  nurse = await hospital.addStaff();
});

function updateStaff(
  staff: TestStaff,
  changes: { roleIds?: string[]; departmentIds?: string[] },
  actor = admin,
) {
  const { id: staffId, displayName, roleIds, departmentIds } = staff;
  return server.sendRequest(actor.caller, 'updateStaff', {
    staffId,
    displayName,
    roleIds,
    departmentIds,
    ...changes,
  });
}

function deactivateStaff(staff: TestStaff, actor = admin) {
  return server.sendRequest(actor.caller, 'deactivateStaff', { staffId: staff.id });
}

async function readLogEntries(action: LogEntry['action']): Promise<LogEntry[]> {
  return (await hospital.readLogEntries()).filter((entry) => entry.action === action);
}

async function addAcceptedCall(): Promise<string> {
  const { id: callId } = await hospital.addCall();
  await server.sendRequest(nurse.caller, 'acceptCall', { callId });
  return callId;
}

describe('accounts', () => {
  const details = { login: 'tom', password: TEST_PASSWORD };

  function createStaff(
    overrides: { login?: string; roleIds?: string[]; departmentIds?: string[] } = {},
  ) {
    const input = { ...details, displayName: 'Tom', roleIds: ['nurse'], departmentIds: [] };
    return server.sendRequest(admin.caller, 'createStaff', { ...input, ...overrides });
  }

  test('a created account must choose its own password', async () => {
    await createStaff();
    const input = { ...details, hospitalCode: hospital.document.code };
    expect(await getOutcome(server.sendRequest(SIGNED_OUT_CALLER, 'signIn', input))).toBe(
      'password_change_required',
    );
  });

  test('a login is unique whatever its letter case', async () => {
    await createStaff();
    expect(await getOutcome(createStaff({ login: 'TOM' }))).toBe('login_taken');
  });

  test("another hospital's department cannot be assigned", async () => {
    const { department } = await server.createHospital();
    expect(await getOutcome(createStaff({ departmentIds: [department.id] }))).toBe('not_found');
  });

  test('an edit is logged with old and new values', async () => {
    const surgery = await hospital.addDepartment({ name: 'Surgery' });
    await updateStaff(nurse, { roleIds: ['head_nurse'], departmentIds: [surgery.id] });
    expect(await readLogEntries('staff_updated')).toMatchObject([
      {
        actorId: admin.id,
        targetId: nurse.id,
        changes: [
          { field: 'roleIds', before: ['nurse'], after: ['head_nurse'] },
          { field: 'departmentIds', before: [hospital.department.name], after: ['Surgery'] },
        ],
      },
    ]);
  });

  test('leaving a department releases its held calls', async () => {
    const callId = await addAcceptedCall();
    await updateStaff(nurse, { departmentIds: [] });
    expect(await hospital.readCall(callId)).toMatchObject({
      status: 'received',
      holderStaffId: null,
    });
  });

  test("leaving the shift's last department logs the end of the shift", async () => {
    await updateStaff(nurse, { departmentIds: [] });
    expect(await readLogEntries('shift_ended')).toMatchObject([
      { actorId: admin.id, targetId: nurse.id, departmentId: hospital.department.id },
    ]);
  });

  test("leaving the shift's last department notifies the person", async () => {
    server.pushSender.drainDeliveries();
    await updateStaff(nurse, { departmentIds: [] });
    expect(server.pushSender.drainDeliveries()).toMatchObject([
      { token: nurse.token, kind: 'shift_end' },
    ]);
  });

  test("leaving the shift's last department also releases a call held elsewhere", async () => {
    const { id: departmentId } = await hospital.addDepartment();
    const { id: callId } = await hospital.addCall({ departmentId, alertedStaffIds: [nurse.id] });
    await server.sendRequest(nurse.caller, 'acceptCall', { callId });
    await updateStaff(nurse, { departmentIds: [] });
    expect(await hospital.readCall(callId)).toMatchObject({ holderStaffId: null });
  });

  test('a new role leaves held calls with their holder', async () => {
    const callId = await addAcceptedCall();
    await updateStaff(nurse, { roleIds: ['head_nurse'] });
    expect(await hospital.readCall(callId)).toMatchObject({
      status: 'accepted',
      holderStaffId: nurse.id,
    });
  });
});

describe('deactivation', () => {
  test("it refuses the person's next request", async () => {
    await deactivateStaff(nurse);
    const request = server.sendRequest(nurse.caller, 'setShift', { onShift: true });
    expect(await getOutcome(request)).toBe('forbidden');
  });

  test('it releases held calls', async () => {
    const callId = await addAcceptedCall();
    await deactivateStaff(nurse);
    expect(await hospital.readCall(callId)).toMatchObject({
      status: 'received',
      holderStaffId: null,
    });
  });

  test('it ends the shift and removes the devices', async () => {
    await deactivateStaff(nurse);
    expect(await hospital.readStaff(nurse.id)).toMatchObject({ onShift: false, pushTokens: [] });
    expect(await readQuery(hospital.collections.devices)).toEqual([]);
  });

  test('it revokes refresh tokens', async () => {
    const { auth } = server.dependencies;
    await auth.createUser({ uid: nurse.id });
    const readRevocationTime = async () => (await auth.getUser(nurse.id)).tokensValidAfterTime;
    const earlierTime = await readRevocationTime();
    // Firebase Auth stores this time in whole seconds.
    await delay(1000);
    await deactivateStaff(nurse);
    expect(await readRevocationTime()).not.toBe(earlierTime);
  });

  test('reactivation keeps the roles and departments', async () => {
    await deactivateStaff(nurse);
    await server.sendRequest(admin.caller, 'reactivateStaff', { staffId: nurse.id });
    const { roleIds, departmentIds } = nurse;
    expect(await hospital.readStaff(nurse.id)).toMatchObject({
      status: 'active',
      roleIds,
      departmentIds,
    });
  });

  test('reactivation does not approve an applicant', async () => {
    const { id: staffId } = await hospital.addStaff({ status: 'pending' });
    expect(await getOutcome(server.sendRequest(admin.caller, 'reactivateStaff', { staffId }))).toBe(
      'conflict',
    );
  });
});

describe('administrators', () => {
  const readActiveAdmins = () =>
    readQuery(
      hospital.collections.staff.where('isAdmin', '==', true).where('status', '==', 'active'),
    );

  test('the last one cannot be demoted', async () => {
    expect(await getOutcome(updateStaff(admin, { roleIds: ['nurse'] }))).toBe('last_admin');
  });

  test('the last one cannot be deactivated, even if a deactivated one exists', async () => {
    await hospital.addAdmin({ status: 'disabled' });
    expect(await getOutcome(deactivateStaff(admin))).toBe('last_admin');
  });

  test('a demotion takes effect at the next request', async () => {
    await updateStaff(nurse, { roleIds: ['admin'] });
    await updateStaff(admin, { roleIds: ['nurse'] }, nurse);
    expect(await getOutcome(server.sendRequest(admin.caller, 'getLockedStaff', {}))).toBe(
      'forbidden',
    );
  });

  test('one remains when two remove each other at once', async () => {
    const secondAdmin = await hospital.addAdmin();
    await countOutcomes([deactivateStaff(secondAdmin, admin), deactivateStaff(admin, secondAdmin)]);
    expect(await readActiveAdmins()).toHaveLength(1);
  });

  test('one remains when four step down at once', async () => {
    const admins = [
      admin,
      await hospital.addAdmin(),
      await hospital.addAdmin(),
      await hospital.addAdmin(),
    ];
    const demotions = admins.map((member) => updateStaff(member, { roleIds: ['nurse'] }, member));
    expect(await countOutcomes(demotions)).toEqual({ ok: 3, last_admin: 1 });
  });
});

describe('roles', () => {
  const createRole = (name: string) =>
    server.sendRequest(admin.caller, 'createRole', { name, receivesEmergency: true });
  const deleteRole = (roleId: string) => server.sendRequest(admin.caller, 'deleteRole', { roleId });
  const createInvite = (roleId: string) =>
    server.sendRequest(admin.caller, 'createInvite', {
      roleId,
      departmentIds: [],
      validDays: 1,
      maxUses: 1,
    });
  const readRole = (roleId: string) => readDocument(hospital.collections.roles.doc(roleId));

  test('a custom role never grants administration', async () => {
    const { roleId } = await createRole('Hospital admin');
    await updateStaff(nurse, { roleIds: [roleId] });
    expect(await hospital.readStaff(nurse.id)).toMatchObject({ roleIds: [roleId], isAdmin: false });
  });

  test('a name is unique whatever its letter case', async () => {
    await createRole('Midwife');
    expect(await getOutcome(createRole('MIDWIFE'))).toBe('role_name_taken');
  });

  test('of concurrent roles with one name, one is created', async () => {
    const outcomes = await countOutcomes([createRole('Midwife'), createRole('Midwife')]);
    expect(outcomes).toEqual({ ok: 1, role_name_taken: 1 });
  });

  test('a built-in role takes the emergency flag and keeps its name', async () => {
    const input = { roleId: 'doctor', name: 'Physician', receivesEmergency: true };
    await server.sendRequest(admin.caller, 'updateRole', input);
    expect(await readRole('doctor')).toMatchObject({ name: 'doctor', receivesEmergency: true });
  });

  test('a built-in role cannot be deleted', async () => {
    expect(await getOutcome(deleteRole('other'))).toBe('forbidden');
  });

  test('deleting a role in use says where it is used', async () => {
    const { roleId } = await createRole('Midwife');
    await updateStaff(nurse, { roleIds: [roleId] });
    await createInvite(roleId);
    await hospital.setChain(
      'emergency',
      DEFAULT_CHAINS.emergency.map((step) => ({ ...step, targets: [`role:${roleId}`] })),
    );
    await expect(deleteRole(roleId)).rejects.toMatchObject({
      code: 'role_in_use',
      params: { staffCount: 1, inviteCount: 1, chainStepCount: 2 },
    });
  });

  test('an expired invite does not keep a role from being deleted', async () => {
    const { roleId } = await createRole('Midwife');
    await createInvite(roleId);
    server.clock.advanceSeconds(24 * 60 * 60);
    await deleteRole(roleId);
    expect(await readRole(roleId)).toBeUndefined();
  });
});
