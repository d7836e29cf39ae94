import { formatDuration } from '../../i18n/dateFormats';

/** `m:ss`, which cannot be mistaken for the clock time in the same bubble. */
export function formatVoiceTime(durationMs: number): string {
  return formatDuration(Math.floor(durationMs / 1000)).replace(/^0/, '');
}
