// Random closed calls, and their figures calculated exactly, without the code under test.
import { addSeconds } from 'date-fns/addSeconds';
import fc from 'fast-check';
import type { Call } from '../../domain/model/call';
import { buildEvent, listEvents, type CallEventKind } from '../../domain/model/callEvent';
import type { CallFigures } from '../../domain/reports/summary';
import { buildCall } from './documents';

/** The calls fall in the ten weeks after this, which include the end of summer time. */
export const FIRST_CALL_TIME = new Date('2026-09-20T00:00:00Z');
const SPAN_SECONDS = 70 * 86_400;
const NURSE = { id: 'nurse', displayName: 'Maria Santos' };

const stepArbitrary = fc.record({
  kind: fc.constantFrom<CallEventKind>(
    'accepted',
    'arrived',
    'arrived',
    'handed_over',
    'felt_worse',
  ),
  delaySeconds: fc.oneof(fc.nat(40), fc.nat(400), fc.nat(8000)),
});

const callArbitrary = fc.record({
  startSeconds: fc.nat(SPAN_SECONDS),
  departmentId: fc.constantFrom('cardiology', 'surgery'),
  isEmergency: fc.boolean(),
  status: fc.constantFrom('resolved', 'resolved', 'cancelled'),
  steps: fc.array(stepArbitrary, { maxLength: 5 }),
});

export function createCallsArbitrary(maxLength: number): fc.Arbitrary<Call[]> {
  return fc.array(callArbitrary, { minLength: 1, maxLength, size: 'max' }).map((calls) =>
    calls.map(({ startSeconds, isEmergency, steps, ...fields }, index) => {
      const createdAt = addSeconds(FIRST_CALL_TIME, startSeconds);
      let time = createdAt;
      const events = steps.map(({ kind, delaySeconds }) => {
        time = addSeconds(time, delaySeconds);
        return buildEvent(kind, NURSE, time);
      });
      const firstType = isEmergency ? 'emergency' : 'regular';
      return buildCall({
        ...fields,
        id: `call-${index}`,
        type: steps.some(({ kind }) => kind === 'felt_worse') ? 'urgent_worse' : firstType,
        reasonKey: isEmergency ? null : 'pain',
        createdAt,
        statusChangedAt: time,
        events,
      });
    }),
  );
}

interface Wait {
  start: Date;
  targetSeconds: number;
  accepted?: number;
  arrived?: number;
  /** When the patient was last seen to be waiting. */
  lastWaiting?: number;
  isCancelled?: boolean;
}

const countSeconds = ({ start }: Wait, end: Date) => (end.getTime() - start.getTime()) / 1000;

/** Replays the timeline: each step ends every wait that is still open for it. */
export function listExactWaits(call: Call): Wait[] {
  const waits: Wait[] = [{ start: call.createdAt, targetSeconds: call.reasonKey ? 300 : 60 }];
  for (const { kind, at } of listEvents(call)) {
    if (kind === 'felt_worse') waits.push({ start: at, targetSeconds: 60 });
    if (kind !== 'accepted' && kind !== 'arrived') continue;
    for (const wait of waits) {
      if (wait.arrived === undefined) wait.lastWaiting = countSeconds(wait, at);
      wait[kind] ??= countSeconds(wait, at);
    }
  }
  const isCancelled = (wait: Wait) => call.status === 'cancelled' && wait.arrived === undefined;
  return waits.map((wait) => ({
    ...wait,
    isCancelled: isCancelled(wait),
    lastWaiting:
      isCancelled(wait) || wait.lastWaiting === undefined
        ? countSeconds(wait, call.statusChangedAt)
        : wait.lastWaiting,
  }));
}

function expectPercentile(actual: number | null, samples: number[], percent: number): void {
  const exact = samples.toSorted((a, b) => a - b)[Math.ceil((samples.length * percent) / 100) - 1];
  if (exact === undefined) return expect(actual).toBeNull();
  expect(Math.abs((actual ?? Infinity) - exact)).toBeLessThanOrEqual(Math.max(5, 0.05 * exact));
}

/** Counts must be equal, and percentiles within 5 s or 5%. */
export function expectExactFigures(figures: CallFigures, waits: Wait[]): void {
  const servedWaits = waits.filter(({ isCancelled }) => !isCancelled);
  const acceptSamples = servedWaits.flatMap(({ accepted }) => accepted ?? []);
  const arriveSamples = servedWaits.flatMap(({ arrived }) => arrived ?? []);
  expect(figures).toMatchObject({
    callCount: waits.length,
    cancelledCount: waits.length - servedWaits.length,
    unmarkedCount: servedWaits.length - arriveSamples.length,
    overTargetCount: waits.filter(
      ({ lastWaiting = 0, targetSeconds }) => lastWaiting > targetSeconds,
    ).length,
  });
  expectPercentile(figures.acceptMedianSeconds, acceptSamples, 50);
  expectPercentile(figures.acceptP90Seconds, acceptSamples, 90);
  expectPercentile(figures.arriveMedianSeconds, arriveSamples, 50);
  expectPercentile(figures.arriveP90Seconds, arriveSamples, 90);
}
