import { canAccessRequest } from '../../../domain/calls/availableActions';
import { findCard } from '../../../domain/calls/callCards';
import type { Call } from '../../../domain/model/call';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import type { Staff } from '../../../domain/model/staff';
import { i18n } from '../../i18n/language';
import { openCallsStore } from '../calls/openCallsStore';
import type { ActorSubject } from './actorPrompt';

type Permission<Request> = (request: Request, staff: Staff) => boolean;

/** A request that has left the open list gets only the action's name, and the server decides. */
function buildSubject<Request extends Call | HelpRequest>(
  action: string,
  request: Request | undefined,
  isPermitted: Permission<Request> = () => true,
): ActorSubject {
  if (request === undefined) return { title: action };
  const room = request.roomLabel || request.departmentName;
  return {
    title: i18n.t('myCalls.actionInRoom', { action, room }),
    requestId: request.id,
    canAct: (staff) => canAccessRequest(staff, request) && isPermitted(request, staff),
  };
}

export function buildCallSubject(action: string, callId: string, isPermitted?: Permission<Call>) {
  return buildSubject(action, findCard(openCallsStore.getState().calls, callId), isPermitted);
}

export function buildHelpSubject(
  action: string,
  helpRequestId: string,
  isPermitted?: Permission<HelpRequest>,
) {
  const request = openCallsStore.getState().helpRequests.find(({ id }) => id === helpRequestId);
  return buildSubject(action, request, isPermitted);
}
