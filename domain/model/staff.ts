import * as v from 'valibot';
import { LANGUAGES } from '../languages';
import { dateSchema } from './document';

const bedAssignmentSchema = v.object({
  departmentId: v.string(),
  roomIds: v.array(v.string()),
  /** When the person's shift there ended. The rooms remain, so that the next shift can take them over. */
  endedAt: v.nullable(dateSchema),
});
export type BedAssignment = v.InferOutput<typeof bedAssignmentSchema>;

export const staffSchema = v.object({
  /** Also the Firebase Auth uid. */
  id: v.string(),
  hospitalId: v.string(),
  login: v.string(),
  /** `foldCase` of the login. Data format 1 lacks it. */
  loginKey: v.optional(v.string()),
  displayName: v.string(),
  roleIds: v.array(v.string()),
  /** Derived from `roleIds` by the server, so that rules need one read. */
  isAdmin: v.boolean(),
  /** For an applicant, the requested departments. */
  departmentIds: v.array(v.string()),
  lang: v.picklist(LANGUAGES),
  onShift: v.boolean(),
  /** Where the person is on shift; null means all of `departmentIds`. Read it with `isOnShiftIn`. */
  shiftDepartmentIds: v.optional(v.nullable(v.array(v.string())), null),
  /** The last time that a person, as opposed to the schedule, started or ended this shift. */
  shiftSwitchedAt: v.optional(v.nullable(dateSchema), null),
  /** At most one for each department. A call reads its on-shift staff anyway, so this costs no read. */
  bedAssignments: v.optional(v.array(bedAssignmentSchema), () => []),
  /** May be in the past. Read it with `isOnBreak`. */
  breakEndsAt: v.optional(v.nullable(dateSchema), null),
  /** The first scheduled start or end that the shift job has yet to apply. Null if never scheduled. */
  scheduleDueAt: v.optional(v.nullable(dateSchema), null),
  /** The time of a scheduled change that is still to be applied, such as an edit of a running shift. */
  scheduleChangedAt: v.optional(v.nullable(dateSchema), null),
  alertWhenOffShift: v.boolean(),
  /** The question about `alertWhenOffShift` falls due at the first end of a shift. */
  offShiftPrompt: v.optional(v.picklist(['unasked', 'due', 'answered']), 'unasked'),
  status: v.picklist(['pending', 'active', 'rejected', 'disabled']),
  /** Ids of this person's device documents. */
  pushTokens: v.array(v.string()),
  /** Set until an imported person has a password. `slipExpiresAt` is null without a usable slip. */
  activation: v.optional(v.nullable(v.object({ slipExpiresAt: v.nullable(dateSchema) })), null),
  hasPin: v.boolean(),
  isPinPromptDismissed: v.optional(v.boolean(), false),
  /** Incremented to revoke every sign-in so far. Older documents lack it. */
  signInVersion: v.optional(v.number(), 0),
  /** The sign-in that changed the password, which the latest increment does not revoke. */
  keptSignInId: v.optional(v.nullable(v.string()), null),
  noticesReadAt: v.nullable(dateSchema),
  createdAt: dateSchema,
});
export type Staff = v.InferOutput<typeof staffSchema>;
export type StaffStatus = Staff['status'];

/** The claims of a staff token that decide whether it is revoked. */
export interface SignInClaims {
  /** The staff document's version when the token was issued. */
  signInVersion: number;
  /** Random. Null in a token of data format 1. */
  signInId: string | null;
}

export function parseSignInClaims({
  signInVersion,
  signInId,
}: Record<string, unknown>): SignInClaims {
  return {
    signInVersion: typeof signInVersion === 'number' ? signInVersion : 0,
    signInId: typeof signInId === 'string' ? signInId : null,
  };
}

/** firestore.rules mirrors this in `hasValidSignIn`. */
export function isSignInRevoked(staff: Staff, { signInVersion, signInId }: SignInClaims): boolean {
  const isKept = signInId !== null && signInId === staff.keptSignInId;
  return signInVersion < staff.signInVersion && !isKept;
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

export const roleSchema = v.object({
  /** A built-in role's id equals `builtIn`. */
  id: v.string(),
  hospitalId: v.string(),
  /** Shown for custom roles. Built-in roles are named by the catalogs. */
  name: v.string(),
  builtIn: v.nullable(v.picklist(BUILT_IN_ROLES)),
  isAdmin: v.boolean(),
  receivesEmergency: v.boolean(),
});
export type Role = v.InferOutput<typeof roleSchema>;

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
