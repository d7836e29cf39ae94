import { use } from 'react';
import { useStore } from 'zustand';
import { MemberSessionContext } from '../context/MemberSessionContext';
import {
  sessionStore,
  type MemberSession,
  type Session,
  type StaffSession,
} from '../services/session/sessionStore';

export function useSession(): Session {
  return useStore(sessionStore, (state) => state.session);
}

/** For screens that exist only for staff and shared posts. */
export function useMemberSession(): MemberSession {
  const session = use(MemberSessionContext);
  if (session === null) throw new Error('useMemberSession needs a MemberSessionContext value');
  return session;
}

/** For screens that exist only on a staff member's own sign-in. */
export function useStaffSession(): StaffSession {
  const session = useMemberSession();
  if (session.status !== 'staff')
    throw new Error(`Expected a staff session, got "${session.status}"`);
  return session;
}

/** Null at a shared post. */
export function useOwnStaffId(): string | null {
  const session = useMemberSession();
  return session.status === 'staff' ? session.staff.id : null;
}

/** False at a shared post. */
export function useIsAdmin(): boolean {
  const session = useMemberSession();
  return session.status === 'staff' && session.staff.isAdmin;
}
