import { useState } from 'react';

import { useDictation, type DictationOptions } from './useDictation';
import { useVoiceRecorder, type VoiceRecorderOptions } from './useVoiceRecorder';
import type { VoiceIssue } from './voiceIssue';

type VoiceInputOptions = Omit<DictationOptions & VoiceRecorderOptions, 'onIssueChange'>;

/** Recording and dictation, with the issue of whichever was attempted last. */
export function useVoiceInput({ onRecorded, ...dictationOptions }: VoiceInputOptions) {
  const [issue, setIssue] = useState<VoiceIssue | null>(null);
  const recorder = useVoiceRecorder({ onRecorded, onIssueChange: setIssue });
  const dictation = useDictation({ ...dictationOptions, onIssueChange: setIssue });
  return { recorder, dictation, issue, clearIssue: () => setIssue(null) };
}

export type VoiceInput = ReturnType<typeof useVoiceInput>;
