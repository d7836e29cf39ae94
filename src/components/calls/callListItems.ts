import type { CallCard } from '../../../domain/calls/callCards';
import { splitCallsForStaff } from '../../../domain/calls/callSections';
import type { HelpRequest } from '../../../domain/model/helpRequest';

type SectionName = 'urgent' | 'waiting' | 'held' | 'ward';

export type CallListItem = { key: string } & (
  | { kind: 'heading'; name: SectionName }
  | { kind: 'card'; call: CallCard }
  | { kind: 'rows'; calls: CallCard[] }
  | { kind: 'helpRequest'; request: HelpRequest }
);

function listCards(calls: CallCard[]): CallListItem[] {
  return calls.map((call) => ({ key: call.id, kind: 'card', call }));
}

function listRows(key: string, calls: CallCard[]): CallListItem[] {
  return calls.length === 0 ? [] : [{ key, kind: 'rows', calls }];
}

function addHeading(name: SectionName, items: CallListItem[]): CallListItem[] {
  return items.length === 0 ? [] : [{ key: `heading:${name}`, kind: 'heading', name }, ...items];
}

/** Emergencies and help requests, then what waits for this person, what they hold, and the rest. */
export function buildCallListItems(
  calls: CallCard[],
  helpRequests: HelpRequest[],
  staffId: string,
): CallListItem[] {
  const { urgent, urgentOfColleagues, waiting, held, ward } = splitCallsForStaff(calls, staffId);
  return [
    ...addHeading('urgent', [
      ...listCards(urgent),
      ...listRows('rows:urgent', urgentOfColleagues),
      ...helpRequests.map((request): CallListItem => ({
        key: request.id,
        kind: 'helpRequest',
        request,
      })),
    ]),
    ...addHeading('waiting', listCards(waiting)),
    ...addHeading('held', listCards(held)),
    ...addHeading('ward', listRows('rows:ward', ward)),
  ];
}
