import type { DocumentReference } from 'firebase-admin/firestore';
import { createPatientCaller, SIGNED_OUT_CALLER } from '../../dev/callers';
import { OTHER_TEST_PASSWORD, TEST_PASSWORD } from '../../dev/testLogins';
import { DEFAULT_ALERT_SETTINGS } from '../../domain/model/hospital';
import type { Endpoints } from '../../domain/requests/endpoints';
import type { scheduleSchemas } from '../../domain/requests/shifts';
import type { Caller } from '../../functions/src/core/operations';
import { executeRequest } from '../../functions/src/endpoints';
import { getOutcome } from '../support/outcomes';
import type { TestHospital } from '../support/TestHospital';
import { createTestServer, type TestServer } from '../support/testServer';

/** The schedule's operations also serve head nurses: see datedShifts.test.ts. */
type AdminOperations = Omit<Endpoints['handleAdminRequest'], keyof typeof scheduleSchemas>;
type AdminOperationName = keyof AdminOperations;

/** Operations whose input names no document, so that they act on the caller's own hospital. */
const OWN_HOSPITAL_OPERATIONS: AdminOperationName[] = [
  'updateHospital',
  'updateAlertSettings',
  'recordSheetsPrinted',
  'createDepartment',
  'importRooms',
  'getDepartmentActivity',
  'getLockedStaff',
  'getPendingTasks',
  'replaceRecoveryCode',
  'createRole',
];

async function createResources(server: TestServer, hospital: TestHospital) {
  const admin = await hospital.addAdmin();
  const [nurse, applicant, formerNurse, role, invite] = await Promise.all([
    hospital.addStaff({ password: TEST_PASSWORD }),
    hospital.addStaff({ status: 'pending', onShift: false, device: 'none' }),
    hospital.addStaff({ status: 'disabled', onShift: false, device: 'none' }),
    hospital.addRole(),
    server.sendRequest(admin.caller, 'createInvite', {
      roleId: 'nurse',
      departmentIds: [],
      validDays: 1,
      maxUses: 1,
    }),
  ]);
  const ids = {
    departmentId: hospital.department.id,
    roomId: hospital.room.id,
    staffId: nurse.id,
    applicantId: applicant.id,
    formerStaffId: formerNurse.id,
    roleId: role.id,
    inviteId: invite.inviteId,
  };
  return { admin, nurse, ids };
}

type ResourceIds = Awaited<ReturnType<typeof createResources>>['ids'];

/** The type requires an entry for every operation, so a new one cannot go untested. */
const INPUT_BUILDERS: {
  [Name in AdminOperationName]: (ids: ResourceIds) => AdminOperations[Name]['input'];
} = {
  updateHospital: () => ({ name: 'Renamed', defaultLang: 'es', timeZone: 'UTC', stationPhone: '' }),
  updateAlertSettings: () => ({ ...DEFAULT_ALERT_SETTINGS, retentionDays: 7 }),
  recordSheetsPrinted: () => ({}),
  createDepartment: () => ({ name: 'Oncology', stationPhone: '' }),
  updateDepartment: ({ departmentId }) => ({
    departmentId,
    name: 'Renamed',
    stationPhone: '',
    active: false,
  }),
  deleteDepartment: ({ departmentId }) => ({ departmentId }),
  createRoom: ({ departmentId }) => ({ departmentId, label: '1' }),
  updateRoom: ({ roomId, departmentId }) => ({ roomId, departmentId, label: '1', active: false }),
  deleteRoom: ({ roomId }) => ({ roomId }),
  replaceRoomCode: ({ roomId }) => ({ roomId }),
  importRooms: () => ({ rows: [{ departmentName: 'Cardiology', label: '1' }] }),
  saveChain: ({ roleId }) => ({
    callType: 'regular',
    steps: [{ afterSeconds: 0, targets: [`role:${roleId}`], loud: true, repeatEverySeconds: null }],
  }),
  createStaff: ({ departmentId }) => ({
    displayName: 'New Nurse',
    login: 'new.nurse',
    password: TEST_PASSWORD,
    roleIds: ['nurse'],
    departmentIds: [departmentId],
  }),
  updateStaff: ({ staffId }) => ({
    staffId,
    displayName: 'Renamed',
    roleIds: ['admin'],
    departmentIds: [],
  }),
  importStaff: ({ departmentId }) => ({
    people: [
      {
        displayName: 'New Nurse',
        login: 'new.nurse',
        roleIds: ['nurse'],
        departmentIds: [departmentId],
      },
    ],
  }),
  issueSlips: ({ staffId }) => ({ staffIds: [staffId], shouldReplace: false }),
  approveJoinRequest: ({ applicantId }) => ({
    staffId: applicantId,
    roleIds: ['nurse'],
    departmentIds: [],
  }),
  rejectJoinRequest: ({ applicantId }) => ({ staffId: applicantId }),
  deactivateStaff: ({ staffId }) => ({ staffId }),
  reactivateStaff: ({ formerStaffId }) => ({ staffId: formerStaffId }),
  resetPassword: ({ staffId }) => ({ staffId, password: OTHER_TEST_PASSWORD }),
  unlockStaff: ({ staffId }) => ({ staffId }),
  getDepartmentActivity: () => ({}),
  getLockedStaff: () => ({}),
  getPendingTasks: () => ({}),
  replaceRecoveryCode: () => ({}),
  createInvite: ({ roleId }) => ({ roleId, departmentIds: [], validDays: 1, maxUses: 1 }),
  revokeInvite: ({ inviteId }) => ({ inviteId }),
  createRole: () => ({ name: 'Porters', receivesEmergency: false }),
  updateRole: ({ roleId }) => ({ roleId, name: 'Renamed', receivesEmergency: true }),
  deleteRole: ({ roleId }) => ({ roleId }),
};

