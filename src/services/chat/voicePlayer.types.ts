export interface VoicePlayerEvents {
  onProgress: (positionMs: number) => void;
  /** Also called when the system pauses playback, as it does for a phone call. */
  onPause: () => void;
  onEnd: () => void;
  onError: (error: Error) => void;
}

export interface VoicePlayer {
  play(): Promise<void>;
  pause(): void;
  release(): void;
}

/** `audioBase64` is AAC in an MP4 container. */
export type CreateVoicePlayer = (audioBase64: string, events: VoicePlayerEvents) => VoicePlayer;
