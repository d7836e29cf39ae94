import { isTestCall } from '../../../domain/callPoints/testStatus';
import { groupCalls } from '../../../domain/calls/callCards';
import { isCallUrgent, isCallWaiting, OPEN_STATUSES } from '../../../domain/calls/status';
import type { OverviewResults } from '../../../domain/requests/overview';
import { isOnShiftIn } from '../../../domain/shifts/shiftStatus';
import type { StaffContext } from '../core/authorization';
import { readValidDocuments } from '../core/collections';

export async function getDepartmentActivity({
  collections,
}: StaffContext): Promise<OverviewResults['getDepartmentActivity']> {
  const [departments, openCalls, staff] = await Promise.all([
    readValidDocuments(collections.departments.where('active', '==', true)),
    readValidDocuments(collections.calls.where('status', 'in', OPEN_STATUSES)),
    readValidDocuments(collections.staff.where('onShift', '==', true)),
  ]);
  const cards = groupCalls(openCalls.filter((call) => !isTestCall(call)));
  return {
    departments: departments.map(({ id: departmentId }) => {
      const calls = cards.filter((card) => card.departmentId === departmentId);
      return {
        departmentId,
        openCallCount: calls.length,
        waitingCallCount: calls.filter(isCallWaiting).length,
        urgentCallCount: calls.filter(isCallUrgent).length,
        onShiftCount: staff.filter((member) => isOnShiftIn(member, departmentId)).length,
      };
    }),
  };
}
