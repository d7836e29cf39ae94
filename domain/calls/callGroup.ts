import { pick } from 'es-toolkit';
import type { Call } from '../model/call';
import { callChatFieldsSchema, type CallChatFields } from '../model/message';
import { isCallOpen } from './status';

/** What belongs to one phone. Every other field is copied to all open calls of the group. */
const OWN_FIELDS = [
  ...(Object.keys(callChatFieldsSchema.entries) as (keyof CallChatFields)[]),
  ...(['id', 'patientSessionId', 'patientLang', 'reasonKey', 'text', 'addedReasons'] as const),
  'enteredBy' as const,
];

/**
 * The documents that store a decision: each of `openCalls` with the workflow of `decidedCall`.
 * `ownCall` joins them or replaces its earlier version, and leaves the group if it is closed.
 */
export function distributeWorkflow(decidedCall: Call, openCalls: Call[], ownCall?: Call): Call[] {
  const callsById = new Map(openCalls.map((call) => [call.id, call]));
  if (ownCall) callsById.set(ownCall.id, ownCall);
  const calls = [...callsById.values()];
  const members = calls.filter(isCallOpen).map((call, index) => ({
    ...decidedCall,
    ...pick(call, OWN_FIELDS),
    nextEscalationAt: index === 0 ? decidedCall.nextEscalationAt : null,
  }));
  return [...members, ...calls.filter((call) => !isCallOpen(call))];
}
