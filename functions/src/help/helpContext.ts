import { compact } from 'es-toolkit';
import type { Staff } from '../../../domain/model/staff';
import type { MemberContext, StaffContext } from '../core/authorization';

/** A staff member, a shared post, or a staff member at a shared post. */
export type HelpContext = MemberContext | StaffContext;

/** The staff member, or else the shared post under its own name. */
export function getActor({ staff, sharedPost }: HelpContext): Pick<Staff, 'id' | 'displayName'> {
  return staff ?? { id: sharedPost.id, displayName: sharedPost.name ?? '' };
}

export function listMemberIds({ staff, sharedPost }: HelpContext): string[] {
  return compact([staff?.id, sharedPost?.id]);
}
