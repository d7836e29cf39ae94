import { isEqual } from 'es-toolkit';
import { canManageDepartment } from '../../../domain/accounts/management';
import { buildDepartmentChain } from '../../../domain/calls/callChain';
import {
  applySelections,
  listAssignedRoomIds,
  type RoomSelection,
} from '../../../domain/careTeams/assignments';
import { RequestError } from '../../../domain/errors';
import { usesAssignedNurse } from '../../../domain/model/chain';
import type { Department, Room } from '../../../domain/model/hospital';
import type { Staff } from '../../../domain/model/staff';
import type { AssignmentResult, CareTeamInput } from '../../../domain/requests/careTeams';
import { isOnShiftIn } from '../../../domain/shifts/shiftStatus';
import { sortByLabel } from '../../../domain/text';
import { readChainSources } from '../calls/chainSources';
import { listChanges, logAction } from '../core/activityLog';
import {
  requireAccess,
  requireActingStaff,
  requireDepartmentManager,
  type StaffContext,
} from '../core/authorization';
import { readQuery } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import type { RequestContext } from '../core/operations';
import type { OptimisticTransaction } from '../core/optimisticTransaction';

interface DepartmentState {
  department: Department;
  staff: Staff[];
  activeRooms: Room[];
}

function requireValidSelection(
  { department, staff, activeRooms }: DepartmentState,
  { staffId, roomIds }: RoomSelection,
): void {
  const member = staff.find(({ id }) => id === staffId);
  if (member === undefined) {
    throw new RequestError('not_found', `Department ${department.id} has no member ${staffId}`);
  }
  if (roomIds.length > 0 && !isOnShiftIn(member, department.id)) {
    const message = `Staff member ${staffId} is not on shift in department ${department.id}`;
    throw new RequestError('staff_not_on_shift', message, { name: member.displayName });
  }
  const activeRoomIds = new Set(activeRooms.map(({ id }) => id));
  const unknownId = roomIds.find((id) => !activeRoomIds.has(id));
  if (unknownId !== undefined) {
    const message = `Department ${department.id} has no active room ${unknownId}`;
    throw new RequestError('rooms_changed', message);
  }
}

function describeBeds({ department, activeRooms }: DepartmentState, member: Staff) {
  const roomIds = new Set(listAssignedRoomIds(member, department.id));
  const labels = activeRooms.filter(({ id }) => roomIds.has(id)).map(({ label }) => label);
  return { beds: sortByLabel(labels, (label) => label) };
}

function writeSelections(
  transaction: OptimisticTransaction,
  context: StaffContext,
  state: DepartmentState,
  selections: RoomSelection[],
): void {
  const departmentId = state.department.id;
  for (const member of state.staff) {
    const bedAssignments = applySelections(member, departmentId, selections);
    if (isEqual(bedAssignments, member.bedAssignments)) continue;
    // The write fails, and the save starts again, if this person's shift has ended meanwhile.
    transaction.update(context.collections.staff.doc(member.id), { bedAssignments });
    const changes = listChanges(
      describeBeds(state, member),
      describeBeds(state, { ...member, bedAssignments }),
    );
    if (changes.length === 0) continue;
    logAction(transaction, context, {
      action: 'beds_assigned',
      targetId: member.id,
      targetLabel: member.displayName,
      departmentId,
      changes,
    });
  }
}

/** Resolves to whether the caller is to be offered the preset. */
async function recordPresetOffer(
  transaction: OptimisticTransaction,
  { collections, staff }: StaffContext,
  department: Department,
): Promise<boolean> {
  if (department.isPresetOffered || !canManageDepartment(staff, department.id)) return false;
  transaction.update(collections.departments.doc(department.id), { isPresetOffered: true });
  const sources = await readChainSources(collections, 'regular');
  return !usesAssignedNurse(buildDepartmentChain(sources, department));
}

export async function saveAssignments(
  requestContext: RequestContext,
  { departmentId, assignments: selections }: CareTeamInput<'saveAssignments'>,
): Promise<AssignmentResult> {
  const context = await requireActingStaff(requestContext);
  const { collections } = context;
  if (selections.every(({ staffId }) => staffId === context.staff.id)) {
    requireAccess(context, { id: departmentId, departmentId, alertedStaffIds: [] });
  } else {
    requireDepartmentManager(context, departmentId);
  }

  // Running one save at a time keeps two people from getting the same unassigned bed.
  return runConfigurationTransaction(context, async (transaction) => {
    const [department, staff, rooms] = await Promise.all([
      transaction.getRequired(collections.departments.doc(departmentId)),
      transaction.query(
        collections.staff
          .where('status', '==', 'active')
          .where('departmentIds', 'array-contains', departmentId),
      ),
      readQuery(collections.rooms.where('departmentId', '==', departmentId)),
    ]);
    const state = { department, staff, activeRooms: rooms.filter(({ active }) => active) };
    for (const selection of selections) requireValidSelection(state, selection);
    writeSelections(transaction, context, state, selections);

    const assignsBeds = selections.some(({ roomIds }) => roomIds.length > 0);
    return {
      shouldOfferPreset: assignsBeds && (await recordPresetOffer(transaction, context, department)),
    };
  });
}
