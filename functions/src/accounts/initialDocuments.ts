import { compact } from 'es-toolkit';
import { RequestError } from '../../../domain/errors';
import { CHAIN_TYPES, createChainSteps, DEFAULT_CHAINS } from '../../../domain/model/chain';
import {
  DATA_FORMAT_VERSION,
  DEFAULT_ALERT_SETTINGS,
  type Hospital,
} from '../../../domain/model/hospital';
import { createBuiltInRoles, isAdminRole, type Staff } from '../../../domain/model/staff';
import { foldCase } from '../../../domain/text';
import {
  getRootCollections,
  readDocument,
  readQuery,
  type HospitalCollections,
} from '../core/collections';
import { getCredentialReference, type Credential } from '../core/credentials';
import { deriveId } from '../core/derivedIds';
import type { OptimisticTransaction } from '../core/optimisticTransaction';

export function buildHospital(
  fields: Omit<
    Hospital,
    'alertSettings' | 'dataFormatVersion' | 'sheetsPrintedAt' | 'hasRecoveryCode' | 'isSuspended'
  >,
): Hospital {
  return {
    ...fields,
    alertSettings: DEFAULT_ALERT_SETTINGS,
    dataFormatVersion: DATA_FORMAT_VERSION,
    sheetsPrintedAt: null,
    hasRecoveryCode: true,
    isSuspended: false,
  };
}

/** Adds the hospital with its code, built-in roles and default chains. */
export function addHospital(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  hospital: Hospital,
): void {
  const { hospitalCodes } = getRootCollections(collections.hospital.firestore);
  transaction.create(collections.hospital, hospital);
  transaction.create(hospitalCodes.doc(hospital.code), {
    id: hospital.code,
    hospitalId: hospital.id,
  });
  for (const role of createBuiltInRoles(hospital.id)) {
    transaction.create(collections.roles.doc(role.id), role);
  }
  for (const callType of CHAIN_TYPES) {
    for (const step of createChainSteps(hospital.id, callType, DEFAULT_CHAINS[callType])) {
      transaction.create(collections.chainSteps.doc(step.id), step);
    }
  }
}

/** Deriving the id from the login makes logins unique within a hospital without an index. */
export function getStaffId(hospitalId: string, login: string): string {
  return deriveId('staff', hospitalId, foldCase(login));
}

/**
 * Data format 1 derived ids from the login in lower case, in which İpek and ipek differ. Such an
 * account keeps its id, and the exact spelling decides between two of them.
 */
export async function findStaffByLogin(
  { hospital, staff }: HospitalCollections,
  login: string,
): Promise<Staff | undefined> {
  // Both reads always run, so that an unknown login takes as long as a real one.
  const [exactMatch, matches] = await Promise.all([
    readDocument(staff.doc(deriveId('staff', hospital.id, login))),
    readQuery(staff.where('loginKey', '==', foldCase(login))),
  ]);
  if (exactMatch && exactMatch.status !== 'rejected') return exactMatch;
  return matches.find(({ status }) => status !== 'rejected') ?? exactMatch ?? matches[0];
}

type NewStaff = Pick<
  Staff,
  | 'hospitalId'
  | 'login'
  | 'displayName'
  | 'roleIds'
  | 'departmentIds'
  | 'lang'
  | 'status'
  | 'createdAt'
>;

export function buildStaff(fields: NewStaff): Staff {
  return {
    ...fields,
    id: getStaffId(fields.hospitalId, fields.login),
    loginKey: foldCase(fields.login),
    isAdmin: fields.roleIds.some(isAdminRole),
    onShift: false,
    shiftDepartmentIds: null,
    shiftSwitchedAt: null,
    scheduleDueAt: null,
    scheduleChangedAt: null,
    bedAssignments: [],
    breakEndsAt: null,
    alertWhenOffShift: true,
    offShiftPrompt: 'unasked',
    pushTokens: [],
    activation: null,
    hasPin: false,
    isPinPromptDismissed: false,
    signInVersion: 0,
    keptSignInId: null,
    noticesReadAt: null,
  };
}

/** Reads the login's document, so that the commit fails if someone else takes it first. */
export async function listLoginHolders(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  login: string,
): Promise<Staff[]> {
  const accounts = await Promise.all([
    transaction.get(collections.staff.doc(getStaffId(collections.hospital.id, login))),
    findStaffByLogin(collections, login),
  ]);
  // A rejected applicant never had a token, so their login can be used again.
  return compact(accounts).filter(({ status }) => status !== 'rejected');
}

export async function requireAvailableLogin(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  login: string,
): Promise<void> {
  if ((await listLoginHolders(transaction, collections, login)).length === 0) return;
  throw new RequestError('login_taken', `Login "${login}" is in use`);
}

/** Resolves to true if the login is taken by an earlier attempt, which also wrote `logEntryId`. */
export async function isRepeatedRegistration(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  login: string,
  logEntryId: string,
): Promise<boolean> {
  try {
    await requireAvailableLogin(transaction, collections, login);
    return false;
  } catch (error) {
    if ((await readDocument(collections.logEntries.doc(logEntryId))) === undefined) throw error;
    return true;
  }
}

/** In an existing hospital, call `requireAvailableLogin` first. */
export function addStaff(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  staff: Staff,
  password: Credential,
): void {
  transaction.set(collections.staff.doc(staff.id), staff);
  transaction.set(getCredentialReference(collections, 'password', staff.id), password);
}
