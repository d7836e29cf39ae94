import type { Bytes } from 'firebase/firestore';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { RequestError } from '../../../domain/errors';
import { createVoiceFileSchema } from '../../../domain/model/message';
import { fetchDocument } from '../firebase/database';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { getChatPath, type ChatRef } from './chatRef';
import { readRecordingAsBase64 } from './recordingFiles';
import { createVoicePlayer } from './voicePlayer';
import type { VoicePlayer } from './voicePlayer.types';

const DOWNLOAD_TIMEOUT_MS = 45_000;

/** Checks the SDK's `Bytes` by shape, since only the lazy Firestore client imports the class. */
const voiceFileSchema = createVoiceFileSchema(
  v.custom<Bytes>((value) => v.is(v.object({ toBase64: v.function() }), value)),
);

/** A voice file on the server, or a recording on this phone. */
export type VoiceSource = { chatRef: ChatRef; voiceFileId: string } | { uri: string };

interface Playback {
  /** The control that started this playback. */
  ownerId: string;
  status: 'loading' | 'playing' | 'paused' | 'failed';
  positionMs: number;
}

const store = createStore<{ playback: Playback | null }>(() => ({ playback: null }));

/** One voice message plays at a time. */
export const playbackStore: ReadonlyStore<{ playback: Playback | null }> = store;

let activePlayer: VoicePlayer | null = null;
let activeLoad: AbortController | null = null;

async function loadAudioAsBase64(source: VoiceSource): Promise<string> {
  if ('uri' in source) return readRecordingAsBase64(source.uri);
  const path = getChatPath(source.chatRef, 'voiceFiles', source.voiceFileId);
  const ref = { path, schema: voiceFileSchema };
  const voiceFile = await fetchDocument(ref, {
    identity: source.chatRef.identity,
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
  });
  if (voiceFile === null) throw new RequestError('not_found', `Document ${path} does not exist`);
  return voiceFile.audio.toBase64();
}

function updatePlayback(changes: Partial<Playback>): void {
  store.setState(({ playback }) => ({ playback: playback && { ...playback, ...changes } }));
}

function reportFailure(error: unknown): void {
  console.warn('Voice playback failed', error);
  updatePlayback({ status: 'failed', positionMs: 0 });
}

export function stopPlayback(): void {
  activeLoad?.abort();
  activePlayer?.release();
  activePlayer = null;
  store.setState({ playback: null });
}

export async function startPlayback(ownerId: string, source: VoiceSource): Promise<void> {
  stopPlayback();
  activeLoad = new AbortController();
  const { signal } = activeLoad;
  store.setState({ playback: { ownerId, status: 'loading', positionMs: 0 } });
  try {
    const audioBase64 = await loadAudioAsBase64(source);
    if (signal.aborted) return;
    activePlayer = createVoicePlayer(audioBase64, {
      onProgress: (positionMs) => updatePlayback({ status: 'playing', positionMs }),
      onPause: () => updatePlayback({ status: 'paused' }),
      onEnd: stopPlayback,
      onError: reportFailure,
    });
    updatePlayback({ status: 'playing' });
    await activePlayer.play();
  } catch (error) {
    if (!signal.aborted) reportFailure(error);
  }
}

export function pausePlayback(): void {
  activePlayer?.pause();
  updatePlayback({ status: 'paused' });
}

export function resumePlayback(): void {
  updatePlayback({ status: 'playing' });
  activePlayer?.play().catch(reportFailure);
}
