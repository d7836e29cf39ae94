import { useEffect, useId } from 'react';
import { useStore } from 'zustand';

import {
  pausePlayback,
  playbackStore,
  resumePlayback,
  startPlayback,
  stopPlayback,
  type VoiceSource,
} from '../../services/chat/voicePlayback';

/** Playback ends when the component unmounts or shows another source. */
export function useVoicePlayback(source: VoiceSource) {
  const ownerId = `${useId()}/${'uri' in source ? source.uri : source.voiceFileId}`;
  const playback = useStore(playbackStore, (state) =>
    state.playback?.ownerId === ownerId ? state.playback : null,
  );

  useEffect(
    () => () => {
      if (playbackStore.getState().playback?.ownerId === ownerId) stopPlayback();
    },
    [ownerId],
  );

  function togglePlayback() {
    if (playback?.status === 'playing') pausePlayback();
    else if (playback?.status === 'paused') resumePlayback();
    else if (playback?.status === 'loading') stopPlayback();
    else void startPlayback(ownerId, source);
  }

  return {
    status: playback?.status ?? ('idle' as const),
    positionMs: playback?.positionMs ?? 0,
    togglePlayback,
  };
}
