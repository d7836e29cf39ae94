import { difference } from 'es-toolkit';
import { isDeviceOnline, type Device } from '../model/device';

type Post = Pick<Device, 'id' | 'grantedDepartmentIds' | 'lastSeen'>;

/** The departments that the revocation of `post` leaves without a shared post that is online. */
export function findDepartmentsWithoutPost(
  post: Post,
  allPosts: Post[],
  revokedPostIds: string[],
  now: Date,
): string[] {
  if (!revokedPostIds.includes(post.id)) return [];
  const coveredDepartmentIds = allPosts
    .filter((other) => !revokedPostIds.includes(other.id) && isDeviceOnline(other, now))
    .flatMap(({ grantedDepartmentIds }) => grantedDepartmentIds);
  return difference(post.grantedDepartmentIds, coveredDepartmentIds);
}
