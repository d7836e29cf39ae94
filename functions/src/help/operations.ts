import { once } from 'es-toolkit';
import {
  answerRequest,
  changeLocation,
  declineRequest,
  identifySender,
  reportEnough,
  withdrawRequest,
} from '../../../domain/help/responses';
import type { HelpUpdate } from '../../../domain/help/helpUpdate';
import { helpSchemas, type HelpInput, type HelpResults } from '../../../domain/requests/help';
import {
  requireAccess,
  requireActingStaff,
  requireMember,
  type StaffContext,
} from '../core/authorization';
import { defineOperations, type RequestContext } from '../core/operations';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { getActor, listMemberIds } from './helpContext';
import { listBeds, readDepartmentLocation, requireDepartment } from './locations';
import { requestHelp } from './requestHelp';
import { updateHelpRequest, type HelpDecisionInput } from './updateHelpRequest';

/** An operation by an identified person on a request that they can read. */
function defineStaffAction(
  decide: (input: HelpDecisionInput, context: StaffContext) => HelpUpdate | Promise<HelpUpdate>,
) {
  return async (requestContext: RequestContext, { helpRequestId }: { helpRequestId: string }) => {
    const context = await requireActingStaff(requestContext);
    const target = { hospitalId: context.hospitalId, id: helpRequestId };
    await updateHelpRequest(context, target, context.staff, (input) => {
      requireAccess(context, input.request);
      return decide(input, context);
    });
  };
}

async function setHelpLocation(
  requestContext: RequestContext,
  { helpRequestId, departmentId, location: roomLabel }: HelpInput<'setHelpLocation'>,
): Promise<void> {
  const context = await requireMember(requestContext);
  const actor = getActor(context);
  const location = await readDepartmentLocation(context, departmentId, roomLabel);
  const countChange = once(() => enforceRateLimit(context, RATE_LIMITS.helpLocation, actor.id));
  const target = { hospitalId: context.hospitalId, id: helpRequestId };
  await updateHelpRequest(context, target, actor, async ({ request }) => {
    requireAccess(context, request);
    if (departmentId !== request.departmentId) {
      requireDepartment(context, departmentId, request.level);
    }
    const update = changeLocation(request, location, listMemberIds(context));
    await countChange();
    return update;
  });
}

export const helpOperations = defineOperations<typeof helpSchemas, HelpResults>(helpSchemas, {
  requestHelp,
  answerHelpRequest: defineStaffAction(({ request, now }, { staff }) =>
    answerRequest(request, staff, now),
  ),
  declineHelpRequest: defineStaffAction(({ request, directory, now }, { staff }) =>
    declineRequest(request, staff.id, directory, now),
  ),
  reportEnoughHelp: defineStaffAction(({ request, now }, context) =>
    reportEnough(request, listMemberIds(context), now),
  ),
  closeHelpRequest: defineStaffAction(({ request }, context) =>
    withdrawRequest(request, listMemberIds(context)),
  ),
  identifyHelpSender: defineStaffAction(({ request }, { staff, sharedPost }) =>
    identifySender(request, staff, sharedPost?.id),
  ),
  setHelpLocation,
  listBeds,
});
