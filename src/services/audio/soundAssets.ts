import type { SoundName } from './sounds';

export const SOUND_ASSETS: Record<SoundName, number> = {
  emergency: require('../../../assets/sounds/emergency.wav'),
  regular_loud: require('../../../assets/sounds/regular_loud.wav'),
  regular: require('../../../assets/sounds/regular.wav'),
  connection_lost: require('../../../assets/sounds/connection_lost.wav'),
  notice: require('../../../assets/sounds/notice.wav'),
  silence: require('../../../assets/sounds/silence.wav'),
};
