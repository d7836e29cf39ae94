import { uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { isTestCall } from '../../domain/callPoints/testStatus';
import { listReasons, type CallCard, type CallReason } from '../../domain/calls/callCards';
import { isCallWaiting } from '../../domain/calls/status';
import type { Call } from '../../domain/model/call';

function getReasonLabel(
  t: TFunction,
  call: Call,
  { reasonKey, text, messageId }: CallReason,
): string {
  const hasWords = text !== null || (messageId === null && call.voiceFileId !== null);
  const isMessage = reasonKey === null || (reasonKey === 'other' && hasWords);
  return isMessage ? t('myCalls.writtenReason') : t(`call.reason.${reasonKey}`);
}

/** Every reason that `calls` have given. "Other" with words is named as a message. */
export function listReasonLabels(t: TFunction, calls: Call[]): string[] {
  return uniq(
    calls.flatMap((call) => listReasons(call).map((reason) => getReasonLabel(t, call, reason))),
  );
}

/** The reasons of a regular call, otherwise the call's type. */
export function getCallTitle(t: TFunction, card: CallCard): string {
  if (isTestCall(card)) return t('callPoints.testCall');
  const { type, calls } = card;
  return (type === 'regular' && listReasonLabels(t, calls).join(' · ')) || t(`call.type.${type}`);
}

/** Who entered the call, "Called again ×2", and who has said "Can't go" since the call was last accepted. */
export function listCallNotes(t: TFunction, call: Call): string[] {
  const { events, requestCount } = call;
  const acceptanceIndex = events.map(({ kind }) => kind).lastIndexOf('accepted');
  const declinerNames = events
    .slice(acceptanceIndex + 1)
    .filter(({ kind }) => kind === 'declined' || kind === 'hand_over_declined')
    .map(({ staffName }) => staffName);
  const enteringNames = events
    .filter(({ kind }) => kind === 'entered')
    .map(({ staffName }) => staffName);
  const notes = uniq(enteringNames).map((name): string => t('myCalls.enteredBy', { name }));
  if (requestCount > 1) notes.push(t('myCalls.calledAgain', { total: requestCount }));
  if (isCallWaiting(call) && declinerNames.length > 0) {
    notes.push(t('myCalls.cannotGo', { names: uniq(declinerNames).join(', ') }));
  }
  return notes;
}

/** Tells the callers at one bed apart: phones by the order in which they called, staff by name. */
export function getPhoneLabel(t: TFunction, { id, groupCallIds, enteredBy }: Call): string {
  if (enteredBy) return t('myCalls.enteredBy', { name: enteredBy.displayName });
  return t('callDetail.phone', { number: groupCallIds.indexOf(id) + 1 });
}
