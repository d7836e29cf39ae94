import { useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { MAX_VOICE_DURATION_MS } from '../../../domain/chat/limits';
import type { VoiceRecording } from '../../../domain/model/message';
import { playHaptic } from '../../services/feedback/haptics';
import { deleteRecording } from '../../services/chat/recordingFiles';
import {
  RECORDING_OPTIONS,
  RecordingSession,
  type RecordingProgress,
} from '../../services/chat/RecordingSession';
import { stopPlayback } from '../../services/chat/voicePlayback';
import { reportUserInput } from '../../services/sharedPost/idleTimeout';
import type { VoiceIssue } from './voiceIssue';

const METER_INTERVAL_MS = 100;
const MIN_DURATION_MS = 500;
const NO_PROGRESS: RecordingProgress = { durationMs: 0, levels: [] };

/** `held` lasts while the finger is down, and `locked` is hands-free. */
export type RecordingMode = 'held' | 'locked';

export interface VoiceRecorderOptions {
  /** The receiver owns the recording's file. */
  onRecorded: (recording: VoiceRecording, cause: 'finished' | 'time_limit') => void;
  /** Receives null when another attempt starts. */
  onIssueChange: (issue: VoiceIssue | null) => void;
}

export function useVoiceRecorder({ onRecorded, onIssueChange }: VoiceRecorderOptions) {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [mode, setModeState] = useState<RecordingMode | null>(null);
  // Gesture events can arrive faster than renders, so they read the mode from here.
  const modeRef = useRef(mode);
  const [progress, setProgress] = useState(NO_PROGRESS);
  const [activeSession, setActiveSession] = useState<RecordingSession | null>(null);
  // A finger can lift before the microphone has opened, so stopping waits for this promise.
  const sessionPromiseRef = useRef<Promise<RecordingSession | null> | null>(null);
  const isStoppingRef = useRef(false);

  function setMode(nextMode: RecordingMode | null) {
    modeRef.current = nextMode;
    setModeState(nextMode);
  }

  function reportFailure(error: unknown) {
    console.warn('Voice recording failed', error);
    onIssueChange('recording_failed');
  }

  async function openSession(): Promise<RecordingSession | null> {
    try {
      const session = await RecordingSession.start(recorder);
      if (session) {
        setActiveSession(session);
        return session;
      }
      onIssueChange('microphone_denied');
    } catch (error) {
      reportFailure(error);
    }
    sessionPromiseRef.current = null;
    setMode(null);
    return null;
  }

  function startRecording(initialMode: RecordingMode) {
    if (sessionPromiseRef.current || isStoppingRef.current) return;
    stopPlayback();
    onIssueChange(null);
    playHaptic('impact');
    setMode(initialMode);
    setProgress(NO_PROGRESS);
    sessionPromiseRef.current = openSession();
  }

  function lockRecording() {
    playHaptic('selection');
    setMode('locked');
  }

  function deliverRecording(recording: VoiceRecording, cause: 'finished' | 'time_limit') {
    if (recording.durationMs < MIN_DURATION_MS) {
      deleteRecording(recording.uri);
      onIssueChange('recording_too_short');
    } else {
      onRecorded(recording, cause);
    }
  }

  async function stopRecording(cause: 'finished' | 'time_limit' | 'cancelled') {
    const sessionPromise = sessionPromiseRef.current;
    if (!sessionPromise) return;
    sessionPromiseRef.current = null;
    isStoppingRef.current = true;
    playHaptic(cause === 'finished' ? 'success' : 'warning');
    setMode(null);
    try {
      const session = await sessionPromise;
      setActiveSession(null);
      const recording = await session?.stop();
      if (!recording) return;
      if (cause === 'cancelled') deleteRecording(recording.uri);
      else deliverRecording(recording, cause);
    } catch (error) {
      reportFailure(error);
    } finally {
      isStoppingRef.current = false;
    }
  }

  const updateProgress = useEffectEvent((session: RecordingSession) => {
    const currentProgress = session.readProgress();
    setProgress(currentProgress);
    reportUserInput();
    if (currentProgress.durationMs >= MAX_VOICE_DURATION_MS) void stopRecording('time_limit');
  });

  useEffect(() => {
    if (!activeSession) return;
    const timer = setInterval(() => updateProgress(activeSession), METER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [activeSession]);

  useEffect(
    () => () => {
      sessionPromiseRef.current
        ?.then((session) => session?.releaseMicrophone())
        .catch((error: unknown) => console.warn('Releasing the microphone failed', error));
    },
    [],
  );

  return {
    mode,
    progress,
    isHeld: () => modeRef.current === 'held',
    startRecording,
    lockRecording,
    finishRecording: () => void stopRecording('finished'),
    cancelRecording: () => void stopRecording('cancelled'),
  };
}

export type VoiceRecorder = ReturnType<typeof useVoiceRecorder>;
