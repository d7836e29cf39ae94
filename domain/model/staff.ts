import type { Language } from '../languages';

export type StaffStatus = 'pending' | 'active' | 'rejected' | 'disabled';

export interface Staff {
  /** Also the Firebase Auth uid. */
  id: string;
  hospitalId: string;
  login: string;
  displayName: string;
  roleIds: string[];
  /** Derived from `roleIds` by the server, so that rules need one read. */
  isAdmin: boolean;
  /** For an applicant, the requested departments. */
  departmentIds: string[];
  lang: Language;
  onShift: boolean;
  alertWhenOffShift: boolean;
  status: StaffStatus;
  /** Ids of this person's device documents. */
  pushTokens: string[];
  hasPin: boolean;
  /** Incremented to revoke every sign-in so far. Absent until the first revocation. */
  signInVersion?: number;
  noticesReadAt: Date | null;
  createdAt: Date;
}

/** A token carries the version at which it was issued as its `signInVersion` claim. */
export function getSignInVersion({ signInVersion }: { signInVersion?: unknown }): number {
  return typeof signInVersion === 'number' ? signInVersion : 0;
}

/** firestore.rules mirrors this in `hasValidSignIn`. */
export function isSignInRevoked(staff: Staff, tokenSignInVersion: number): boolean {
  return tokenSignInVersion < getSignInVersion(staff);
}

export const BUILT_IN_ROLES = [
  'nurse',
  'head_nurse',
  'doctor',
  'on_call_doctor',
  'admin',
  'other',
] as const;
export type BuiltInRole = (typeof BUILT_IN_ROLES)[number];

export interface Role {
  /** A built-in role's id equals `builtIn`. */
  id: string;
  hospitalId: string;
  /** Shown for custom roles. Built-in roles are named by the catalogs. */
  name: string;
  builtIn: BuiltInRole | null;
  isAdmin: boolean;
  receivesEmergency: boolean;
}

export function createBuiltInRoles(hospitalId: string): Role[] {
  return BUILT_IN_ROLES.map((builtIn) => ({
    id: builtIn,
    hospitalId,
    name: builtIn,
    builtIn,
    isAdmin: isAdminRole(builtIn),
    receivesEmergency: false,
  }));
}

export function isAdminRole(roleId: string): boolean {
  return roleId === ('admin' satisfies BuiltInRole);
}
