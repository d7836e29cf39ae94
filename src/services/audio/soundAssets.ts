import type { SoundName } from '../../../domain/alerts/sounds';

export const SOUND_ASSETS: Record<SoundName, number> = {
  emergency: require('../../../assets/sounds/emergency.wav') as number,
  regular_loud: require('../../../assets/sounds/regular_loud.wav') as number,
  regular: require('../../../assets/sounds/regular.wav') as number,
  connection_lost: require('../../../assets/sounds/connection_lost.wav') as number,
  notice: require('../../../assets/sounds/notice.wav') as number,
  silence: require('../../../assets/sounds/silence.wav') as number,
};
