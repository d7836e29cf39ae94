import { findDepartmentsWithoutPost } from './lastPosts';

const NOW = new Date('2026-03-02T09:00:00Z');
const desk = { id: 'desk', grantedDepartmentIds: ['cardiology', 'surgery'], lastSeen: NOW };
const corridor = { id: 'corridor', grantedDepartmentIds: ['surgery'], lastSeen: NOW };

test.each([
  ['a kept post leaves no department without one', [], []],
  ['another post covers its own departments', ['desk'], ['cardiology']],
  ['two revoked posts do not cover each other', ['desk', 'corridor'], ['cardiology', 'surgery']],
])('%s', (_name, revokedPostIds, expectedIds) => {
  expect(findDepartmentsWithoutPost(desk, [desk, corridor], revokedPostIds, NOW)).toEqual(
    expectedIds,
  );
});

test('an offline post covers no department', () => {
  const posts = [desk, { ...corridor, lastSeen: new Date(0) }];
  expect(findDepartmentsWithoutPost(desk, posts, ['desk'], NOW)).toEqual(['cardiology', 'surgery']);
});
