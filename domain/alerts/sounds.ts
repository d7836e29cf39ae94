import type { Alert } from '../model/alert';
import { getAlertPriority, PRIORITIES } from './priority';

/** The looping sounds, most urgent first. */
export const RING_SOUNDS = ['emergency', 'regular_loud', 'connection_lost', 'regular'] as const;
export type RingSound = (typeof RING_SOUNDS)[number];

/** The name of a file in assets/sounds. */
export type SoundName = RingSound | 'notice' | 'silence';

export function getAlertSound(type: Alert['type'], isLoud: boolean): RingSound {
  if (getAlertPriority(type) > PRIORITIES.regular) return 'emergency';
  return isLoud ? 'regular_loud' : 'regular';
}
