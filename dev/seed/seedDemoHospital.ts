import type { Room } from '../../domain/model/hospital';
import {
  addHospital,
  addStaff,
  buildHospital,
  buildStaff,
  getStaffId,
} from '../../functions/src/accounts/initialDocuments';
import {
  getHospitalCollections,
  readDocument,
  readQuery,
} from '../../functions/src/core/collections';
import { createCredential, getCredentialReference } from '../../functions/src/core/credentials';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import type { Caller } from '../../functions/src/core/operations';
import { runOptimisticTransaction } from '../../functions/src/core/optimisticTransaction';
import { createRequestSender } from '../operations';
import {
  DEMO_ADMIN,
  DEMO_CUSTOM_ROLE_NAME,
  DEMO_HOSPITAL_CODE,
  DEMO_HOSPITAL_ID,
  DEMO_PASSWORD,
  DEMO_PIN,
  DEMO_ROOMS,
  DEMO_STAFF,
} from './demoData';

const ADMIN_CALLER: Caller = {
  uid: getStaffId(DEMO_HOSPITAL_ID, DEMO_ADMIN.login),
  hospitalId: DEMO_HOSPITAL_ID,
  isSharedPost: false,
  bedsideHospitalId: null,
  signInVersion: 0,
  signInId: null,
  ipAddress: '127.0.0.1',
};

/** Written directly, because the createHospital operation would choose a random code. */
async function createHospitalWithAdmin({ database, getCurrentTime }: ServerDependencies) {
  const collections = getHospitalCollections(database, DEMO_HOSPITAL_ID);
  const createdAt = getCurrentTime();
  const hospital = buildHospital({
    id: DEMO_HOSPITAL_ID,
    name: 'Riverside Hospital',
    code: DEMO_HOSPITAL_CODE,
    defaultLang: 'en',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    stationPhone: '+44 20 7946 0100',
    createdAt,
  });
  const admin = buildStaff({
    hospitalId: hospital.id,
    login: DEMO_ADMIN.login,
    displayName: DEMO_ADMIN.displayName,
    roleIds: [DEMO_ADMIN.role],
    departmentIds: [],
    lang: 'en',
    status: 'active',
    createdAt,
  });
  const password = await createCredential(DEMO_PASSWORD);
  await runOptimisticTransaction(database, (transaction) => {
    addHospital(transaction, collections, hospital);
    addStaff(transaction, collections, admin, password);
  });
}

async function createRooms(dependencies: ServerDependencies): Promise<void> {
  const rows = Object.entries(DEMO_ROOMS).flatMap(([departmentName, labels]) =>
    labels.map((label) => ({ departmentName, label })),
  );
  await createRequestSender(dependencies)(ADMIN_CALLER, 'importRooms', { rows });
}

async function createStaff(dependencies: ServerDependencies): Promise<void> {
  const sendRequest = createRequestSender(dependencies);
  const collections = getHospitalCollections(dependencies.database, DEMO_HOSPITAL_ID);
  const departments = await readQuery(collections.departments);
  const pin = await createCredential(DEMO_PIN);
  const password = await createCredential(DEMO_PASSWORD);
  const customRole = await sendRequest(ADMIN_CALLER, 'createRole', {
    name: DEMO_CUSTOM_ROLE_NAME,
    receivesEmergency: true,
  });

  for (const { login, displayName, role, departmentNames, lang = 'en' } of DEMO_STAFF) {
    const { staffId } = await sendRequest(ADMIN_CALLER, 'createStaff', {
      login,
      displayName,
      password: DEMO_PASSWORD,
      roleIds: [role === DEMO_CUSTOM_ROLE_NAME ? customRole.roleId : role],
      departmentIds: departments
        .filter((department) => departmentNames.some((name) => name === department.name))
        .map(({ id }) => id),
    });
    // The password of createStaff is temporary.
    await getCredentialReference(collections, 'password', staffId).set(password);
    await getCredentialReference(collections, 'pin', staffId).set(pin);
    await collections.staff.doc(staffId).update({ lang, onShift: true, hasPin: true });
  }
}

/** Creates the demo hospital unless it exists. Returns its first room, if it still has one. */
export async function seedDemoHospital(
  dependencies: ServerDependencies,
): Promise<Room | undefined> {
  const collections = getHospitalCollections(dependencies.database, DEMO_HOSPITAL_ID);
  if ((await readDocument(collections.hospital)) === undefined) {
    await createHospitalWithAdmin(dependencies);
    await createRooms(dependencies);
    await createStaff(dependencies);
  }
  const [room] = await readQuery(collections.rooms.orderBy('label').limit(1));
  return room;
}
