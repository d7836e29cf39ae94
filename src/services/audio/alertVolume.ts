import { createTaskQueue } from '../taskQueue';
import { volumeControl } from './volume';
import type { VolumeStream } from './volume.types';

const MIN_AUDIBLE_VOLUME = 0.3;
const RAISED_VOLUME = 0.8;

const enqueueVolumeTask = createTaskQueue('A volume change failed');

/** The volumes before and after an emergency raised it. */
let volumeChange: { stream: VolumeStream; previous: number; raised: number } | null = null;

/** Null where the volume cannot be read. */
export async function isVolumeLow(stream: VolumeStream): Promise<boolean | null> {
  return volumeControl && (await volumeControl.readVolume(stream)) < MIN_AUDIBLE_VOLUME;
}

export async function raiseVolume(stream: VolumeStream): Promise<void> {
  await volumeControl?.setVolume(stream, RAISED_VOLUME);
}

export function raiseVolumeTemporarily(stream: VolumeStream): Promise<void> {
  return enqueueVolumeTask(async () => {
    if (!volumeControl || volumeChange) return;
    const previous = await volumeControl.readVolume(stream);
    if (previous >= RAISED_VOLUME) return;
    await raiseVolume(stream);
    volumeChange = { stream, previous, raised: await volumeControl.readVolume(stream) };
  });
}

/** Undoes `raiseVolumeTemporarily`, unless the user has changed the volume since. */
export function restoreVolume(): Promise<void> {
  return enqueueVolumeTask(async () => {
    if (!volumeControl || !volumeChange) return;
    const { stream, previous, raised } = volumeChange;
    volumeChange = null;
    if ((await volumeControl.readVolume(stream)) !== raised) return;
    await volumeControl.setVolume(stream, previous);
  });
}
