import { VolumeManager, type VolumeResult } from 'react-native-volume-manager';
import type { VolumeControl, VolumeStream } from './volume.types';

/** Android's module truncates the product of the volume and the number of steps. */
const ROUNDING_MARGIN = 0.001;

export const volumeControl: VolumeControl | null = {
  async readVolume(stream) {
    // The library's type omits the streams that Android reports.
    const volumes: VolumeResult & Partial<Record<VolumeStream, number>> =
      await VolumeManager.getVolume();
    return volumes[stream] ?? volumes.volume;
  },

  setVolume: (stream, volume) =>
    VolumeManager.setVolume(volume + ROUNDING_MARGIN, { type: stream }),
};
