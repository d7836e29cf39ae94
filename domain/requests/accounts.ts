import { z } from 'zod';
import type { Slip } from '../accounts/slips';
import { isValidCode, normalizeCode } from '../codes';
import {
  createEditSchema,
  creationFields,
  departmentIdsSchema,
  emptyInputSchema,
  enteredPasswordSchema,
  hospitalCodeSchema,
  idSchema,
  languageSchema,
  nameSchema,
  newPasswordSchema,
  phoneSchema,
  staffLoginSchema,
  timeZoneSchema,
} from '../fields';
import { MAX_ROLES_PER_MEMBER, MAX_STAFF_IMPORT_ROW_COUNT } from '../limits';
import { isAdminRole, type Role, type Staff } from '../model/staff';
import { foldCase } from '../text';

export const RECOVERY_CODE_LENGTH = 20;
const MAX_INVITE_USES = 500;
const MAX_INVITE_DAYS = 90;
const MAX_KEPT_POSTS = 1000;
export const MAX_OPERATOR_KEY_LENGTH = 200;

/** An idempotency key that must be unguessable and never stored: recovery codes derive from it. */
const secretKeySchema = z.uuid();

const recoveryCodeSchema = z
  .string('required')
  .max(80, 'recoveryCodeFormat')
  .overwrite(normalizeCode)
  .min(1, 'required')
  .refine((code) => isValidCode(code, RECOVERY_CODE_LENGTH), 'recoveryCodeFormat');

export const newAccountSchema = z.strictObject({
  displayName: nameSchema,
  login: staffLoginSchema,
  password: newPasswordSchema,
});

const assignmentSchema = z.strictObject({
  roleIds: z
    .array(idSchema)
    .min(1, 'roleRequired')
    .max(MAX_ROLES_PER_MEMBER, 'tooManyRoles')
    .overwrite((ids) => [...new Set(ids)]),
  departmentIds: departmentIdsSchema,
});

/** Malformed values pass here so that a damaged link gets `invite_invalid`. */
const inviteLinkSchema = z.strictObject({
  hospitalCode: z.string().max(40).overwrite(normalizeCode),
  token: z.string().max(80).overwrite(normalizeCode),
});

const registrationSchema = newAccountSchema.extend({
  idempotencyKey: secretKeySchema,
  lang: languageSchema,
});

const signInSchema = z.strictObject({
  hospitalCode: hospitalCodeSchema,
  login: staffLoginSchema,
  password: enteredPasswordSchema,
});

export const accountSchemas = {
  // Without sign-in. Only `signIn` returns a token.
  signIn: signInSchema.extend({
    /** Chosen just before this sign-in. It becomes the person's language. */
    lang: languageSchema.optional(),
  }),
  /** For a password that an administrator chose, which `signIn` refuses. */
  replaceTemporaryPassword: signInSchema.extend({ newPassword: newPasswordSchema }),
  getRegistrationPolicy: emptyInputSchema,
  createHospital: registrationSchema.extend({
    hospitalName: nameSchema,
    defaultLang: languageSchema,
    timeZone: timeZoneSchema,
    stationPhone: phoneSchema,
    operatorKey: z.string().trim().max(MAX_OPERATOR_KEY_LENGTH, 'tooLong').default(''),
  }),
  getJoinOptions: z.strictObject({ hospitalCode: hospitalCodeSchema }),
  requestToJoin: registrationSchema.extend({
    hospitalCode: hospitalCodeSchema,
    departmentIds: departmentIdsSchema,
  }),
  /** Also takes the token of a sign-in slip. */
  getInvite: inviteLinkSchema,
  claimSlip: registrationSchema
    .omit({ displayName: true, login: true })
    .extend(inviteLinkSchema.shape),
  claimInvite: registrationSchema.extend(inviteLinkSchema.shape),
  /** Sets an administrator's password and replaces the recovery code. */
  recoverAdmin: z.strictObject({
    idempotencyKey: secretKeySchema,
    hospitalCode: hospitalCodeSchema,
    recoveryCode: recoveryCodeSchema,
    login: staffLoginSchema,
    password: newPasswordSchema,
  }),

  // Staff, on their own device.
  changePassword: z.strictObject({
    currentPassword: enteredPasswordSchema,
    newPassword: newPasswordSchema,
    /** The caller's device, which stays registered. */
    deviceToken: idSchema.nullable().default(null),
  }),
};

export interface JoinOptions {
  hospitalName: string;
  departments: { id: string; name: string }[];
}

export interface InviteSummary {
  hospitalName: string;
  role: Pick<Role, 'name' | 'builtIn'>;
  departmentNames: string[];
  /** The imported account, if the token is that of a sign-in slip. */
  account?: Pick<Staff, 'displayName' | 'login'>;
}

