import { compact } from 'es-toolkit';
import { getCallLocation } from '../../../domain/help/origins';
import type { HelpLevel, HelpLocation } from '../../../domain/model/helpRequest';
import type { HelpInput, HelpResults } from '../../../domain/requests/help';
import { listShiftDepartmentIds } from '../../../domain/shifts/shiftStatus';
import { readActiveRooms } from '../calls/rooms';
import { requireAccess, requireMember } from '../core/authorization';
import { readDocument, readRequiredDocument } from '../core/collections';
import type { RequestContext } from '../core/operations';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { getActor, type HelpContext } from './helpContext';

/** An arrest can happen on any ward, so Critical from a personal device can name any department. */
export function requireDepartment(
  context: HelpContext,
  departmentId: string,
  level: HelpLevel,
): void {
  if (level === 'critical_all' && context.sharedPost === null) return;
  requireAccess(context, { id: departmentId, departmentId, alertedStaffIds: [] });
}

export async function readDepartmentLocation(
  { collections }: HelpContext,
  departmentId: string,
  roomLabel: string | null,
): Promise<HelpLocation> {
  const { name } = await readRequiredDocument(collections.departments.doc(departmentId));
  return { callId: null, departmentId, departmentName: name, roomLabel };
}

/** Those of the sender's shift, or all of them for a sender who is off shift. */
function listSenderDepartmentIds({ staff, sharedPost }: HelpContext): string[] {
  if (sharedPost) return sharedPost.grantedDepartmentIds;
  if (!staff) return [];
  const shiftDepartmentIds = listShiftDepartmentIds(staff);
  return shiftDepartmentIds.length > 0 ? shiftDepartmentIds : staff.departmentIds;
}

/** Names each of the sender's departments, because a guess could send everyone to the wrong ward. */
async function readDefaultLocation(
  context: HelpContext,
  roomLabel: string | null,
): Promise<HelpLocation> {
  const { collections } = context;
  const departmentIds = listSenderDepartmentIds(context);
  const departments = compact(
    await Promise.all(departmentIds.map((id) => readDocument(collections.departments.doc(id)))),
  );
  const departmentName =
    departments.map(({ name }) => name).join(' / ') ||
    (await readRequiredDocument(collections.hospital)).name;
  return { callId: null, departmentId: departments[0]?.id ?? null, departmentName, roomLabel };
}

export async function readLocation(
  context: HelpContext,
  { callId, departmentId, location, level }: HelpInput<'requestHelp'>,
): Promise<HelpLocation> {
  if (callId !== null) {
    const call = await readRequiredDocument(context.collections.calls.doc(callId));
    requireAccess(context, call);
    return getCallLocation(call);
  }
  if (departmentId === null) return readDefaultLocation(context, location || null);
  requireDepartment(context, departmentId, level);
  return readDepartmentLocation(context, departmentId, location || null);
}

export async function listBeds(
  requestContext: RequestContext,
  { departmentId }: HelpInput<'listBeds'>,
): Promise<HelpResults['listBeds']> {
  const context = await requireMember(requestContext);
  requireDepartment(context, departmentId, 'critical_all');
  await enforceRateLimit(context, RATE_LIMITS.bedList, getActor(context).id);
  const rooms = await readActiveRooms(context.collections, departmentId);
  return { beds: rooms.map(({ id, label }) => ({ id, label })) };
}
