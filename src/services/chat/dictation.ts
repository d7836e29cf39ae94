import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { Language } from '../../../domain/languages';
import { beginMicrophoneUse, DICTATION_IOS_CATEGORY, endMicrophoneUse } from '../audio/audioMode';
import { findDictationLocale } from './dictationLocale';

type DictationOutcome =
  'completed' | 'microphone_denied' | 'dictation_unavailable' | 'dictation_failed';

interface DictationOptions {
  language: Language;
  /** Receives the whole transcript so far, each time it changes. */
  onTranscript: (transcript: string) => void;
  signal: AbortSignal;
}

function recognizeSpeech(locale: string, { onTranscript, signal }: DictationOptions) {
  return new Promise<DictationOutcome>((resolve) => {
    let outcome: DictationOutcome = 'completed';
    const stopRecognition = () => ExpoSpeechRecognitionModule.stop();
    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', ({ results: [best] }) => {
        if (best?.transcript) onTranscript(best.transcript);
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        if (signal.aborted) return;
        const isUnavailable = error === 'language-not-supported' || error === 'service-not-allowed';
        outcome = isUnavailable ? 'dictation_unavailable' : 'dictation_failed';
      }),
      ExpoSpeechRecognitionModule.addListener('end', () => {
        for (const subscription of subscriptions) subscription.remove();
        signal.removeEventListener('abort', stopRecognition);
        resolve(outcome);
      }),
    ];
    signal.addEventListener('abort', stopRecognition);
    ExpoSpeechRecognitionModule.start({
      lang: locale,
      interimResults: true,
      addsPunctuation: true,
      requiresOnDeviceRecognition: true,
      iosCategory: DICTATION_IOS_CATEGORY,
    });
  });
}

/** Transcribes on the device until the speaker pauses or `signal` aborts. */
export async function runDictation(options: DictationOptions): Promise<DictationOutcome> {
  const locale = await findDictationLocale(options.language);
  if (locale === null) return 'dictation_unavailable';
  const { granted } = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
  if (!granted) return 'microphone_denied';
  try {
    await beginMicrophoneUse();
    return options.signal.aborted ? 'completed' : await recognizeSpeech(locale, options);
  } finally {
    await endMicrophoneUse();
  }
}
