import { getGroupId } from '../../../domain/calls/callCards';
import type { Call } from '../../../domain/model/call';
import { i18n } from '../../i18n/language';
import { dismissAlerts } from '../alerts/alertStore';
import { ringingStore } from '../alerts/ringing';
import { sendRequestAsStaff } from '../session/staffRequests';
import { buildCallSubject } from '../sharedPost/actorSubjects';

/** "Send to…". This device stops ringing for the call until its next alert. */
export async function offerCall(call: Call, colleagueId: string): Promise<void> {
  const { alerts } = ringingStore.getState();
  const subject = buildCallSubject(i18n.t('sendTo.action'), call.id);
  await sendRequestAsStaff(
    'handleCallRequest',
    'offerCall',
    { callId: call.id, colleagueId },
    { subject },
  );
  dismissAlerts(alerts.filter(({ requestId }) => requestId === getGroupId(call)));
}
