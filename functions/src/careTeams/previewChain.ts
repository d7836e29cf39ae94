import { buildCallChain } from '../../../domain/calls/callChain';
import { listPreviewAlerts } from '../../../domain/calls/chainPreview';
import { buildNewCall } from '../../../domain/calls/newCall';
import type { CareTeamInput, CareTeamResults } from '../../../domain/requests/careTeams';
import { readChainSources } from '../calls/chainSources';
import { summarizeRoom } from '../calls/rooms';
import { createStaffDirectory } from '../calls/staffDirectory';
import { requireActingStaff, requireDepartmentManager } from '../core/authorization';
import { readRequiredDocument } from '../core/collections';
import type { RequestContext } from '../core/operations';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';

/** Runs on the server, because no client may read every device and Critical request. */
export async function previewChain(
  requestContext: RequestContext,
  { roomId, callType, steps, reasonKey, reasonRoleId }: CareTeamInput<'previewChain'>,
): Promise<CareTeamResults['previewChain']> {
  const context = await requireActingStaff(requestContext);
  const { collections, staff } = context;
  const room = await readRequiredDocument(collections.rooms.doc(roomId));
  requireDepartmentManager(context, room.departmentId);
  await enforceRateLimit(context, RATE_LIMITS.chainPreview, staff.id);
  const [hospital, storedDepartment, sources] = await Promise.all([
    readRequiredDocument(collections.hospital),
    readRequiredDocument(collections.departments.doc(room.departmentId)),
    readChainSources(collections, callType),
  ]);

  const now = context.getCurrentTime();
  const chains = { ...storedDepartment.chains, [callType]: steps };
  const reasonRoleIds = reasonRoleId === null ? {} : { [reasonKey]: reasonRoleId };
  const department = { ...storedDepartment, chains, reasonRoleIds };
  const directory = createStaffDirectory(collections, department.id, now);
  const chain = await buildCallChain(sources, { department, reasonKey }, directory);
  const call = buildNewCall(
    'preview',
    room,
    summarizeRoom(hospital, department, room),
    { patientSessionId: staff.id, patientLang: staff.lang, type: callType, reasonKey, text: null },
    now,
  );
  return { alerts: await listPreviewAlerts(call, chain, directory) };
}
