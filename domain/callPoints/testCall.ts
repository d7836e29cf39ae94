import { addSeconds } from 'date-fns/addSeconds';
import { setStatus, type CallUpdate } from '../calls/callUpdate';
import { buildNewCall } from '../calls/newCall';
import { isCallOpen } from '../calls/status';
import { RequestError } from '../errors';
import type { Call } from '../model/call';
import type { Room } from '../model/hospital';
import type { Staff } from '../model/staff';
import type { RoomSummary } from '../requests/calls';

/** A test that its tester has not accepted by then ends without passing. */
const TEST_TIMEOUT_SECONDS = 120;

/** A regular call without a chain, whose one alert goes to the tester. */
export function startTestCall(
  id: string,
  { room, summary, tester }: { room: Room; summary: RoomSummary; tester: Staff },
  now: Date,
): CallUpdate {
  const patientFields = {
    // No patient's uid has this form, so no patient can read the call.
    patientSessionId: `test-${id}`,
    patientLang: tester.lang,
    type: 'regular',
    reasonKey: null,
    text: null,
  } as const;
  return {
    call: {
      ...buildNewCall(id, room, summary, patientFields, now),
      tester: { id: tester.id, displayName: tester.displayName },
      chainDueAt: addSeconds(now, TEST_TIMEOUT_SECONDS),
    },
    alerts: [{ kind: 'call', loud: false, recipients: [tester] }],
  };
}

/** `actorId` is null if the system ends the test. */
export function cancelTestCall(call: Call, actorId: string | null, now: Date): CallUpdate {
  return { call: isCallOpen(call) ? setStatus(call, 'cancelled', actorId, now) : call };
}

/** Only the tester's acceptance proves that the alert arrived. A repeat changes nothing. */
export function passTestCall(call: Call, staff: Staff, now: Date): CallUpdate {
  if (call.tester?.id !== staff.id) {
    throw new RequestError('forbidden', `Staff member ${staff.id} did not start test ${call.id}`);
  }
  if (call.status === 'cancelled') {
    throw new RequestError('call_closed', `Test ${call.id} is cancelled`);
  }
  return { call: isCallOpen(call) ? setStatus(call, 'resolved', staff.id, now) : call };
}
