import { difference } from 'es-toolkit';
import type { Device } from '../model/device';

type Post = Pick<Device, 'id' | 'grantedDepartmentIds'>;

/** The departments of `post` that have no shared post once those of `revokedPostIds` are gone. */
export function findDepartmentsWithoutPost(
  post: Post,
  allPosts: Post[],
  revokedPostIds: string[],
): string[] {
  const coveredDepartmentIds = allPosts
    .filter(({ id }) => !revokedPostIds.includes(id))
    .flatMap(({ grantedDepartmentIds }) => grantedDepartmentIds);
  return difference(post.grantedDepartmentIds, coveredDepartmentIds);
}
