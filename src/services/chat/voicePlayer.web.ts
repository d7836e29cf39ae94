import type { CreateVoicePlayer } from './voicePlayer.types';

export const createVoicePlayer: CreateVoicePlayer = (audioBase64, events) => {
  const audio = new Audio(`data:audio/mp4;base64,${audioBase64}`);
  const listeners = new AbortController();
  const addListener = (eventName: keyof HTMLMediaElementEventMap, listener: () => void) =>
    audio.addEventListener(eventName, listener, { signal: listeners.signal });

  addListener('timeupdate', () => {
    if (!audio.paused) events.onProgress(audio.currentTime * 1000);
  });
  addListener('pause', events.onPause);
  addListener('ended', events.onEnd);
  addListener('error', () => events.onError(new Error(audio.error?.message)));

  return {
    play: () => audio.play(),
    pause: () => audio.pause(),
    release() {
      listeners.abort();
      audio.pause();
    },
  };
};