export interface AccountResults {
  signIn: { customToken: string };
  getRegistrationPolicy: { isOperatorKeyRequired: boolean };
  createHospital: { hospitalId: string; hospitalCode: string; recoveryCode: string };
  getJoinOptions: JoinOptions;
  getInvite: InviteSummary;
  recoverAdmin: { recoveryCode: string };
}

const staffIdSchema = z.strictObject({ staffId: idSchema });
/** A deactivation or demotion revokes the shared posts that the person set up, except these. */
const keptPostIdsSchema = z.array(idSchema).max(MAX_KEPT_POSTS).default([]);
export const roleFieldsSchema = z.strictObject({
  name: nameSchema,
  receivesEmergency: z.boolean(),
});
export const staffFieldsSchema = assignmentSchema.extend({ displayName: nameSchema });

const importedPersonSchema = newAccountSchema
  .omit({ password: true })
  .extend(assignmentSchema.shape)
  .refine(({ roleIds }) => !roleIds.some(isAdminRole), 'roleIds must not contain admin');

export const staffAdminSchemas = {
  createStaff: newAccountSchema.extend({ ...assignmentSchema.shape, ...creationFields }),
  updateStaff: createEditSchema(staffFieldsSchema).extend({
    staffId: idSchema,
    keptPostIds: keptPostIdsSchema,
  }),
  importStaff: z.strictObject({
    people: z
      .array(importedPersonSchema)
      .min(1)
      .max(MAX_STAFF_IMPORT_ROW_COUNT)
      .refine(
        (people) => new Set(people.map(({ login }) => foldCase(login))).size === people.length,
        'people must not repeat a login',
      ),
  }),
  issueSlips: z.strictObject({
    staffIds: z
      .array(idSchema)
      .min(1)
      .max(MAX_STAFF_IMPORT_ROW_COUNT)
      .overwrite((ids) => [...new Set(ids)]),
    shouldReplace: z.boolean(),
  }),
  approveJoinRequest: assignmentSchema.extend({ staffId: idSchema }),
  rejectJoinRequest: staffIdSchema,
  deactivateStaff: staffIdSchema.extend({ keptPostIds: keptPostIdsSchema }),
  reactivateStaff: staffIdSchema,
  resetPassword: staffIdSchema.extend({ password: newPasswordSchema }),
  /** Ends the lockout of both the password and the PIN. */
  unlockStaff: staffIdSchema,
  getLockedStaff: emptyInputSchema,
  replaceRecoveryCode: emptyInputSchema,

  createInvite: z
    .strictObject({
      ...creationFields,
      roleId: idSchema,
      departmentIds: departmentIdsSchema,
      validDays: z.int('inviteDays').min(1, 'inviteDays').max(MAX_INVITE_DAYS, 'inviteDays'),
      maxUses: z.int('inviteUses').min(1, 'inviteUses').max(MAX_INVITE_USES, 'inviteUses'),
    })
    .refine(({ roleId, maxUses }) => !isAdminRole(roleId) || maxUses === 1, {
      path: ['maxUses'],
      error: 'adminInviteSingleUse',
    }),
  revokeInvite: z.strictObject({ inviteId: idSchema }),

  createRole: roleFieldsSchema.extend(creationFields),
  /** A built-in role keeps its name. */
  updateRole: createEditSchema(roleFieldsSchema).extend({ roleId: idSchema }),
  deleteRole: z.strictObject({ roleId: idSchema }),
};

export interface StaffAdminResults {
  createStaff: { staffId: string };
  importStaff: { createdCount: number };
  issueSlips: { slips: Slip[] };
  getLockedStaff: { staffIds: string[] };
  replaceRecoveryCode: { recoveryCode: string };
  createInvite: { inviteId: string; token: string };
  createRole: { roleId: string };
}

export type AccountErrorCode =
  | 'wrong_details'
  | 'wrong_password'
  | 'password_change_required'
  | 'password_unchanged'
  | 'operator_key_required'
  | 'account_locked'
  | 'account_disabled'
  | 'request_pending'
  | 'request_rejected'
  | 'request_already_decided'
  | 'too_many_requests_pending'
  | 'hospital_not_found'
  | 'login_taken'
  | 'invite_invalid'
  | 'invite_expired'
  | 'invite_used_up'
  | 'slip_used'
  | 'wrong_recovery_code'
  /** With `logins`. */
  | 'admin_not_found'
  | 'last_admin'
  | 'role_name_taken'
  | 'too_many_roles'
  /** With `staffCount`, `inviteCount` and `chainStepCount`. */
  | 'role_in_use';
