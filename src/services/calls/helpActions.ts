import { isParticipant, isSender } from '../../../domain/help/helpState';
import type { Staff } from '../../../domain/model/staff';
import type { Bed, HelpInput } from '../../../domain/requests/help';
import { i18n } from '../../i18n/language';
import { sendRequest } from '../firebase/requests';
import { getMember, getMemberSession } from '../session/sessionStore';
import { sendRequestAsStaff } from '../session/staffRequests';
import { buildHelpSubject } from '../sharedPost/actorSubjects';

/** A person at a shared post also acts for the post. */
function listActingIds(staff: Staff): string[] {
  return [staff.id, getMember(getMemberSession()).id];
}

/** Resolves to the request's id. A shared post sends Critical without asking "Who are you?". */
export async function requestHelp(input: HelpInput<'requestHelp'>): Promise<string> {
  const action = i18n.t(`call.helpLevel.${input.level}`);
  const title = input.location
    ? i18n.t('myCalls.actionInRoom', { action, room: input.location })
    : action;
  const { helpRequestId } = await (input.level === 'critical_all'
    ? sendRequest('handleCallRequest', 'requestHelp', input)
    : sendRequestAsStaff('handleCallRequest', 'requestHelp', input, { subject: { title } }));
  return helpRequestId;
}

export async function identifyHelpSender(helpRequestId: string): Promise<void> {
  const subject = buildHelpSubject(i18n.t('call.helpLevel.critical_all'), helpRequestId);
  await sendRequestAsStaff(
    'handleCallRequest',
    'identifyHelpSender',
    { helpRequestId },
    { subject },
  );
}

export async function answerHelpRequest(helpRequestId: string): Promise<void> {
  const subject = buildHelpSubject(
    i18n.t('call.action.answerHelp'),
    helpRequestId,
    (request, staff) => !isParticipant(request, staff.id),
  );
  await sendRequestAsStaff(
    'handleCallRequest',
    'answerHelpRequest',
    { helpRequestId },
    { subject },
  );
}

export async function declineHelpRequest(helpRequestId: string): Promise<void> {
  await sendRequestAsStaff('handleCallRequest', 'declineHelpRequest', { helpRequestId });
}

export async function reportEnoughHelp(helpRequestId: string): Promise<void> {
  const subject = buildHelpSubject(i18n.t('help.enough'), helpRequestId, (request, staff) =>
    listActingIds(staff).some((id) => isParticipant(request, id)),
  );
  await sendRequestAsStaff('handleCallRequest', 'reportEnoughHelp', { helpRequestId }, { subject });
}

/** `label` is the text of the pressed button. */
export async function closeHelpRequest(helpRequestId: string, label: string): Promise<void> {
  const subject = buildHelpSubject(
    label,
    helpRequestId,
    (request, staff) =>
      request.status !== 'open' || listActingIds(staff).some((id) => isSender(request, id)),
  );
  await sendRequestAsStaff('handleCallRequest', 'closeHelpRequest', { helpRequestId }, { subject });
}

export async function setHelpLocation(input: HelpInput<'setHelpLocation'>): Promise<void> {
  await sendRequest('handleCallRequest', 'setHelpLocation', input);
}

export async function listBeds(departmentId: string): Promise<Bed[]> {
  return (await sendRequest('handleCallRequest', 'listBeds', { departmentId })).beds;
}
