import { isEqual, sortBy, without, xor } from 'es-toolkit';
import type { Call } from '../../../domain/model/call';
import type { CallEvent } from '../../../domain/model/callEvent';
import type { JourneyResult } from './callJourney';

function isAlertEvent({ kind }: CallEvent): boolean {
  return kind === 'alerted' || kind === 'escalated';
}

function isLeavingEvent({ kind }: CallEvent): boolean {
  return kind === 'declined' || kind === 'returned_to_pool';
}

/** Emergencies, and wards with the hospital's chain, ignore assignments. */
function listRoutedAssigneeIds({ usesPreset, type, assigneeIds }: JourneyResult) {
  return usesPreset && type === 'regular' ? assigneeIds : [null];
}

/**
 * The bed's nurse alone until she declines or returns the call, and otherwise all nurses, except
 * the one whose decline or return has caused this alert.
 */
function listExpectedRecipientIds(
  nurseIds: string[],
  assigneeId: string | null,
  { at }: CallEvent,
  earlierEvents: CallEvent[],
): string[] {
  const leavingEvents = earlierEvents.filter(isLeavingEvent);
  const hasAssigneeLeft = leavingEvents.some(({ staffId }) => staffId === assigneeId);
  if (assigneeId !== null && !hasAssigneeLeft) return [assigneeId];
  const cause = leavingEvents.find((event) => isEqual(event.at, at));
  return nurseIds.filter((id) => id !== cause?.staffId);
}

function checkRecipients(journey: JourneyResult, { events }: Call): string[] {
  const nurseIds = journey.nurses.map(({ staff }) => staff.id);
  return events.flatMap((event, index) => {
    if (!isAlertEvent(event)) return [];
    const { recipientIds = [] } = event;
    const isExpected = listRoutedAssigneeIds(journey)
      .map((id) => listExpectedRecipientIds(nurseIds, id, event, events.slice(0, index)))
      .some((expectedIds) => xor(expectedIds, recipientIds).length === 0);
    return isExpected ? [] : [`alerted ${recipientIds.join()} in event ${index}`];
  });
}

/** An escalation can fall anywhere, because the job runs on real time and is killed. */
function checkTimeline({ isDeclined, isHandedOver }: JourneyResult, { events }: Call): string[] {
  const kinds = events.map(({ kind }) => kind);
  const expectedKinds = [
    'alerted',
    ...(isDeclined ? ['declined'] : []),
    'accepted',
    ...(isHandedOver ? ['returned_to_pool', 'alerted', 'accepted'] : []),
  ];
  return isEqual(without(kinds, 'escalated'), expectedKinds)
    ? []
    : [`has the timeline ${kinds.join()}`];
}

/** A decline starts the next step in its own commit, unless the call still rings someone else. */
function checkDecline(journey: JourneyResult, { events, declinedStaffIds }: Call): string[] {
  const { declinerId } = journey;
  if (!isEqual(declinedStaffIds, declinerId === null ? [] : [declinerId])) {
    return [`was declined by ${declinedStaffIds.join()}`];
  }
  const decline = events.find(({ kind }) => kind === 'declined');
  if (decline === undefined) return [];
  const isEscalated = events.some(
    ({ kind, at }) => kind === 'escalated' && isEqual(at, decline.at),
  );
  const wasOnlyRecipient = listRoutedAssigneeIds(journey).includes(declinerId);
  return isEscalated === wasOnlyRecipient ? [] : [`has isEscalated ${isEscalated} at its decline`];
}

/** Each client has received once each alert that the timeline records for it, and no other. */
function checkDeliveries({ nurses }: JourneyResult, call: Call): string[] {
  const alerts = call.events
    .filter(isAlertEvent)
    .map(({ recipientIds }, index) => ({ id: `${call.id}_${index + 1}`, recipientIds }));
  return nurses.flatMap(({ staff, receivedAlerts }) => {
    const expectedIds = alerts
      .filter(({ recipientIds }) => recipientIds?.includes(staff.id))
      .map(({ id }) => id);
    const receivedIds = sortBy(receivedAlerts, ['alertId'])
      .filter(({ callId }) => callId === call.id)
      .map(({ alertId }) => alertId);
    return isEqual(receivedIds, expectedIds)
      ? []
      : [`sent ${staff.displayName} [${receivedIds.join()}], not [${expectedIds.join()}]`];
  });
}

/** Describes each way in which the call rang the wrong people, or not exactly once. */
export function checkAlerts(journey: JourneyResult, call: Call): string[] {
  return [checkTimeline, checkRecipients, checkDecline, checkDeliveries].flatMap((check) =>
    check(journey, call),
  );
}
