import { omit } from 'es-toolkit';
import { doc, getDoc } from 'firebase/firestore';
import { buildCall, buildDevice } from '../support/documents';
import { HOSPITAL_PATH, setUpRules } from './rulesEnvironment';

const { getDatabase, seedDocument, isAllowed } = setUpRules('demo-shared-post-grant');
const POST = buildDevice({
  id: 'post',
  staffId: null,
  sharedPost: true,
  departmentIds: ['department-1'],
});

async function listReadableDepartmentIds(post: object) {
  await seedDocument(`${HOSPITAL_PATH}/devices/post`, post);
  const readableIds = [];
  for (const departmentId of ['department-1', 'department-2']) {
    const path = `${HOSPITAL_PATH}/calls/${departmentId}`;
    await seedDocument(path, buildCall({ departmentId }));
    if (await isAllowed(getDoc(doc(getDatabase('post'), path)))) readableIds.push(departmentId);
  }
  return readableIds;
}

test('a shared post reads its granted departments, not those of its open board', async () => {
  const post = { ...POST, grantedDepartmentIds: ['department-2'] };
  expect(await listReadableDepartmentIds(post)).toEqual(['department-2']);
});

test('a shared post of data format 1 reads the departments that it was set up with', async () => {
  const post = omit(POST, ['grantedDepartmentIds']);
  expect(await listReadableDepartmentIds(post)).toEqual(['department-1']);
});
