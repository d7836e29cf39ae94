import type { Call } from '../model/call';
import type { ChainType } from '../model/chain';
import type { Room } from '../model/hospital';
import { INITIAL_CHAT_FIELDS } from '../model/message';
import type { RoomSummary } from '../requests/calls';

type PatientFields = Pick<Call, 'patientSessionId' | 'patientLang' | 'reasonKey' | 'text'> & {
  type: ChainType;
};

/** A call whose chain has yet to start. */
export function buildNewCall(
  id: string,
  room: Room,
  summary: RoomSummary,
  patientFields: PatientFields,
  now: Date,
): Call {
  return {
    ...INITIAL_CHAT_FIELDS,
    ...patientFields,
    id,
    hospitalId: summary.hospitalId,
    roomId: room.id,
    departmentId: room.departmentId,
    roomLabel: summary.roomLabel,
    departmentName: summary.departmentName,
    stationPhone: summary.stationPhone,
    longWaitSeconds: summary.longWaitSeconds,
    initialType: patientFields.type,
    addedReasons: [],
    tester: null,
    enteredBy: null,
    groupCallIds: [id],
    requestCount: 1,
    status: 'sent',
    statusChangedAt: now,
    statusActorId: null,
    holderStaffId: null,
    holderName: null,
    previousHolder: null,
    lastUrgentAt: null,
    chain: [],
    escalationStep: 0,
    stepStartedAt: now,
    chainDueAt: null,
    arrivalTimer: null,
    nextEscalationAt: null,
    alertCount: 0,
    alertedStaffIds: [],
    ringingStaffIds: [],
    declinedStaffIds: [],
    lastFullAlertAt: null,
    events: [],
    createdAt: now,
    receivedAt: null,
    acceptedAt: null,
    comingAt: null,
    arrivedAt: null,
    resolvedAt: null,
    cancelledAt: null,
    isCounted: false,
  };
}
