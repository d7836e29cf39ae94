/** Android's audio streams. iOS has only the media volume, which both names refer to. */
export type VolumeStream = 'alarm' | 'music';

/** Volumes range from 0 to 1. */
export interface VolumeControl {
  readVolume(stream: VolumeStream): Promise<number>;
  setVolume(stream: VolumeStream, volume: number): Promise<void>;
}
