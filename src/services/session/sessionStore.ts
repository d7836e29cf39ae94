import { createStore } from 'zustand/vanilla';
import type { Language } from '../../../domain/languages';
import type { Device } from '../../../domain/model/device';
import type { Department, Hospital } from '../../../domain/model/hospital';
import type { Role, Staff } from '../../../domain/model/staff';
import type { ReadonlyStore } from '../storage/readonlyStore';

export interface HospitalData {
  hospital: Hospital;
  /** Every department of the hospital, sorted by name. */
  departments: Department[];
  roles: Role[];
}

export interface StaffSession extends HospitalData {
  status: 'staff';
  staff: Staff;
}

export interface SharedPostSession extends HospitalData {
  status: 'sharedPost';
  device: Device;
}

/** A member of a hospital is a staff member or a shared post. */
export type MemberSession = StaffSession | SharedPostSession;

export type Session =
  | { status: 'loading' }
  /** Signed in, but the hospital's data has never arrived. Loading continues. */
  | { status: 'unavailable' }
  /** `wasRevoked` is true when the server, not the user, ended the session. */
  | { status: 'signedOut'; wasRevoked: boolean }
  | MemberSession;

const store = createStore<{ session: Session }>(() => ({
  session: { status: 'loading' },
}));

/** A store, not React state: on Android alerts keep working after the activity is destroyed. */
export const sessionStore: ReadonlyStore<{ session: Session }> = store;

export function setSession(session: Session): void {
  store.setState({ session });
}

export function isMemberSession(session: Session): session is MemberSession {
  return session.status === 'staff' || session.status === 'sharedPost';
}

/** The member's own document. Its id is the Firebase Auth uid. */
export function getMember(session: MemberSession): Staff | Device {
  return session.status === 'staff' ? session.staff : session.device;
}

export function getMemberId(session: Session): string | null {
  return isMemberSession(session) ? getMember(session).id : null;
}

/** True for a shared post, and for a staff member on shift. */
export function isOnDuty(session: Session): boolean {
  return session.status === 'sharedPost' || (session.status === 'staff' && session.staff.onShift);
}

/** The departments whose calls the member may read. */
export function getMemberDepartmentIds(session: MemberSession): string[] {
  return session.status === 'staff'
    ? session.staff.departmentIds
    : session.device.grantedDepartmentIds;
}

export function getSessionLanguage(session: Session): Language | null {
  if (session.status === 'staff') return session.staff.lang;
  return session.status === 'sharedPost' ? session.hospital.defaultLang : null;
}

export function getMemberSession(): MemberSession {
  const { session } = store.getState();
  if (!isMemberSession(session))
    throw new Error(`Expected a member session, got "${session.status}"`);
  return session;
}

export function getStaffSession(): StaffSession {
  const session = getMemberSession();
  if (session.status !== 'staff')
    throw new Error(`Expected a staff session, got "${session.status}"`);
  return session;
}
