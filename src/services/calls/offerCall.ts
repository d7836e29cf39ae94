import { getGroupId } from '../../../domain/calls/callCards';
import type { Call } from '../../../domain/model/call';
import { dismissAlerts } from '../alerts/alertStore';
import { ringingStore } from '../alerts/ringing';
import { sendRequestAsStaff } from '../session/staffRequests';

/** "Send to…". This device stops ringing for the call until its next alert. */
export async function offerCall(call: Call, colleagueId: string): Promise<void> {
  const { alerts } = ringingStore.getState();
  await sendRequestAsStaff('handleCallRequest', 'offerCall', { callId: call.id, colleagueId });
  dismissAlerts(alerts.filter(({ requestId }) => requestId === getGroupId(call)));
}
