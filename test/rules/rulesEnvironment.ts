import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { buildDevice, buildStaff } from '../support/documents';

export const HOSPITAL_PATH = 'hospitals/hospital-1';

const buildStaffClaims = (hospitalId = 'hospital-1', isAdmin = false) => ({ hospitalId, isAdmin });
const postClaims = { hospitalId: 'hospital-1', sharedPost: true };

/**
 * Each user's uid is their key. `nurse`, `colleague` and `post` belong to department-1.
 * `colleague` signed in again after a revocation, and `nurse` has never had one.
 */
const CLAIMS = {
  signedOut: null,
  patient: {},
  otherPatient: {},
  nurse: buildStaffClaims(),
  colleague: { ...buildStaffClaims(), signInVersion: 1 },
  otherDepartmentNurse: buildStaffClaims(),
  admin: buildStaffClaims('hospital-1', true),
  demotedAdmin: buildStaffClaims('hospital-1', true),
  deactivated: buildStaffClaims('hospital-1', true),
  revokedAdmin: { ...buildStaffClaims('hospital-1', true), signInVersion: 1 },
  revokedNurse: { ...buildStaffClaims(), signInId: 'older' },
  applicant: buildStaffClaims(),
  otherHospitalAdmin: buildStaffClaims('hospital-2', true),
  post: postClaims,
  otherDepartmentPost: postClaims,
  revokedPost: postClaims,
  bedside: { bedsideHospitalId: 'hospital-1' },
  revokedBedside: { bedsideHospitalId: 'hospital-1' },
};

export type User = keyof typeof CLAIMS;
const USERS = Object.keys(CLAIMS) as User[];

const STAFF = [
  buildStaff({ id: 'nurse', pushTokens: ['phone'] }),
  buildStaff({ id: 'colleague', signInVersion: 1 }),
  buildStaff({ id: 'otherDepartmentNurse', departmentIds: ['department-2'] }),
  buildStaff({ id: 'admin', roleIds: ['admin'], departmentIds: [] }),
  buildStaff({ id: 'demotedAdmin', departmentIds: [] }),
  buildStaff({ id: 'deactivated', roleIds: ['admin'], status: 'disabled' }),
  buildStaff({ id: 'revokedAdmin', roleIds: ['admin'], signInVersion: 2 }),
  buildStaff({ id: 'revokedNurse', signInVersion: 1 }),
  buildStaff({ id: 'applicant', status: 'pending' }),
  buildStaff({ id: 'otherHospitalAdmin', hospitalId: 'hospital-2', roleIds: ['admin'] }),
];

const DEVICES = [
  buildDevice({ id: 'phone', staffId: 'nurse' }),
  buildDevice({ id: 'post', staffId: null, sharedPost: true, departmentIds: ['department-1'] }),
  buildDevice({
    id: 'otherDepartmentPost',
    staffId: null,
    sharedPost: true,
    departmentIds: ['department-2'],
  }),
];

/** Loads the rules and seeds the users, for all tests of the calling file. */
export function setUpRules(projectId: string) {
  let environment: RulesTestEnvironment;
  const databases = new Map<User, ReturnType<typeof createDatabase>>();

  function createDatabase(user: User) {
    const claims = CLAIMS[user];
    return (
      claims ? environment.authenticatedContext(user, claims) : environment.unauthenticatedContext()
    ).firestore();
  }

  function getDatabase(user: User) {
    const database = databases.get(user) ?? createDatabase(user);
    databases.set(user, database);
    return database;
  }

  function seedDocument(path: string, data: object) {
    return environment.withSecurityRulesDisabled((context) =>
      setDoc(doc(context.firestore(), path), data),
    );
  }

  /** Any failure but a refusal by the rules fails the test. */
  async function isAllowed(request: Promise<unknown>) {
    try {
      await request;
      return true;
    } catch (error) {
      if ((error as { code?: string }).code === 'permission-denied') return false;
      throw error;
    }
  }

  async function listAllowedUsers(
    request: (database: ReturnType<typeof getDatabase>, user: User) => Promise<unknown>,
  ) {
    const allowedUsers: User[] = [];
    for (const user of USERS) {
      if (await isAllowed(request(getDatabase(user), user))) allowedUsers.push(user);
    }
    return allowedUsers;
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    await environment.clearFirestore();
    for (const staff of STAFF)
      await seedDocument(`hospitals/${staff.hospitalId}/staff/${staff.id}`, staff);
    await seedDocument(`${HOSPITAL_PATH}/bedsideGrants/bedside`, {
      roomId: 'room-1',
      patientSessionId: 'bedside-session',
    });
    for (const device of DEVICES) {
      const { id, sharedPost, grantedDepartmentIds } = device;
      await seedDocument(`${HOSPITAL_PATH}/devices/${id}`, device);
      if (sharedPost)
        await seedDocument(`${HOSPITAL_PATH}/postGrants/${id}`, { id, grantedDepartmentIds });
    }
  });
  afterAll(() => environment.cleanup());

  return { getDatabase, seedDocument, isAllowed, listAllowedUsers };
}
