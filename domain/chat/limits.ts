export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_MESSAGES_PER_MINUTE = 30;
/** How long a device keeps a chat that it has shown, and offers a patient their last one. */
export const CHAT_RETENTION_MS = 60 * 60_000;

export const MAX_VOICE_DURATION_MS = 120_000;
export const VOICE_BIT_RATE = 32_000;
/** Two minutes at `VOICE_BIT_RATE` is 480 kB; the rest allows for encoders that overshoot. */
export const MAX_VOICE_BYTES = 720_000;
export const WAVEFORM_BAR_COUNT = 24;
