import { canManageDepartment } from '../../../domain/accounts/management';
import { canAccessRequest } from '../../../domain/calls/availableActions';
import { RequestError } from '../../../domain/errors';
import type { Call } from '../../../domain/model/call';
import type { Device } from '../../../domain/model/device';
import type { AlertSettings } from '../../../domain/model/hospital';
import { isSignInRevoked, type Staff } from '../../../domain/model/staff';
import { getHospitalCollections, readDocument, type HospitalCollections } from './collections';
import { verifyCredential } from './credentials';
import type { Caller, RequestContext } from './operations';
import { readHospitalState, rejectIfSuspended } from './suspension';

// An ID token outlives its revocation by up to an hour, so each check reads the live document.

interface HospitalContext extends RequestContext {
  hospitalId: string;
  collections: HospitalCollections;
  alertSettings: AlertSettings;
}

/** A staff member's own device, or a shared post with nobody identified. */
type Member = { departmentIds: string[] } & (
  { staff: Staff; sharedPost: null } | { staff: null; sharedPost: Device }
);

export type MemberContext = HospitalContext & Member;

interface MemberOptions {
  isAllowedDuringSuspension?: boolean;
}

export interface StaffContext extends HospitalContext {
  staff: Staff;
  /** Set when the person acts through a shared post. */
  sharedPost: Device | null;
}

function requireUid({ caller }: RequestContext): string {
  if (caller.uid === null) throw new RequestError('unauthenticated', 'The request has no ID token');
  return caller.uid;
}

/** Returns the uid of a patient's phone or a bedside device. `readPatientSessionId` names its calls. */
export function requirePatient(context: RequestContext): string {
  const uid = requireUid(context);
  if (context.caller.hospitalId !== null)
    throw new RequestError('forbidden', `Caller ${uid} is not a patient`);
  return uid;
}

export function requireOwnCall(call: Call, patientSessionId: string): void {
  if (call.patientSessionId !== patientSessionId) {
    throw new RequestError('forbidden', `Call ${call.id} belongs to another patient session`);
  }
}

async function requireActiveStaff(
  collections: HospitalCollections,
  staffId: string,
): Promise<Staff> {
  const staff = await readDocument(collections.staff.doc(staffId));
  if (staff?.status !== 'active')
    throw new RequestError('forbidden', `Staff member ${staffId} is not active`);
  return staff;
}

async function identifyMember(
  collections: HospitalCollections,
  uid: string,
  caller: Caller,
): Promise<Member> {
  if (!caller.isSharedPost) {
    const staff = await requireActiveStaff(collections, uid);
    if (isSignInRevoked(staff, caller)) {
      const message = `Sign-in version ${caller.signInVersion} of ${uid} was revoked`;
      throw new RequestError('forbidden', message);
    }
    return { staff, sharedPost: null, departmentIds: staff.departmentIds };
  }
  const sharedPost = await readDocument(collections.devices.doc(uid));
  if (!sharedPost?.sharedPost)
    throw new RequestError('forbidden', `Shared post ${uid} was revoked`);
  return { staff: null, sharedPost, departmentIds: sharedPost.grantedDepartmentIds };
}

/** Every operation of a hospital's member starts here, so this also enforces a suspension. */
export async function requireMember(
  context: RequestContext,
  { isAllowedDuringSuspension = false }: MemberOptions = {},
): Promise<MemberContext> {
  const uid = requireUid(context);
  const { hospitalId } = context.caller;
  if (hospitalId === null) throw new RequestError('forbidden', `Caller ${uid} has no hospital`);
  const collections = getHospitalCollections(context.database, hospitalId);
  const [member, hospital] = await Promise.all([
    identifyMember(collections, uid, context.caller),
    readHospitalState(context.database, hospitalId),
  ]);
  if (!isAllowedDuringSuspension) rejectIfSuspended(hospital);
  return { ...context, ...member, hospitalId, collections, alertSettings: hospital.alertSettings };
}

/** A staff member on their own sign-in. */
export async function requireStaff(
  context: RequestContext,
  options?: MemberOptions,
): Promise<StaffContext> {
  const member = await requireMember(context, options);
  if (member.staff === null)
    throw new RequestError('forbidden', 'A shared post cannot run this operation');
  return member;
}

/** A staff member on their own sign-in, or identified by PIN at a shared post. */
export async function requireActingStaff(context: RequestContext): Promise<StaffContext> {
  const member = await requireMember(context);
  if (member.staff !== null) return member;

  if (context.sharedPostActor === null)
    throw new RequestError('pin_required', 'A shared post must send sharedPostActor');
  const { staffId, pin } = context.sharedPostActor;
  const staff = await requireActiveStaff(member.collections, staffId);
  if (!staff.departmentIds.some((id) => member.departmentIds.includes(id))) {
    throw new RequestError(
      'forbidden',
      `Staff member ${staffId} is outside the post's departments`,
    );
  }
  await verifyCredential(
    member,
    { kind: 'pin', staffId, secret: pin },
    { locked: 'pin_locked', invalid: 'wrong_pin' },
  );
  return { ...member, staff };
}

export async function requireAdmin(context: RequestContext): Promise<StaffContext> {
  const staffContext = await requireStaff(context);
  if (!staffContext.staff.isAdmin) {
    throw new RequestError(
      'forbidden',
      `Staff member ${staffContext.staff.id} is not an administrator`,
    );
  }
  return staffContext;
}

/** A shared post never reaches outside its own departments, whoever enters the PIN. */
export function requireDepartmentManager(
  { staff, sharedPost }: StaffContext,
  departmentId: string,
): void {
  const isAllowedForPost = sharedPost?.grantedDepartmentIds.includes(departmentId) ?? true;
  if (!isAllowedForPost || !canManageDepartment(staff, departmentId)) {
    throw new RequestError(
      'forbidden',
      `Staff member ${staff.id} cannot manage department ${departmentId}`,
    );
  }
}

/**
 * For a call or help request: staff reach those of their departments and those that alerted them.
 * A shared post never reaches outside its own departments, whoever enters the PIN.
 */
export function requireAccess(
  context: StaffContext | MemberContext,
  request: { id: string; departmentId: string | null; alertedStaffIds: string[] },
): void {
  const { staff, sharedPost } = context;
  const isRequestDepartment = (id: string) => id === request.departmentId;
  const isAllowedForPost =
    sharedPost === null || sharedPost.grantedDepartmentIds.some(isRequestDepartment);
  const isAllowedForStaff = staff === null || canAccessRequest(staff, request);
  if (!isAllowedForPost || !isAllowedForStaff) {
    throw new RequestError(
      'forbidden',
      `Document ${request.id} is outside the caller's departments`,
    );
  }
}
