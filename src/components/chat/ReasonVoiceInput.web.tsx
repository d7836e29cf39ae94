import type { ReasonVoiceInputProps } from './ReasonVoiceInput.types';

/** Patients on the web write: browsers send dictated audio to a server. */
export function ReasonVoiceInput(_props: ReasonVoiceInputProps) {
  return null;
}
