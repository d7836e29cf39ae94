import { omit } from 'es-toolkit';
import { doc, getDoc } from 'firebase/firestore';
import { buildCall, buildDevice } from '../support/documents';
import { HOSPITAL_PATH, setUpRules, type User } from './rulesEnvironment';

const { getDatabase, seedDocument, isAllowed } = setUpRules('demo-shared-post-grant');
const POST = buildDevice({ staffId: null, sharedPost: true, departmentIds: ['department-1'] });

async function listReadableDepartmentIds(user: User) {
  const readableIds = [];
  for (const departmentId of ['department-1', 'department-2']) {
    const path = `${HOSPITAL_PATH}/calls/${departmentId}`;
    await seedDocument(path, buildCall({ departmentId }));
    if (await isAllowed(getDoc(doc(getDatabase(user), path)))) readableIds.push(departmentId);
  }
  return readableIds;
}

test("a shared post's access depends on its grant, not on the document of its heartbeat", async () => {
  await seedDocument(`${HOSPITAL_PATH}/postGrants/post`, {
    grantedDepartmentIds: ['department-2'],
  });
  expect(await listReadableDepartmentIds('post')).toEqual(['department-2']);
});

test('a shared post of data format 1 reads the departments that it was set up with', async () => {
  const post = omit(POST, ['grantedDepartmentIds', 'ownerDepartmentIds', 'createdByStaffId']);
  // The only post without a grant.
  await seedDocument(`${HOSPITAL_PATH}/devices/revokedPost`, post);
  expect(await listReadableDepartmentIds('revokedPost')).toEqual(['department-1']);
});

test("access to a device's alerts does not depend on the document of its heartbeat", async () => {
  await seedDocument(`${HOSPITAL_PATH}/devices/phone`, {});
  const alert = doc(getDatabase('nurse'), `${HOSPITAL_PATH}/devices/phone/alerts/alert`);
  expect(await isAllowed(getDoc(alert))).toBe(true);
});
