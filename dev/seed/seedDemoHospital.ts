import {
  addHospital,
  addStaff,
  buildHospital,
  buildStaff,
} from '../../functions/src/accounts/initialDocuments';
import { getHospitalCollections, readQuery } from '../../functions/src/core/collections';
import { createCredential, getCredentialReference } from '../../functions/src/core/credentials';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { runOptimisticTransaction } from '../../functions/src/core/optimisticTransaction';
import { createRequestSender } from '../operations';
import { ADMIN_CALLER } from './demoCallers';
import {
  DEMO_ADMIN,
  DEMO_CUSTOM_ROLE_NAME,
  DEMO_HOSPITAL_CODE,
  DEMO_HOSPITAL_ID,
  DEMO_PASSWORD,
  DEMO_PIN,
  DEMO_ROOMS,
  DEMO_STAFF,
  type DemoAccount,
} from './demoData';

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

export async function createDemoRooms(
  dependencies: ServerDependencies,
  labelsByDepartment: typeof DEMO_ROOMS,
): Promise<void> {
  const rows = Object.entries(labelsByDepartment).flatMap(([departmentName, labels]) =>
    labels.map((label) => ({ departmentName, label })),
  );
  await createRequestSender(dependencies)(ADMIN_CALLER, 'importRooms', { rows });
}

export async function createDemoStaff(
  dependencies: ServerDependencies,
  accounts: DemoAccount[],
  onShift: boolean,
): Promise<void> {
  const sendRequest = createRequestSender(dependencies);
  const collections = getHospitalCollections(dependencies.database, DEMO_HOSPITAL_ID);
  const departments = await readQuery(collections.departments);
  const roles = await readQuery(collections.roles);
  const pin = await createCredential(DEMO_PIN);
  const password = await createCredential(DEMO_PASSWORD);

  for (const { login, displayName, role, departmentNames, lang = 'en' } of accounts) {
    const { staffId } = await sendRequest(ADMIN_CALLER, 'createStaff', {
      login,
      displayName,
      password: DEMO_PASSWORD,
      roleIds: roles.filter(({ name }) => name === role).map(({ id }) => id),
      departmentIds: departments
        .filter((department) => departmentNames.some((name) => name === department.name))
        .map(({ id }) => id),
    });
    // The password of createStaff is temporary.
    await getCredentialReference(collections, 'password', staffId).set(password);
    await getCredentialReference(collections, 'pin', staffId).set(pin);
    await collections.staff.doc(staffId).update({ lang, onShift, hasPin: true });
  }
}

/** Creates the demo hospital with its rooms and one account for each role, and no activity. */
export async function seedDemoHospital(dependencies: ServerDependencies): Promise<void> {
  await createHospitalWithAdmin(dependencies);
  await createDemoRooms(dependencies, DEMO_ROOMS);
  await createRequestSender(dependencies)(ADMIN_CALLER, 'createRole', {
    name: DEMO_CUSTOM_ROLE_NAME,
    receivesEmergency: true,
  });
  await createDemoStaff(dependencies, DEMO_STAFF, true);
}
