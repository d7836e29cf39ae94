import { createAudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import { applyAudioMode, AUDIO_PLAYER_OPTIONS } from '../audio/audioMode';
import type { CreateVoicePlayer } from './voicePlayer.types';

const PROGRESS_INTERVAL_MS = 100;

export const createVoicePlayer: CreateVoicePlayer = (audioBase64, events) => {
  // One message plays at a time, so one file name suffices and no audio accumulates on the phone.
  const file = new File(Paths.cache, 'voice-message.m4a');
  file.create({ overwrite: true });
  file.write(audioBase64, { encoding: 'base64' });

  const player = createAudioPlayer(file.uri, {
    ...AUDIO_PLAYER_OPTIONS,
    updateInterval: PROGRESS_INTERVAL_MS,
  });
  let wasPlaying = false;
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) events.onError(new Error(status.error));
    else if (status.didJustFinish) events.onEnd();
    else if (status.playing) events.onProgress(status.currentTime * 1000);
    else if (wasPlaying) events.onPause();
    wasPlaying = status.playing;
  });

  let isReleased = false;
  return {
    async play() {
      await applyAudioMode();
      if (!isReleased) player.play();
    },
    pause: () => player.pause(),
    release() {
      isReleased = true;
      subscription.remove();
      player.pause();
      player.remove();
      if (file.exists) file.delete();
    },
  };
};
