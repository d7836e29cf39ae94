import { toAsciiDigits } from './text';

const SECONDS_PER_MINUTE = 60;

/** NaN unless `text` has only digits, so that "1.5" and "1:30" are never read as another number. */
export function parseWholeNumber(text: string): number {
  const digits = toAsciiDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/**
 * Reads "1.5", "1,5" and "1:30" as 90 seconds. Anything else is NaN, also "1,000", whose separator
 * groups thousands in some languages.
 */
export function parseMinutesAsSeconds(text: string): number {
  const asciiText = toAsciiDigits(text.normalize('NFKC')).trim();
  const [, minutes, seconds] = /^(\d+):([0-5]\d)$/.exec(asciiText) ?? [];
  if (seconds !== undefined) return Number(minutes) * SECONDS_PER_MINUTE + Number(seconds);
  const decimalText = asciiText.replace(/[,٫]/, '.');
  const isDecimal = /^\d+(\.\d{0,2})?$/.test(decimalText);
  return isDecimal ? Math.round(Number(decimalText) * SECONDS_PER_MINUTE) : NaN;
}

/** "5" for 300 seconds and "1:30" for 90. */
export function formatSecondsAsMinutes(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  return seconds === 0 ? String(minutes) : `${minutes}:${String(seconds).padStart(2, '0')}`;
}
