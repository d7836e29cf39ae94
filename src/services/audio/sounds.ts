/** The looping sounds, most urgent first. */
export const RING_SOUNDS = ['emergency', 'regular_loud', 'connection_lost', 'regular'] as const;

export type RingSound = (typeof RING_SOUNDS)[number];

/** The name of a file in assets/sounds. */
export type SoundName = RingSound | 'notice' | 'silence';

export function selectMostUrgentSound(sounds: readonly (RingSound | null)[]): RingSound | null {
  return RING_SOUNDS.find((sound) => sounds.includes(sound)) ?? null;
}
