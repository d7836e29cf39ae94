import { countBy, groupBy, isEqual } from 'es-toolkit';
import type { Call } from '../../../domain/model/call';
import type { LogEntry } from '../../../domain/model/logEntry';
import { readQuery } from '../../../functions/src/core/collections';
import type { TestHospital } from '../TestHospital';
import type { JourneyResult } from './callJourney';

function countEvents(call: Call, kind: Call['events'][number]['kind']): number {
  return call.events.filter((event) => event.kind === kind).length;
}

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
    ...(call.escalationStep > 0 && { call_escalated: 1 }),
  };
  // Only a board that is open during the run acknowledges calls.
  const { call_received: _receivedCount, ...counts } = countBy(entries, ({ action }) => action);
  return isEqual(counts, expectedCounts) ? [] : [`has the log ${JSON.stringify(counts)}`];
}

/** A nurse gets one alert for the call, one for its escalation and one for its return to the pool. */
function checkAlerts(journey: JourneyResult, call: Call): string[] {
  const expectedCount = 1 + countEvents(call, 'escalated') + countEvents(call, 'returned_to_pool');
  const previousHolderId = journey.isHandedOver ? journey.acceptorIds[0]?.[0] : null;
  return journey.nurses.flatMap(({ staff, receivedAlerts }) => {
    const count = receivedAlerts.filter(({ callId }) => callId === call.id).length;
    const isExpected =
      count === expectedCount || (staff.id === previousHolderId && count === expectedCount - 1);
    return isExpected ? [] : [`alerted ${staff.displayName} ${count} of ${expectedCount} times`];
  });
}

/** Describes each way in which the database or a client disagrees with what callers were told. */
export async function findViolations(
  hospital: TestHospital,
  journeys: JourneyResult[],
): Promise<string[]> {
  const { calls, hospital: hospitalDocument } = hospital.collections;
  const callsByPatient = groupBy(await readQuery(calls), (call) => call.patientSessionId);
  const entriesByCall = groupBy(await hospital.readLogEntries(), (entry) => entry.targetId);
  const messages = await hospitalDocument.firestore.collectionGroup('messages').get();
  const messageCounts = countBy(messages.docs, ({ ref }) => ref.parent.parent?.id ?? '');

  function checkJourney(journey: JourneyResult): string[] {
    const [call, ...duplicates] = callsByPatient[journey.patient.uid] ?? [];
    if (call?.id !== journey.callId) return ['was acknowledged but does not exist'];
    const messageCount = messageCounts[call.id] ?? 0;
    return [
      ...(duplicates.length === 0 ? [] : ['exists more than once']),
      ...(call.status === 'resolved' ? [] : [`is ${call.status}`]),
      ...(messageCount === Number(journey.hasChat) ? [] : [`has ${messageCount} messages`]),
      ...(journey.nurses.some((nurse) => nurse.hasOpenCalls()) ? ['has a stale client'] : []),
      ...checkHolder(journey, call),
      ...checkLog(journey, call, entriesByCall[call.id] ?? []),
      ...checkAlerts(journey, call),
    ];
  }

  return journeys.flatMap((journey) =>
    checkJourney(journey).map((violation) => `Call ${journey.callId} ${violation}`),
  );
}
