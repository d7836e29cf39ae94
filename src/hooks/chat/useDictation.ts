import { useEffect, useRef, useState } from 'react';

import { useLanguage } from '../../i18n/useLanguage';
import { runDictation } from '../../services/chat/dictation';
import { stopPlayback } from '../../services/chat/voicePlayback';
import type { VoiceIssue } from './voiceIssue';

export interface DictationOptions {
  text: string;
  maxLength: number;
  onChangeText: (text: string) => void;
  /** Receives null when another attempt starts. */
  onIssueChange: (issue: VoiceIssue | null) => void;
}

/** Appends speech to `text` for the user to check before sending. */
export function useDictation({ text, maxLength, onChangeText, onIssueChange }: DictationOptions) {
  const language = useLanguage();
  const [isListening, setIsListening] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);

  async function startDictation() {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    stopPlayback();
    onIssueChange(null);
    setIsListening(true);
    try {
      const outcome = await runDictation({
        language,
        signal: controllerRef.current.signal,
        onTranscript: (transcript) =>
          onChangeText(`${text.trimEnd()} ${transcript}`.trimStart().slice(0, maxLength)),
      });
      if (outcome !== 'completed') onIssueChange(outcome);
    } catch (error) {
      console.warn('Dictation failed', error);
      onIssueChange('dictation_failed');
    } finally {
      controllerRef.current = null;
      setIsListening(false);
    }
  }

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    isListening,
    startDictation: () => void startDictation(),
    stopDictation: () => controllerRef.current?.abort(),
  };
}
