import { findDepartmentsWithoutPost } from './lastPosts';

const desk = { id: 'desk', grantedDepartmentIds: ['cardiology', 'surgery'] };
const corridor = { id: 'corridor', grantedDepartmentIds: ['surgery'] };

test.each([
  ['a kept post leaves no department without one', [], []],
  ['another post covers its own departments', ['desk'], ['cardiology']],
  ['two revoked posts do not cover each other', ['desk', 'corridor'], ['cardiology', 'surgery']],
])('%s', (_name, revokedPostIds, expectedIds) => {
  expect(findDepartmentsWithoutPost(desk, [desk, corridor], revokedPostIds)).toEqual(expectedIds);
});
