import { BrowserInput } from './BrowserInput';
import { FieldFrame } from './FieldFrame';
import type { DayFieldProps } from './DayField.types';

/** Limits the year to four digits, which Chromium otherwise does not. */
const LATEST_DAY = '9999-12-31';

export function DayField({ value, onChange, ...frameProps }: DayFieldProps) {
  return (
    <FieldFrame {...frameProps}>
      <BrowserInput
        type="date"
        aria-label={frameProps.label}
        aria-invalid={frameProps.error !== undefined}
        max={LATEST_DAY}
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value || null)}
      />
    </FieldFrame>
  );
}
