import { BrowserInput } from '../common/BrowserInput';
import type { TimeInputProps } from './TimeInput.types';

export function TimeInput({ label, value, onChange }: TimeInputProps) {
  return (
    <BrowserInput
      type="time"
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value)}
    />
  );
}
