import type { staffAdminSchemas } from '../../domain/requests/accounts';
import { readQuery } from '../../functions/src/core/collections';
import type { Caller } from '../../functions/src/core/operations';
import { createPatientCaller, SIGNED_OUT_CALLER } from '../support/callers';
import type { Operations } from '../support/operations';
import { getOutcome } from '../support/outcomes';
import type { TestHospital } from '../support/TestHospital';
import { createTestServer } from '../support/testServer';

type OperationName = keyof typeof staffAdminSchemas;

const server = createTestServer();
const staffId = 'target-staff';
const roleId = 'target-role';
const assignment = { roleIds: [roleId], departmentIds: [] };
const roleSettings = { name: 'Midwife', receivesEmergency: true };

/** The type makes a new operation fail to compile until it is listed. */
const INPUTS: { [Name in OperationName]: Operations[Name]['input'] } = {
  createStaff: { ...assignment, displayName: 'Tom', login: 'tom', password: 'correct horse' },
  updateStaff: { ...assignment, staffId, displayName: 'Tom' },
  approveJoinRequest: { ...assignment, staffId },
  rejectJoinRequest: { staffId },
  deactivateStaff: { staffId },
  reactivateStaff: { staffId },
  resetPassword: { staffId, password: 'correct horse' },
  unlockStaff: { staffId },
  getLockedStaff: {},
  replaceRecoveryCode: {},
  createInvite: { roleId, departmentIds: [], validDays: 1, maxUses: 1 },
  revokeInvite: { inviteId: 'target-invite' },
  createRole: roleSettings,
  updateRole: { ...roleSettings, roleId },
  deleteRole: { roleId },
};
const OPERATION_NAMES = Object.keys(INPUTS) as OperationName[];

/** These name no document, so they act on the caller's own hospital. */
const UNTARGETED_NAMES: OperationName[] = ['getLockedStaff', 'replaceRecoveryCode', 'createRole'];

let hospital: TestHospital;
let callers: Record<'nurse' | 'formerAdmin' | 'sharedPost' | 'otherAdmin', Caller>;

beforeAll(async () => {
  hospital = await server.createHospital();
  await hospital.addStaff({ id: staffId });
  await hospital.addRole({ id: roleId });
  await hospital.collections.hospital.collection('invites').doc('target-invite').set({ roleId });
  callers = {
    nurse: (await hospital.addStaff({ roleIds: ['head_nurse'] })).caller,
    formerAdmin: (await hospital.addAdmin({ status: 'disabled' })).caller,
    sharedPost: (await hospital.addSharedPost()).caller,
    otherAdmin: (await (await server.createHospital()).addAdmin()).caller,
  };
});

function runOperation(caller: Caller, name: OperationName): Promise<string> {
  return getOutcome(server.sendRequest(caller, name, INPUTS[name]));
}

test.each(OPERATION_NAMES)('%s refuses everyone but an active administrator', async (name) => {
  expect({
    signedOut: await runOperation(SIGNED_OUT_CALLER, name),
    patient: await runOperation(createPatientCaller(), name),
    nurse: await runOperation(callers.nurse, name),
    formerAdmin: await runOperation(callers.formerAdmin, name),
    sharedPost: await runOperation(callers.sharedPost, name),
  }).toEqual({
    signedOut: 'unauthenticated',
    patient: 'forbidden',
    nurse: 'forbidden',
    formerAdmin: 'forbidden',
    sharedPost: 'forbidden',
  });
});

test.each(OPERATION_NAMES.filter((name) => !UNTARGETED_NAMES.includes(name)))(
  "%s refuses another hospital's administrator",
  async (name) => {
    expect(await runOperation(callers.otherAdmin, name)).toBe('not_found');
  },
);

test.each(UNTARGETED_NAMES)(
  "%s by another hospital's administrator changes nothing here",
  async (name) => {
    const readState = () =>
      Promise.all([readQuery(hospital.collections.roles), hospital.readLogEntries()]);
    const previousState = await readState();
    await runOperation(callers.otherAdmin, name);
    expect(await readState()).toEqual(previousState);
  },
);
