import { compact, countBy, groupBy, isEqual } from 'es-toolkit';
import { listAssignedRoomIds } from '../../../domain/careTeams/assignments';
import type { Call } from '../../../domain/model/call';
import type { LogEntry } from '../../../domain/model/logEntry';
import type { Staff } from '../../../domain/model/staff';
import { getBedsideGrants } from '../../../functions/src/bedside/grants';
import { readQuery } from '../../../functions/src/core/collections';
import type { TestHospital } from '../TestHospital';
import { checkAlerts } from './alertInvariants';
import type { JourneyResult } from './callJourney';

function checkHolder(journey: JourneyResult, call: Call): string[] {
  const acceptorIds = journey.acceptorIds.flat();
  if (acceptorIds.length !== journey.acceptorIds.length)
    return [`has acceptors ${acceptorIds.join()}`];
  return call.holderStaffId === acceptorIds.at(-1) ? [] : [`is held by ${call.holderStaffId}`];
}

function checkLog(journey: JourneyResult, call: Call, entries: LogEntry[]): string[] {
  const expectedCounts = {
    call_sent: 1,
    call_accepted: journey.isHandedOver ? 2 : 1,
    call_resolved: 1,
    ...(journey.isVisited && { call_coming: 1, call_with_patient: 1 }),
    ...(journey.isHandedOver && { call_returned_to_pool: 1 }),
    ...(journey.isDeclined && { call_declined: 1 }),
    ...(call.escalationStep > 0 && { call_escalated: call.escalationStep }),
  };
  // Only a board that is open during the run acknowledges calls.
  const { call_received: _receivedCount, ...counts } = countBy(entries, ({ action }) => action);
  return isEqual(counts, expectedCounts) ? [] : [`has the log ${JSON.stringify(counts)}`];
}

function checkAssignment({ room, assignments }: JourneyResult, staff: Staff[]): string[] {
  const assigneeIds = staff
    .filter((member) => listAssignedRoomIds(member, room.departmentId).includes(room.id))
    .map(({ id }) => id);
  return isEqual(assigneeIds, compact([assignments.getAssigneeId(room.id)]))
    ? []
    : [`is from a bed that is assigned to [${assigneeIds.join()}]`];
}

/** Describes each way in which the database or a client disagrees with what callers were told. */
export async function findViolations(
  hospital: TestHospital,
  journeys: JourneyResult[],
): Promise<string[]> {
  const { calls, staff, hospital: hospitalDocument } = hospital.collections;
  const callsByRoom = groupBy(await readQuery(calls), (call) => call.roomId);
  const staffOnShift = await readQuery(staff.where('onShift', '==', true));
  const grants = await readQuery(getBedsideGrants(hospital.collections));
  const entriesByCall = groupBy(await hospital.readLogEntries(), (entry) => entry.targetId);
  const messages = await hospitalDocument.firestore.collectionGroup('messages').get();
  const messageCounts = countBy(messages.docs, ({ ref }) => ref.parent.parent?.id ?? '');

  /** A phone keeps its call. A bedside device that has checked in as idle has lost access to it. */
  function checkPatientSession({ isFromBedsideDevice, patient }: JourneyResult, call: Call) {
    const grant = grants.find(({ id }) => id === patient.uid);
    const isExpected = isFromBedsideDevice
      ? grant?.callId === null && grant.patientSessionId !== call.patientSessionId
      : call.patientSessionId === patient.uid;
    return isExpected ? [] : [`has the patient session ${call.patientSessionId}`];
  }

  function checkJourney(journey: JourneyResult): string[] {
    const [call, ...duplicates] = callsByRoom[journey.room.id] ?? [];
    if (call?.id !== journey.callId) return ['was acknowledged but does not exist'];
    const messageCount = messageCounts[call.id] ?? 0;
    return [
      ...(duplicates.length === 0 ? [] : ['exists more than once']),
      ...(call.status === 'resolved' ? [] : [`is ${call.status}`]),
      ...(messageCount === Number(journey.hasChat) ? [] : [`has ${messageCount} messages`]),
      ...(journey.nurses.some((nurse) => nurse.hasOpenCalls()) ? ['has a stale client'] : []),
      ...checkPatientSession(journey, call),
      ...checkAssignment(journey, staffOnShift),
      ...checkHolder(journey, call),
      ...checkLog(journey, call, entriesByCall[call.id] ?? []),
      ...checkAlerts(journey, call),
    ];
  }

  return journeys.flatMap((journey) =>
    checkJourney(journey).map((violation) => `Call ${journey.callId} ${violation}`),
  );
}
