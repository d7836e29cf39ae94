import { queueVoiceReason } from '../chat/patientOutbox';
import type { CallDraft, CallReference } from './roomState';

export function uploadVoiceReason(
  { hospitalId, callId }: CallReference,
  { recording }: CallDraft,
): void {
  if (recording) queueVoiceReason({ id: callId, hospitalId }, recording);
}
