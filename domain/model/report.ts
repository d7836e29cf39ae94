import * as v from 'valibot';
import { REASON_KEYS } from './call';
import { CHAIN_TYPES } from './chain';
import { dateSchema, parseDocument } from './document';

/**
 * A row of the call history: a closed call of one bed, or an urgent alert during it. It is deleted
 * with its call. Durations are whole seconds from `calledAt`, and null if the step was not marked.
 */
export const callRecordSchema = v.object({
  id: v.string(),
  /** The call that holds the timeline. */
  callId: v.string(),
  departmentId: v.string(),
  roomId: v.string(),
  roomLabel: v.string(),
  type: v.picklist(CHAIN_TYPES),
  isUrgentAlert: v.boolean(),
  /** Null for an emergency, and for a written or spoken reason. */
  reasonKey: v.nullable(v.picklist(REASON_KEYS)),
  calledAt: dateSchema,
  acceptSeconds: v.nullable(v.number()),
  arriveSeconds: v.nullable(v.number()),
  closeSeconds: v.number(),
  acceptedByName: v.nullable(v.string()),
  arrivedByName: v.nullable(v.string()),
  /** Cancelled before an arrival. */
  isCancelled: v.boolean(),
  /** Against the target that applied when the call was counted. It can hold without an arrival. */
  isOverTarget: v.boolean(),
});
export type CallRecord = v.InferOutput<typeof callRecordSchema>;

/** A missing key counts as zero. */
const countsSchema = v.record(v.string(), v.number());
export type Counts = v.InferOutput<typeof countsSchema>;

const figuresSchema = v.object({
  callCount: v.number(),
  cancelledCount: v.number(),
  overTargetCount: v.number(),
  /** The part of `overTargetCount` that was cancelled or has no marked arrival. */
  overTargetWithoutArrivalCount: v.optional(v.number(), 0),
  acceptHistogram: countsSchema,
  arriveHistogram: countsSchema,
});
export type Figures = v.InferOutput<typeof figuresSchema>;

const typeTotalsSchema = v.object({
  byDayPart: v.record(v.picklist(['day', 'night']), figuresSchema),
  /** By `ReasonCategory`. */
  byReason: v.record(v.string(), v.pick(figuresSchema, ['callCount', 'arriveHistogram'])),
  callCountByHour: countsSchema,
  overTargetCountByHour: countsSchema,
});
export type TypeTotals = v.InferOutput<typeof typeTotalsSchema>;

/** Every number is a sum, so totals of any periods and departments can be added. */
const totalsSchema = v.object({
  byType: v.record(v.picklist(CHAIN_TYPES), typeTotalsSchema),
  helpCountByLevel: countsSchema,
  nurseAlertCount: v.number(),
  nurseMinutes: v.number(),
});
export type Totals = v.InferOutput<typeof totalsSchema>;

/** It names no bed, person or text, and is never purged. */
export const periodTotalsSchema = v.object({
  id: v.string(),
  /** Null for the whole hospital. */
  departmentId: v.nullable(v.string()),
  /** Such as `2026-03-02` or `2026-03`, in the hospital's time zone. */
  period: v.string(),
  /** `Totals`. As Firestore maps, its hundreds of small numbers would each be a typed value. */
  totalsJson: v.string(),
});
export type PeriodTotals = v.InferOutput<typeof periodTotalsSchema>;

export function parseTotals({ id, totalsJson }: PeriodTotals): Totals {
  return parseDocument(v.pipe(v.string(), v.parseJson(), totalsSchema), totalsJson, id);
}

export const totalsStatusSchema = v.object({
  /** Earlier calls may have been purged before they could be counted. */
  completeFrom: dateSchema,
  /** The totals hold the nurses' time on shift until then. */
  staffingSampledAt: dateSchema,
});
export type TotalsStatus = v.InferOutput<typeof totalsStatusSchema>;

/** Days whose calls may be missing from the history and the totals, in the hospital's time zone. */
export const totalsGapSchema = v.object({
  id: v.string(),
  firstDay: v.string(),
  lastDay: v.string(),
});
export type TotalsGap = v.InferOutput<typeof totalsGapSchema>;
