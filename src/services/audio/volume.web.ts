import type { VolumeControl } from './volume.types';

/** A browser cannot read the system's volume. */
export const volumeControl: VolumeControl | null = null;