/** The hospital's document, every document in its collections, and its room codes. */
async function readAllData(hospital: DocumentReference) {
  const roomCodes = hospital.firestore
    .collection('roomCodes')
    .where('hospitalId', '==', hospital.id);
  const queries = [...(await hospital.listCollections()), roomCodes];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  const documents = [await hospital.get(), ...snapshots.flatMap(({ docs }) => docs)];
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
}

describe.each(Object.keys(INPUT_BUILDERS) as AdminOperationName[])('%s', (operation) => {
  let server: TestServer;
  let hospital: TestHospital;
  let resources: Awaited<ReturnType<typeof createResources>>;

  beforeAll(async () => {
    server = createTestServer();
    hospital = await server.createHospital();
    resources = await createResources(server, hospital);
  });

  function sendRequestAs(caller: Caller): Promise<string> {
    const body = { operation, input: INPUT_BUILDERS[operation](resources.ids) };
    return getOutcome(executeRequest(server.dependencies, 'handleAdminRequest', caller, body));
  }

  test('refuses everyone but an active administrator', async () => {
    const deactivatedAdmin = await hospital.addAdmin({ status: 'disabled' });
    const headNurse = await hospital.addStaff({ roleIds: ['head_nurse'] });
    const sharedPost = await hospital.addSharedPost();

    expect({
      signedOut: await sendRequestAs(SIGNED_OUT_CALLER),
      patient: await sendRequestAs(createPatientCaller()),
      nurse: await sendRequestAs(resources.nurse.caller),
      headNurse: await sendRequestAs(headNurse.caller),
      sharedPost: await sendRequestAs(sharedPost.caller),
      deactivatedAdmin: await sendRequestAs(deactivatedAdmin.caller),
    }).toEqual({
      signedOut: 'unauthenticated',
      patient: 'forbidden',
      nurse: 'forbidden',
      headNurse: 'forbidden',
      sharedPost: 'forbidden',
      deactivatedAdmin: 'forbidden',
    });
  });

  test("changes nothing for another hospital's administrator", async () => {
    const otherAdmin = await (await server.createHospital()).addAdmin();
    const reference = hospital.collections.hospital.withConverter(null);
    const dataBefore = await readAllData(reference);

    const outcome = await sendRequestAs(otherAdmin.caller);

    expect(outcome).toBe(OWN_HOSPITAL_OPERATIONS.includes(operation) ? 'ok' : 'not_found');
    expect(await readAllData(reference)).toEqual(dataBefore);
  });

  test("succeeds with the same input for the hospital's own administrator", async () => {
    expect(await sendRequestAs(resources.admin.caller)).toBe('ok');
  });
});
