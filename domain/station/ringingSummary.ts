import type { Call } from '../model/call';
import type { Staff } from '../model/staff';
import { isOnShiftIn } from '../shifts/shiftStatus';

const MAX_NAME_COUNT = 2;

export type RingingSummary =
  | { kind: 'hospital' | 'team' | 'others' | 'nobody' }
  | { kind: 'names'; names: string[]; otherCount: number };

/**
 * Whose phones ring for a waiting call. `colleagues` are the staff whom the board can read, and
 * `offlineStaffIds` those of them whose phones send no heartbeat.
 */
export function summarizeRinging(
  { chain, escalationStep, departmentId, ringingStaffIds }: Call,
  colleagues: Staff[],
  offlineStaffIds: string[],
): RingingSummary {
  const targets = chain.slice(0, escalationStep + 1).flatMap((step) => step.targets);
  if (targets.includes('whole_hospital')) return { kind: 'hospital' };

  const team = colleagues.filter((member) => isOnShiftIn(member, departmentId));
  // Staff who are off shift are alerted only while the department has nobody on shift.
  const hasLeftShift = (id: string) =>
    team.length > 0 && colleagues.some((member) => member.id === id && !member.onShift);
  const ringingIds = ringingStaffIds.filter(
    (id) => !hasLeftShift(id) && !offlineStaffIds.includes(id),
  );
  if (ringingIds.length === 0) return { kind: 'nobody' };
  if (team.length > MAX_NAME_COUNT && team.every(({ id }) => ringingStaffIds.includes(id))) {
    return { kind: 'team' };
  }
  const names = colleagues
    .filter(({ id }) => ringingIds.includes(id))
    .slice(0, MAX_NAME_COUNT)
    .map(({ displayName }) => displayName);
  if (names.length === 0) return { kind: 'others' };
  return { kind: 'names', names, otherCount: ringingIds.length - names.length };
}
