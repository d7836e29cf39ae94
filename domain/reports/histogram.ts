import { sum } from 'es-toolkit';
import type { Counts } from '../model/report';

// Stored totals depend on these constants. Buckets are 1 s wide up to 20 s and then grow by 5%, so
// a bucket's midpoint is within 2.5% of each of its durations.
const EXACT_SECONDS = 20;
const GROWTH_FACTOR = 1.05;

function getBucketIndex(seconds: number): number {
  if (seconds < EXACT_SECONDS) return seconds;
  return EXACT_SECONDS + Math.floor(Math.log(seconds / EXACT_SECONDS) / Math.log(GROWTH_FACTOR));
}

function getBucketSeconds(index: number): number {
  if (index < EXACT_SECONDS) return index;
  return Math.round(EXACT_SECONDS * GROWTH_FACTOR ** (index - EXACT_SECONDS + 0.5));
}

/** Holds one duration in whole seconds, or none. */
export function createHistogram(seconds: number | null): Counts {
  return seconds === null ? {} : { [getBucketIndex(seconds)]: 1 };
}

export function sumCounts(counts: Counts): number {
  return sum(Object.values(counts));
}

/** The nearest-rank percentile in seconds, or null for an empty histogram. */
export function getPercentileSeconds(histogram: Counts, percent: number): number | null {
  let remainingCount = Math.ceil((sumCounts(histogram) * percent) / 100);
  // An object lists its integer keys in ascending order.
  for (const [index, count] of Object.entries(histogram)) {
    remainingCount -= count;
    if (remainingCount <= 0) return getBucketSeconds(Number(index));
  }
  return null;
}
